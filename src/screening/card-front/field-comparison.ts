import type { Flag } from '../types';

/** The result of comparing one field of one frame with the barcode. */
export type FieldComparison =
  | { status: 'match' }
  | { status: 'unread' }
  | {
      status: 'mismatch';
      /** The differing parts of the field. Two frames agree when they share one. */
      printedValues: string[];
      flag: Flag;
      /** True when the frame shows the barcode's value in another field. */
      isEncodedValueElsewhere?: boolean;
      /** True when a line that the recognizer missed would explain it. */
      canBeMissedLine?: boolean;
    };
