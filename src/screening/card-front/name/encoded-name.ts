import { normalizeName } from '../../normalize-name';
import type { LicenseReading } from '../../types';

export interface EncodedNamePart {
  /** Normalized. Empty when the barcode lacks this part. */
  letters: string;
  isTruncated: boolean;
}

/** The barcode's name, prepared for comparison. */
export interface EncodedName {
  first: EncodedNamePart;
  last: EncodedNamePart;
  /** The normalized words of both parts. */
  words: Set<string>;
  displayText: string;
}

/** Returns null when `license` has neither a first nor a last name. */
export function getEncodedName(license: LicenseReading): EncodedName | null {
  const firstName = license.firstName ?? '';
  const lastName = license.lastName ?? '';
  const displayText = `${firstName} ${lastName}`.trim();
  if (normalizeName(displayText) === '') {
    return null;
  }
  return {
    first: {
      letters: normalizeName(firstName),
      isTruncated: license.isFirstNameTruncated,
    },
    last: {
      letters: normalizeName(lastName),
      isTruncated: license.isLastNameTruncated,
    },
    words: new Set(displayText.split(/[\s-]+/).map(normalizeName)),
    displayText,
  };
}
