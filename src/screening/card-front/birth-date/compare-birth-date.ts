import { formatCalendarDate, splitCalendarDate } from '../../calendar-date';
import type { CalendarDate } from '../../types';
import type { FieldComparison } from '../field-comparison';
import type { PrintedDate } from './printed-dates';

/** The minimum licensing age, which also exceeds a card's usual term. */
const MIN_YEARS_FROM_BIRTH = 14;

function canBeBirthDateFor(date: CalendarDate, laterDate: CalendarDate) {
  const yearCount =
    splitCalendarDate(laterDate).year - splitCalendarDate(date).year;
  return yearCount >= MIN_YEARS_FROM_BIRTH;
}

/**
 * Returns each print of the birth date: the dates labelled as such, or else
 * the unlabelled dates that are too early to be anything else.
 */
function selectBirthDates(dates: PrintedDate[]): PrintedDate[] {
  const labelled = dates.filter(({ label }) => label === 'birth');
  if (labelled.length > 0) {
    return labelled;
  }
  const unlabelled = dates.filter(({ label }) => label === null);
  return unlabelled.filter(
    ({ date }) =>
      !unlabelled.some(other => canBeBirthDateFor(other.date, date)),
  );
}

/** Compares the printed birth date among `dates` with the barcode's `dob`. */
export function compareBirthDate(
  dates: PrintedDate[],
  dob: CalendarDate,
  expiry: CalendarDate | null,
): FieldComparison {
  const cardDates = new Set(dates.map(({ date }) => date).concat(expiry ?? []));

  // Keeps an issue date from standing in for an illegible birth date.
  function isPlausible({ date, label }: PrintedDate): boolean {
    const canBeIssueDate = label !== 'birth' && canBeBirthDateFor(dob, date);
    const laterDates = [...cardDates].filter(other =>
      canBeBirthDateFor(date, other),
    );
    return date === dob || laterDates.length >= (canBeIssueDate ? 2 : 1);
  }

  const birthDates = selectBirthDates(dates.filter(isPlausible));
  if (birthDates.length === 0) {
    return { status: 'unread' };
  }
  const mismatch = birthDates.find(({ date }) => date !== dob);
  if (!mismatch) {
    return { status: 'match' };
  }
  const printedDate = formatCalendarDate(mismatch.date);
  return {
    status: 'mismatch',
    printedValue: mismatch.date,
    flag: {
      code: 'DOB_MISMATCH',
      detail: `Card says ${printedDate}, barcode says ${formatCalendarDate(dob)}`,
    },
  };
}
