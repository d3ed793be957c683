import type { DateLine } from './date-formats';

export type DateLabel = 'birth' | 'other';

const BIRTH_LABEL = /BIRTH|NAISS|BORN|D\.?[O0]\.?B\b|\bDDN\b|\bN[EÉ]\(?E\)? LE/;
const OTHER_LABEL =
  /SSUE|[I1L]SS\b|EXP|UNTIL|TURNS|\bREV\b|D[EÉ]LIV|VALID|SINCE/;
const ANY_LABEL = new RegExp(
  `${BIRTH_LABEL.source}|${OTHER_LABEL.source}`,
  'g',
);

// Small print is recognized by outline: DOB as "pos" or "008", ISS as "15s".
const MISREAD_BIRTH_LABEL = /(?:^|\s)\S{0,2}[O0][BES8]\W*$/;
const MISREAD_OTHER_LABEL = /(?:[I1L][S58]{2}|\bSS|\bEX[ER]?)\W*$/;

function findLabels(text: string): DateLabel[] {
  return (text.match(ANY_LABEL) ?? []).map(label =>
    BIRTH_LABEL.test(label) ? 'birth' : 'other',
  );
}

function findInlineLabel(textBeforeDate: string): DateLabel | null {
  const label = findLabels(textBeforeDate).pop();
  if (label) {
    return label;
  }
  if (MISREAD_OTHER_LABEL.test(textBeforeDate)) {
    return 'other';
  }
  return MISREAD_BIRTH_LABEL.test(textBeforeDate) ? 'birth' : null;
}

function findHeaderLabels(line: DateLine | undefined): DateLabel[] {
  return line && !/\d{3}/.test(line.text) && line.matches.length === 0
    ? findLabels(line.text)
    : [];
}

/**
 * Returns the label of one date in `lines[lineIndex]`: the label to its left,
 * or else the label in the same column of the line above.
 */
export function findDateLabel(
  lines: DateLine[],
  lineIndex: number,
  matchIndex: number,
): DateLabel | null {
  const { text, matches } = lines[lineIndex];
  const previousEnd = matchIndex > 0 ? matches[matchIndex - 1].end : 0;
  const inlineLabel = findInlineLabel(
    text.slice(previousEnd, matches[matchIndex].start),
  );
  if (inlineLabel) {
    return inlineLabel;
  }
  const headerLabels = findHeaderLabels(lines[lineIndex - 1]);
  return headerLabels.length === matches.length
    ? headerLabels[matchIndex]
    : null;
}
