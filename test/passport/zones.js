import fc from 'fast-check';
import { parse } from 'mrz';
import { createPassportCapture } from '../../src/screening/passport/passport-capture';

export const TODAY = '2027-01-07';

/** The specimen of ICAO Doc 9303, Part 4. */
export const ICAO_NAME_LINE = 'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<';
export const ICAO_DATA_LINE = 'L898902C36UTO7408122F1204159ZE184226B<<<<<10';

const CHARACTER_VALUES = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function appendCheckDigit(text) {
  const sum = [...text]
    .map(character => Math.max(CHARACTER_VALUES.indexOf(character), 0))
    .reduce((total, value, index) => total + value * [7, 3, 1][index % 3], 0);
  return text + (sum % 10);
}

/** Returns the name line and the data line of a genuine passport. */
export function encodeZone({
  country = 'USA',
  name = 'TESTWOOD<<ANNA',
  number = '540218763',
  dob = '900314',
  sex = 'F',
  expiry = '330520',
  optionalData = '',
} = {}) {
  const countryField = country.padEnd(3, '<');
  const fields = [
    number.padEnd(9, '<'),
    dob,
    expiry,
    optionalData.padEnd(14, '<'),
  ].map(appendCheckDigit);
  const [numberField, dobField, expiryField, optionalField] = fields;
  const compositeDigit = appendCheckDigit(fields.join('')).at(-1);
  return [
    `P<${countryField}${name}`.padEnd(44, '<'),
    [
      numberField,
      countryField,
      dobField,
      sex,
      expiryField,
      optionalField,
      compositeDigit,
    ].join(''),
  ];
}

export function replaceCharacter(text, index, replacement) {
  return text.slice(0, index) + replacement + text.slice(index + 1);
}

/** Returns the first result for `frames`, each of which is an array of lines. */
export function captureFrames(...frames) {
  const capture = createPassportCapture(TODAY);
  const results = frames.map(lines => capture.addFrame(lines.join('\n')));
  return results.find(result => result !== null) ?? null;
}

/** Returns the check digits that the `mrz` package rejects. */
export function findOracleMismatches(lines) {
  return parse(lines)
    .details.filter(({ field, valid }) => !valid && /CheckDigit$/.test(field))
    .map(({ field }) => field);
}

const NUMBER_FORMATS = {
  USA: /^[A0-9][0-9]{8}$/,
  GBR: /^[0-9]{9}$/,
  CAN: /^[A-Z]{2}[0-9]{6}$/,
  FRA: /^[0-9]{2}[A-Z]{2}[0-9]{5}$/,
  ESP: /^[A-Z]{3}[0-9]{6}$/,
  KOR: /^M[0-9]{3}[A-Z][0-9]{4}$/,
  D: /^C[CFGHJKLMNPRTVWXYZ0-9]{8}$/,
  // The reader has no number format for these two.
  FIN: /^[A-Z]{2}[0-9]{7}$/,
  CHE: /^[A-NP-Z0-9]{8}$/,
};

const zoneDateArbitrary = fc
  .date({
    min: new Date('2000-01-01'),
    max: new Date('2099-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString().slice(2, 10).replaceAll('-', ''));

const optionalDataArbitrary = fc.oneof(
  fc.constant(''),
  fc.stringMatching(/^[A-Z]?[0-9]{7,12}[A-Z]?$/),
);

export const passportArbitrary = fc.oneof(
  ...Object.entries(NUMBER_FORMATS).map(([country, format]) =>
    fc.record({
      country: fc.constant(country),
      number: fc.stringMatching(format),
      dob: zoneDateArbitrary,
      sex: fc.constantFrom('M', 'F', 'X', '<'),
      expiry: zoneDateArbitrary,
      optionalData: optionalDataArbitrary,
    }),
  ),
);
