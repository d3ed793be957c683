import fc from 'fast-check';
import { createCalendarDate } from '../../src/screening/calendar-date';
import {
  calculateAge,
  getBirthdayAtAge,
  getLatestPassingBirthDate,
} from '../../src/screening/verdict/age';
import { assessDocument } from '../../src/screening/verdict/assess-document';
import { addDays, addYears, countBirthdays } from './date-oracle';

fc.configureGlobal({ seed: 20270107, numRuns: 1000 });

/** Three in four dates are within two days of 1 March. */
function createDateArbitrary(minYear, maxYear) {
  const dayOffsetArbitrary = fc.oneof(
    { arbitrary: fc.integer({ min: -2, max: 1 }), weight: 3 },
    { arbitrary: fc.integer({ min: -59, max: 305 }), weight: 1 },
  );
  return fc
    .tuple(fc.integer({ min: minYear, max: maxYear }), dayOffsetArbitrary)
    .map(([year, dayOffset]) => addDays(`${year}-03-01`, dayOffset));
}

const dobArbitrary = createDateArbitrary(1900, 2019);
const todayArbitrary = createDateArbitrary(2020, 2104);
const minAgeArbitrary = fc.integer({ min: 18, max: 25 });
const policyArbitrary = fc.record({
  today: todayArbitrary,
  minAge: minAgeArbitrary,
});

function getVerdict(dates, policy) {
  const reading = {
    dob: '1990-01-01',
    expiry: '2200-01-01',
    flags: [],
    ...dates,
  };
  return assessDocument(reading, policy).verdict;
}

test('the age is the number of birthdays reached', () => {
  fc.assert(
    fc.property(dobArbitrary, todayArbitrary, (dob, today) => {
      expect(calculateAge(dob, today)).toBe(countBirthdays(dob, today));
    }),
  );
});

test('the birthday at an age is that many years after birth', () => {
  fc.assert(
    fc.property(dobArbitrary, minAgeArbitrary, (dob, age) => {
      expect(getBirthdayAtAge(dob, age)).toBe(addYears(dob, age));
    }),
  );
});

test('the latest passing birth date passes', () => {
  fc.assert(
    fc.property(policyArbitrary, policy => {
      const dob = getLatestPassingBirthDate(policy);
      expect(getVerdict({ dob }, policy)).toBe('pass');
    }),
  );
});

test('the day after the latest passing birth date fails', () => {
  fc.assert(
    fc.property(policyArbitrary, policy => {
      const dob = addDays(getLatestPassingBirthDate(policy), 1);
      expect(getVerdict({ dob }, policy)).toBe('fail');
    }),
  );
});

test.each([
  ['2028-02-29', 21, '2007-02-28'],
  ['2028-02-29', 20, '2008-02-29'],
  ['2029-02-28', 21, '2008-02-28'],
  ['2029-03-01', 21, '2008-03-01'],
])(
  'on %s the latest birth date for age %i is %s',
  (today, minAge, expected) => {
    expect(getLatestPassingBirthDate({ today, minAge })).toBe(expected);
  },
);

test('a document passes through its expiry date and fails after it', () => {
  const dayOffsetArbitrary = fc.oneof(
    fc.integer({ min: -2, max: 2 }),
    fc.integer({ min: -4000, max: 4000 }),
  );
  fc.assert(
    fc.property(policyArbitrary, dayOffsetArbitrary, (policy, dayOffset) => {
      const expiry = addDays(policy.today, dayOffset);
      expect(getVerdict({ expiry }, policy)).toBe(
        dayOffset < 0 ? 'fail' : 'pass',
      );
    }),
  );
});

test('a calendar date exists exactly when Date does not overflow it', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(1900, 2000, 2027, 2028, 2100),
      fc.integer({ min: 0, max: 13 }),
      fc.constantFrom(0, 1, 28, 29, 30, 31, 32),
      (year, month, day) => {
        const date = new Date(Date.UTC(year, month - 1, day));
        const expected =
          date.getUTCMonth() === month - 1
            ? date.toISOString().slice(0, 10)
            : null;
        expect(createCalendarDate(year, month, day)).toBe(expected);
      },
    ),
  );
});
