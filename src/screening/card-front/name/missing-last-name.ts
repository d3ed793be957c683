import { COMMON_MIDDLE_NAMES } from './card-vocabulary';
import type { EncodedName } from './encoded-name';
import { findCloseRanges } from './match-name-part';
import type { PrintedName } from './printed-name';
import { isShortWord } from './short-words';
import { joinLetters } from './tokenize-line';
import type { WordRun } from './word-runs';

/** Without the last name's line, "FIRST MIDDLE" reads as "FIRST LAST". */
export function canBeGivenNames(name: PrintedName): boolean {
  return (
    (name.layout === 'spaces' || name.layout === 'lastBelow') &&
    name.firstMatch === 'strong' &&
    name.firstWords.length + name.lastWords.length === 2
  );
}

function hasMatchingSignature(runs: WordRun[], { first, last }: EncodedName) {
  return runs.some(({ words }) =>
    [first, last].every(part => findCloseRanges(words, part).length > 0),
  );
}

/**
 * True when a mismatching last name is better explained by text that glare hid
 * or the recognizer dropped.
 */
export function isLastNameMissing(
  name: PrintedName,
  runs: WordRun[],
  encoded: EncodedName,
): boolean {
  if (name.lastMatch !== 'none') {
    return false;
  }
  const { first, last } = encoded;
  const printedLetters = joinLetters(name.lastWords);
  const isFragment = name.lastWords.every(word =>
    last.words.includes(word.letters),
  );
  // Some cards print the given names as "FIRST,MIDDLE".
  const isFirstName =
    name.layout === 'comma' && printedLetters === first.letters;
  // The recognizer often drops a line that holds only a short word.
  const isShortNameDropped =
    isShortWord(last) && !printedLetters.startsWith(last.letters);
  const isMiddleName =
    canBeGivenNames(name) &&
    (isShortNameDropped ||
      COMMON_MIDDLE_NAMES.has(printedLetters) ||
      hasMatchingSignature(runs, encoded));
  return isFragment || isFirstName || isMiddleName;
}
