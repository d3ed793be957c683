import type { EncodedName } from './encoded-name';
import {
  MAX_STRAY_LENGTH,
  isStrayWord,
  joinLetters,
  matchFirstName,
  matchLastName,
  type PartMatch,
} from './match-name-part';
import type { NameField } from './name-fields';
import type { Token } from './tokenize-line';

interface PrintedPart {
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

/** Allows for a label and another column between the two parts of a name. */
const MAX_LINES_BETWEEN_PARTS = 3;

function hasWord(tokens: Token[]): boolean {
  return tokens.some(({ kind }) => kind === 'word');
}

/** True for a mismatching part that is only an initial or noise in its field. */
function isStrayPart({ words, match }: PrintedPart, field: NameField): boolean {
  const isShortName = field.words.length === 2 && joinLetters(words).length > 1;
  return match === 'none' && words.every(isStrayWord) && !isShortName;
}

/** Lists the ways to divide `words` into first and last name. */
function listSplits(words: Token[], encoded: EncodedName) {
  const splits: [Token[], Token[], NameCandidate['layout']][] = [];
  if (encoded.first.letters === '') {
    splits.push([[], words, 'delimited']);
  } else if (encoded.last.letters === '') {
    splits.push([words, [], 'delimited']);
  }
  for (let index = 1; hasWord(words.slice(index)); index += 1) {
    const head = words.slice(0, index);
    const tail = words.slice(index);
    if (words[index - 1].text.endsWith(',')) {
      return [[tail, head, 'delimited'] as const];
    }
    splits.push([head, tail, 'undelimited'], [tail, head, 'undelimited']);
  }
  return splits;
}

/** True when `field` may be one part of a name whose other part is illegible. */
function canBeSinglePart(
  { words, label }: NameField,
  { last }: EncodedName,
): boolean {
  // The recognizer often drops a line that holds only a very short word.
  const lacksShortLastName =
    last.letters.length <= MAX_STRAY_LENGTH &&
    !words.some(({ letters }) => letters.startsWith(last.letters));
  return (
    label === 'first' ||
    lacksShortLastName ||
    matchLastName(words, last) === 'strong'
  );
}

function listSingleFieldCandidates(
  field: NameField,
  encoded: EncodedName,
): NameCandidate[] {
  const { words, label, isAboveAddress } = field;
  const isSignature = !field.isUpperCase && label === null && !isAboveAddress;
  const isSinglePart = canBeSinglePart(field, encoded);
  return listSplits(words, encoded)
    .filter(([, , layout]) => layout === 'delimited' || !isSignature)
    .map(([firstWords, lastWords, layout]) => {
      const isStartKnown = label !== null || layout === 'delimited';
      const first = {
        words: firstWords,
        match: matchFirstName(firstWords, encoded.first, isStartKnown),
      };
      const last = {
        words: lastWords,
        match: matchLastName(lastWords, encoded.last),
      };
      const isSplitAmbiguous =
        layout === 'undelimited' &&
        (isSinglePart || isStrayPart(first, field) || isStrayPart(last, field));
      return {
        first,
        last,
        layout,
        labelCount: label === 'full' ? 1 : 0,
        isAboveAddress,
        isAmbiguous: field.isAmbiguous || isSplitAmbiguous,
      };
    });
}

function getPairLayout(
  fields: NameField[],
  firstIndex: number,
  lastIndex: number,
): NameCandidate['layout'] {
  const upper = Math.min(firstIndex, lastIndex);
  const lower = Math.max(firstIndex, lastIndex);
  if (
    fields[lower].lineIndex - fields[upper].lineIndex >
    MAX_LINES_BETWEEN_PARTS
  ) {
    return 'scattered';
  }
  if (fields.slice(upper + 1, lower).every(field => field.isAmbiguous)) {
    return 'delimited';
  }
  const enclosesMiddleName = lastIndex === firstIndex + 2;
  return enclosesMiddleName ? 'undelimited' : 'scattered';
}

function listFieldPairCandidates(
  fields: NameField[],
  encoded: EncodedName,
): NameCandidate[] {
  const parts = fields.map(({ words, label }) => ({
    first: {
      words,
      match: matchFirstName(words, encoded.first, label !== null),
    },
    last: { words, match: matchLastName(words, encoded.last) },
  }));

  function createPair(firstIndex: number, lastIndex: number): NameCandidate {
    const first = fields[firstIndex];
    const last = fields[lastIndex];
    const labelCount =
      Number(first.label === 'first') +
      Number(last.label === 'last' || last.label === 'full');
    const contradictsLabel = first.label === 'last' || last.label === 'first';
    return {
      first: parts[firstIndex].first,
      last: parts[lastIndex].last,
      layout:
        labelCount === 2
          ? 'delimited'
          : getPairLayout(fields, firstIndex, lastIndex),
      labelCount,
      isAboveAddress: first.isAboveAddress || last.isAboveAddress,
      isAmbiguous: first.isAmbiguous || last.isAmbiguous || contradictsLabel,
    };
  }

  const candidates: NameCandidate[] = [];
  for (let lower = 0; lower < fields.length; lower += 1) {
    for (let upper = 0; upper < lower; upper += 1) {
      // Most cards print the last name first, so that order wins a tie.
      candidates.push(createPair(lower, upper), createPair(upper, lower));
    }
  }
  return candidates;
}

/** Lists every reading of one field, and of two fields in either order. */
export function listNameCandidates(
  fields: NameField[],
  encoded: EncodedName,
): NameCandidate[] {
  return fields
    .flatMap(field => listSingleFieldCandidates(field, encoded))
    .concat(listFieldPairCandidates(fields, encoded));
}
