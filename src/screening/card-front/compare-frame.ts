import type { LicenseReading } from '../types';
import { compareBirthDate } from './birth-date/compare-birth-date';
import { createDateLine, maskDates } from './birth-date/date-formats';
import { findPrintedDates, type PrintedDate } from './birth-date/printed-dates';
import type { FieldComparison } from './field-comparison';
import { compareName } from './name/compare-name';
import { getEncodedName } from './name/encoded-name';

// These bound the work per frame. A card front has about 500 characters.
const MAX_FRAME_LENGTH = 1200;
const MAX_LINE_COUNT = 80;
const MAX_LINE_LENGTH = 160;

/** A card front has a birth date, an issue date and an expiry date. */
const FRONT_DATE_COUNT = 3;
const SEX_OR_EXPIRY_FIELD = /SEXE?\W*[MFX]\b|EXP[A-Z]*\W*\d\d/i;

interface FrameComparison {
  name: FieldComparison;
  birthDate: FieldComparison;
}

function splitLines(frameText: string): string[] {
  return frameText
    .slice(0, MAX_FRAME_LENGTH)
    .split(/[\r\n]+/)
    .map(line => line.replace(/\s+/g, ' ').trim().slice(0, MAX_LINE_LENGTH))
    .filter(line => line !== '')
    .slice(0, MAX_LINE_COUNT);
}

/** True when the frame has a field that a card's back does not print. */
function hasFrontOnlyField(
  lines: string[],
  dates: PrintedDate[],
  license: LicenseReading,
): boolean {
  return (
    dates.some(({ date }) => date === license.expiry) ||
    new Set(dates.map(({ date }) => date)).size >= FRONT_DATE_COUNT ||
    lines.some(line => SEX_OR_EXPIRY_FIELD.test(line))
  );
}

/** Compares one frame with `license`. A field that `license` lacks matches. */
export function compareFrame(
  frameText: string,
  license: LicenseReading,
): FrameComparison {
  const lines = splitLines(frameText);
  const dateLines = lines.map(createDateLine);
  const nameLines = lines.map((line, index) =>
    maskDates(line, dateLines[index].matches),
  );
  const dates = findPrintedDates(dateLines, license);
  const isFront = hasFrontOnlyField(lines, dates, license);
  const encodedName = getEncodedName(license);

  const birthDate: FieldComparison = license.dob
    ? compareBirthDate(dates, license.dob, license.expiry)
    : { status: 'match' };
  const hasBirthDateMismatch = birthDate.status === 'mismatch';
  const name: FieldComparison = encodedName
    ? compareName(nameLines, encodedName, { isFront, hasBirthDateMismatch })
    : { status: isFront ? 'match' : 'unread' };

  // A card's back can repeat the birth date.
  const canBeBack = !isFront && name.status === 'unread';
  return { name, birthDate: canBeBack ? { status: 'unread' } : birthDate };
}
