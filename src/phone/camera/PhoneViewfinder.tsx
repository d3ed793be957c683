import { useEffect, useState } from 'react';
import type { CameraDevice } from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../types';
import { findScanningDevice } from './scanning-device';
import ScanningCamera from './ScanningCamera';
import { useLatestCallback } from './useLatestCallback';

export default function PhoneViewfinder(props: ViewfinderProps) {
  const [device, setDevice] = useState<CameraDevice>();
  const reportFailure = useLatestCallback(props.onFailure);

  // `useCameraDevice` returns undefined both while loading and without a camera.
  useEffect(() => {
    findScanningDevice().then(
      foundDevice =>
        foundDevice ? setDevice(foundDevice) : reportFailure('no-camera'),
      () => reportFailure('camera-error'),
    );
  }, [reportFailure]);

  return device ? <ScanningCamera device={device} {...props} /> : null;
}
