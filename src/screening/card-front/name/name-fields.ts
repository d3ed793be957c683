import type { AddressLines } from './address-lines';
import { JURISDICTION_NAMES } from './card-vocabulary';
import type { EncodedName } from './encoded-name';
import { findCloseRanges } from './match-name-part';
import { canBeName } from './short-words';
import { joinLetters } from './tokenize-line';
import type { WordRun } from './word-runs';

/** A word run that may hold the name or a part of it. */
export interface NameField extends WordRun {
  /** True for the one field that directly precedes the address. */
  isAboveAddress: boolean;
  isBelowAddress: boolean;
}

// These bound the number of name candidates per frame.
const MAX_FIELD_COUNT = 12;
const MAX_WORDS_PER_FIELD = 8;

const TITLE_LINE_COUNT = 3;
/** Allows for a label and another column between the name and the address. */
const MAX_LINES_TO_ADDRESS = 3;

function hasEncodedWord({ words }: WordRun, encoded: EncodedName): boolean {
  return words.some(word => encoded.words.has(word.letters));
}

/** Removes the issuer's name, and the rest of each title or notice. */
function removeHeadings(runs: WordRun[], encoded: EncodedName): WordRun[] {
  const issuerRun = runs.find(
    run =>
      JURISDICTION_NAMES.has(joinLetters(run.words)) &&
      run.label === null &&
      (run.lineIndex < TITLE_LINE_COUNT || !hasEncodedWord(run, encoded)),
  );
  const isNotice = (run: WordRun) =>
    run.isBesideHeading && run.label === null && !hasEncodedWord(run, encoded);
  return runs.filter(run => run !== issuerRun && !isNotice(run));
}

/**
 * Mixed case is a signature or a misread label, except above the address of a
 * card that does not print in capitals.
 */
function removeMixedCase(
  runs: WordRun[],
  address: AddressLines | null,
  encoded: EncodedName,
): WordRun[] {
  const precedesAddress = (run: WordRun) =>
    !address || run.lineIndex < address.firstIndex;
  const isPrintedInCapitals =
    !address?.isTitleCase &&
    runs.some(
      run =>
        !run.isMixedCase &&
        (precedesAddress(run) || hasEncodedWord(run, encoded)),
    );
  return runs.filter(
    run => !run.isMixedCase || (!isPrintedInCapitals && precedesAddress(run)),
  );
}

/** True when a part of the barcode's name spans `upper` and `lower`. */
function isWrapped(upper: WordRun, lower: WordRun, encoded: EncodedName) {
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

/** Joins the two lines of a long name. */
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

function locateFields(
  runs: WordRun[],
  address: AddressLines | null,
): NameField[] {
  const addressIndex = address?.firstIndex ?? Infinity;
  const nearestRun = runs.filter(run => run.lineIndex < addressIndex).pop();
  return runs.map(run => ({
    ...run,
    isAboveAddress:
      run === nearestRun &&
      addressIndex - run.lineIndex <= MAX_LINES_TO_ADDRESS,
    isBelowAddress: run.lineIndex > addressIndex,
  }));
}

/** Returns the `runs` that may hold the name or a part of it, in reading order. */
export function selectNameFields(
  runs: WordRun[],
  address: AddressLines | null,
  encoded: EncodedName,
): NameField[] {
  let fields = runs
    .filter(({ words }) => words.length <= MAX_WORDS_PER_FIELD)
    .filter(({ words }) => canBeName(words, encoded));
  fields = removeHeadings(fields, encoded);
  fields = removeMixedCase(fields, address, encoded);
  fields = fields.filter(run => !address?.indexes.includes(run.lineIndex));
  fields = joinWrappedRuns(fields.slice(0, MAX_FIELD_COUNT), encoded);
  return locateFields(fields, address);
}
