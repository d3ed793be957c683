import type { LicenseReading, ParsedDocument } from '../types';
import { readDate } from './dates';
import { readElements, selectValue, type ElementValues } from './elements';
import { findIssuer } from './issuers';
import { readHolderName } from './names';

// Scanners alter or prefix the `@` preamble, so any short text may precede the
// file type. The version is not read: no element id changes meaning with it.
const HEADER = /^[^]{0,40}?(?:ANSI|AAMVA)\W{0,4}(\d{5,6})/;
const STATE_CODE = /^[A-Z]{2}$/;

function hasMandatoryElements(values: ElementValues): boolean {
  const { documentNumber, lastName, fullName, dob, expiry } = values;
  return Boolean(documentNumber && (lastName || fullName) && dob && expiry);
}

function findAddressState({
  mailingState = [],
  residenceState = [],
}: ElementValues): string | null {
  const states = [...mailingState, ...residenceState];
  return (
    states
      .map(state => state.toUpperCase())
      .find(state => STATE_CODE.test(state)) ?? null
  );
}

/** Returns null unless `payload` has an AAMVA header or every mandatory element. */
export function readAamva(
  payload: string,
): ParsedDocument<LicenseReading> | null {
  const [header = '', iin = ''] = HEADER.exec(payload) ?? [];
  const values = readElements(payload.slice(header.length));
  if (header === '' && !hasMandatoryElements(values)) {
    return null;
  }
  const { firstName, lastName } = readHolderName(values);
  const dob = readDate('birth date', values.dob);
  const expiry = readDate('expiry date', values.expiry);
  return {
    documentNumber: selectValue(values.documentNumber) || null,
    reading: {
      docType: 'dl',
      issuer: findIssuer(iin) ?? findAddressState(values),
      firstName,
      lastName,
      isFirstNameTruncated: selectValue(values.firstNameTruncation) === 'T',
      isLastNameTruncated: selectValue(values.lastNameTruncation) === 'T',
      dob: dob.date,
      expiry: expiry.date,
      flags: [...dob.flags, ...expiry.flags],
    },
  };
}
