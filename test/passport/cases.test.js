import { replayRequest } from '../../dev/verdict/replay-request';
import cases from '../cases/passports.json';
import { captureFrames } from './zones';

const results = cases.map(({ id, printed, input, expect: expected }) => ({
  id,
  printed,
  expected,
  actual: replayRequest(input),
}));
const altered = results.filter(({ expected }) => expected.tampered);
const genuine = results.filter(({ expected }) => !expected.tampered);
const read = genuine.filter(({ actual }) => actual.verdict !== null);

test.each(altered)(
  'altered passport $id fails its check digits',
  ({ actual }) => {
    expect(actual.flags).toContain('CHECKSUM_FAIL');
  },
);

test('at least 95% of the genuine passports are read', () => {
  expect(read.length / genuine.length).toBeGreaterThanOrEqual(0.95);
});

test.each(read)(
  'genuine passport $id has the expected dates and verdict',
  ({ actual, expected }) => {
    expect(actual).toMatchObject({ ...expected, lastName: expect.any(String) });
  },
);

test.each(read)(
  'genuine passport $id has the number of its printed zone',
  ({ actual, printed }) => {
    expect(actual.documentNumber).toBe(captureFrames(printed).documentNumber);
  },
);

test('at least 95% of the last names are exact', () => {
  const exact = read.filter(
    ({ actual, expected }) => actual.lastName === expected.lastName,
  );
  expect(exact.length / read.length).toBeGreaterThanOrEqual(0.95);
});
