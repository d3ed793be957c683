import { splitCalendarDate } from '../../calendar-date';
import type { CalendarDate, LicenseReading } from '../../types';
import { parseDateMatch, type DateLine, type DateMatch } from './date-formats';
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

/** Centers the century of two-digit years on the barcode's two dates. */
function getMaxYear({ dob, expiry }: LicenseReading): number {
  return Math.floor((getYear(dob) + getYear(expiry)) / 2) + 50;
}

/** Returns a parser for the day and month order in which the expiry is printed. */
function createDateParser(matches: DateMatch[], license: LicenseReading) {
  const { dob, expiry } = license;
  const maxYear = getMaxYear(license);
  const parseMonthFirst = (match: DateMatch) =>
    parseDateMatch(match, { isDayFirst: false, maxYear });
  const parseDayFirst = (match: DateMatch) =>
    parseDateMatch(match, { isDayFirst: true, maxYear });
  // Skips a date that is the birth date only if the card is day-first.
  const parseUnknownOrder = (match: DateMatch) => {
    const date = parseMonthFirst(match);
    return dob && date !== dob && parseDayFirst(match) === dob ? null : date;
  };
  const parseKnownOrder = [parseMonthFirst, parseDayFirst].find(
    parseDate => expiry && matches.some(match => parseDate(match) === expiry),
  );
  return parseKnownOrder ?? parseUnknownOrder;
}

/** Returns the dates in `dateLines`, with their labels. */
export function findPrintedDates(
  dateLines: DateLine[],
  license: LicenseReading,
): PrintedDate[] {
  const parseDate = createDateParser(
    dateLines.flatMap(line => line.matches).slice(0, MAX_DATE_COUNT),
    license,
  );
  const dates: PrintedDate[] = [];
  dateLines.forEach((line, lineIndex) => {
    line.matches.forEach((match, matchIndex) => {
      const date = dates.length < MAX_DATE_COUNT ? parseDate(match) : null;
      if (date === null) {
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
