import { findAddressLines, type AddressLines } from './address-lines';
import type { EncodedName } from './encoded-name';
import { isAmbiguousRun, isLastNameAsStreet, isNoise } from './run-filters';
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

function hasEncodedWord({ words }: NameField, encoded: EncodedName): boolean {
  return words.some(word => encoded.words.has(word.letters));
}

/** A misread label holds neither part of the name, and a signature both. */
function holdsOneEncodedPart(
  { words }: NameField,
  encoded: EncodedName,
): boolean {
  const heldParts = [encoded.first, encoded.last].filter(part =>
    words.some(word => part.words.includes(word.letters)),
  );
  return heldParts.length === 1;
}

function printsNameInCapitals(
  fields: NameField[],
  address: AddressLines,
  encoded: EncodedName,
): boolean {
  const clearFields = fields.filter(field => !field.isAmbiguous);
  const encodedFields = clearFields.filter(field =>
    hasEncodedWord(field, encoded),
  );
  if (encodedFields.some(field => field.isUpperCase)) {
    return true;
  }
  if (encodedFields.some(field => field.label !== null)) {
    return false;
  }
  return clearFields.some(
    field =>
      field.isUpperCase &&
      (field.label !== null || (!address.isTitleCase && !field.isBelowAddress)),
  );
}

function createFields(
  tokenLines: Token[][],
  address: AddressLines,
  encoded: EncodedName,
): NameField[] {
  const runs = findWordRuns(tokenLines).filter(
    run => !isNoise(run, encoded) && !isLastNameAsStreet(run.words, encoded),
  );
  return joinWrappedRuns(limitRuns(runs), encoded).map(run => ({
    ...run,
    isAmbiguous: isAmbiguousRun(run, address, encoded),
    isAboveAddress: false,
    isBelowAddress:
      address.startIndex >= 0 && run.lineIndex > address.startIndex,
  }));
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
  let fields = createFields(tokenLines, address, encoded);

  // Beside a name in capitals, other text is a misread label or a signature.
  if (
    fields.some(field => !field.isUpperCase) &&
    printsNameInCapitals(fields, address, encoded)
  ) {
    const otherFields = fields.filter(
      field => !field.isUpperCase && !holdsOneEncodedPart(field, encoded),
    );
    for (const token of otherFields.flatMap(field => field.words)) {
      token.kind = 'other';
    }
    // The second pass gives the labels of those lines to the fields below them.
    fields = createFields(tokenLines, address, encoded);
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
