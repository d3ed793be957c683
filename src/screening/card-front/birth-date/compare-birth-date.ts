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

/** True when at most one of year, month and day differs. */
function isSimilarDate(left: CalendarDate, right: CalendarDate): boolean {
  const rightParts = right.split('-');
  return (
    left.split('-').filter((part, index) => part !== rightParts[index])
      .length <= 1
  );
}

/**
 * Returns the earliest date with a birth label, or else with no label, and the
 * dates that look like a copy of it, altered or not.
 */
function selectBirthDates(dates: PrintedDate[]): CalendarDate[] {
  const selectByLabel = (selected: PrintedDate['label']) =>
    dates
      .filter(({ label }) => label === selected)
      .map(({ date }) => date)
      .sort();
  const labelled = selectByLabel('birth');
  // A label can be misread, so it does not outrank a much earlier date.
  const unlabelled = selectByLabel(null).filter(date =>
    labelled.every(labelledDate => canBeBirthDateFor(date, labelledDate)),
  );
  const candidates = unlabelled.length > 0 ? unlabelled : labelled;
  const [earliest] = candidates;
  return candidates.filter(
    date => isSimilarDate(earliest, date) && !canBeBirthDateFor(earliest, date),
  );
}

/** Compares the printed birth date among `dates` with the barcode's `dob`. */
export function compareBirthDate(
  dates: PrintedDate[],
  dob: CalendarDate,
  expiry: CalendarDate | null,
): FieldComparison {
  const cardDates = [
    ...new Set(dates.map(({ date }) => date).concat(expiry ?? [])),
  ];

  // Keeps an issue date from standing in for an illegible birth date.
  function isPlausible({ date, label }: PrintedDate): boolean {
    if (date === dob || (label === 'birth' && expiry === null)) {
      return true;
    }
    const canBeIssueDate = label !== 'birth' && canBeBirthDateFor(dob, date);
    const laterDates = cardDates.filter(other =>
      canBeBirthDateFor(date, other),
    );
    return laterDates.length >= (canBeIssueDate ? 2 : 1);
  }

  const birthDates = selectBirthDates(dates.filter(isPlausible));
  if (birthDates.length === 0) {
    return { status: 'unread' };
  }
  const mismatch = birthDates.find(date => date !== dob);
  if (!mismatch) {
    return { status: 'match' };
  }
  const printedDate = formatCalendarDate(mismatch);
  return {
    status: 'mismatch',
    printedValues: [mismatch],
    isEncodedValueElsewhere:
      cardDates.includes(dob) && !isSimilarDate(dob, mismatch),
    flag: {
      code: 'DOB_MISMATCH',
      detail: `Card says ${printedDate}, barcode says ${formatCalendarDate(dob)}`,
    },
  };
}
