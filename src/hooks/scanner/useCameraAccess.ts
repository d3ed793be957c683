import { useEffect, useState } from 'react';
import type { CameraFailure, CameraPermission } from '../../types';
import { useDevices } from '../app/useDevices';
import { subscribeToAppState } from '../app/useIsForeground';

export type CameraProblem =
  Exclude<CameraPermission, 'granted'> | CameraFailure;

export function useCameraAccess() {
  const { camera } = useDevices();
  const [permission, setPermission] = useState(() => camera.getPermission());
  const [failure, setFailure] = useState<CameraFailure | null>(null);

  useEffect(() => {
    if (camera.getPermission() === 'undetermined') {
      camera.requestPermission().then(setPermission);
    }
    // While away, the user may grant access or close another camera app.
    return subscribeToAppState(() => {
      setPermission(camera.getPermission());
      setFailure(null);
    });
  }, [camera]);

  const problem: CameraProblem | null =
    permission === 'granted' ? failure : permission;

  function resolveProblem() {
    if (problem === 'undetermined') {
      camera.requestPermission().then(setPermission);
    } else if (problem === 'denied') {
      camera.openSystemSettings();
    } else {
      setFailure(null);
    }
  }

  return { problem, resolveProblem, reportFailure: setFailure };
}
