import type { CalendarDate } from './types';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);
const DAYS_IN_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

function padToTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** `month` is 1 to 12. */
export function getDaysInMonth(year: number, month: number): number {
  return month === 2 && isLeapYear(year) ? 29 : DAYS_IN_MONTH[month - 1];
}

/** For fields that are known to form a date. Input needs `createCalendarDate`. */
export function joinCalendarDate(
  year: number,
  month: number,
  day: number,
): CalendarDate {
  return `${year}-${padToTwoDigits(month)}-${padToTwoDigits(day)}`;
}

/** Returns null for a date that does not exist. `month` is 1 to 12. */
export function createCalendarDate(
  year: number,
  month: number,
  day: number,
): CalendarDate | null {
  const isValid =
    year >= 1000 &&
    year <= 9999 &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    day <= getDaysInMonth(year, month);
  return isValid ? joinCalendarDate(year, month, day) : null;
}

export function splitCalendarDate(date: CalendarDate) {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Formats `2027-03-03` as `Mar 3, 2027`. */
export function formatCalendarDate(date: CalendarDate): string {
  const { year, month, day } = splitCalendarDate(date);
  return `${MONTH_NAMES[month - 1]} ${day}, ${year}`;
}

/** Formats `2027-03-03` as `Mar 2027`. */
export function formatCalendarMonth(date: CalendarDate): string {
  const { year, month } = splitCalendarDate(date);
  return `${MONTH_NAMES[month - 1]} ${year}`;
}
