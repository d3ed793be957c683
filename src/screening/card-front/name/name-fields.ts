import { findAddressLines, type AddressLines } from './address-lines';
import { JURISDICTION_NAMES } from './card-vocabulary';
import type { EncodedName } from './encoded-name';
import { findCloseRanges, isStrayWord, joinLetters } from './match-name-part';
import { tokenizeLine, type Token } from './tokenize-line';
import { findWordRuns, type WordRun } from './word-runs';

/** A word run that may hold the name or a part of it. */
export interface NameField extends WordRun {
  /** True when it may be a heading, an address line or a signature. */
  isAmbiguous: boolean;
  isAboveAddress: boolean;
}

// These bound the number of name candidates per frame.
const MAX_FIELD_COUNT = 20;
const MAX_WORDS_PER_FIELD = 8;
const MAX_WORDS_PER_FRAME = 36;

/** Allows for a label and another column between the name and the address. */
const MAX_LINES_TO_ADDRESS = 3;

const TITLE_CASE_STREET = /\d(?:[a-z]{2})? (?:[NSEW] )?[A-Z][a-z]/;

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

/** Stray words without a label, unless one is a misread of a short name. */
function isNoise({ words, label }: WordRun, encoded: EncodedName): boolean {
  const resemblesName = ({ letters }: Token) =>
    [...encoded.words].some(
      word => word.length === letters.length && word[0] === letters[0],
    );
  return (
    label === null && words.every(isStrayWord) && !words.some(resemblesName)
  );
}

/** True when a part of the barcode's name spans `upper` and `lower`. */
function isWrapped(
  upper: WordRun,
  lower: WordRun,
  encoded: EncodedName,
): boolean {
  const words = [...upper.words, ...lower.words];
  const breakIndex = upper.words.length;
  return [encoded.last, encoded.first].some(part => {
    const ranges = findCloseRanges(words, part);
    return (
      ranges.length > 0 &&
      ranges.every(({ start, end }) => start < breakIndex && end > breakIndex)
    );
  });
}

function joinWrappedRuns(runs: WordRun[], encoded: EncodedName): WordRun[] {
  const joined: WordRun[] = [];
  for (const run of runs) {
    const previous = joined[joined.length - 1];
    if (previous && isWrapped(previous, run, encoded)) {
      joined[joined.length - 1] = {
        ...previous,
        words: [...previous.words, ...run.words],
        lineIndex: run.lineIndex,
      };
    } else {
      joined.push(run);
    }
  }
  return joined;
}

function resemblesOtherText(
  { words, lineIndex, label, isBesideHeading }: WordRun,
  address: AddressLines,
  encoded: EncodedName,
): boolean {
  const isJurisdiction = JURISDICTION_NAMES.has(joinLetters(words));
  return (
    address.suspectedIndexes.includes(lineIndex) ||
    isBesideHeading ||
    (label === null && isJurisdiction)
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
    findWordRuns(tokenLines).filter(run => !isNoise(run, encoded)),
  );
  const fields = joinWrappedRuns(runs, encoded).map(run => ({
    ...run,
    isAmbiguous: resemblesOtherText(run, address, encoded),
    isAboveAddress: false,
  }));

  // On a card that prints capitals, other text is a signature or a label.
  const printsCapitals =
    fields.some(field => field.isUpperCase && !field.isAmbiguous) &&
    !TITLE_CASE_STREET.test(lines[address.startIndex] ?? '');
  if (printsCapitals) {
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
