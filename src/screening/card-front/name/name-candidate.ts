import type { PartMatch } from './match-name-part';
import type { Token } from './tokenize-line';

export interface PrintedPart {
  words: Token[];
  match: PartMatch;
}

/** One way to read a first and a last name from a frame. */
export interface NameCandidate {
  /** The first name, then any middle names. */
  first: PrintedPart;
  last: PrintedPart;
  /**
   * What separates the parts: a comma or a field boundary (`delimited`), a space
   * or a middle name (`undelimited`), or other fields (`scattered`).
   */
  layout: 'delimited' | 'undelimited' | 'scattered';
  labelCount: number;
  isAboveAddress: boolean;
  isAmbiguous: boolean;
}
