import type { EncodedName } from './encoded-name';
import {
  MAX_STRAY_LENGTH,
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
   * What separates the parts: a comma or a field boundary (`delimited`), only
   * a space (`undelimited`), or other fields (`scattered`).
   */
  layout: 'delimited' | 'undelimited' | 'scattered';
  labelCount: number;
  isAboveAddress: boolean;
  isAmbiguous: boolean;
}

/** Allows for a label and another column between the two parts of a name. */
const MAX_LINES_BETWEEN_PARTS = 3;

function matchParts(
  firstWords: Token[],
  lastWords: Token[],
  encoded: EncodedName,
) {
  return {
    first: {
      words: firstWords,
      match: matchFirstName(firstWords, encoded.first),
    },
    last: { words: lastWords, match: matchLastName(lastWords, encoded.last) },
  };
}

function hasWord(tokens: Token[]): boolean {
  return tokens.some(({ kind }) => kind === 'word');
}

function hasOnlyInitials(words: Token[]): boolean {
  return words.length > 0 && words.every(({ letters }) => letters.length === 1);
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
    .map(([firstWords, lastWords, layout]) => ({
      ...matchParts(firstWords, lastWords, encoded),
      layout,
      labelCount: label === 'full' ? 1 : 0,
      isAboveAddress,
      isAmbiguous:
        field.isAmbiguous ||
        (isSinglePart && layout === 'undelimited') ||
        [firstWords, lastWords].some(hasOnlyInitials),
    }));
}

function listFieldPairCandidates(
  fields: NameField[],
  encoded: EncodedName,
): NameCandidate[] {
  const parts = fields.map(({ words }) => matchParts(words, words, encoded));

  function createPair(
    firstIndex: number,
    lastIndex: number,
    isAdjacent: boolean,
  ): NameCandidate {
    const first = fields[firstIndex];
    const last = fields[lastIndex];
    const labelCount =
      Number(first.label === 'first') +
      Number(last.label === 'last' || last.label === 'full');
    const contradictsLabel = first.label === 'last' || last.label === 'first';
    return {
      first: parts[firstIndex].first,
      last: parts[lastIndex].last,
      layout: isAdjacent || labelCount === 2 ? 'delimited' : 'scattered',
      labelCount,
      isAboveAddress: first.isAboveAddress || last.isAboveAddress,
      isAmbiguous: first.isAmbiguous || last.isAmbiguous || contradictsLabel,
    };
  }

  const candidates: NameCandidate[] = [];
  for (let upper = 0; upper < fields.length; upper += 1) {
    let hasFieldBetween = false;
    for (let lower = upper + 1; lower < fields.length; lower += 1) {
      const lineDistance = fields[lower].lineIndex - fields[upper].lineIndex;
      const isAdjacent =
        !hasFieldBetween && lineDistance <= MAX_LINES_BETWEEN_PARTS;
      candidates.push(
        createPair(lower, upper, isAdjacent),
        createPair(upper, lower, isAdjacent),
      );
      hasFieldBetween ||= !fields[lower].isAmbiguous;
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
