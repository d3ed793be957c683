import type { EncodedName } from './encoded-name';
import {
  matchFirstName,
  matchLastName,
  trimStrayWords,
} from './match-name-part';
import type { NameCandidate } from './name-candidate';
import type { NameField } from './name-fields';

/** Allows for a label and another column between the two parts of a name. */
const MAX_LINES_BETWEEN_PARTS = 3;

/** True for three or more words, which rarely are given names alone. */
function canBeWholeName({ words, label }: NameField): boolean {
  return label !== 'first' && trimStrayWords(words).length >= 3;
}

function getPairLayout(
  fields: NameField[],
  firstIndex: number,
  lastIndex: number,
): NameCandidate['layout'] {
  const upper = Math.min(firstIndex, lastIndex);
  const lower = Math.max(firstIndex, lastIndex);
  const lineDistance = fields[lower].lineIndex - fields[upper].lineIndex;
  const spansAddress =
    fields[upper].isBelowAddress !== fields[lower].isBelowAddress;
  if (lineDistance > MAX_LINES_BETWEEN_PARTS || spansAddress) {
    return 'scattered';
  }
  if (fields.slice(upper + 1, lower).every(field => field.isAmbiguous)) {
    return canBeWholeName(fields[firstIndex]) ? 'undelimited' : 'delimited';
  }
  const enclosesMiddleName = lastIndex === firstIndex + 2;
  return enclosesMiddleName ? 'undelimited' : 'scattered';
}

/** Reads each pair of `fields` as first and last name, in both orders. */
export function listFieldPairCandidates(
  fields: NameField[],
  encoded: EncodedName,
): NameCandidate[] {
  const parts = fields.map(({ words, label }) => ({
    first: {
      words,
      match: matchFirstName(words, encoded.first, label !== null),
    },
    last: { words, match: matchLastName(words, encoded.last) },
  }));

  function createPair(firstIndex: number, lastIndex: number): NameCandidate {
    const first = fields[firstIndex];
    const last = fields[lastIndex];
    const labelCount =
      Number(first.label === 'first') +
      Number(last.label === 'last' || last.label === 'full');
    const contradictsLabel = first.label === 'last' || last.label === 'first';
    return {
      first: parts[firstIndex].first,
      last: parts[lastIndex].last,
      layout:
        labelCount === 2
          ? 'delimited'
          : getPairLayout(fields, firstIndex, lastIndex),
      labelCount,
      isAboveAddress: first.isAboveAddress || last.isAboveAddress,
      isAmbiguous: first.isAmbiguous || last.isAmbiguous || contradictsLabel,
    };
  }

  const candidates: NameCandidate[] = [];
  for (let lower = 0; lower < fields.length; lower += 1) {
    for (let upper = 0; upper < lower; upper += 1) {
      // Most cards print the last name first, so that order wins a tie.
      candidates.push(createPair(lower, upper), createPair(upper, lower));
    }
  }
  return candidates;
}
