import {
  getAccessStatus,
  getTrialDaysLeft,
  isScanningAllowed,
} from '../../src/services/billing/access';

const DAY_MS = 24 * 60 * 60 * 1000;
const FIRST_LAUNCH_AT = '2027-03-10T22:00:00.000Z';
const FIRST_LAUNCH_MS = Date.parse(FIRST_LAUNCH_AT);
const VALID_UNTIL = '2027-05-01T00:00:00.000Z';

const NO_ENTITLEMENT = { kind: 'none', validUntil: null, reference: '' };
const LIFETIME = { kind: 'lifetime', validUntil: null, reference: 'a' };
const SUBSCRIPTION = {
  kind: 'subscription',
  validUntil: VALID_UNTIL,
  reference: 'b',
};

describe('getTrialDaysLeft', () => {
  test.each([
    ['at first launch', 0, 7],
    ['1 ms before the first day ends', DAY_MS - 1, 7],
    ['after one day', DAY_MS, 6],
    ['1 ms before the trial ends', 7 * DAY_MS - 1, 1],
    ['when the trial ends', 7 * DAY_MS, 0],
    ['a year later', 365 * DAY_MS, 0],
    ['with the clock set before first launch', -30 * DAY_MS, 7],
  ])('%s', (_name, elapsedMs, expectedDays) => {
    expect(getTrialDaysLeft(FIRST_LAUNCH_AT, FIRST_LAUNCH_MS + elapsedMs)).toBe(
      expectedDays,
    );
  });

  test('is the full trial before first launch is recorded', () => {
    expect(getTrialDaysLeft(null, FIRST_LAUNCH_MS)).toBe(7);
  });
});

describe('getAccessStatus', () => {
  test.each([
    [7 * DAY_MS - 1, 'trial'],
    [7 * DAY_MS, 'trial-ended'],
  ])(
    'without a purchase, %i ms after first launch is %s',
    (elapsedMs, expectedStatus) => {
      expect(
        getAccessStatus(
          NO_ENTITLEMENT,
          FIRST_LAUNCH_AT,
          FIRST_LAUNCH_MS + elapsedMs,
        ),
      ).toBe(expectedStatus);
    },
  );

  test.each([
    [-1, 'subscribed'],
    [0, 'grace'],
    [3 * DAY_MS - 1, 'grace'],
    [3 * DAY_MS, 'subscription-ended'],
  ])('%i ms after validUntil is %s', (elapsedMs, expectedStatus) => {
    expect(
      getAccessStatus(
        SUBSCRIPTION,
        FIRST_LAUNCH_AT,
        Date.parse(VALID_UNTIL) + elapsedMs,
      ),
    ).toBe(expectedStatus);
  });

  test('a lifetime purchase never ends', () => {
    expect(
      getAccessStatus(
        LIFETIME,
        FIRST_LAUNCH_AT,
        FIRST_LAUNCH_MS + 9000 * DAY_MS,
      ),
    ).toBe('lifetime');
  });

  test('an expired subscription does not shorten the trial', () => {
    const expiredSubscription = {
      ...SUBSCRIPTION,
      validUntil: '2026-01-01T00:00:00.000Z',
    };
    expect(
      getAccessStatus(expiredSubscription, FIRST_LAUNCH_AT, FIRST_LAUNCH_MS),
    ).toBe('trial');
  });
});

test.each([
  ['trial', true],
  ['subscribed', true],
  ['grace', true],
  ['lifetime', true],
  ['trial-ended', false],
  ['subscription-ended', false],
])('isScanningAllowed(%s) is %s', (status, expected) => {
  expect(isScanningAllowed(status)).toBe(expected);
});
