export { useCloseScreen } from './app/useCloseScreen';
export { DevicesContext, useDevices } from './app/useDevices';
export { useHardwareBack } from './app/useHardwareBack';
export { useSingleFlight } from './app/useSingleFlight';
export {
  useAccessStatus,
  useCanScan,
  useSubscriptionDates,
  useTrialDaysLeft,
} from './billing/useAccess';
export { useEntitlementSync } from './billing/useEntitlementSync';
export { usePurchases, type PurchaseNoticeKind } from './billing/usePurchases';
export {
  useHistoryFilters,
  type HistoryFilters,
} from './records/useHistoryFilters';
export type { IncidentFields } from './records/useIncidentFields';
export { useIncidentForm } from './records/useIncidentForm';
export {
  useFilteredIncidents,
  useLinkedIncidents,
} from './records/useIncidents';
export { useRecordCounts } from './records/useRecordCounts';
export { useRecordMaintenance } from './records/useRecordMaintenance';
export {
  useDeleteScan,
  useFilteredScans,
  useScanById,
} from './records/useScans';
export {
  useIsSaveFailureRecent,
  useStorageStatus,
} from './records/useStorageStatus';
export type { CameraProblem } from './scanner/useCameraAccess';
export type { ReaderStatus } from './scanner/useDocumentReader';
export { useNightStatus } from './scanner/useNightStatus';
export {
  useRepeatNotice,
  useScanNumber,
  useScanResult,
  type ScanResult,
} from './scanner/useScanResult';
export { useScanner } from './scanner/useScanner';
export { useScannerControls } from './scanner/useScannerControls';
export {
  useIsPinSet,
  usePinActions,
  usePinLockout,
  type PinCheckResult,
} from './settings/usePin';
export { useRetentionConfirmation } from './settings/useRetentionConfirmation';
export { useSettings } from './settings/useSettings';
export {
  useSettingsActions,
  type RecordCounts,
  type VenueRules,
  type VenueSettings,
} from './settings/useSettingsActions';
export { useSettingsLock } from './settings/useSettingsLock';
export { useCountdown } from './time/useCountdown';
export { useFutureScanTime } from './time/useFutureScanTime';
export { useTimeFormat } from './time/useTimeFormat';
export { useToday } from './time/useToday';
