import { SHORT_NAMES } from './card-vocabulary';
import type { EncodedName } from './encoded-name';
import type { Token } from './tokenize-line';

const MAX_SHORT_LENGTH = 2;

/** A short word may be an initial, a misread label or recognition noise. */
export function isShortWord({ letters }: { letters: string }): boolean {
  return letters.length <= MAX_SHORT_LENGTH;
}

/** Removes short words from both ends of `words`, unless all are short. */
export function trimShortWords(words: Token[]): Token[] {
  const isKept = words.map(word => !isShortWord(word));
  return isKept.includes(true)
    ? words.slice(isKept.indexOf(true), isKept.lastIndexOf(true) + 1)
    : words;
}

/** False when all `words` are short and none resembles a short name. */
export function canBeName(words: Token[], encoded: EncodedName): boolean {
  const resemblesEncodedWord = ({ letters }: Token) =>
    [...encoded.words].some(
      word => word.length === letters.length && word[0] === letters[0],
    );
  return words.some(
    word =>
      !isShortWord(word) ||
      SHORT_NAMES.has(word.letters) ||
      resemblesEncodedWord(word),
  );
}
