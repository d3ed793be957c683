import { getRetentionCutoff } from '../../services';
import {
  deleteAllRecords,
  deleteRecordsBefore,
} from '../reducers/purgeActions';
import { selectSettings } from '../selectors/settingsSelectors';
import type { Thunk } from '../store/storeTypes';
import { flushPendingWrites } from './storageThunks';

export function purgeExpiredRecords(): Thunk {
  return (dispatch, getState, { devices }) => {
    const { retentionDays } = selectSettings(getState());
    const cutoff = getRetentionCutoff(retentionDays, devices.clock.getTime());
    if (cutoff !== null) {
      dispatch(deleteRecordsBefore(cutoff));
    }
  };
}

/** Deletes every scan and incident, and their files, before it returns. */
export function purgeAllRecords(): Thunk {
  return dispatch => {
    dispatch(deleteAllRecords());
    dispatch(flushPendingWrites());
  };
}
