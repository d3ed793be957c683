import { combineReducers, isAnyOf, type Action } from '@reduxjs/toolkit';
import billingReducer from './billingReducer';
import entitlementReducer from './entitlementReducer';
import { linkIncidents } from './incidentLinks';
import incidentsReducer from './incidentsReducer';
import loadReducer from './loadReducer';
import pinReducer from './pinReducer';
import { deleteRecordsBefore } from './purgeActions';
import scannerReducer from './scannerReducer';
import scansReducer, { deleteScan } from './scansReducer';
import settingsReducer from './settingsReducer';
import storageStatusReducer from './storageStatusReducer';

const slicesReducer = combineReducers({
  billing: billingReducer,
  entitlement: entitlementReducer,
  incidents: incidentsReducer,
  pin: pinReducer,
  scanner: scannerReducer,
  scans: scansReducer,
  settings: settingsReducer,
  storageStatus: storageStatusReducer,
});

export type RootState = ReturnType<typeof slicesReducer>;

const isScanDeletion = isAnyOf(deleteScan, deleteRecordsBefore);

/** Runs the slice reducers, then the two steps that span several slices. */
export default function rootReducer(
  previousState: RootState | undefined,
  action: Action,
): RootState {
  const state = loadReducer(slicesReducer(previousState, action), action);
  if (previousState === undefined) {
    return state;
  }

  const areLinksStale =
    state.incidents !== previousState.incidents ||
    (isScanDeletion(action) && state.scans !== previousState.scans);
  if (!areLinksStale) {
    return state;
  }
  return {
    ...state,
    incidents: linkIncidents({
      incidents: state.incidents.records,
      scanDays: state.scans,
      previousScanDays: previousState.scans,
      hasUnreadableRecords: state.storageStatus.unreadableDays.length > 0,
    }),
  };
}
