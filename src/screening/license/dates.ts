import { createCalendarDate } from '../calendar-date';
import type { CalendarDate, Flag } from '../types';

type DateLabel = 'birth date' | 'expiry date';

/** A date without flags, or null with one PARSE_ERROR flag. */
export interface DateReading {
  date: CalendarDate | null;
  flags: Flag[];
}

// No month is 19 or 20, so no value is a date in both orders.
const YEAR_FIRST = /^((?:19|20)\d\d)[-/. ]?(\d\d)[-/. ]?(\d\d)$/;
const MONTH_FIRST = /^([01]\d)[-/. ]?(\d\d)[-/. ]?((?:19|20)\d\d)$/;

// All zeros, or the year 9999 in either order.
const NO_DATE = /^0{8}$|^9999|9999$/;

function parseDate(value: string): CalendarDate | null {
  const monthFirst = MONTH_FIRST.exec(value);
  if (monthFirst) {
    const [, month, day, year] = monthFirst;
    return createCalendarDate(Number(year), Number(month), Number(day));
  }
  const yearFirst = YEAR_FIRST.exec(value);
  if (yearFirst) {
    const [, year, month, day] = yearFirst;
    return createCalendarDate(Number(year), Number(month), Number(day));
  }
  return null;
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
