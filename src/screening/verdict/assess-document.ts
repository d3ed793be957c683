import { formatCalendarDate, formatCalendarMonth } from '../calendar-date';
import type {
  Assessment,
  CalendarDate,
  DocumentReading,
  Flag,
  ScreeningPolicy,
} from '../types';
import { calculateAge, getBirthdayAtAge } from './age';
import { decideVerdict, mergeFlags } from './flags';

const MAX_PLAUSIBLE_AGE = 120;

type AgeCheck = Pick<Assessment, 'dob' | 'ageAtScan' | 'flags'>;

function rejectBirthDate(dob: CalendarDate, cause: string): AgeCheck {
  const date = formatCalendarDate(dob);
  const detail = `Birth date reads as ${date}, ${cause}: check the printed date`;
  return {
    dob: null,
    ageAtScan: null,
    flags: [{ code: 'PARSE_ERROR', detail }],
  };
}

function checkAge(
  { dob }: DocumentReading,
  { today, minAge }: ScreeningPolicy,
): AgeCheck {
  if (dob === null) {
    return { dob, ageAtScan: null, flags: [] };
  }
  if (dob > today) {
    return rejectBirthDate(dob, 'after today');
  }
  const ageAtScan = calculateAge(dob, today);
  if (ageAtScan > MAX_PLAUSIBLE_AGE) {
    return rejectBirthDate(dob, `over ${MAX_PLAUSIBLE_AGE} years ago`);
  }
  if (ageAtScan >= minAge) {
    return { dob, ageAtScan, flags: [] };
  }
  const unit = ageAtScan === 1 ? 'year' : 'years';
  const birthday = formatCalendarDate(getBirthdayAtAge(dob, minAge));
  const detail = `${ageAtScan} ${unit} old, turns ${minAge} on ${birthday}`;
  return { dob, ageAtScan, flags: [{ code: 'UNDERAGE', detail }] };
}

function checkExpiry(
  { expiry, isExpiryMonthOnly }: DocumentReading,
  { today }: ScreeningPolicy,
): Flag[] {
  if (expiry === null) {
    return [];
  }
  if (expiry < today) {
    const detail = isExpiryMonthOnly
      ? `Expired in ${formatCalendarMonth(expiry)}`
      : `Expired on ${formatCalendarDate(expiry)}`;
    return [{ code: 'EXPIRED', detail }];
  }
  if (
    isExpiryMonthOnly &&
    formatCalendarMonth(expiry) === formatCalendarMonth(today)
  ) {
    const detail =
      'Expires this month, and the barcode gives no day: check the printed date';
    return [{ code: 'PARSE_ERROR', detail }];
  }
  return [];
}

/** Prevents a PASS when a reader returns a null date without a flag for it. */
function checkMissingDates({ dob, expiry, flags }: DocumentReading): Flag[] {
  const hasBothDates = dob !== null && expiry !== null;
  const hasReadError = flags.some(
    ({ code }) => code === 'PARSE_ERROR' || code === 'CHECKSUM_FAIL',
  );
  if (hasBothDates || hasReadError) {
    return [];
  }
  const detail = 'A date could not be read: check the printed dates';
  return [{ code: 'PARSE_ERROR', detail }];
}

/** The result is stored, so it lists its fields instead of spreading `reading`. */
export function assessDocument(
  reading: DocumentReading,
  policy: ScreeningPolicy,
): Assessment {
  const ageCheck = checkAge(reading, policy);
  const flags = mergeFlags([
    ...reading.flags,
    ...ageCheck.flags,
    ...checkExpiry(reading, policy),
    ...checkMissingDates(reading),
  ]);
  return {
    docType: reading.docType,
    issuer: reading.issuer,
    firstName: reading.firstName,
    lastName: reading.lastName,
    dob: ageCheck.dob,
    expiry: reading.expiry,
    ageAtScan: ageCheck.ageAtScan,
    flags,
    verdict: decideVerdict(flags),
  };
}
