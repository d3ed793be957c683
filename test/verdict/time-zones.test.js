import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { addDays, addYears, countBirthdays } from './date-oracle';

const TIME_ZONES = [
  'America/New_York',
  'America/St_Johns',
  'America/Phoenix',
  'America/Santiago',
  'Pacific/Pago_Pago',
  'Pacific/Guam',
  'Pacific/Kiritimati',
];
// A new year, both daylight saving changes, and leap and common Februaries.
const UTC_DATES = [
  '2027-01-01',
  '2027-03-14',
  '2027-11-07',
  '2028-02-29',
  '2028-03-01',
  '2029-02-28',
  '2029-03-01',
];

const scanArbitrary = fc
  .record({
    timeZone: fc.constantFrom(...TIME_ZONES),
    utcDate: fc.constantFrom(...UTC_DATES),
    minuteOfDay: fc.nat(24 * 60 - 1),
    dayOffset: fc.integer({ min: -1, max: 1 }),
  })
  .map(({ timeZone, utcDate, minuteOfDay, dayOffset }) => ({
    timeZone,
    timeMs: Date.parse(utcDate) + minuteOfDay * 60000,
    dob: addDays(addYears(utcDate, -21), dayOffset),
    expiry: addDays(utcDate, dayOffset),
  }));
const scans = fc.sample(scanArbitrary, { seed: 20270107, numRuns: 500 });

/** The Swedish locale formats dates as YYYY-MM-DD. */
function getExpectedDate({ timeMs, timeZone }) {
  return new Date(timeMs).toLocaleDateString('sv-SE', { timeZone });
}

let assessments;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', require.resolve('./assess-in-time-zones')],
    { input: JSON.stringify(scans), encoding: 'utf8' },
  );
  assessments = JSON.parse(output);
});

test('the age follows the local date in every time zone', () => {
  expect(assessments.map(assessment => assessment.ageAtScan)).toEqual(
    scans.map(scan => countBirthdays(scan.dob, getExpectedDate(scan))),
  );
});

test('the expiry follows the local date in every time zone', () => {
  const isExpired = ({ flags }) => flags.some(flag => flag.code === 'EXPIRED');
  expect(assessments.map(isExpired)).toEqual(
    scans.map(
      scan => Date.parse(scan.expiry) < Date.parse(getExpectedDate(scan)),
    ),
  );
});
