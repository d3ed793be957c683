import { useMemo } from 'react';
import { completeDeepScan, selectPendingLicense } from '../../redux';
import { createCardFrontCapture } from '../../screening';
import { useStoreDispatch, useStoreSelector } from '../app/useStore';
import { useTextCapture } from './useTextCapture';

export function useCardFrontReader(isCameraActive: boolean) {
  const dispatch = useStoreDispatch();
  const pendingLicense = useStoreSelector(selectPendingLicense);

  const createCapture = useMemo(
    () =>
      isCameraActive && pendingLicense
        ? () => createCardFrontCapture(pendingLicense.reading)
        : null,
    [isCameraActive, pendingLicense],
  );

  return useTextCapture(createCapture, reading =>
    dispatch(completeDeepScan(reading)),
  );
}
