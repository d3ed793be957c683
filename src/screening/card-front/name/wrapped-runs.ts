import type { EncodedName } from './encoded-name';
import { findCloseRanges } from './match-name-part';
import type { WordRun } from './word-runs';

/** True when a part of the barcode's name spans `upper` and `lower`. */
function isWrapped(
  upper: WordRun,
  lower: WordRun,
  encoded: EncodedName,
): boolean {
  const words = [...upper.words, ...lower.words];
  const breakIndex = upper.words.length;
  return [encoded.last, encoded.first].some(part => {
    const ranges = findCloseRanges(words, part);
    return (
      ranges.length > 0 &&
      ranges.every(({ start, end }) => start < breakIndex && end > breakIndex)
    );
  });
}

/** Joins the two lines of a long name. */
export function joinWrappedRuns(
  runs: WordRun[],
  encoded: EncodedName,
): WordRun[] {
  const joined: WordRun[] = [];
  for (const run of runs) {
    // Text in another letter case may lie between the two lines.
    const previous = joined
      .filter(other => other.isUpperCase === run.isUpperCase)
      .pop();
    if (previous && isWrapped(previous, run, encoded)) {
      joined[joined.indexOf(previous)] = {
        ...previous,
        words: [...previous.words, ...run.words],
        lineIndex: run.lineIndex,
      };
    } else {
      joined.push(run);
    }
  }
  return joined;
}
