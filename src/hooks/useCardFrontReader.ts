import { useMemo } from 'react';
import { selectPendingLicense } from '../redux/selectors/scannerSelectors';
import { completeDeepScan } from '../redux/thunks/scanThunks';
import { createCardFrontCapture } from '../screening/card-front/card-front-capture';
import { useStoreDispatch, useStoreSelector } from './useStore';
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
