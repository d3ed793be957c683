import type { AddressLines } from './address-lines';
import {
  JURISDICTION_NAMES,
  NAME_LIKE_STREET_TYPES,
  SHORT_NAMES,
} from './card-vocabulary';
import type { EncodedName } from './encoded-name';
import { isStrayWord, joinLetters } from './match-name-part';
import type { Token } from './tokenize-line';
import type { WordRun } from './word-runs';

/** Stray words, unless one is labelled or resembles a short name. */
export function isNoise(
  { words, label }: WordRun,
  encoded: EncodedName,
): boolean {
  const canBeName = ({ letters }: Token) =>
    (label !== null && letters.length > 1) ||
    SHORT_NAMES.has(letters) ||
    [...encoded.words].some(
      word => word.length === letters.length && word[0] === letters[0],
    );
  return words.every(isStrayWord) && !words.some(canBeName);
}

/** True for the barcode's last name followed by a street type. */
export function isLastNameAsStreet(
  words: Token[],
  { last }: EncodedName,
): boolean {
  const letters = words.map(word => word.letters);
  const streetType = letters.pop() ?? '';
  return (
    NAME_LIKE_STREET_TYPES.has(streetType) &&
    !last.words.includes(streetType) &&
    letters.some(word => last.words.includes(word))
  );
}

/** True when the run may be a heading, an address or a fragment of the name. */
export function isAmbiguousRun(
  { words, lineIndex, label, isBesideHeading }: WordRun,
  address: AddressLines,
  { last }: EncodedName,
): boolean {
  const isJurisdiction =
    label === null && JURISDICTION_NAMES.has(joinLetters(words));
  const isLastNameFragment =
    words.length < last.words.length &&
    words.every(({ letters }) => last.words.includes(letters));
  return (
    isBesideHeading ||
    isJurisdiction ||
    isLastNameFragment ||
    address.suspectedIndexes.includes(lineIndex)
  );
}
