import type { FieldComparison } from '../field-comparison';
import type { EncodedName } from './encoded-name';
import { listFieldPairCandidates } from './field-pair-candidates';
import { joinLetters, trimStrayWords } from './match-name-part';
import type { NameCandidate } from './name-candidate';
import { findNameFields } from './name-fields';
import { listSingleFieldCandidates } from './single-field-candidates';

/** The evidence that a candidate is the printed name. */
const SCORES = {
  layout: { delimited: 3, undelimited: 1, scattered: 0 },
  perStrongMatch: 3,
  perLabel: 3,
  aboveAddress: 2,
  ambiguous: -4,
};
/** A match needs more than its layout, or than one strong part. */
const MIN_MATCH_SCORE = 5;
/** A mismatch's lead over a candidate that spells the barcode's name. */
const MIN_MISMATCH_LEAD = SCORES.aboveAddress + 1;

/** What the frame's other fields show. */
interface FrameContext {
  isFront: boolean;
  hasBirthDateMismatch: boolean;
}

function countStrongMatches({ first, last }: NameCandidate): number {
  return Number(first.match === 'strong') + Number(last.match === 'strong');
}

function scoreCandidate(candidate: NameCandidate): number {
  return (
    SCORES.layout[candidate.layout] +
    countStrongMatches(candidate) * SCORES.perStrongMatch +
    candidate.labelCount * SCORES.perLabel +
    (candidate.isAboveAddress ? SCORES.aboveAddress : 0) +
    (candidate.isAmbiguous ? SCORES.ambiguous : 0)
  );
}

/** Returns -Infinity for no candidates. */
function getTopScore(candidates: NameCandidate[]): number {
  return Math.max(...candidates.map(scoreCandidate));
}

function isMismatch({ first, last }: NameCandidate): boolean {
  return first.match === 'none' || last.match === 'none';
}

/** A partial first name may be a middle name, and ambiguous text a signature. */
function isMatch(candidate: NameCandidate): boolean {
  const { first, last, isAmbiguous } = candidate;
  const isUncertain =
    first.match === 'partial' || (last.match === 'partial' && isAmbiguous);
  return !isMismatch(candidate) && !isUncertain;
}

function spellsEncodedName({
  first,
  last,
  isAmbiguous,
}: NameCandidate): boolean {
  return [first, last].every(
    ({ match }) => match === 'strong' || (match === 'partial' && !isAmbiguous),
  );
}

/** True when `candidate` is identified as the name well enough to flag. */
function isIdentified(
  candidate: NameCandidate,
  { isFront, hasBirthDateMismatch }: FrameContext,
): boolean {
  const { isAmbiguous, layout, labelCount, isAboveAddress } = candidate;
  if (isAmbiguous || layout === 'scattered') {
    return false;
  }
  return (
    countStrongMatches(candidate) > 0 ||
    (isFront && (labelCount > 0 || isAboveAddress || hasBirthDateMismatch))
  );
}

function describeMismatch(
  { first, last, layout, labelCount }: NameCandidate,
  encoded: EncodedName,
): FieldComparison {
  const mismatchedWords = [
    ...(first.match === 'none' ? trimStrayWords(first.words).slice(0, 1) : []),
    ...(last.match === 'none' ? trimStrayWords(last.words) : []),
  ];
  const printedName = [...first.words, ...last.words]
    .map(word => word.text)
    .join(' ')
    .replace(/ ?,/g, '')
    .replace(/- /g, '-');
  return {
    status: 'mismatch',
    printedValue: joinLetters(mismatchedWords),
    // Without the last name's line, "FIRST MIDDLE" reads as "FIRST LAST".
    canBeMissedLine:
      layout === 'undelimited' &&
      labelCount === 0 &&
      first.match === 'strong' &&
      first.words.length + last.words.length === 2,
    flag: {
      code: 'NAME_MISMATCH',
      detail: `Card says ${printedName}, barcode says ${encoded.displayText}`,
    },
  };
}

/** Finds the printed name in `lines` and compares it with `encoded`. */
export function compareName(
  lines: string[],
  encoded: EncodedName,
  context: FrameContext,
): FieldComparison {
  const fields = findNameFields(lines, encoded);
  const candidates = fields
    .flatMap(field => listSingleFieldCandidates(field, encoded))
    .concat(listFieldPairCandidates(fields, encoded));
  const mismatches = candidates.filter(
    candidate => isMismatch(candidate) && isIdentified(candidate, context),
  );
  const matchScore = getTopScore(candidates.filter(isMatch));
  const mismatchScore = getTopScore(mismatches);
  if (matchScore > mismatchScore && matchScore >= MIN_MATCH_SCORE) {
    return { status: 'match' };
  }

  const mismatch = mismatches.find(
    candidate => scoreCandidate(candidate) === mismatchScore,
  );
  const lead =
    mismatchScore - getTopScore(candidates.filter(spellsEncodedName));
  return mismatch && mismatchScore > matchScore && lead >= MIN_MISMATCH_LEAD
    ? describeMismatch(mismatch, encoded)
    : { status: 'unread' };
}
