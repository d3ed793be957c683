import { COMMON_MIDDLE_NAMES } from './card-vocabulary';
import type { EncodedName } from './encoded-name';
import {
  matchFirstName,
  matchLastName,
  type PartMatch,
} from './match-name-part';
import type { NameCandidate } from './name-candidates';
import { trimShortWords } from './short-words';
import { joinLetters } from './tokenize-line';

export interface PrintedName extends NameCandidate {
  firstMatch: PartMatch;
  lastMatch: PartMatch;
}

/** A field with more words than this is more often a whole name. */
const MAX_GIVEN_NAME_COUNT = 2;
/** Allows for a label and another column between the two parts of a name. */
const MAX_LINE_DISTANCE = 3;

export function countMatches(name: PrintedName, matches: PartMatch[]): number {
  return (
    Number(matches.includes(name.firstMatch)) +
    Number(matches.includes(name.lastMatch))
  );
}

function matchCandidate(
  candidate: NameCandidate,
  encoded: EncodedName,
): PrintedName {
  const { firstWords, lastWords, layout } = candidate;
  const isStartKnown = layout === 'comma' || layout === 'labelled';
  return {
    ...candidate,
    firstMatch: matchFirstName(firstWords, encoded.first, isStartKnown),
    lastMatch: matchLastName(lastWords, encoded.last),
  };
}

/** True when no label or position ties the two parts of `name` together. */
export function isDisjoint({ layout, lineDistance }: PrintedName): boolean {
  return (
    layout === 'scattered' ||
    (layout !== 'labelled' && lineDistance > MAX_LINE_DISTANCE)
  );
}

/** A comma or a line break divides a name more surely than a space. */
function isDelimited(name: PrintedName): boolean {
  const hasFewGivenNames =
    trimShortWords(name.firstWords).length <= MAX_GIVEN_NAME_COUNT;
  return (
    name.layout === 'comma' ||
    (name.layout !== 'spaces' && !isDisjoint(name) && hasFewGivenNames)
  );
}

/** True for the lower two lines of a name printed as LAST, FIRST and MIDDLE. */
function hasMiddleNameAsLast({ layout, lastWords }: PrintedName): boolean {
  return (
    layout === 'lastBelow' && COMMON_MIDDLE_NAMES.has(joinLetters(lastWords))
  );
}

/** In order of precedence: each criterion breaks the ties of those before it. */
const CRITERIA: ((name: PrintedName) => number)[] = [
  name => Number(name.layout === 'labelled'),
  name => countMatches(name, ['strong', 'partial']),
  name => countMatches(name, ['strong']),
  name => Number(!hasMiddleNameAsLast(name)),
  name => Number(name.isAboveAddress),
  name => Number(isDelimited(name)),
  name => -name.lineDistance,
  name => countMatches(name, ['weak']),
];

/** Returns the candidate most likely to be the holder's printed name. */
export function selectPrintedName(
  candidates: NameCandidate[],
  encoded: EncodedName,
): PrintedName | null {
  let names = candidates.map(candidate => matchCandidate(candidate, encoded));
  for (const getRank of CRITERIA) {
    const topRank = Math.max(...names.map(getRank));
    names = names.filter(name => getRank(name) === topRank);
  }
  return names[0] ?? null;
}
