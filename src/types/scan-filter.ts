import type { DocumentType, FlagCode, Verdict } from '../screening';
import type { Decision, IsoDateTime } from './records';

/** A null field, or an empty `lastNameQuery`, matches every scan. */
export interface ScanFilter {
  /** Inclusive. */
  from: IsoDateTime | null;
  /** Exclusive. */
  to: IsoDateTime | null;
  verdict: Verdict | null;
  flagCode: FlagCode | null;
  docType: DocumentType | null;
  decision: Decision | 'none' | null;
  lastNameQuery: string;
}
