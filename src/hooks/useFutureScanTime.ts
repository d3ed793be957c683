import { selectNewestScanTime } from '../redux/selectors/scanSelectors';
import type { IsoDateTime } from '../types';
import { useClockValue } from './useClockValue';
import { useStoreSelector } from './useStore';

/** The newest scan's time while the clock is earlier than it, otherwise null. */
export function useFutureScanTime(): IsoDateTime | null {
  const newestScanTime = useStoreSelector(selectNewestScanTime);
  return useClockValue(nowMs =>
    newestScanTime !== null && nowMs < Date.parse(newestScanTime)
      ? newestScanTime
      : null,
  );
}
