import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { returnToAiming } from '../redux/reducers/scannerReducer';
import {
  selectIsTorchOn,
  selectPendingLicense,
  selectResultScan,
} from '../redux/selectors/scannerSelectors';
import { skipCardFront } from '../redux/thunks/scanThunks';
import type { ViewfinderProps } from '../types';
import { useCanScan } from './useAccess';
import { useCameraAccess } from './useCameraAccess';
import { useDevices } from './useDevices';
import { useDocumentReader } from './useDocumentReader';
import { useIsForeground } from './useIsForeground';
import { useStoreDispatch, useStoreSelector } from './useStore';

/** The camera, its readers and the scan in progress. Mount it once. */
export function useScanner() {
  const dispatch = useStoreDispatch();
  const { camera, feedback } = useDevices();
  const pendingLicense = useStoreSelector(selectPendingLicense);
  const resultScan = useStoreSelector(selectResultScan);
  const isTorchOn = useStoreSelector(selectIsTorchOn);
  const canScan = useCanScan();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const cameraAccess = useCameraAccess();

  // A Deep Scan that began before the trial ended keeps its camera.
  const hasCamera =
    cameraAccess.problem === null && (canScan || pendingLicense !== null);
  const isActive = hasCamera && isFocused && isForeground;
  const reader = useDocumentReader(isActive, canScan);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    feedback.setKeepAwake(true);
    return () => feedback.setKeepAwake(false);
  }, [feedback, isActive]);

  const viewfinderProps: ViewfinderProps = {
    isActive,
    isTorchOn,
    target: reader.target,
    onBarcode: reader.handleBarcode,
    onText: reader.handleText,
    onFailure: cameraAccess.reportFailure,
  };

  function rescanDocument() {
    reader.resetDuplicateFilter();
    dispatch(returnToAiming());
  }

  return {
    Viewfinder: camera.Viewfinder,
    viewfinderProps,
    hasCamera,
    canScan,
    cameraProblem: cameraAccess.problem,
    resolveCameraProblem: cameraAccess.resolveProblem,
    readerStatus: reader.status,
    pendingHolder: pendingLicense?.reading ?? null,
    resultScan,
    rescanDocument,
    skipCardFront: () => dispatch(skipCardFront()),
  };
}
