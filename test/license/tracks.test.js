import { readFields } from './payload-builder';

function buildTracks({
  cityAndName = 'SAMPLETON^OSTRAVELL$TOVAN$ROWE^',
  iin = '636015',
  expiry = '3006',
  dob = '19950612',
  overflow = '=',
} = {}) {
  return `%OK${cityAndName}12 EXAMPLE ROW^?;${iin}12345678=${expiry}${dob}${overflow}?#" 00000  C?`;
}

test('reads the tracks of a US state', () => {
  expect(readFields(buildTracks())).toMatchObject({
    issuer: 'TX',
    documentNumber: '12345678',
    firstName: 'TOVAN',
    lastName: 'OSTRAVELL',
    dob: '1995-06-12',
    expiry: '2030-06-30',
    isExpiryMonthOnly: true,
    flags: [],
  });
});

test('reads tracks on separate lines', () => {
  const payload = buildTracks().replaceAll('?', '?\r\n');
  expect(readFields(payload)).toEqual(readFields(buildTracks()));
});

test('reads track 2 alone', () => {
  expect(readFields(';63601512345678=300619950612=?')).toMatchObject({
    lastName: null,
    dob: '1995-06-12',
    expiry: '2030-06-30',
  });
});

test('appends the overflow digits to the document number', () => {
  expect(readFields(buildTracks({ overflow: '90' })).documentNumber).toBe(
    '1234567890',
  );
});

test('takes the issuer from track 1 when the IIN is unlisted', () => {
  expect(readFields(buildTracks({ iin: '636999' })).issuer).toBe('OK');
});

test.each([
  'NORTH SAMPLETOSTRAVELL$TOVAN^',
  'NORTH SAMPLET^OSTRAVELL$TOVAN^',
  '^OSTRAVELL,TOVAN^',
  'SAMPLETON^TOVAN ROWE OSTRAVELL^',
])('reads the name in %s', cityAndName => {
  expect(readFields(buildTracks({ cityAndName }))).toMatchObject({
    firstName: 'TOVAN',
    lastName: 'OSTRAVELL',
  });
});

test('marks the name part that ends a full name field as truncated', () => {
  const cityAndName = 'SAMPLETON^VELLACOMBE-HARROWMERE-QUILL$MAXIMIL';
  expect(readFields(buildTracks({ cityAndName }))).toMatchObject({
    firstName: 'MAXIMIL',
    isFirstNameTruncated: true,
    isLastNameTruncated: false,
  });
});

test.each([
  ['3088', '19950612', '2031-06-30', true],
  ['3099', '19950612', '2030-06-12', false],
  ['3299', '19960229', '2032-02-29', false],
  ['3099', '19960229', '2030-02-28', true],
])(
  'reads expiry %s with birth date %s as %s',
  (expiry, dob, expected, isExpiryMonthOnly) => {
    expect(readFields(buildTracks({ expiry, dob }))).toMatchObject({
      expiry: expected,
      isExpiryMonthOnly,
    });
  },
);

test.each(['3000', '3013', '3077'])('reads no date from expiry %s', expiry => {
  expect(readFields(buildTracks({ expiry }))).toMatchObject({
    expiry: null,
    flags: [{ code: 'PARSE_ERROR' }],
  });
});

test.each(['3088', '3099'])(
  'reads no date from expiry %s when the birth date is impossible',
  expiry => {
    expect(readFields(buildTracks({ expiry, dob: '19950631' }))).toMatchObject({
      dob: null,
      expiry: null,
    });
  },
);

test('keeps the expiry when the text ends inside the birth date', () => {
  expect(readFields(';63601512345678=2006199506')).toMatchObject({
    dob: null,
    expiry: '2020-06-30',
  });
});
