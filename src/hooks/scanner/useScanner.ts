import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  returnToAiming,
  selectIsTorchOn,
  selectPendingLicense,
  selectResultScan,
  skipCardFront,
} from '../../redux';
import type { ViewfinderProps } from '../../types';
import { useCanScan } from '../billing/useAccess';
import { useCameraAccess } from './useCameraAccess';
import { useDevices } from '../app/useDevices';
import { useDocumentReader } from './useDocumentReader';
import { useIsForeground } from '../app/useIsForeground';
import { useStoreDispatch, useStoreSelector } from '../app/useStore';

/** The camera, its readers and the scan in progress. Mount it once. */
export function useScanner() {
  const dispatch = useStoreDispatch();
  const { camera, feedback } = useDevices();
  const pendingLicense = useStoreSelector(selectPendingLicense);
  const resultScan = useStoreSelector(selectResultScan);
  const isTorchOn = useStoreSelector(selectIsTorchOn);
  const isEntitled = useCanScan();
  const [canScan, setCanScan] = useState(isEntitled);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const cameraAccess = useCameraAccess();

  // A Deep Scan that began before the trial ended keeps its camera.
  const hasCamera =
    cameraAccess.problem === null && (canScan || pendingLicense !== null);
  const isActive = hasCamera && isFocused && isForeground;
  const reader = useDocumentReader(isActive, canScan);
  const isCapturingText = reader.target.kind === 'text';

  // A trial that ends during a passport capture takes effect after the capture.
  useEffect(() => {
    if (!isCapturingText) {
      setCanScan(isEntitled);
    }
  }, [isCapturingText, isEntitled]);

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
