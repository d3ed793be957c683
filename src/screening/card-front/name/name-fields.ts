import { findAddressLines, type AddressLines } from './address-lines';
import {
  JURISDICTION_NAMES,
  NAME_LIKE_STREET_TYPES,
  SHORT_NAMES,
} from './card-vocabulary';
import type { EncodedName } from './encoded-name';
import { isStrayWord, joinLetters } from './match-name-part';
import { tokenizeLine, type Token } from './tokenize-line';
import { findWordRuns, type WordRun } from './word-runs';
import { joinWrappedRuns } from './wrapped-runs';

/** A word run that may hold the name or a part of it. */
export interface NameField extends WordRun {
  /** True when it may be a heading, an address, a signature or a fragment. */
  isAmbiguous: boolean;
  /** True for the one field that directly precedes the address. */
  isAboveAddress: boolean;
  isBelowAddress: boolean;
}

// These bound the number of name candidates per frame.
const MAX_FIELD_COUNT = 20;
const MAX_WORDS_PER_FIELD = 8;
const MAX_WORDS_PER_FRAME = 36;

/** Allows for a label and another column between the name and the address. */
const MAX_LINES_TO_ADDRESS = 3;

function limitRuns(runs: WordRun[]): WordRun[] {
  let wordCount = 0;
  return runs
    .filter(run => run.words.length <= MAX_WORDS_PER_FIELD)
    .slice(0, MAX_FIELD_COUNT)
    .filter(run => {
      wordCount += run.words.length;
      return wordCount <= MAX_WORDS_PER_FRAME;
    });
}

/** Stray words, unless one is labelled or resembles a short name. */
function isNoise({ words, label }: WordRun, encoded: EncodedName): boolean {
  const canBeName = ({ letters }: Token) =>
    (label !== null && letters.length > 1) ||
    SHORT_NAMES.has(letters) ||
    [...encoded.words].some(
      word => word.length === letters.length && word[0] === letters[0],
    );
  return words.every(isStrayWord) && !words.some(canBeName);
}

/** True for the barcode's last name followed by a street type. */
function isLastNameAsStreet(words: Token[], { last }: EncodedName): boolean {
  const letters = words.map(word => word.letters);
  const streetType = letters.pop() ?? '';
  return (
    NAME_LIKE_STREET_TYPES.has(streetType) &&
    !last.words.includes(streetType) &&
    letters.some(word => last.words.includes(word))
  );
}

function isAmbiguousRun(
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

function printsNameInCapitals(
  fields: NameField[],
  address: AddressLines,
  encoded: EncodedName,
): boolean {
  return fields
    .filter(field => field.isUpperCase && !field.isAmbiguous)
    .some(
      field =>
        field.label !== null ||
        field.words.some(word => encoded.words.has(word.letters)) ||
        (!address.isTitleCase && !field.isBelowAddress),
    );
}

/** Returns the text in `lines` that may be a name, in reading order. */
export function findNameFields(
  lines: string[],
  encoded: EncodedName,
): NameField[] {
  const address = findAddressLines(lines);
  const tokenLines = lines.map((line, lineIndex) =>
    address.recognizedIndexes.includes(lineIndex)
      ? []
      : tokenizeLine(line, encoded.words),
  );
  const runs = limitRuns(
    findWordRuns(tokenLines).filter(
      run => !isNoise(run, encoded) && !isLastNameAsStreet(run.words, encoded),
    ),
  );
  const fields = joinWrappedRuns(runs, encoded).map(run => ({
    ...run,
    isAmbiguous: isAmbiguousRun(run, address, encoded),
    isAboveAddress: false,
    isBelowAddress:
      address.startIndex >= 0 && run.lineIndex > address.startIndex,
  }));

  // Beside a name in capitals, other text is a signature or a label.
  if (printsNameInCapitals(fields, address, encoded)) {
    for (const field of fields) {
      field.isAmbiguous ||= !field.isUpperCase && field.label === null;
    }
  }

  const nearest = fields
    .filter(field => !field.isAmbiguous && field.lineIndex < address.startIndex)
    .pop();
  if (nearest) {
    nearest.isAboveAddress =
      address.startIndex - nearest.lineIndex <= MAX_LINES_TO_ADDRESS;
  }
  return fields;
}
