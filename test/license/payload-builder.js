import { readLicense } from '../../src/screening/license/read-license';

export const PREAMBLE = '@\n\x1e\r';

const DEFAULT_VALUES = {
  DAQ: 'T0001234',
  DCS: 'OSTRAVELL',
  DAC: 'TOVAN',
  DBB: '06121995',
  DBA: '06122030',
  DAG: '12 EXAMPLE ROW',
  DAJ: 'OH',
};

/** What `readFields` returns for the default values. */
export const DEFAULT_FIELDS = {
  documentNumber: 'T0001234',
  lastName: 'OSTRAVELL',
  firstName: 'TOVAN',
  dob: '1995-06-12',
  expiry: '2030-06-12',
  issuer: 'OH',
  flags: [],
};

/** `overrides` maps an element id to its value. Null omits the element. */
export function buildElements(overrides = {}) {
  return Object.entries({ ...DEFAULT_VALUES, ...overrides })
    .filter(([, value]) => value !== null)
    .map(([id, value]) => `${id}${value}`);
}

export function buildSubfile(type, elements) {
  return `${type}${elements.join('\n')}\r`;
}

/** Builds an Ohio version 10 payload whose directory lists `subfiles`. */
export function joinSubfiles(...subfiles) {
  const padNumber = value => String(value).padStart(4, '0');
  let header = `${PREAMBLE}ANSI 63602310000${subfiles.length}`;
  let offset = header.length + 10 * subfiles.length;
  for (const subfile of subfiles) {
    header +=
      subfile.slice(0, 2) + padNumber(offset) + padNumber(subfile.length);
    offset += subfile.length;
  }
  return header + subfiles.join('');
}

export function buildPayload(overrides) {
  return joinSubfiles(buildSubfile('DL', buildElements(overrides)));
}

export function readFields(payload) {
  const { reading, documentNumber } = readLicense(payload);
  return { ...reading, documentNumber };
}
