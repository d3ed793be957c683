import { MIN_AGE_RANGE, RETENTION_DAYS_RANGE } from '../../constants';
import type {
  CalendarDate,
  Entitlement,
  Flag,
  Incident,
  IsoDateTime,
  Scan,
  Settings,
} from '../../types';

export interface StoredPin {
  isPinSet: boolean;
  failedAttemptCount: number;
  lockedUntil: IsoDateTime | null;
}

type Validator = (value: unknown) => boolean;
export type TypeGuard<Value> = (value: unknown) => value is Value;

const ISO_DATE = /^\d{4}-\d\d-\d\d$/;
const ISO_DATE_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

const isString: Validator = value => typeof value === 'string';
const isDateTime: Validator = value =>
  typeof value === 'string' && ISO_DATE_TIME.test(value);

function allowNull(isValid: Validator): Validator {
  return value => value === null || isValid(value);
}

function allowValues(...values: unknown[]): Validator {
  return value => values.includes(value);
}

function allowRange({ min, max }: { min: number; max: number }): Validator {
  return value => typeof value === 'number' && value >= min && value <= max;
}

function createTypeGuard<Value>(
  validators: Record<keyof Value, Validator>,
): TypeGuard<Value> {
  const fields = Object.keys(validators) as (keyof Value)[];
  return (value): value is Value =>
    typeof value === 'object' &&
    value !== null &&
    fields.every(field => validators[field]((value as Value)[field]));
}

const isFlag = createTypeGuard<Flag>({ code: isString, detail: isString });

export const isScan = createTypeGuard<Scan>({
  id: isString,
  scannedAt: isDateTime,
  docType: allowValues('dl', 'passport'),
  mode: allowValues('quick', 'deep'),
  issuer: allowNull(isString),
  docNumberHash: allowNull(isString),
  firstName: allowNull(isString),
  lastName: allowNull(isString),
  dob: allowNull(isString),
  expiry: allowNull(isString),
  ageAtScan: allowNull(Number.isInteger),
  flags: value => Array.isArray(value) && value.every(isFlag),
  verdict: allowValues('pass', 'fail', 'review'),
  decision: allowValues('admitted', 'denied', null),
});

export const isIncident = createTypeGuard<Incident>({
  id: isString,
  occurredAt: isDateTime,
  category: isString,
  notes: isString,
  scanId: allowNull(isString),
  createdAt: isDateTime,
  updatedAt: isDateTime,
});

export const isSettings = createTypeGuard<Settings>({
  minAge: allowRange(MIN_AGE_RANGE),
  retentionDays: allowNull(allowRange(RETENTION_DAYS_RANGE)),
  defaultMode: allowValues('quick', 'deep'),
  appearance: allowValues('dark', 'light'),
  disclaimerAcceptedAt: allowNull(isDateTime),
  installFirstLaunchAt: allowNull(isDateTime),
});

export const isEntitlement = createTypeGuard<Entitlement>({
  kind: allowValues('none', 'subscription', 'lifetime'),
  validUntil: allowNull(isString),
  reference: isString,
  checkedAt: allowNull(isDateTime),
});

export const isStoredPin = createTypeGuard<StoredPin>({
  isPinSet: allowValues(true, false),
  failedAttemptCount: Number.isInteger,
  lockedUntil: allowNull(isDateTime),
});

export function isDayList(value: unknown): value is CalendarDate[] {
  return Array.isArray(value) && value.every(day => ISO_DATE.test(day));
}

/** Returns undefined if `json` is malformed or fails `isValid`. */
export function parseStoredValue<Value>(
  json: string,
  isValid: TypeGuard<Value>,
): Value | undefined {
  try {
    const value: unknown = JSON.parse(json);
    return isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
}
