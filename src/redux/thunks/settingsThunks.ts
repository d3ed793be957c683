import type { Settings } from '../../types';
import { updateSettings } from '../reducers/settingsReducer';
import { selectExpiredRecordCounts } from '../selectors/scanSelectors';
import { selectSettings } from '../selectors/settingsSelectors';
import type { Thunk } from '../store/storeTypes';
import { purgeExpiredRecords } from './purgeThunks';

export type VenueSettings = Pick<
  Settings,
  'minAge' | 'retentionDays' | 'defaultMode'
>;

export interface RecordCounts {
  scanCount: number;
  incidentCount: number;
}

/**
 * Counts the records that saving `retentionDays` would delete. Returns null if
 * there are none, or if `retentionDays` is not shorter than the saved period.
 */
export function previewRetentionChange(
  retentionDays: number | null,
): Thunk<RecordCounts | null> {
  return (_dispatch, getState, { devices }) => {
    const currentDays = selectSettings(getState()).retentionDays;
    const isShorter = (retentionDays ?? Infinity) < (currentDays ?? Infinity);
    const counts = selectExpiredRecordCounts(
      getState(),
      retentionDays,
      devices.clock.getTime(),
    );
    return isShorter && counts.scanCount + counts.incidentCount > 0
      ? counts
      : null;
  };
}

/** Also purges the records that are expired under the saved retention. */
export function saveVenueSettings({
  defaultMode,
  ...rules
}: VenueSettings): Thunk {
  return (dispatch, getState) => {
    dispatch(updateSettings(rules));
    // An update that includes `defaultMode` resets the mode chosen on Scan.
    if (defaultMode !== selectSettings(getState()).defaultMode) {
      dispatch(updateSettings({ defaultMode }));
    }
    dispatch(purgeExpiredRecords());
  };
}
