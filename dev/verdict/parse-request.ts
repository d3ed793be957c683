import {
  createCalendarDate,
  splitCalendarDate,
} from '../../src/screening/calendar-date';
import type { CalendarDate, ScreeningPolicy } from '../../src/screening/types';

interface LicenseRequest extends ScreeningPolicy {
  barcode: string;
  frontFrames: string[] | null;
}

interface PassportRequest extends ScreeningPolicy {
  passportFrames: string[];
}

export type VerdictRequest = LicenseRequest | PassportRequest;

function parseJsonObject(line: string): Record<string, unknown> {
  let value: unknown;
  try {
    value = JSON.parse(line);
  } catch {
    // The SyntaxError message quotes the line, which may hold a raw barcode.
    throw new Error('line is not valid JSON');
  }
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw new Error('line must be a JSON object');
  }
  return value as Record<string, unknown>;
}

function parseToday(value: unknown): CalendarDate {
  if (typeof value === 'string') {
    const { year, month, day } = splitCalendarDate(value);
    if (createCalendarDate(year, month, day) === value) {
      return value;
    }
  }
  throw new Error('today must be an existing date in YYYY-MM-DD format');
}

function parseMinAge(value: unknown): number {
  if (typeof value !== 'number' || !Number.isInteger(value) || value < 0) {
    throw new Error('minAge must be a non-negative integer');
  }
  return value;
}

function parseFrames(fieldName: string, value: unknown): string[] {
  if (!Array.isArray(value) || value.some(frame => typeof frame !== 'string')) {
    throw new Error(`${fieldName} must be an array of strings`);
  }
  return value;
}

/** Throws an error that names the first invalid field of `line`. */
export function parseRequest(line: string): VerdictRequest {
  const {
    today,
    minAge,
    barcode = null,
    frontFrames = null,
    passportFrames = null,
  } = parseJsonObject(line);
  const policy = { today: parseToday(today), minAge: parseMinAge(minAge) };
  if (passportFrames !== null) {
    if (barcode !== null || frontFrames !== null) {
      throw new Error(
        'passportFrames cannot be combined with barcode or frontFrames',
      );
    }
    return {
      ...policy,
      passportFrames: parseFrames('passportFrames', passportFrames),
    };
  }
  if (typeof barcode !== 'string') {
    throw new Error('barcode must be a string unless passportFrames is given');
  }
  return {
    ...policy,
    barcode,
    frontFrames:
      frontFrames === null ? null : parseFrames('frontFrames', frontFrames),
  };
}
