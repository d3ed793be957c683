import { hasValidCheckDigit } from './check-digit';
import type { CheckedField, DataLine } from './data-line';
import { getCanonicalNumber } from './passport-number';

export type FieldName = Exclude<keyof DataLine, 'nationality'>;

const FIELD_NAMES: FieldName[] = [
  'number',
  'dob',
  'expiry',
  'optionalData',
  'composite',
];
const REQUIRED_AGREEMENT_COUNT = 2;

/** For a recognized character, the printed characters that it may stand for. */
const LOOK_ALIKES: Partial<Record<string, string>> = {
  0: 'OQ',
  1: 'I',
  2: 'Z',
  5: 'S',
  7: 'Z',
  8: 'B',
  B: '8',
  D: '0',
  I: '1JZ',
  O: '0Q',
  Q: '0O',
  S: '5',
  T: '1',
  U: 'V',
  Z: '2',
};

export function isFieldValid(field: CheckedField | null): boolean {
  return field !== null && hasValidCheckDigit(field.text);
}

/** Whether every field was read and matches its check digit. */
export function isLineConsistent(line: DataLine): boolean {
  return FIELD_NAMES.every(name => isFieldValid(line[name]));
}

/**
 * Whether one look-alike would account for the mismatch of an alphanumeric
 * field. A recognizer repeats such a misread on every frame, so agreement is no
 * evidence against it. The answer withholds a flag and never grants a pass.
 */
function isExplainedByLookAlike(text: string): boolean {
  return [...text.slice(0, -1)].some((character, index) => {
    const isInsideDigitRun =
      index > 0 && /^\d{3}$/.test(text.slice(index - 1, index + 2));
    const alternatives = isInsideDigitRun ? '' : (LOOK_ALIKES[character] ?? '');
    return [...alternatives].some(alternative =>
      hasValidCheckDigit(
        text.slice(0, index) + alternative + text.slice(index + 1),
      ),
    );
  });
}

function findAgreeingFields(
  name: FieldName,
  line: DataLine,
  lines: DataLine[],
) {
  return lines
    .flatMap(other => other[name] ?? [])
    .filter(field => field.text === line[name]?.text);
}

function isMismatchConfirmed(
  name: FieldName,
  line: DataLine,
  lines: DataLine[],
): boolean {
  const agreeingFields = findAgreeingFields(name, line, lines);
  const isAlphanumeric = name === 'number' || name === 'optionalData';
  return (
    agreeingFields.length >= REQUIRED_AGREEMENT_COUNT &&
    agreeingFields.some(field => field.isReliable) &&
    !lines.some(other => isFieldValid(other[name])) &&
    !(isAlphanumeric && isExplainedByLookAlike(agreeingFields[0].text))
  );
}

/**
 * Returns the fields of `line` whose mismatch is confirmed by `lines`, which are
 * all readings of the same passport, `line` included.
 */
export function findConfirmedMismatches(
  line: DataLine,
  lines: DataLine[],
): FieldName[] {
  const invalidNames = FIELD_NAMES.filter(name => !isFieldValid(line[name]));
  // The composite covers the other fields, so it is evidence only on its own.
  return invalidNames
    .filter(name => name !== 'composite' || invalidNames.length === 1)
    .filter(name => isMismatchConfirmed(name, line, lines));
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
