import { splitCalendarDate } from '../../calendar-date';
import type { CalendarDate, LicenseReading } from '../../types';
import {
  matchDates,
  parseDateMatch,
  type DateConvention,
  type DateMatch,
} from './date-formats';
import { findDateLabel, type DateLabel } from './date-labels';

export interface PrintedDate {
  date: CalendarDate;
  label: DateLabel | null;
}

/** Bounds the work per frame. */
const MAX_DATE_COUNT = 12;
/** Stands in for the year of a date that the barcode lacks. */
const DEFAULT_YEAR = 2000;

function getYear(date: CalendarDate | null): number {
  return date ? splitCalendarDate(date).year : DEFAULT_YEAR;
}

/**
 * Centers the century on the barcode's two dates. The card is day-first only
 * when that order alone yields the barcode's expiry date.
 */
function inferConvention(
  matches: DateMatch[],
  { dob, expiry }: LicenseReading,
): DateConvention {
  const maxYear = Math.floor((getYear(dob) + getYear(expiry)) / 2) + 50;
  const yieldsExpiry = (isDayFirst: boolean) =>
    expiry !== null &&
    matches.some(
      match => parseDateMatch(match, { isDayFirst, maxYear }) === expiry,
    );
  return { isDayFirst: yieldsExpiry(true) && !yieldsExpiry(false), maxYear };
}

/** Returns the dates in `lines`, with their labels. */
export function findPrintedDates(
  lines: string[],
  license: LicenseReading,
): PrintedDate[] {
  const dateLines = lines.map(line => {
    const text = line.toUpperCase();
    return { text, matches: matchDates(text) };
  });
  const convention = inferConvention(
    dateLines.flatMap(line => line.matches),
    license,
  );
  const dates: PrintedDate[] = [];
  dateLines.forEach((line, lineIndex) => {
    line.matches.forEach((match, matchIndex) => {
      const date =
        dates.length < MAX_DATE_COUNT && parseDateMatch(match, convention);
      if (!date) {
        return;
      }
      const label = findDateLabel(dateLines, lineIndex, matchIndex);
      if (match.hasSeparators || label) {
        dates.push({ date, label });
      }
    });
  });
  return dates;
}
