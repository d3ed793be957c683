import { createCalendarDate, splitCalendarDate } from '../calendar-date';
import type {
  CalendarDate,
  DocumentFields,
  Flag,
  ParsedDocument,
} from '../types';
import { isFieldValid } from './checked-field';
import type { FieldName } from './checksum-evidence';
import type { DataLine } from './data-line';
import { getCanonicalNumber } from './passport-number';

/** A data line that is consistent, or whose mismatches are confirmed. */
export interface ConclusiveLine {
  dataLine: DataLine;
  mismatches: FieldName[];
}

const EXPIRY_CENTURY = 2000;

const FIELD_LABELS: Record<FieldName, string> = {
  number: 'passport number',
  dob: 'birth date',
  expiry: 'expiry date',
  optionalData: 'personal number',
  composite: 'bottom line as a whole',
};

/** `text` starts with YYMMDD. */
function parseZoneDate(text: string, century: number): CalendarDate | null {
  return createCalendarDate(
    century + Number(text.slice(0, 2)),
    Number(text.slice(2, 4)),
    Number(text.slice(4, 6)),
  );
}

/** Places the date in the hundred years that end with `today`. */
function parseBirthDate(
  text: string,
  today: CalendarDate,
): CalendarDate | null {
  const { year } = splitCalendarDate(today);
  const century = year - (year % 100);
  const isAfterToday = text.slice(0, 6) > today.slice(2).replace(/-/g, '');
  return parseZoneDate(text, isAfterToday ? century - 100 : century);
}

function describeMismatches(mismatches: FieldName[]): string {
  const labels = mismatches.map(name => FIELD_LABELS[name]);
  const lastLabel = labels.pop();
  return labels.length === 0
    ? `The ${lastLabel} does not match its check digit`
    : `The ${labels.join(', ')} and ${lastLabel} do not match their check digits`;
}

function flagImpossibleDates(
  dob: CalendarDate | null,
  expiry: CalendarDate | null,
): Flag[] {
  if (dob !== null && expiry !== null) {
    return [];
  }
  const detail =
    dob === null && expiry === null
      ? 'Both dates are incomplete or impossible: check the printed dates'
      : `${dob === null ? 'Birth' : 'Expiry'} date is incomplete or impossible: check the printed date`;
  return [{ code: 'PARSE_ERROR', detail }];
}

export function createPassportReading(
  { dataLine, mismatches }: ConclusiveLine,
  holder: Pick<DocumentFields, 'issuer' | 'firstName' | 'lastName'>,
  today: CalendarDate,
): ParsedDocument {
  // A mismatch that is not confirmed may be a misread, so its field is unread.
  const getFieldText = (name: FieldName) =>
    isFieldValid(dataLine[name]) || mismatches.includes(name)
      ? dataLine[name]?.text
      : undefined;
  const numberText = getFieldText('number');
  const dobText = getFieldText('dob');
  const expiryText = getFieldText('expiry');
  const dob = dobText ? parseBirthDate(dobText, today) : null;
  const expiry = expiryText ? parseZoneDate(expiryText, EXPIRY_CENTURY) : null;

  const flags: Flag[] =
    mismatches.length > 0
      ? [{ code: 'CHECKSUM_FAIL', detail: describeMismatches(mismatches) }]
      : flagImpossibleDates(dob, expiry);
  return {
    reading: { docType: 'passport', ...holder, dob, expiry, flags },
    documentNumber: numberText ? getCanonicalNumber(numberText) : null,
  };
}
