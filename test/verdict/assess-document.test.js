import { assessDocument } from '../../src/screening/verdict/assess-document';

const POLICY = { today: '2027-01-07', minAge: 21 };
const READING = {
  docType: 'dl',
  issuer: 'OH',
  firstName: 'TOVAN',
  lastName: 'OSTRAVELL',
  dob: '1995-06-12',
  expiry: '2030-06-12',
  flags: [],
};

function assessReading(overrides) {
  return assessDocument({ ...READING, ...overrides }, POLICY);
}

function createFlags(codes) {
  return codes.map((code, index) => ({ code, detail: `Detail ${index}` }));
}

test('returns exactly the stored fields', () => {
  expect(
    assessReading({ isLastNameTruncated: true, isExpiryMonthOnly: false }),
  ).toStrictEqual({ ...READING, ageAtScan: 31, verdict: 'pass' });
});

describe('age', () => {
  test.each([
    ['2006-03-03', '20 years old, turns 21 on Mar 3, 2027'],
    ['2008-02-29', '18 years old, turns 21 on Mar 1, 2029'],
    ['2025-12-31', '1 year old, turns 21 on Dec 31, 2046'],
    ['2027-01-07', '0 years old, turns 21 on Jan 7, 2048'],
  ])('birth date %s is underage', (dob, detail) => {
    expect(assessReading({ dob })).toMatchObject({
      verdict: 'fail',
      flags: [{ code: 'UNDERAGE', detail }],
    });
  });

  test('an age of 120 passes', () => {
    expect(assessReading({ dob: '1906-01-08' })).toMatchObject({
      verdict: 'pass',
      ageAtScan: 120,
    });
  });

  test.each([
    ['2027-01-08', 'Jan 8, 2027, after today'],
    ['1906-01-07', 'Jan 7, 1906, over 120 years ago'],
  ])('birth date %s is unreadable', (dob, cause) => {
    expect(assessReading({ dob })).toMatchObject({
      verdict: 'review',
      dob: null,
      ageAtScan: null,
      flags: [{ code: 'PARSE_ERROR', detail: expect.stringContaining(cause) }],
    });
  });
});

describe('expiry', () => {
  test('an expired document fails with its date', () => {
    expect(assessReading({ expiry: '2027-01-06' })).toMatchObject({
      verdict: 'fail',
      flags: [{ code: 'EXPIRED', detail: 'Expired on Jan 6, 2027' }],
    });
  });

  test.each([
    ['2026-12-31', 'fail'],
    ['2027-01-31', 'review'],
    ['2027-02-28', 'pass'],
    ['2028-01-31', 'pass'],
  ])('month-only expiry %s gives %s', (expiry, verdict) => {
    expect(assessReading({ expiry, isExpiryMonthOnly: true }).verdict).toBe(
      verdict,
    );
  });

  test('the detail of a month-only expiry names no day', () => {
    const { flags } = assessReading({
      expiry: '2026-12-31',
      isExpiryMonthOnly: true,
    });
    expect(flags).toEqual([{ code: 'EXPIRED', detail: 'Expired in Dec 2026' }]);
  });
});

describe('flags', () => {
  test.each([
    [['PARSE_ERROR'], 'review'],
    [['PARSE_ERROR', 'PARSE_ERROR'], 'review'],
    [['NAME_MISMATCH'], 'review'],
    [['NAME_MISMATCH', 'NAME_MISMATCH'], 'review'],
    [['DOB_MISMATCH'], 'review'],
    [['NAME_MISMATCH', 'DOB_MISMATCH'], 'fail'],
    [['DOB_MISMATCH', 'PARSE_ERROR'], 'fail'],
    [['CHECKSUM_FAIL'], 'fail'],
  ])('%j gives %s', (codes, verdict) => {
    expect(assessReading({ flags: createFlags(codes) }).verdict).toBe(verdict);
  });

  test('are ordered by code', () => {
    const { flags } = assessReading({
      dob: '2010-01-01',
      expiry: '2020-01-01',
      flags: createFlags([
        'PARSE_ERROR',
        'CHECKSUM_FAIL',
        'DOB_MISMATCH',
        'NAME_MISMATCH',
      ]),
    });
    expect(flags.map(flag => flag.code)).toEqual([
      'UNDERAGE',
      'EXPIRED',
      'NAME_MISMATCH',
      'DOB_MISMATCH',
      'CHECKSUM_FAIL',
      'PARSE_ERROR',
    ]);
  });

  test('with the same code merge into one line per distinct detail', () => {
    const flags = ['First', 'Second', 'First'].map(detail => ({
      code: 'PARSE_ERROR',
      detail,
    }));
    expect(assessReading({ flags }).flags).toEqual([
      { code: 'PARSE_ERROR', detail: 'First\nSecond' },
    ]);
  });

  test.each(['dob', 'expiry'])(
    'a null %s without a flag gives PARSE_ERROR',
    field => {
      expect(assessReading({ [field]: null })).toMatchObject({
        verdict: 'review',
        flags: [{ code: 'PARSE_ERROR' }],
      });
    },
  );

  test('a null date with CHECKSUM_FAIL gets no second flag', () => {
    const flags = createFlags(['CHECKSUM_FAIL']);
    expect(assessReading({ dob: null, flags }).flags).toEqual(flags);
  });
});
