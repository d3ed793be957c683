import type { EncodedName } from './encoded-name';
import type { NameField } from './name-fields';
import { canBeName } from './short-words';
import type { Token } from './tokenize-line';

/** One way to read a first and a last name from a frame. */
export interface NameCandidate {
  /** The first name, then any middle names. */
  firstWords: Token[];
  lastWords: Token[];
  /**
   * `comma` and `spaces` divide one field. The others use two fields: `labelled`
   * has both labels, and `scattered` the address or other fields in between.
   */
  layout:
    'comma' | 'spaces' | 'labelled' | 'lastAbove' | 'lastBelow' | 'scattered';
  lineDistance: number;
  hasLabel: boolean;
  isAboveAddress: boolean;
}

type Split = Pick<NameCandidate, 'firstWords' | 'lastWords' | 'layout'>;

/** Lists the ways to divide `words` into first and last name, likeliest first. */
function listSplits(words: Token[], encoded: EncodedName): Split[] {
  const splits: Split[] = [];
  for (let index = words.length - 1; index > 0; index -= 1) {
    const head = words.slice(0, index);
    const tail = words.slice(index);
    if (!canBeName(head, encoded) || !canBeName(tail, encoded)) {
      continue;
    }
    if (words[index - 1].text.endsWith(',')) {
      return [{ firstWords: tail, lastWords: head, layout: 'comma' }];
    }
    splits.push(
      { firstWords: head, lastWords: tail, layout: 'spaces' },
      { firstWords: tail, lastWords: head, layout: 'spaces' },
    );
  }
  if (encoded.first.letters === '') {
    splits.push({ firstWords: [], lastWords: words, layout: 'spaces' });
  } else if (encoded.last.letters === '') {
    splits.push({ firstWords: words, lastWords: [], layout: 'spaces' });
  }
  return splits;
}

function readField(
  { words, label, isMixedCase, isAboveAddress }: NameField,
  encoded: EncodedName,
): NameCandidate[] {
  const canBeSignature = isMixedCase && label === null && !isAboveAddress;
  const needsComma = canBeSignature || label === 'first';
  return listSplits(words, encoded)
    .filter(({ layout }) => layout === 'comma' || !needsComma)
    .map(split => ({
      ...split,
      lineDistance: 0,
      hasLabel: label === 'full',
      isAboveAddress,
    }));
}

/** `offset` is the index of `last` among the fields, minus that of `first`. */
function getPairLayout(first: NameField, last: NameField, offset: number) {
  if (first.label === 'first' && last.label === 'last') {
    return 'labelled';
  }
  if (offset === -1 && first.isBelowAddress === last.isBelowAddress) {
    return 'lastAbove';
  }
  // With an offset of 2, the middle name has a line of its own.
  const followsFirst = offset === 1 || offset === 2;
  return followsFirst && !last.isBelowAddress ? 'lastBelow' : 'scattered';
}

function readPair(
  first: NameField,
  last: NameField,
  offset: number,
): NameCandidate {
  const layout = getPairLayout(first, last, offset);
  return {
    firstWords: first.words,
    lastWords: last.words,
    layout,
    lineDistance: Math.abs(first.lineIndex - last.lineIndex),
    hasLabel:
      first.label === 'first' || last.label === 'last' || last.label === 'full',
    isAboveAddress:
      layout !== 'scattered' && (first.isAboveAddress || last.isAboveAddress),
  };
}

/** Reads each field as a whole name, and each pair of fields as its two parts. */
export function listNameCandidates(
  fields: NameField[],
  encoded: EncodedName,
): NameCandidate[] {
  return fields.flatMap((upper, upperIndex) => [
    ...readField(upper, encoded),
    ...fields.slice(upperIndex + 1).flatMap((lower, gap) => [
      // Most cards print the last name first, so that order wins a tie.
      readPair(lower, upper, -(gap + 1)),
      readPair(upper, lower, gap + 1),
    ]),
  ]);
}
