import type { LicenseReading, ParsedDocument } from '../types';
import { readDate } from './dates';
import {
  getAllValues,
  getValue,
  readElements,
  type Elements,
} from './elements';
import { findIssuer } from './issuers';
import { readFirstName, readLastName, readMiddleName } from './names';

// The IIN follows the file type, or a bare `@` preamble. Scanners alter the
// preamble, so any short text may precede the file type. The version number is
// not read, since no element in use changes its meaning between versions.
const HEADER = /^(?:[^]{0,40}?(?:ANSI|AAMVA)|@)\W{0,4}(\d{5,6})/;
const LAST_NAME_TRUNCATED = 'DDET';
const FIRST_NAME_TRUNCATED = 'DDFT';
const STATE_CODE = /^[A-Z]{2}$/;

function hasMandatoryElements(elements: Elements): boolean {
  const values = [
    readLastName(elements),
    getValue(elements, 'DAQ'),
    getValue(elements, 'DBB'),
    getValue(elements, 'DBA'),
  ];
  return !values.includes(null);
}

function readState(elements: Elements, id: 'DAJ' | 'DAO'): string | null {
  const state = getValue(elements, id)?.toUpperCase() ?? '';
  return STATE_CODE.test(state) ? state : null;
}

/** Returns null unless `payload` has an AAMVA header or every mandatory element. */
export function readAamva(
  payload: string,
): ParsedDocument<LicenseReading> | null {
  const header = HEADER.exec(payload);
  const elements = readElements(
    header ? payload.slice(header[0].length) : payload,
  );
  if (header === null && !hasMandatoryElements(elements)) {
    return null;
  }
  const headerIssuer = header ? findIssuer(header[1]) : null;
  const dob = readDate('birth date', getAllValues(elements, 'DBB'));
  const expiry = readDate('expiry date', getAllValues(elements, 'DBA'));
  return {
    documentNumber: getValue(elements, 'DAQ') || null,
    reading: {
      docType: 'dl',
      issuer:
        headerIssuer ??
        readState(elements, 'DAJ') ??
        readState(elements, 'DAO'),
      firstName: readFirstName(elements),
      middleName: readMiddleName(elements),
      lastName: readLastName(elements),
      isFirstNameTruncated: elements.includes(FIRST_NAME_TRUNCATED),
      isLastNameTruncated: elements.includes(LAST_NAME_TRUNCATED),
      dob: dob.date,
      expiry: expiry.date,
      flags: [...dob.flags, ...expiry.flags],
    },
  };
}
