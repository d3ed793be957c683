import type { FieldComparison } from '../field-comparison';
import type { EncodedName } from './encoded-name';
import {
  joinLetters,
  matchFirstName,
  matchLastName,
  trimStrayWords,
  type PartMatch,
} from './match-name-part';
import { listNameCandidates, type NameCandidate } from './name-candidates';
import { findNameFields } from './name-fields';

/** The evidence that a candidate is the printed name. */
const SCORES = {
  layout: { comma: 3, 'two-fields': 3, 'one-field': 2, scattered: 0 },
  perStrongMatch: 3,
  perLabel: 3,
  aboveAddress: 2,
  ambiguous: -4,
};
/** Excludes a match that has only ambiguous text, or only its layout. */
const MIN_MATCH_SCORE = 5;
/** A mismatch's lead over a strong match. `aboveAddress` alone is too little. */
const MIN_MISMATCH_LEAD = 3;

interface ScoredCandidate {
  candidate: NameCandidate;
  firstMatch: PartMatch;
  lastMatch: PartMatch;
  score: number;
}

function scoreCandidate(
  candidate: NameCandidate,
  encoded: EncodedName,
): ScoredCandidate {
  const firstMatch = matchFirstName(candidate.firstWords, encoded.first);
  const lastMatch = matchLastName(candidate.lastWords, encoded.last);
  const score =
    SCORES.layout[candidate.layout] +
    (firstMatch === 'strong' ? SCORES.perStrongMatch : 0) +
    (lastMatch === 'strong' ? SCORES.perStrongMatch : 0) +
    candidate.labelCount * SCORES.perLabel +
    (candidate.isAboveAddress ? SCORES.aboveAddress : 0) +
    (candidate.isAmbiguous ? SCORES.ambiguous : 0);
  return { candidate, firstMatch, lastMatch, score };
}

function isMatch({ firstMatch, lastMatch }: ScoredCandidate): boolean {
  return firstMatch !== 'none' && lastMatch !== 'none';
}

function isStrongMatch({ firstMatch, lastMatch }: ScoredCandidate): boolean {
  return firstMatch === 'strong' && lastMatch === 'strong';
}

/** True when the candidate is identified as the name well enough to flag. */
function isIdentified(
  { candidate, firstMatch, lastMatch }: ScoredCandidate,
  isFront: boolean,
): boolean {
  if (candidate.isAmbiguous || candidate.layout === 'scattered') {
    return false;
  }
  return (
    firstMatch === 'strong' ||
    lastMatch === 'strong' ||
    candidate.labelCount === 2 ||
    (isFront && (candidate.labelCount > 0 || candidate.isAboveAddress))
  );
}

function describeMismatch(
  { candidate, firstMatch, lastMatch }: ScoredCandidate,
  encoded: EncodedName,
): FieldComparison {
  const firstWords = trimStrayWords(candidate.firstWords);
  const mismatchedWords = [
    ...(firstMatch === 'none' ? firstWords.slice(0, 1) : []),
    ...(lastMatch === 'none' ? trimStrayWords(candidate.lastWords) : []),
  ];
  const printedName = [...candidate.firstWords, ...candidate.lastWords]
    .map(word => word.text)
    .join(' ')
    .replace(/,/g, '')
    .replace(/- /g, '-');
  return {
    status: 'mismatch',
    printedValue: joinLetters(mismatchedWords),
    flag: {
      code: 'NAME_MISMATCH',
      detail: `Card says ${printedName}, barcode says ${encoded.displayText}`,
    },
  };
}

/**
 * Finds the printed name in `lines` and compares it with `encoded`. `isFront`
 * is true when other fields show that the frame is a card front.
 */
export function compareName(
  lines: string[],
  encoded: EncodedName,
  isFront: boolean,
): FieldComparison {
  const ranked = listNameCandidates(findNameFields(lines, encoded))
    .map(candidate => scoreCandidate(candidate, encoded))
    .sort((left, right) => right.score - left.score);
  const matchScore = ranked.find(isMatch)?.score ?? 0;
  const mismatch = ranked.find(
    scored => !isMatch(scored) && isIdentified(scored, isFront),
  );

  if (matchScore >= MIN_MATCH_SCORE && matchScore > (mismatch?.score ?? 0)) {
    return { status: 'match' };
  }
  const strongMatchScore = ranked.find(isStrongMatch)?.score ?? 0;
  if (
    mismatch &&
    mismatch.score > matchScore &&
    mismatch.score - strongMatchScore >= MIN_MISMATCH_LEAD
  ) {
    return describeMismatch(mismatch, encoded);
  }
  return { status: 'unread' };
}
