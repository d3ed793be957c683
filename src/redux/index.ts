export {
  clearTransactionOutcome,
  setOnline,
  type BillingState,
  type Transaction,
  type TransactionOutcome,
} from './reducers/billingReducer';
export { deleteIncident, saveIncident } from './reducers/incidentsReducer';
export {
  closeResult,
  returnToAiming,
  setDocType,
  setScanMode,
  toggleTorch,
} from './reducers/scannerReducer';
export { deleteScan, setScanDecision } from './reducers/scansReducer';
export { updateSettings } from './reducers/settingsReducer';
export { retrySave } from './reducers/storageStatusReducer';
export {
  selectBillingState,
  selectEntitlement,
  selectIsOnline,
} from './selectors/billingSelectors';
export {
  selectIncidentById,
  selectIncidents,
  selectIncidentsByScanId,
} from './selectors/incidentSelectors';
export { selectPinState } from './selectors/pinSelectors';
export {
  selectFilteredScans,
  selectNewestScanTime,
  selectNightCounts,
  selectRepeatNotice,
  selectScanById,
  selectScanCount,
} from './selectors/scanSelectors';
export {
  selectDocType,
  selectIsAwaitingDocument,
  selectIsTorchOn,
  selectPendingLicense,
  selectResultScan,
  selectScanMode,
} from './selectors/scannerSelectors';
export { selectSettings } from './selectors/settingsSelectors';
export { selectStorageStatus } from './selectors/storageStatusSelectors';
export { createStore } from './store/createStore';
export type { RootState, StoreDispatch } from './store/storeTypes';
export {
  checkEntitlement,
  loadProducts,
  runTransaction,
} from './thunks/billingThunks';
export {
  removePin,
  savePin,
  verifyPin,
  type PinCheckResult,
} from './thunks/pinThunks';
export { purgeAllRecords, purgeExpiredRecords } from './thunks/purgeThunks';
export {
  completeDeepScan,
  scanLicense,
  scanPassport,
  skipCardFront,
} from './thunks/scanThunks';
export {
  completeFirstLaunch,
  previewRetentionChange,
  saveVenueSettings,
  type RecordCounts,
  type VenueRules,
  type VenueSettings,
} from './thunks/settingsThunks';
export { flushPendingWrites } from './thunks/storageThunks';
