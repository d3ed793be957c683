import type { NameField } from './name-fields';
import type { Token } from './tokenize-line';

/** One way to read a first and a last name from a frame. */
export interface NameCandidate {
  /** The first name, then any middle names. */
  firstWords: Token[];
  lastWords: Token[];
  /** `scattered` is two fields that neither position nor labels connect. */
  layout: 'comma' | 'one-field' | 'two-fields' | 'scattered';
  labelCount: number;
  isAboveAddress: boolean;
  isAmbiguous: boolean;
}

/** Allows for a label or another column between the two parts of a name. */
const MAX_LINES_BETWEEN_PARTS = 2;

function hasNameWord(words: Token[]): boolean {
  return words.some(word => word.kind === 'word');
}

/** Reads `field` as "LAST, FIRST MIDDLE", or else at every split, both ways. */
function splitField(field: NameField): NameCandidate[] {
  const { words, label, isAboveAddress } = field;
  const createCandidate = (
    firstWords: Token[],
    lastWords: Token[],
    layout: NameCandidate['layout'],
  ): NameCandidate => ({
    firstWords,
    lastWords,
    layout,
    labelCount: label === 'full' ? 1 : 0,
    isAboveAddress,
    isAmbiguous:
      field.isAmbiguous ||
      label === 'first' ||
      lastWords.every(word => word.letters.length === 1),
  });

  const candidates: NameCandidate[] = [];
  for (let index = 1; index < words.length; index += 1) {
    const head = words.slice(0, index);
    const tail = words.slice(index);
    if (!hasNameWord(tail)) {
      break;
    }
    if (words[index - 1].text.endsWith(',')) {
      return [createCandidate(tail, head, 'comma')];
    }
    candidates.push(
      createCandidate(head, tail, 'one-field'),
      createCandidate(tail, head, 'one-field'),
    );
  }
  const isSignature = !field.isUpperCase && label === null && !isAboveAddress;
  return isSignature ? [] : candidates;
}

function pairFields(
  first: NameField,
  last: NameField,
  isAdjacent: boolean,
): NameCandidate {
  const labelCount =
    Number(first.label === 'first') +
    Number(last.label === 'last' || last.label === 'full');
  const contradictsLabel = first.label === 'last' || last.label === 'first';
  return {
    firstWords: first.words,
    lastWords: last.words,
    layout: isAdjacent || labelCount === 2 ? 'two-fields' : 'scattered',
    labelCount,
    isAboveAddress: isAdjacent && (first.isAboveAddress || last.isAboveAddress),
    isAmbiguous: first.isAmbiguous || last.isAmbiguous || contradictsLabel,
  };
}

/** Lists every reading of one field, and of two fields in either order. */
export function listNameCandidates(fields: NameField[]): NameCandidate[] {
  const candidates = fields.flatMap(splitField);
  fields.forEach((upper, upperIndex) => {
    let hasFieldBetween = false;
    for (const lower of fields.slice(upperIndex + 1)) {
      const isAdjacent =
        !hasFieldBetween &&
        lower.lineIndex - upper.lineIndex <= MAX_LINES_BETWEEN_PARTS;
      candidates.push(
        pairFields(lower, upper, isAdjacent),
        pairFields(upper, lower, isAdjacent),
      );
      hasFieldBetween ||= !lower.isAmbiguous;
    }
  });
  return candidates;
}
