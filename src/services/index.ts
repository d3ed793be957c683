export {
  getAccessStatus,
  getGraceEndMs,
  getPaidUntilMs,
  getTrialDaysLeft,
  includesPurchase,
  isScanningAllowed,
  type AccessStatus,
} from './billing/access';
export type {
  Billing,
  Product,
  StoreEntitlement,
} from './billing/billing-port';
export { waitForStore } from './billing/store-timeout';
export type { Camera } from './camera/camera-port';
export { createDuplicateFilter } from './camera/duplicate-filter';
export type { Clock } from './clock/clock-port';
export { getNightStart, toIsoDateTime, toLocalDate } from './clock/local-time';
export type { Devices } from './devices';
export type { Feedback } from './feedback/feedback-port';
export type { Network } from './network/network-port';
export { comparePinHash, storePinHash } from './pin/pin-hash';
export {
  MAX_PIN_ATTEMPTS,
  getLockoutEnd,
  getLockoutSecondsLeft,
} from './pin/pin-lockout';
export {
  createDocumentHasher,
  type DocumentHasher,
} from './secrets/document-hasher';
export type { Secrets } from './secrets/secrets-port';
export {
  openDatabase,
  type Database,
  type LoadedData,
} from './storage/database';
export { loadEncryptionKey } from './storage/encryption-key';
export { hasMainStore } from './storage/main-store';
export { getRetentionCutoff } from './storage/retention';
export {
  compareNewestFirst,
  flattenScanDays,
  getUtcDay,
  groupScansByDay,
  type ScanDay,
} from './storage/scan-days';
export type { KeyValueStore, Storage } from './storage/storage-port';
