import { readLicense } from '../../src/screening/license/read-license';
import {
  buildElements,
  buildPayload,
  buildSubfile,
  DEFAULT_FIELDS,
  PREAMBLE,
  readFields,
} from './payload-builder';

const SUBFILE = buildSubfile('DL', buildElements());
const NOT_A_LICENSE = {
  dob: null,
  expiry: null,
  lastName: null,
  documentNumber: null,
  flags: [{ code: 'PARSE_ERROR', detail: 'This is not a license barcode' }],
};

describe('header', () => {
  test.each([
    ['version 00', `${PREAMBLE}AAMVA6360230001DL00290100`],
    ['a version after 11', `${PREAMBLE}ANSI 636023140001DL00310100`],
    ['no @', '\n\x1e\rANSI 636023100001DL00310100'],
    ['no preamble', 'ANSI 636023100001DL00310100'],
    ['a symbology prefix', `]L2${PREAMBLE}ANSI 636023100001DL00310100`],
    ['a byte order mark', `\ufeff${PREAMBLE}ANSI 636023100001DL00310100`],
    ['no space after ANSI', `${PREAMBLE}ANSI636023100001DL00310100`],
    ['no file type', `${PREAMBLE}636023100001DL00310100`],
    ['no directory', `${PREAMBLE}ANSI 636023100001`],
    ['a space-padded directory', `${PREAMBLE}ANSI 636023100001DL  31 100`],
    ['a line break after it', `${PREAMBLE}ANSI 636023100001DL00310100\n`],
    [
      'a letter in a binary directory',
      `${PREAMBLE}ANSI 636023030001DL\x1f\0\0\0D\x01\0\0`,
    ],
    [
      'an entry for an absent Z subfile',
      `${PREAMBLE}ANSI 636023100002DL00410100ZO01410010`,
    ],
    ['a dropped binary directory', `${PREAMBLE}ANSI 636023030001DL`],
    ['no header at all', ''],
  ])('reads a payload with %s', (_, header) => {
    expect(readFields(header + SUBFILE)).toMatchObject(DEFAULT_FIELDS);
  });
});

describe('issuer', () => {
  const buildUnlistedPayload = overrides =>
    buildPayload(overrides).replace('636023', '636999');

  test('comes from the IIN when the file type is missing', () => {
    const payload = buildPayload({ DAJ: 'KY' }).replace('ANSI ', '');
    expect(readFields(payload).issuer).toBe('OH');
  });

  test('prefers DAJ to DAO when the IIN is unlisted', () => {
    const payload = buildUnlistedPayload({ DAJ: 'KY', DAO: 'NC' });
    expect(readFields(payload).issuer).toBe('KY');
  });

  test('is null when the IIN is unlisted and DAJ is not a state code', () => {
    const payload = buildUnlistedPayload({ DAJ: '12 EXAMPLE ROW' });
    expect(readFields(payload).issuer).toBeNull();
  });
});

describe('other text', () => {
  test.each(['', ' ', '\r\n\t'])('returns null for the blank read %j', text => {
    expect(readLicense(text)).toBeNull();
  });

  test.each([
    ['two dates alone', 'DBB06121995\nDBA06122030'],
    ['a URL', 'https://example.com/?a=DBB06121995&b=DBA06122030'],
    ['a number', '636023100001'],
    ['a product label', 'HARD HAT ANSI Z89.1 LOT 20270107'],
    [
      'a payment card',
      '%B4111111111111111^NG/JO^3012?;4111111111111111=301219950612?',
    ],
  ])('rejects %s', (_, text) => {
    expect(readFields(text)).toMatchObject(NOT_A_LICENSE);
  });

  test('reads a payload of exactly 8 KB', () => {
    expect(readFields(buildPayload().padEnd(8192))).toMatchObject(
      DEFAULT_FIELDS,
    );
  });

  test('rejects a payload over 8 KB', () => {
    expect(readFields(buildPayload().padEnd(8193))).toMatchObject(
      NOT_A_LICENSE,
    );
  });
});
