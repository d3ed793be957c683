import {
  createCalendarDate,
  getDaysInMonth,
  splitCalendarDate,
} from '../calendar-date';
import type { CalendarDate, LicenseReading, ParsedDocument } from '../types';
import {
  createDateReading,
  createMissingDateReading,
  readDate,
  type DateReading,
} from './dates';
import { findIssuer } from './issuers';
import { splitFullName } from './names';

const CITY_WIDTH = 13;
const NAME_WIDTH = 35;

// State, city and name. A field that fills its width has no `^` after it.
const TRACK_1 = new RegExp(
  `%([A-Z]{2})(?:[^^]{0,${CITY_WIDTH}}\\^|[^^]{${CITY_WIDTH}})([^^?]{0,${NAME_WIDTH}})`,
);
// IIN, number, `=`, YYMM expiry, CCYYMMDD birth date and the number's overflow.
// The IIN prefixes exclude payment cards, which have a similar track.
const TRACK_2 =
  /(?:^|[;?\s])(636\d{3}|6044\d\d)(\w{1,20})=(\d{4})(\d{0,8})(\d{0,5})/;

// Codes that take the place of the expiry month.
const NO_EXPIRY = 77;
const BIRTH_MONTH_OF_NEXT_YEAR = 88;
const BIRTHDAY = 99;

interface ExpiryReading extends DateReading {
  isMonthOnly?: boolean;
}

function createMonthOnlyExpiry(year: number, month: number): ExpiryReading {
  const lastDay = createCalendarDate(year, month, getDaysInMonth(year, month));
  return { ...createDateReading('expiry date', lastDay), isMonthOnly: true };
}

function readExpiry(yymm: string, dob: CalendarDate | null): ExpiryReading {
  const year = 2000 + Number(yymm.slice(0, 2));
  const month = Number(yymm.slice(2));
  const birth = dob === null ? null : splitCalendarDate(dob);
  if (month === NO_EXPIRY) {
    return createMissingDateReading('expiry date');
  }
  if (month === BIRTH_MONTH_OF_NEXT_YEAR && birth) {
    return createMonthOnlyExpiry(year + 1, birth.month);
  }
  if (month === BIRTHDAY && birth) {
    const birthday = createCalendarDate(year, birth.month, birth.day);
    // For 29 February in a common year, only the month is known.
    return birthday === null
      ? createMonthOnlyExpiry(year, birth.month)
      : createDateReading('expiry date', birthday);
  }
  return createMonthOnlyExpiry(year, month);
}

function readName(nameField: string) {
  const fullName = nameField.trim();
  const name = fullName === '' ? null : splitFullName(fullName);
  const isTruncated = name !== null && fullName.length === NAME_WIDTH;
  return {
    firstName: name?.firstName ?? null,
    lastName: name?.lastName ?? null,
    isFirstNameTruncated: isTruncated && fullName.endsWith(name.firstName),
    isLastNameTruncated: isTruncated && fullName.endsWith(name.lastName),
  };
}

/** Reads magnetic stripe tracks. Returns null unless `payload` has track 2. */
export function readTracks(
  payload: string,
): ParsedDocument<LicenseReading> | null {
  const track2 = TRACK_2.exec(payload);
  if (track2 === null) {
    return null;
  }
  const [, iin, number, expiryDigits, dobDigits, numberOverflow] = track2;
  const [, addressState = null, nameField = ''] =
    TRACK_1.exec(payload.slice(0, track2.index)) ?? [];
  const dob = readDate('birth date', [dobDigits]);
  const expiry = readExpiry(expiryDigits, dob.date);
  return {
    documentNumber: number + numberOverflow,
    reading: {
      docType: 'dl',
      issuer: findIssuer(iin) ?? addressState,
      ...readName(nameField),
      dob: dob.date,
      expiry: expiry.date,
      isExpiryMonthOnly: expiry.isMonthOnly ?? false,
      flags: [...dob.flags, ...expiry.flags],
    },
  };
}
