import moment from 'moment';
import type { CalendarDate } from '../../src/types';
import { shiftDate } from './shift-date';

const MRZ_LINE_LENGTH = 44;
const CHECK_DIGIT_WEIGHTS = [7, 3, 1];

export type PassportVariant = 'genuine' | 'altered-check-digit';

export interface Passport {
  country: string;
  documentNumber: string;
  firstName: string;
  lastName: string;
  dob: CalendarDate;
  expiry: CalendarDate;
}

export function createPassportSpecimen(today: CalendarDate): Passport {
  return {
    country: 'USA',
    documentNumber: '548213967',
    firstName: 'HANNAH',
    lastName: 'VOYAGER',
    dob: shiftDate(today, { years: -29, days: -100 }),
    expiry: shiftDate(today, { years: 6, days: 20 }),
  };
}

// Independent of src/screening, so that a fault there cannot cancel itself out.
function computeCheckDigit(field: string): number {
  const sum = [...field]
    .map(character => (character === '<' ? 0 : parseInt(character, 36)))
    .reduce(
      (total, value, index) => total + value * CHECK_DIGIT_WEIGHTS[index % 3],
      0,
    );
  return sum % 10;
}

function appendCheckDigit(field: string): string {
  return field + computeCheckDigit(field);
}

/** Encodes the two lines of a TD3 machine-readable zone. */
export function encodeMrz(
  passport: Passport,
  variant: PassportVariant,
): string[] {
  const { country, firstName, lastName } = passport;
  const name = `${lastName}<<${firstName}`.replace(/[ -]/g, '<');
  const dobDigits = moment(passport.dob).format('YYMMDD');

  const number = appendCheckDigit(passport.documentNumber.padEnd(9, '<'));
  const dob = appendCheckDigit(dobDigits);
  const expiry = appendCheckDigit(moment(passport.expiry).format('YYMMDD'));
  const optionalData = appendCheckDigit('372915846<2537');
  const composite = computeCheckDigit(number + dob + expiry + optionalData);
  const printedDob =
    variant === 'genuine'
      ? dob
      : dobDigits + ((computeCheckDigit(dobDigits) + 1) % 10);

  return [
    `P<${country}${name}`
      .padEnd(MRZ_LINE_LENGTH, '<')
      .slice(0, MRZ_LINE_LENGTH),
    `${number}${country}${printedDob}F${expiry}${optionalData}${composite}`,
  ];
}
