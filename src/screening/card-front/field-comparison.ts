import type { Flag } from '../types';

/** The result of comparing one field of one frame with the barcode. */
export type FieldComparison =
  | { status: 'match' }
  | { status: 'unread' }
  /** Two frames agree when their `printedValue` is equal. */
  | { status: 'mismatch'; printedValue: string; flag: Flag };
