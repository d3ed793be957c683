import type { Assessment } from '../screening';

/** An instant in UTC, as `Date.prototype.toISOString` formats it. */
export type IsoDateTime = string;

export type ScanMode = 'quick' | 'deep';

export type Decision = 'admitted' | 'denied';

export type Appearance = 'dark' | 'light';

export interface Settings {
  minAge: number;
  /** Null keeps records until they are deleted manually. */
  retentionDays: number | null;
  defaultMode: ScanMode;
  appearance: Appearance;
  disclaimerAcceptedAt: IsoDateTime | null;
  installFirstLaunchAt: IsoDateTime | null;
}

export interface Scan extends Assessment {
  id: string;
  scannedAt: IsoDateTime;
  mode: ScanMode;
  docNumberHash: string | null;
  decision: Decision | null;
}

export type IncidentCategory =
  | 'fake_id'
  | 'ejection'
  | 'altercation'
  | 'intoxication'
  | 'refused_entry'
  | 'other';

export interface Incident {
  id: string;
  occurredAt: IsoDateTime;
  category: IncidentCategory;
  notes: string;
  scanId: string | null;
  createdAt: IsoDateTime;
  updatedAt: IsoDateTime;
}

export type PurchaseKind = 'subscription' | 'lifetime';

export interface Entitlement {
  kind: PurchaseKind | 'none';
  validUntil: IsoDateTime | null;
  reference: string;
  /** Null until the store has answered once. */
  checkedAt: IsoDateTime | null;
}
