import { isFieldValid } from './checked-field';
import type { DataLine } from './data-line';
import {
  ALL_LOOK_ALIKES,
  CLOSE_LOOK_ALIKES,
  isExplainedByLookAlikes,
} from './look-alikes';
import { getCanonicalNumber } from './passport-number';
import type { ZoneFrame } from './zone-frame';

export type FieldName = Exclude<keyof DataLine, 'nationality'>;

const FIELD_NAMES: FieldName[] = [
  'number',
  'dob',
  'expiry',
  'optionalData',
  'composite',
];
const REQUIRED_AGREEMENT_COUNT = 2;

/** Whether every field was read and matches its check digit. */
export function isLineConsistent(line: DataLine): boolean {
  return FIELD_NAMES.every(name => isFieldValid(line[name]));
}

function isMismatchConfirmed(
  name: FieldName,
  line: DataLine,
  frames: ZoneFrame[],
): boolean {
  const field = line[name];
  if (
    field === null ||
    frames.some(frame => isFieldValid(frame.dataLine[name]))
  ) {
    return false;
  }
  const agreeingFrames = frames.filter(
    frame => frame.dataLine[name]?.text === field.text,
  );
  const reliableFrames = agreeingFrames.filter(
    frame => frame.dataLine[name]?.isReliable,
  );
  const isNumeric = name !== 'number' && name !== 'optionalData';
  if (isNumeric) {
    return (
      agreeingFrames.length >= REQUIRED_AGREEMENT_COUNT &&
      reliableFrames.length > 0
    );
  }
  const lookAlikes = frames.every(frame => frame.isWellFormed)
    ? CLOSE_LOOK_ALIKES
    : ALL_LOOK_ALIKES;
  return (
    reliableFrames.length >= REQUIRED_AGREEMENT_COUNT &&
    !isExplainedByLookAlikes(field.text, line.nationality, lookAlikes)
  );
}

/**
 * Returns the fields of `line` whose mismatch is confirmed by `frames`, which
 * are all frames of the same passport, including that of `line`.
 */
export function findConfirmedMismatches(
  line: DataLine,
  frames: ZoneFrame[],
): FieldName[] {
  const invalidNames = FIELD_NAMES.filter(name => !isFieldValid(line[name]));
  // The composite covers the other fields, so it is evidence only on its own.
  return invalidNames
    .filter(name => name !== 'composite' || invalidNames.length === 1)
    .filter(name => isMismatchConfirmed(name, line, frames));
}

/** Whether two readings share a birth date or a number. */
export function isSamePassport(first: DataLine, second: DataLine): boolean {
  return (
    first.dob.text === second.dob.text ||
    (first.number !== null &&
      second.number !== null &&
      getCanonicalNumber(first.number.text) ===
        getCanonicalNumber(second.number.text))
  );
}
