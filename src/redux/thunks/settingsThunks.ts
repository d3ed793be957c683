import { toIsoDateTime } from '../../services';
import type { Settings } from '../../types';
import { resetScanMode } from '../reducers/scannerReducer';
import { updateSettings } from '../reducers/settingsReducer';
import { selectExpiredRecordCounts } from '../selectors/scanSelectors';
import { selectSettings } from '../selectors/settingsSelectors';
import type { Thunk } from '../store/storeTypes';
import { purgeExpiredRecords } from './purgeThunks';

export type VenueRules = Pick<Settings, 'minAge' | 'retentionDays'>;

export type VenueSettings = VenueRules & Pick<Settings, 'defaultMode'>;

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
export function saveVenueSettings(settings: VenueSettings): Thunk {
  return (dispatch, getState) => {
    if (settings.defaultMode !== selectSettings(getState()).defaultMode) {
      dispatch(resetScanMode());
    }
    dispatch(updateSettings(settings));
    dispatch(purgeExpiredRecords());
  };
}

/** Saves `rules` with the accepted disclaimer, then purges expired records. */
export function completeFirstLaunch(rules: VenueRules): Thunk {
  return (dispatch, _getState, { devices }) => {
    const disclaimerAcceptedAt = toIsoDateTime(devices.clock.getTime());
    dispatch(updateSettings({ ...rules, disclaimerAcceptedAt }));
    dispatch(purgeExpiredRecords());
  };
}
