import { buildPayload, readFields } from './payload-builder';

function readNames(values) {
  const { firstName, lastName } = readFields(
    buildPayload({ DCS: null, DAC: null, ...values }),
  );
  return [firstName, lastName];
}

test.each([
  ['OSTRAVELL,TOVAN,ROWE,JR', 'TOVAN', 'OSTRAVELL'],
  ['OSTRAVELL$TOVAN$ROWE', 'TOVAN', 'OSTRAVELL'],
  ['OSTRAVELL@TOVAN@ROWE@', 'TOVAN', 'OSTRAVELL'],
  ['OSTRAVELL;TOVAN;ROWE', 'TOVAN', 'OSTRAVELL'],
  ['OSTRAVELL   , TOVAN   ,', 'TOVAN', 'OSTRAVELL'],
  ['VAN PROEF,MARY-JO,,', 'MARY-JO', 'VAN PROEF'],
  ['TOVAN OSTRAVELL', 'TOVAN', 'OSTRAVELL'],
  ['TOVAN R OSTRAVELL III', 'TOVAN', 'OSTRAVELL'],
  ['TOVAN R OSTRAVELL, JR.', 'TOVAN', 'OSTRAVELL'],
  ['OSTRAVELL', '', 'OSTRAVELL'],
  ['VAN PROEF,NONE', '', 'VAN PROEF'],
])('splits DAA %j', (fullName, firstName, lastName) => {
  expect(readNames({ DAA: fullName })).toEqual([firstName, lastName]);
});

test.each([
  [{ DCS: 'NG', DAC: 'JO ANN' }, 'JO', 'NG'],
  [{ DCS: 'NG,', DAC: 'JO,ANN' }, 'JO', 'NG'],
  [{ DCS: '  Ng   ', DAC: '  Jo   ' }, 'Jo', 'Ng'],
  [{ DCS: 'NG', DAC: '', DCT: 'JO ANN' }, 'JO', 'NG'],
  [{ DCS: '', DAB: 'NG', DAC: 'JO' }, 'JO', 'NG'],
  [{ DAB: 'VAN PROEF', DAA: 'JO VAN PROEF' }, 'JO', 'VAN PROEF'],
  [{ DCS: 'NG', DAC: '' }, '', 'NG'],
  [{ DCS: 'NG', DCT: 'unavail' }, '', 'NG'],
  [{ DCS: 'NONESUCH', DAC: 'NONEY' }, 'NONEY', 'NONESUCH'],
  [{ DCS: 'NG' }, null, 'NG'],
  [{}, null, null],
])('reads the name elements %j', (values, firstName, lastName) => {
  expect(readNames(values)).toEqual([firstName, lastName]);
});

test.each(['PEÑA', 'PEÃ\x91A', 'PE\ufffdA'])(
  'keeps the last name %j as the platform decoded it',
  lastName => {
    expect(readFields(buildPayload({ DCS: lastName })).lastName).toBe(lastName);
  },
);

test.each([
  ['holds a date', 'NGDBD01012024DAG12 EXAMPLE ROW'],
  ['exceeds 80 characters', 'N'.repeat(81)],
])('discards a name that %s', (_, lastName) => {
  expect(readFields(buildPayload({ DCS: lastName })).lastName).toBeNull();
});

test.each([
  [{ DDE: 'T', DDF: 'N' }, true, false],
  [{ DDE: 'U', DDF: 'T ' }, false, true],
  [{}, false, false],
])(
  'reads the truncation elements %j',
  (values, isLastNameTruncated, isFirstNameTruncated) => {
    expect(readFields(buildPayload(values))).toMatchObject({
      isLastNameTruncated,
      isFirstNameTruncated,
    });
  },
);

test.each([
  ['ROWE', 'ROWE'],
  ['NONE', undefined],
])('reads DAD %j as the middle name %j', (value, expectedName) => {
  expect(readFields(buildPayload({ DAD: value })).middleName).toBe(
    expectedName,
  );
});
