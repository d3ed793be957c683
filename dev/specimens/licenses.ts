import type { CalendarDate } from '../../src/types';
import { shiftDate } from './shift-date';

export const JURISDICTIONS = {
  OH: { issuerNumber: '636023', country: 'USA' },
  ON: { issuerNumber: '636012', country: 'CAN' },
};

export interface License {
  jurisdiction: keyof typeof JURISDICTIONS;
  documentNumber: string;
  firstName: string;
  lastName: string;
  dob: CalendarDate;
  expiry: CalendarDate;
  /** The barcode payload is truncated before its dates. */
  isDamaged: boolean;
}

export function createLicenseSpecimens(today: CalendarDate) {
  const ofAge: License = {
    jurisdiction: 'OH',
    documentNumber: 'T64235701',
    firstName: 'MARIA',
    lastName: 'SAMPLETON',
    dob: shiftDate(today, { years: -34, days: -45 }),
    expiry: shiftDate(today, { years: 3, days: -45 }),
    isDamaged: false,
  };
  return {
    'of-age': ofAge,
    underage: {
      ...ofAge,
      documentNumber: 'T64235702',
      firstName: 'TYLER',
      lastName: 'MOCKFORD',
      dob: shiftDate(today, { years: -20 }),
    },
    'birthday-today': {
      ...ofAge,
      documentNumber: 'T64235703',
      firstName: 'PRIYA',
      lastName: 'TESTWOOD',
      dob: shiftDate(today, { years: -21 }),
    },
    expired: {
      ...ofAge,
      documentNumber: 'T64235704',
      firstName: 'WALTER',
      lastName: 'DEMOREST',
      expiry: shiftDate(today, { days: -1 }),
    },
    canadian: {
      ...ofAge,
      jurisdiction: 'ON',
      documentNumber: 'T64235705',
      firstName: 'CAMILLE',
      lastName: 'EXEMPLAIRE',
    },
    damaged: {
      ...ofAge,
      documentNumber: 'T64235706',
      firstName: 'DEREK',
      lastName: 'DRAFTSON',
      isDamaged: true,
    },
    'long-name': {
      ...ofAge,
      documentNumber: 'T64235707',
      firstName: 'ALEXANDRA',
      lastName: 'FEATHERSTONEHAUGH-SAMPLEWORTHINGTONSHIRE',
    },
  } satisfies Record<string, License>;
}

export type LicenseSpecimenName = keyof ReturnType<
  typeof createLicenseSpecimens
>;

export type FrontVariant = 'genuine' | 'altered-name' | 'altered-dob';

/** Substitutes letters that `name` lacks, so the edit distance is exactly 4. */
function alterName(name: string): string {
  const substitutes = [...'BUCKHARDWENTGYMPFSVZ']
    .filter(letter => !name.includes(letter))
    .slice(0, 4);
  return name.slice(0, -4) + substitutes.join('');
}

/** The fields printed on the front of the card whose barcode encodes `license`. */
export function getPrintedFields(
  license: License,
  variant: FrontVariant,
): License {
  switch (variant) {
    case 'genuine':
      return license;
    case 'altered-name':
      return { ...license, lastName: alterName(license.lastName) };
    case 'altered-dob':
      return { ...license, dob: shiftDate(license.dob, { years: -3 }) };
  }
}
