import { distance } from 'fastest-levenshtein';
import type { EncodedNamePart } from './encoded-name';
import { isShortWord, trimShortWords } from './short-words';
import { joinLetters, type Token } from './tokenize-line';

/**
 * - `strong`: close enough to identify the words as the name.
 * - `partial`: as close, but with further words.
 * - `weak`: a match only once something else has identified the words.
 */
export type PartMatch = 'strong' | 'partial' | 'weak' | 'none';

const MAX_EDIT_DISTANCE = 2;
/** A strong match allows one edit for each this many letters. */
const LETTERS_PER_EDIT = 4;

function isWithinDistance(
  printed: string,
  { letters, isTruncated }: EncodedNamePart,
  maxDistance: number,
): boolean {
  const compared = isTruncated ? printed.slice(0, letters.length) : printed;
  return (
    Math.abs(compared.length - letters.length) <= maxDistance &&
    distance(compared, letters) <= maxDistance
  );
}

/** Applies `MAX_EDIT_DISTANCE`. An initial alone does not match. */
function isWeakMatch(words: Token[], encoded: EncodedNamePart): boolean {
  const printed = joinLetters(words);
  return (
    printed.length > 1 && isWithinDistance(printed, encoded, MAX_EDIT_DISTANCE)
  );
}

/** Returns the ranges of `words` that spell `encoded` almost exactly. */
export function findCloseRanges(words: Token[], encoded: EncodedNamePart) {
  const maxDistance = Math.min(
    MAX_EDIT_DISTANCE,
    Math.floor(encoded.letters.length / LETTERS_PER_EDIT),
  );
  const ranges: { start: number; end: number }[] = [];
  for (let start = 0; start < words.length; start += 1) {
    let printed = '';
    for (let end = start + 1; end <= words.length; end += 1) {
      printed += words[end - 1].letters;
      if (isWithinDistance(printed, encoded, maxDistance)) {
        ranges.push({ start, end });
      } else if (printed.length > encoded.letters.length + maxDistance) {
        break;
      }
    }
  }
  return ranges;
}

/** The printed last name may have more words than `encoded`. */
export function matchLastName(
  words: Token[],
  encoded: EncodedNamePart,
): PartMatch {
  if (encoded.letters === '') {
    return 'weak';
  }
  const ranges = findCloseRanges(words, encoded);
  const isWholeField = ranges.some(
    ({ start, end }) =>
      words.slice(0, start).every(isShortWord) &&
      words.slice(end).every(isShortWord),
  );
  if (isWholeField) {
    return 'strong';
  }
  if (ranges.length > 0) {
    return 'partial';
  }
  const isMatch =
    isWeakMatch(words, encoded) || isWeakMatch(trimShortWords(words), encoded);
  return isMatch ? 'weak' : 'none';
}

/**
 * The first name must start `words`, and middle names may follow it. Unless
 * `isStartKnown`, a word before it may come from another column.
 */
export function matchFirstName(
  words: Token[],
  encoded: EncodedNamePart,
  isStartKnown: boolean,
): PartMatch {
  if (encoded.letters === '') {
    return 'weak';
  }
  const ranges = findCloseRanges(words, encoded);
  if (ranges.some(({ start }) => words.slice(0, start).every(isShortWord))) {
    return 'strong';
  }
  if (ranges.length > 0 && !isStartKnown) {
    return 'partial';
  }
  const trimmed = trimShortWords(words);
  const isMatch = trimmed.some((_word, index) =>
    isWeakMatch(trimmed.slice(0, index + 1), encoded),
  );
  return isMatch ? 'weak' : 'none';
}
