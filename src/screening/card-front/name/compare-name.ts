import type { FieldComparison } from '../field-comparison';
import { findAddressLines, type AddressLines } from './address-lines';
import type { EncodedName } from './encoded-name';
import { canBeGivenNames, isLastNameMissing } from './missing-last-name';
import { listNameCandidates } from './name-candidates';
import { selectNameFields } from './name-fields';
import {
  countMatches,
  isDisjoint,
  selectPrintedName,
  type PrintedName,
} from './printed-name';
import { trimShortWords } from './short-words';
import { joinLetters, tokenizeLine } from './tokenize-line';
import { findWordRuns } from './word-runs';

/** What the frame's other fields show. */
interface FrameContext {
  isFront: boolean;
  hasBirthDateMismatch: boolean;
}

function isInNamePosition({ hasLabel, isAboveAddress }: PrintedName) {
  return hasLabel || isAboveAddress;
}

/** False when nothing shows that the words of `name` are a name at all. */
function isIdentified(name: PrintedName, context: FrameContext): boolean {
  return (
    countMatches(name, ['strong']) > 0 ||
    (context.isFront &&
      (isInNamePosition(name) || context.hasBirthDateMismatch))
  );
}

/** True when the matching words may be a middle name or a misread address. */
function isMatchUncertain(name: PrintedName, address: AddressLines | null) {
  const { firstMatch, lastMatch, layout } = name;
  const isLastNameDelimited = layout !== 'spaces' && isInNamePosition(name);
  const canLastNameBeAddress = layout === 'lastBelow' && !address?.isComplete;
  return (
    layout === 'scattered' ||
    firstMatch === 'partial' ||
    (lastMatch === 'partial' && !isLastNameDelimited) ||
    canLastNameBeAddress
  );
}

/** True when glare hid a part of the name and left the middle name in its position. */
function isMiddleNameSubstituted(
  name: PrintedName,
  { middleLetters }: EncodedName,
): boolean {
  const mismatchingWords =
    name.firstMatch === 'none' ? name.firstWords : name.lastWords;
  return (
    middleLetters !== '' && joinLetters(mismatchingWords) === middleLetters
  );
}

function describeMismatch(
  name: PrintedName,
  encoded: EncodedName,
): FieldComparison {
  const { firstWords, lastWords, firstMatch, lastMatch } = name;
  const printedValues: string[] = [];
  if (firstMatch === 'none') {
    printedValues.push(trimShortWords(firstWords)[0].letters);
  }
  if (lastMatch === 'none') {
    printedValues.push(joinLetters(trimShortWords(lastWords)));
  }
  const displayText = [...firstWords, ...lastWords]
    .map(word => word.text)
    .join(' ')
    .replace(/ ?,/g, '')
    .replace(/- /g, '-');
  return {
    status: 'mismatch',
    printedValues,
    canBeMissedLine: canBeGivenNames(name),
    flag: {
      code: 'NAME_MISMATCH',
      detail: `Card says ${displayText}, barcode says ${encoded.displayText}`,
    },
  };
}

/** Finds the printed name in `lines` and compares it with `encoded`. */
export function compareName(
  lines: string[],
  encoded: EncodedName,
  context: FrameContext,
): FieldComparison {
  const address = findAddressLines(lines);
  const runs = findWordRuns(
    lines.map(line => tokenizeLine(line, encoded.words)),
  );
  const fields = selectNameFields(runs, address, encoded);
  const candidates = listNameCandidates(fields, encoded);
  const name = selectPrintedName(candidates, encoded);

  if (!name || !isIdentified(name, context)) {
    return { status: 'unread' };
  }
  if (countMatches(name, ['none']) === 0) {
    return { status: isMatchUncertain(name, address) ? 'unread' : 'match' };
  }
  return isDisjoint(name) ||
    isMiddleNameSubstituted(name, encoded) ||
    isLastNameMissing(name, runs, encoded)
    ? { status: 'unread' }
    : describeMismatch(name, encoded);
}
