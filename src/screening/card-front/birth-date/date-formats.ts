import { createCalendarDate } from '../../calendar-date';
import type { CalendarDate } from '../../types';

export interface DateMatch {
  /** The offsets of the date in its line. */
  start: number;
  end: number;
  year: string;
  month: string;
  day: string;
  /** False for a run of digits, which may be a serial number or a ghost date. */
  hasSeparators: boolean;
}

export interface DateLine {
  /** The line in upper case. */
  text: string;
  matches: DateMatch[];
}

interface DateConvention {
  isDayFirst: boolean;
  /** Two-digit years fall in the 100 years that end with this one. */
  maxYear: number;
}

// English and French month names, by their distinguishing prefix.
const MONTH_PREFIXES = [
  'JAN',
  'FEB|F[EÉ]V',
  'MAR',
  'APR|AVR',
  'MA[YI]',
  'JUI?N',
  'JUI?L',
  'AUG|AO[UÛ]',
  'SEP',
  '[O0]CT',
  'NOV',
  'D[EÉ]C',
];
const MONTH_PATTERNS = MONTH_PREFIXES.map(
  prefix => new RegExp(`^(?:${prefix})`),
);

const YEAR = '((?:19|20)\\d\\d)';
const ANY_YEAR = '((?:19|20)?\\d\\d)';
const NUMBER = '(\\d\\d?)';
const MONTH_NAME = `(${MONTH_PREFIXES.join('|')})[A-Z]{0,6}(?:/[A-ZÉÛ]{3,4})?`;
const SEPARATOR = ' ?[-–—/.] ?';
const OPTIONAL_SEPARATOR = '[-–—/., ]{0,3}';
// A slash is often dropped, or recognized as 1 or 7.
const MISREAD_SEPARATOR = '[-/., 17]?';

/** `order` names the capture groups in `parts`: year, month and day. */
function defineFormat(
  order: 'YMD' | 'MDY' | 'DMY',
  parts: string[],
  separator: string,
) {
  return {
    order,
    pattern: new RegExp(`${parts.join(separator)}(?!\\d)`, 'g'),
  };
}

// Where two matches overlap, the earlier format wins.
const FORMATS = [
  defineFormat('MDY', [NUMBER, NUMBER, YEAR], SEPARATOR),
  defineFormat('YMD', [YEAR, NUMBER, NUMBER], SEPARATOR),
  defineFormat('DMY', [NUMBER, MONTH_NAME, YEAR], OPTIONAL_SEPARATOR),
  defineFormat('YMD', [YEAR, MONTH_NAME, `${NUMBER}(?!,)`], OPTIONAL_SEPARATOR),
  defineFormat('MDY', [MONTH_NAME, NUMBER, YEAR], OPTIONAL_SEPARATOR),
  defineFormat(
    'DMY',
    [`\\b${NUMBER}`, MONTH_NAME, ANY_YEAR],
    OPTIONAL_SEPARATOR,
  ),
  defineFormat('MDY', [`\\b${NUMBER}`, NUMBER, `${ANY_YEAR}\\b`], SEPARATOR),
  defineFormat('MDY', ['\\b([01]\\d)', '(\\d\\d)', YEAR], MISREAD_SEPARATOR),
  defineFormat(
    'YMD',
    [`\\b${YEAR}`, '(\\d\\d)', '(\\d\\d)'],
    MISREAD_SEPARATOR,
  ),
];

/** Replaces O with 0, and I or L with 1, between the digits of a date. */
function repairDigits(line: string): string {
  return line.replace(
    /\b[\dOIL]{2,4}([-/.])[\dOIL]{2}\1[\dOIL]{2,4}\b/g,
    date => date.replace(/O/g, '0').replace(/[IL]/g, '1'),
  );
}

/** Finds the text shaped like a date in the upper-case `line`, left to right. */
function matchDates(line: string): DateMatch[] {
  if (!/\d\d/.test(line)) {
    return [];
  }
  const repairedLine = repairDigits(line);
  const matches: DateMatch[] = [];
  for (const { order, pattern } of FORMATS) {
    // matchAll would recompile `pattern` on Hermes.
    let match: RegExpExecArray | null;
    while ((match = pattern.exec(repairedLine)) !== null) {
      const start = match.index;
      const end = start + match[0].length;
      if (matches.every(other => end <= other.start || start >= other.end)) {
        matches.push({
          start,
          end,
          year: match[order.indexOf('Y') + 1],
          month: match[order.indexOf('M') + 1],
          day: match[order.indexOf('D') + 1],
          hasSeparators: !/^\d{8,9}$/.test(match[0]),
        });
      }
    }
  }
  return matches.sort((left, right) => left.start - right.start);
}

export function createDateLine(line: string): DateLine {
  const text = line.toUpperCase();
  return { text, matches: matchDates(text) };
}

/** Replaces each date in `line` with a 0, so that no month is read as a name. */
export function maskDates(line: string, matches: DateMatch[]): string {
  return matches.reduceRight(
    (text, { start, end }) => `${text.slice(0, start)} 0 ${text.slice(end)}`,
    line,
  );
}

/** Returns null for a date that does not exist. */
export function parseDateMatch(
  { year, month, day }: DateMatch,
  { isDayFirst, maxYear }: DateConvention,
): CalendarDate | null {
  const fullYear =
    year.length === 4
      ? Number(year)
      : maxYear - ((maxYear - Number(year)) % 100);
  if (!/^\d+$/.test(month)) {
    const monthIndex = MONTH_PATTERNS.findIndex(pattern => pattern.test(month));
    return createCalendarDate(fullYear, monthIndex + 1, Number(day));
  }
  return isDayFirst
    ? createCalendarDate(fullYear, Number(day), Number(month))
    : createCalendarDate(fullYear, Number(month), Number(day));
}
