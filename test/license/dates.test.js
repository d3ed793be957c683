import {
  buildElements,
  buildPayload,
  buildSubfile,
  joinSubfiles,
  readFields,
} from './payload-builder';

function createParseError(cause) {
  return {
    code: 'PARSE_ERROR',
    detail: `${cause} in the barcode: check the printed date`,
  };
}

function buildPayloadWithBirthDates(...values) {
  const elements = [
    ...buildElements({ DBB: null }),
    ...values.map(value => `DBB${value}`),
  ];
  return joinSubfiles(buildSubfile('DL', elements));
}

test.each([
  ['06121995', '1995-06-12'],
  ['19950612', '1995-06-12'],
  ['12192012', '2012-12-19'],
  ['20121219', '2012-12-19'],
  ['02292000', '2000-02-29'],
  ['06-12-1995', '1995-06-12'],
  ['06/12/1995', '1995-06-12'],
  ['1995-06-12', '1995-06-12'],
  [' 06121995  ', '1995-06-12'],
])('reads DBB %j as %s', (value, expected) => {
  expect(readFields(buildPayload({ DBB: value }))).toMatchObject({
    dob: expected,
    flags: [],
  });
});

test.each([
  '02291900',
  '04311995',
  '00121995',
  '06001995',
  '13011995',
  '25121995',
  '19951301',
  '06121895',
  '061295',
  '0612199',
  '061219955',
  '06121995X',
  '06l21995',
  '6-12-19955',
])('rejects DBB %j', value => {
  expect(readFields(buildPayload({ DBB: value }))).toMatchObject({
    dob: null,
    flags: [createParseError('Unreadable birth date')],
  });
});

test.each([null, '', 'NONE', '00000000', '99999999', '12319999', '99991231'])(
  'reports no expiry date for DBA %j',
  value => {
    expect(readFields(buildPayload({ DBA: value }))).toMatchObject({
      expiry: null,
      flags: [createParseError('No expiry date')],
    });
  },
);

test('accepts one birth date encoded in both orders', () => {
  const payload = buildPayloadWithBirthDates('06121995', '19950612');
  expect(readFields(payload).dob).toBe('1995-06-12');
});

test('ignores an empty duplicate of the birth date', () => {
  const payload = buildPayloadWithBirthDates('', '06121995');
  expect(readFields(payload).dob).toBe('1995-06-12');
});

test.each(['06122008', '02302008', '00000000'])(
  'reports a conflict with the second birth date %s',
  value => {
    expect(
      readFields(buildPayloadWithBirthDates('06121995', value)),
    ).toMatchObject({
      dob: null,
      flags: [createParseError('Two different birth dates')],
    });
  },
);
