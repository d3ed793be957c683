import type {
  DocumentType,
  IncidentCategory,
  ScanFilter,
  ScanMode,
  Verdict,
} from '../types';

export { FLAG_CODES } from '../screening';

export const DOCUMENT_TYPES: DocumentType[] = ['dl', 'passport'];
export const SCAN_MODES: ScanMode[] = ['quick', 'deep'];
export const VERDICTS: Verdict[] = ['pass', 'fail', 'review'];

export const DECISION_FILTERS: NonNullable<ScanFilter['decision']>[] = [
  'admitted',
  'denied',
  'none',
];

export const INCIDENT_CATEGORIES: IncidentCategory[] = [
  'fake_id',
  'ejection',
  'altercation',
  'intoxication',
  'refused_entry',
  'other',
];
