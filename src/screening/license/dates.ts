import { createCalendarDate } from '../calendar-date';
import type { CalendarDate, Flag } from '../types';

type DateLabel = 'birth date' | 'expiry date';

/** A date without flags, or null with one PARSE_ERROR flag. */
export interface DateReading {
  date: CalendarDate | null;
  flags: Flag[];
}

const EIGHT_DIGITS = /^\d{8}$/;
// As in `08-10-2006` and `2006/08/10`.
const GROUPED_DIGITS = /^(?:\d\d\W\d\d\W\d{4}|\d{4}\W\d\d\W\d\d)$/;

// All zeros, or the year 9999 in either order.
const NO_DATE = /^(?:0{8}|9999\d{4}|\d{4}9999)$/;

function isSupportedYear(year: number): boolean {
  return year >= 1900 && year <= 2099;
}

/** Reads CCYYMMDD or MMDDCCYY. No month is 19 or 20, so no value fits both. */
function parseDate(value: string): CalendarDate | null {
  const digits = GROUPED_DIGITS.test(value) ? value.replace(/\W/g, '') : value;
  if (!EIGHT_DIGITS.test(digits)) {
    return null;
  }
  const firstHalf = Number(digits.slice(0, 4));
  const secondHalf = Number(digits.slice(4));
  const isYearFirst = isSupportedYear(firstHalf);
  const year = isYearFirst ? firstHalf : secondHalf;
  const mmdd = isYearFirst ? secondHalf : firstHalf;
  return isSupportedYear(year)
    ? createCalendarDate(year, Math.floor(mmdd / 100), mmdd % 100)
    : null;
}

function rejectDate(cause: string): DateReading {
  const detail = `${cause} in the barcode: check the printed date`;
  return { date: null, flags: [{ code: 'PARSE_ERROR', detail }] };
}

export function createMissingDateReading(label: DateLabel): DateReading {
  return rejectDate(`No ${label}`);
}

/** A null `date` stands for a value that is malformed or does not exist. */
export function createDateReading(
  label: DateLabel,
  date: CalendarDate | null,
): DateReading {
  return date === null
    ? rejectDate(`Unreadable ${label}`)
    : { date, flags: [] };
}

/** Reads one date from `values`, its occurrences in a payload, which must agree. */
export function readDate(label: DateLabel, values: string[] = []): DateReading {
  const nonEmptyValues = values.filter(value => value !== '');
  if (nonEmptyValues.every(value => NO_DATE.test(value))) {
    return createMissingDateReading(label);
  }
  const dates = nonEmptyValues.map(parseDate);
  return dates.every(date => date === dates[0])
    ? createDateReading(label, dates[0])
    : rejectDate(`Two different ${label}s`);
}
