import { normalizeName } from '../../normalize-name';
import type { LicenseReading } from '../../types';

export interface EncodedNamePart {
  /** Normalized. Empty when the barcode lacks this part. */
  letters: string;
  words: string[];
  isTruncated: boolean;
}

/** The barcode's name, prepared for comparison. */
export interface EncodedName {
  first: EncodedNamePart;
  last: EncodedNamePart;
  /** Normalized. Empty when the barcode has no middle name. */
  middleLetters: string;
  /** The normalized words of `first` and `last`. */
  words: Set<string>;
  displayText: string;
}

function createPart(text: string, isTruncated: boolean): EncodedNamePart {
  const words = text.split(/[\s-]+/).map(normalizeName);
  return { letters: words.join(''), words, isTruncated };
}

/** Returns null when `license` has neither a first nor a last name. */
export function getEncodedName(license: LicenseReading): EncodedName | null {
  const firstName = license.firstName ?? '';
  const lastName = license.lastName ?? '';
  const first = createPart(firstName, license.isFirstNameTruncated);
  const last = createPart(lastName, license.isLastNameTruncated);
  if (first.letters === '' && last.letters === '') {
    return null;
  }
  return {
    first,
    last,
    middleLetters: normalizeName(license.middleName ?? ''),
    words: new Set([...first.words, ...last.words]),
    displayText: `${firstName} ${lastName}`.trim(),
  };
}
