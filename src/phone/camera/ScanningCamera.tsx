import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraRef,
  type Constraint,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../types';
import { getScanningZoom } from './scanning-device';
import { useReaderOutputs } from './useReaderOutputs';

// Zooming a binned format would upscale, which blurs the barcode's modules.
const CONSTRAINTS: Constraint[] = [{ binned: false }];

interface ScanningCameraProps extends ViewfinderProps {
  device: CameraDevice;
}

export default function ScanningCamera(props: ScanningCameraProps) {
  const { device, isActive, isTorchOn, onFailure } = props;
  const cameraRef = useRef<CameraRef>(null);
  const outputs = useReaderOutputs(props);

  // The `zoom` and `torchMode` props are not reapplied after a session restart,
  // and their rejections reach `onError`. A rejection is no camera failure: the
  // session is stopped, a newer call superseded this one, or there is no torch.
  const applyZoomAndTorch = useCallback(() => {
    const controller = cameraRef.current?.controller;
    if (controller === undefined) {
      return;
    }
    Promise.allSettled([
      controller.setZoom(Math.min(getScanningZoom(device), controller.maxZoom)),
      controller.setTorchMode(isActive && isTorchOn ? 'on' : 'off'),
    ]);
  }, [device, isActive, isTorchOn]);

  useEffect(applyZoomAndTorch, [applyZoomAndTorch]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={outputs}
      constraints={CONSTRAINTS}
      // The device orientation is ambiguous while the phone points down.
      orientationSource="interface"
      // Android's default SurfaceView does not support view layering.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={applyZoomAndTorch}
      onInterruptionEnded={applyZoomAndTorch}
      onError={() => onFailure('camera-error')}
    />
  );
}
