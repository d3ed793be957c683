import { classifyAddressLines, type AddressLineKind } from './address-lines';
import { JURISDICTION_NAMES } from './card-vocabulary';
import type { EncodedName } from './encoded-name';
import { findCloseRanges, isStrayWord, joinLetters } from './match-name-part';
import { tokenizeLine } from './tokenize-line';
import { findWordRuns, type WordRun } from './word-runs';

/** A word run that may hold the name or a part of it. */
export interface NameField extends WordRun {
  /** True when it may be a heading, an address line, a signature or noise. */
  isAmbiguous: boolean;
  isAboveAddress: boolean;
}

// These bound the number of name candidates per frame.
const MAX_FIELD_COUNT = 24;
const MAX_WORD_COUNT = 9;

/** Allows for a label and another column between the name and the address. */
const MAX_LINES_TO_ADDRESS = 3;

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
  addressKinds: (AddressLineKind | null)[],
  encoded: EncodedName,
): boolean {
  const isInsideAddress =
    addressKinds[lineIndex - 1] === 'street' ||
    addressKinds[lineIndex + 1] === 'city';
  const isNoise = words.every(
    word => isStrayWord(word) && !encoded.words.has(word.letters),
  );
  const isJurisdiction = JURISDICTION_NAMES.has(joinLetters(words));
  return (
    isInsideAddress ||
    isBesideHeading ||
    (label === null && (isNoise || isJurisdiction))
  );
}

/** Returns the text in `lines` that may be a name, in reading order. */
export function findNameFields(
  lines: string[],
  encoded: EncodedName,
): NameField[] {
  const addressKinds = classifyAddressLines(lines);
  const tokenLines = lines.map((line, lineIndex) =>
    addressKinds[lineIndex] ? [] : tokenizeLine(line, encoded.words),
  );
  const runs = findWordRuns(tokenLines)
    .filter(run => run.words.length <= MAX_WORD_COUNT)
    .slice(0, MAX_FIELD_COUNT);
  const fields = joinWrappedRuns(runs, encoded).map(run => ({
    ...run,
    isAmbiguous: resemblesOtherText(run, addressKinds, encoded),
    isAboveAddress: false,
  }));

  // On a card that prints capitals, other text is a signature or a label.
  if (fields.some(field => field.isUpperCase && !field.isAmbiguous)) {
    for (const field of fields) {
      field.isAmbiguous ||= !field.isUpperCase && field.label === null;
    }
  }

  const addressIndex = addressKinds.findIndex(kind => kind !== null);
  const nearest = fields
    .filter(field => !field.isAmbiguous && field.lineIndex < addressIndex)
    .pop();
  if (nearest) {
    nearest.isAboveAddress =
      addressIndex - nearest.lineIndex <= MAX_LINES_TO_ADDRESS;
  }
  return fields;
}
