import type { EncodedName } from './encoded-name';
import {
  MAX_STRAY_LENGTH,
  isStrayWord,
  joinLetters,
  matchFirstName,
  matchLastName,
} from './match-name-part';
import type { NameCandidate, PrintedPart } from './name-candidate';
import type { NameField } from './name-fields';
import type { Token } from './tokenize-line';

type Split = [
  firstWords: Token[],
  lastWords: Token[],
  layout: NameCandidate['layout'],
];

function hasWord(tokens: Token[]): boolean {
  return tokens.some(({ kind }) => kind === 'word');
}

/** True for a mismatching part that is only an initial or noise in its field. */
function isStrayPart({ words, match }: PrintedPart, field: NameField): boolean {
  const isShortName = field.words.length === 2 && joinLetters(words).length > 1;
  return match === 'none' && words.every(isStrayWord) && !isShortName;
}

/** Lists the ways to divide `words` into first and last name. */
function listSplits(words: Token[], encoded: EncodedName): Split[] {
  const splits: Split[] = [];
  if (encoded.first.letters === '') {
    splits.push([[], words, 'delimited']);
  } else if (encoded.last.letters === '') {
    splits.push([words, [], 'delimited']);
  }
  for (let index = 1; hasWord(words.slice(index)); index += 1) {
    const head = words.slice(0, index);
    const tail = words.slice(index);
    if (words[index - 1].text.endsWith(',')) {
      const commaSplit: Split = [tail, head, 'delimited'];
      // Beside a stray word, the comma may be noise too.
      if (!head.every(isStrayWord) && !tail.every(isStrayWord)) {
        return [commaSplit];
      }
      splits.push(commaSplit);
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

/** Reads `field` as a whole name: "LAST, FIRST", or split at each space. */
export function listSingleFieldCandidates(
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
