import {
  createCalendarDate,
  joinCalendarDate,
  splitCalendarDate,
} from '../calendar-date';
import type { CalendarDate, ScreeningPolicy } from '../types';

function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

function getMonthAndDay(date: CalendarDate): string {
  return date.slice(5);
}

/** Whole years. In a common year, a 29 February birthday is reached on 1 March. */
export function calculateAge(dob: CalendarDate, today: CalendarDate): number {
  const yearCount = getYear(today) - getYear(dob);
  const isBeforeBirthday = getMonthAndDay(today) < getMonthAndDay(dob);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}

/** The first date on which `calculateAge` returns `age`. */
export function getBirthdayAtAge(dob: CalendarDate, age: number): CalendarDate {
  const { year, month, day } = splitCalendarDate(dob);
  const birthdayYear = year + age;
  // Only 29 February can be missing from birthdayYear.
  return (
    createCalendarDate(birthdayYear, month, day) ??
    joinCalendarDate(birthdayYear, 3, 1)
  );
}

/** The latest birth date that is not underage on `policy.today`. */
export function getLatestPassingBirthDate(
  policy: ScreeningPolicy,
): CalendarDate {
  const { year, month, day } = splitCalendarDate(policy.today);
  const birthYear = year - policy.minAge;
  // Only 29 February can be missing from birthYear.
  return (
    createCalendarDate(birthYear, month, day) ??
    joinCalendarDate(birthYear, 2, 28)
  );
}
