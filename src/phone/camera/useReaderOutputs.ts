import { useMemo } from 'react';
import { Platform } from 'react-native';
import {
  CommonResolutions,
  useFrameOutput,
  type CameraOutput,
  type UseFrameOutputProps,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../types';
import { createFrameHandler } from './frame-handler';
import { usePdf417Reader } from './usePdf417Reader';
import { useLatestCallback } from './useLatestCallback';
import { useTextReader } from './useTextReader';

/**
 * A dense license barcode has about 400 modules a row and needs 2 pixels for
 * each, which 1080p does not provide inside a portrait aiming frame. The text
 * recognizer accepts only RGB on Android.
 */
function getFrameFormat(): UseFrameOutputProps {
  return Platform.OS === 'android'
    ? { pixelFormat: 'rgb', targetResolution: CommonResolutions.QHD_16_9 }
    : { pixelFormat: 'yuv', targetResolution: CommonResolutions.QHD_4_3 };
}

/**
 * Returns the same outputs for every `target`, since other outputs would
 * reconfigure the session. Only the frame callback changes.
 */
export function useReaderOutputs({
  isActive,
  target,
  onBarcode,
  onText,
  onFailure,
}: ViewfinderProps): CameraOutput[] {
  const isReadingBarcode = isActive && target.kind === 'barcode';
  const captureId =
    isActive && target.kind === 'text' ? target.captureId : null;

  const reportFailure = useLatestCallback(onFailure);
  const deliverBarcode = useLatestCallback((payload: string) => {
    if (isReadingBarcode) {
      onBarcode(payload);
    }
  });

  const barcodeReader = usePdf417Reader(deliverBarcode);
  const readText = useTextReader(captureId, onText);
  const readFrame = isReadingBarcode ? barcodeReader.readFrame : readText;

  const onFrame = useMemo(
    () =>
      readFrame &&
      createFrameHandler(readFrame, () => reportFailure('camera-error')),
    [readFrame, reportFailure],
  );

  const frameOutput = useFrameOutput({
    ...getFrameFormat(),
    onFrame,
    // Frames are dropped by design while a reader is busy. The default logs each.
    onFrameDropped: () => {},
  });

  return [frameOutput, ...barcodeReader.outputs];
}
