import { useLayoutEffect, useState } from 'react';
import { createDuplicateFilter } from '../../services';
import { useDevices } from '../app/useDevices';
import { useTemporaryFlag } from '../time/useTemporaryFlag';

const DUPLICATE_HINT_MS = 1500;

/** Makes one presentation of a document produce one scan. */
export function useDuplicateFilter(windowMs: number, isReading: boolean) {
  const { clock } = useDevices();
  const [filter] = useState(() => createDuplicateFilter(windowMs));
  const [isDuplicateInView, reportDuplicate] =
    useTemporaryFlag(DUPLICATE_HINT_MS);

  // A layout effect, so that no sighting arrives before the window is restarted.
  useLayoutEffect(() => {
    if (isReading) {
      filter.restartLatestWindow(clock.getTime());
    } else {
      filter.deleteExpiredKeys(clock.getTime());
    }
  }, [clock, filter, isReading]);

  /** `scanDocument` resolves to whether the document was accepted. */
  async function scanUnlessDuplicate(
    key: string,
    scanDocument: () => Promise<boolean>,
  ) {
    if (filter.recordSighting(key, clock.getTime())) {
      reportDuplicate();
    } else if (isReading && (await scanDocument())) {
      filter.addScannedKey(key, clock.getTime());
    }
  }

  return {
    isDuplicateInView,
    scanUnlessDuplicate,
    resetFilter: filter.deleteAllKeys,
  };
}
