import { screen } from '@testing-library/react-native';
import { generateHistory } from '../../dev/fakes/generate-history';
import {
  createScan,
  enterText,
  launchToScreen,
  pickDateTime,
  selectOption,
  toIsoTime,
} from '../support/record-screens';
import {
  advanceTimers,
  pressControl,
  START_TIME_MS,
} from '../support/render-app';

const SEARCH = 'Search by last name';
const UNDERAGE_FAIL = {
  verdict: 'fail',
  flags: [{ code: 'UNDERAGE', detail: '20 years old' }],
  decision: 'denied',
};
const EXPIRED_FLAGS = [{ code: 'EXPIRED', detail: 'Expired on Jan 1, 2026' }];

function getListedLastNames() {
  return screen
    .queryAllByText(/^SAM /)
    .map(name => name.props.children.replace('SAM ', ''));
}

function createScansAt(localTimesByName) {
  return Object.entries(localTimesByName).map(([lastName, localTime]) =>
    createScan(lastName, { scannedAt: toIsoTime(localTime) }),
  );
}

async function applyFilters(devices, { dates = {}, options = {} }) {
  await pressControl(/^Filters/);
  for (const [label, date] of Object.entries(dates)) {
    await pickDateTime(devices, label, `${date}T12:00`);
  }
  for (const [label, optionLabel] of Object.entries(options)) {
    await selectOption(label, optionLabel);
  }
  await pressControl(/^Show /);
}

describe('the list', () => {
  test('an empty history says so', async () => {
    await launchToScreen('History');
    expect(screen.getByText('No scans yet.')).toBeVisible();
  });

  test('scans are sorted newest first', async () => {
    const scans = createScansAt({
      MIDDLE: '2027-01-06T21:00',
      NEWEST: '2027-01-07T21:00',
      OLDEST: '2027-01-06T20:00',
    });
    await launchToScreen('History', { scans });
    expect(getListedLastNames()).toEqual(['NEWEST', 'MIDDLE', 'OLDEST']);
  });

  test('an admitted FAIL is shown as an override', async () => {
    const scan = createScan('LEE', { ...UNDERAGE_FAIL, decision: 'admitted' });
    await launchToScreen('History', { scans: [scan] });
    expect(screen.getByText('Admitted (override)')).toBeVisible();
  });

  test('a large history mounts only a window of its rows', async () => {
    const scans = generateHistory({
      scanCount: 1800,
      endTimeMs: START_TIME_MS,
    });
    await launchToScreen('History', { scans });
    expect(screen.getByText('1,800 scans')).toBeVisible();
    expect(screen.getAllByTestId('scan-row').length).toBeLessThan(30);
  });
});

describe('search', () => {
  beforeEach(async () => {
    const lastNames = ['MUÑOZ', "O'BRIEN", 'DE LA CRUZ'];
    await launchToScreen('History', {
      scans: lastNames.map(lastName => createScan(lastName)),
    });
  });

  test.each([
    ['munoz', 'MUÑOZ'],
    ['  o’brién ', "O'BRIEN"],
    ['dela-cruz', 'DE LA CRUZ'],
  ])('"%s" finds %s', async (query, expectedName) => {
    await enterText(SEARCH, query);
    expect(getListedLastNames()).toEqual([expectedName]);
  });

  test('no match has its own message', async () => {
    await enterText(SEARCH, 'smith');
    expect(screen.getByText('No scans match.')).toBeVisible();
  });

  test('the row count follows the query', async () => {
    await enterText(SEARCH, 'z');
    expect(screen.getByText('2 of 3 scans')).toBeVisible();
  });
});

describe('filters', () => {
  const ALL_FILTERS = {
    dates: { From: '2027-01-07' },
    options: {
      Verdict: 'FAIL',
      Flag: 'Underage',
      'Document type': 'License',
      Decision: 'Denied',
    },
  };
  let devices;

  beforeEach(async () => {
    // Each scan after the first differs from it in one field.
    const overridesByName = {
      MATCH: {},
      OLDER: { scannedAt: toIsoTime('2027-01-05T21:00') },
      REVIEW: { verdict: 'review' },
      EXPIRED: { flags: EXPIRED_FLAGS },
      PASSPORT: { docType: 'passport' },
      UNDECIDED: { decision: null },
      ADMITTED: { decision: 'admitted' },
    };
    const scans = Object.entries(overridesByName).map(([lastName, overrides]) =>
      createScan(lastName, { ...UNDERAGE_FAIL, ...overrides }),
    );
    devices = await launchToScreen('History', { scans });
  });

  test.each([
    ['Verdict', 'REVIEW', 'REVIEW'],
    ['Flag', 'Expired', 'EXPIRED'],
    ['Document type', 'Passport', 'PASSPORT'],
    ['Decision', 'No decision', 'UNDECIDED'],
    ['Decision', 'Admitted', 'ADMITTED'],
  ])('%s: %s', async (label, optionLabel, expectedName) => {
    await applyFilters(devices, { options: { [label]: optionLabel } });
    expect(getListedLastNames()).toEqual([expectedName]);
  });

  test('all five combine', async () => {
    await applyFilters(devices, ALL_FILTERS);
    expect(getListedLastNames()).toEqual(['MATCH']);
    expect(screen.getByText('Filters (5)')).toBeVisible();
  });

  test('"Any" removes a filter', async () => {
    await applyFilters(devices, { options: { Verdict: 'REVIEW' } });
    await applyFilters(devices, { options: { Verdict: 'Any' } });
    expect(screen.getByText('7 scans')).toBeVisible();
  });

  test('"Clear" removes every filter and the query', async () => {
    await applyFilters(devices, ALL_FILTERS);
    await enterText(SEARCH, 'match');
    await pressControl('Clear');
    expect(screen.getByText('7 scans')).toBeVisible();
  });
});

describe('date range', () => {
  let devices;

  beforeEach(async () => {
    const scans = createScansAt({
      BEFORE: '2027-01-03T23:59:59.999',
      FIRST: '2027-01-04T00:00',
      LAST: '2027-01-05T23:59:59.999',
      AFTER: '2027-01-06T00:00',
    });
    devices = await launchToScreen('History', { scans });
  });

  test.each([
    [
      'both local days',
      { From: '2027-01-04', To: '2027-01-05' },
      ['LAST', 'FIRST'],
    ],
    [
      'reversed dates',
      { From: '2027-01-05', To: '2027-01-04' },
      ['LAST', 'FIRST'],
    ],
    ['a single day', { From: '2027-01-04', To: '2027-01-04' }, ['FIRST']],
    ['an open end', { From: '2027-01-05' }, ['AFTER', 'LAST']],
    ['an open start', { To: '2027-01-04' }, ['FIRST', 'BEFORE']],
  ])('covers %s', async (_name, dates, expectedNames) => {
    await applyFilters(devices, { dates });
    expect(getListedLastNames()).toEqual(expectedNames);
  });

  test('one date can be cleared', async () => {
    await applyFilters(devices, {
      dates: { From: '2027-01-04', To: '2027-01-04' },
    });
    await pressControl(/^Filters/);
    await pressControl('Clear From date');
    expect(getListedLastNames()).toEqual(['FIRST', 'BEFORE']);
  });
});

describe('Tonight', () => {
  let devices;

  async function setClock(localTime) {
    devices.clock.setTime(new Date(localTime).getTime());
    await advanceTimers(1000);
  }

  beforeEach(async () => {
    const scans = createScansAt({
      EARLIER: '2027-01-07T05:59:59',
      TONIGHT: '2027-01-07T06:00',
    });
    devices = await launchToScreen('History', { scans });
    await pressControl('Tonight', 'checkbox');
  });

  test('starts at 06:00', () => {
    expect(getListedLastNames()).toEqual(['TONIGHT']);
  });

  test('continues past midnight', async () => {
    await setClock('2027-01-08T02:00');
    expect(getListedLastNames()).toEqual(['TONIGHT']);
  });

  test('restarts at the next 06:00', async () => {
    await setClock('2027-01-08T06:00');
    expect(screen.getByText('0 of 2 scans')).toBeVisible();
  });

  test('is replaced by a date range', async () => {
    await applyFilters(devices, { dates: { From: '2027-01-07' } });
    expect(getListedLastNames()).toEqual(['TONIGHT', 'EARLIER']);
  });
});
