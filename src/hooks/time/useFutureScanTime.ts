import { selectNewestScanTime } from '../../redux';
import type { IsoDateTime } from '../../types';
import { useClockValue } from './useClockValue';
import { useStoreSelector } from '../app/useStore';

/** The newest scan's time while the clock is earlier than it, otherwise null. */
export function useFutureScanTime(): IsoDateTime | null {
  const newestScanTime = useStoreSelector(selectNewestScanTime);
  return useClockValue(nowMs =>
    newestScanTime !== null && nowMs < Date.parse(newestScanTime)
      ? newestScanTime
      : null,
  );
}
