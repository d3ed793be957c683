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
import { useBarcodeReader } from './useBarcodeReader';
import { useLatestCallback } from './useLatestCallback';
import { useTextReader } from './useTextReader';

// A license barcode is up to about 400 modules wide and needs 2 pixels a module
// across the frame's short side, which 1080p does not leave. The text recognizer
// accepts only RGB on Android.
const FRAME_FORMAT: UseFrameOutputProps =
  Platform.OS === 'android'
    ? { pixelFormat: 'rgb', targetResolution: CommonResolutions.QHD_16_9 }
    : { pixelFormat: 'yuv', targetResolution: CommonResolutions.QHD_4_3 };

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

  const barcodeReader = useBarcodeReader(deliverBarcode);
  const readText = useTextReader(captureId, onText);
  const readFrame = isReadingBarcode ? barcodeReader.readFrame : readText;

  const onFrame = useMemo(
    () =>
      readFrame &&
      createFrameHandler(readFrame, () => reportFailure('camera-error')),
    [readFrame, reportFailure],
  );

  const frameOutput = useFrameOutput({
    ...FRAME_FORMAT,
    onFrame,
    // Frames are dropped by design while a reader is busy. The default logs each.
    onFrameDropped: () => {},
  });

  return [frameOutput, ...barcodeReader.outputs];
}
