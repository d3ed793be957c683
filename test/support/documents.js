import { encodeLicensePayload } from '../../dev/specimens/license-payload';
import { createLicenseSpecimens } from '../../dev/specimens/licenses';
import {
  createPassportSpecimen,
  encodeMrz,
} from '../../dev/specimens/passports';

// The local date of `START_TIME_MS`.
const TODAY = '2027-01-07';

const licenses = createLicenseSpecimens(TODAY);

export function createPayload(specimenName, overrides = {}) {
  return encodeLicensePayload({ ...licenses[specimenName], ...overrides });
}

export function createFrontText(specimenName, overrides = {}) {
  const { firstName, lastName, dob, expiry } = {
    ...licenses[specimenName],
    ...overrides,
  };
  const formatDate = date => date.replace(/(.+)-(.+)-(.+)/, '$2/$3/$1');
  return [
    'EXAMPLE STATE DRIVER LICENSE',
    `3 DOB ${formatDate(dob)} 4b EXP ${formatDate(expiry)}`,
    `1 ${lastName}`,
    `2 ${firstName}`,
    '8 12 EXAMPLE ROW',
    'PORT DEMO, OH 00000',
  ].join('\n');
}

export function createPassportText(variant, overrides = {}) {
  return encodeMrz(
    { ...createPassportSpecimen(TODAY), ...overrides },
    variant,
  ).join('\n');
}
