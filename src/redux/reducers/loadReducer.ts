import { createAction, createNextState, type Action } from '@reduxjs/toolkit';
import {
  flattenScanDays,
  groupScansByDay,
  type LoadedData,
} from '../../services';
import type { RootState } from './rootReducer';

type LoadResult = LoadedData & { isPinSet: boolean };

export const completeLoad = createAction<LoadResult>('load/completeLoad');
export const failLoad = createAction<{ isPinSet: boolean }>('load/failLoad');

/** After a late load, `state` may already hold records and a newer entitlement. */
function mergeLoadResult(
  state: RootState,
  { values, unreadableValueNames, records, isPinSet }: LoadResult,
): RootState {
  const hasRecords = Object.values(records).some(list => list.length > 0);
  const areSettingsLost = values.settings === undefined && hasRecords;
  return {
    ...state,
    // The venue's retention is unknown, and the default could be shorter.
    settings: areSettingsLost
      ? { ...state.settings, retentionDays: null }
      : (values.settings ?? state.settings),
    entitlement:
      state.entitlement.checkedAt === null
        ? (values.entitlement ?? state.entitlement)
        : state.entitlement,
    // The keychain decides, since a kill can separate its write from ours.
    pin: { ...(values.pin ?? state.pin), isPinSet },
    scans:
      state.scans.length === 0
        ? records.scanDays
        : groupScansByDay(
            flattenScanDays([...state.scans, ...records.scanDays]),
          ),
    incidents: {
      ...state.incidents,
      records: [...records.incidents, ...state.incidents.records],
    },
    storageStatus: {
      ...state.storageStatus,
      hasMainLoadFailed: areSettingsLost || unreadableValueNames.length > 0,
      unreadableDays: records.unreadableDays,
    },
  };
}

export default function loadReducer(
  state: RootState,
  action: Action,
): RootState {
  if (completeLoad.match(action)) {
    return mergeLoadResult(state, action.payload);
  }
  if (failLoad.match(action)) {
    // A repeated failure must return the same state, or it would trigger a save.
    return createNextState(state, draft => {
      draft.pin.isPinSet = action.payload.isPinSet;
      draft.storageStatus.hasMainLoadFailed = true;
    });
  }
  return state;
}
