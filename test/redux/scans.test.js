import { saveIncident } from '../../src/redux/reducers/incidentsReducer';
import {
  addScan,
  deleteScan,
  setScanDecision,
} from '../../src/redux/reducers/scansReducer';
import { updateSettings } from '../../src/redux/reducers/settingsReducer';
import {
  selectNewestScanTime,
  selectNightCounts,
  selectRepeatNotice,
  selectScanById,
  selectScanCount,
} from '../../src/redux/selectors/scanSelectors';
import {
  createIncident,
  createScan,
  DAY_MS,
  getTimeAgo,
  HOUR_MS,
  launchStore,
} from './store-harness';

test('scans are listed newest first, whatever the order of insertion', async () => {
  const app = await launchStore();
  app.dispatch(addScan(createScan('second', HOUR_MS)));
  app.dispatch(addScan(createScan('fifth', 5 * DAY_MS)));
  app.dispatch(addScan(createScan('first')));
  app.dispatch(addScan(createScan('fourth', DAY_MS)));
  app.dispatch(addScan(createScan('third', 2 * HOUR_MS)));

  expect(app.getScanIds()).toEqual([
    'first',
    'second',
    'third',
    'fourth',
    'fifth',
  ]);
  expect(app.select(selectScanCount)).toBe(5);
});

test.each(['denied', null])('a decision can change to %s', async decision => {
  const app = await launchStore();
  const scan = createScan('guest', 0, { decision: 'admitted' });
  app.dispatch(addScan(scan));
  app.dispatch(setScanDecision({ scan, decision }));

  expect(app.select(selectScanById, 'guest')).toEqual({ ...scan, decision });
});

test('a decision on a deleted scan does not restore it', async () => {
  const app = await launchStore();
  const scan = createScan('guest');
  app.dispatch(addScan(scan));
  app.dispatch(deleteScan(scan));
  app.dispatch(setScanDecision({ scan, decision: 'admitted' }));

  expect(app.select(selectScanById, 'guest')).toBeUndefined();
});

test('the newest scan time follows deletions', async () => {
  const app = await launchStore();
  const scans = [createScan('today'), createScan('yesterday', DAY_MS)];
  scans.forEach(scan => app.dispatch(addScan(scan)));

  app.dispatch(deleteScan(scans[0]));
  expect(app.select(selectNewestScanTime)).toBe(scans[1].scannedAt);
  app.dispatch(deleteScan(scans[1]));
  expect(app.select(selectNewestScanTime)).toBeNull();
});

describe('selectNightCounts', () => {
  const nightStart = getTimeAgo(DAY_MS);

  test('includes the start of the night and excludes the start of the next', async () => {
    const app = await launchStore();
    [
      createScan('before', DAY_MS + 1, { decision: 'admitted' }),
      createScan('first', DAY_MS, { decision: 'admitted' }),
      createScan('undecided', HOUR_MS),
      createScan('last', 1, { decision: 'denied' }),
      createScan('after', 0, { decision: 'denied' }),
    ].forEach(scan => app.dispatch(addScan(scan)));

    expect(app.select(selectNightCounts, nightStart)).toEqual({
      scanCount: 3,
      admittedCount: 1,
      deniedCount: 1,
    });
  });

  test('returns the same object until the scans change', async () => {
    const app = await launchStore();
    const counts = app.select(selectNightCounts, nightStart);
    app.dispatch(updateSettings({ minAge: 18 }));

    expect(app.select(selectNightCounts, nightStart)).toBe(counts);
  });
});

test('adding, showing and saving a scan reads no scan of an earlier night', async () => {
  const app = await launchStore();
  const readProperty = jest.fn(Reflect.get);
  const oldScan = new Proxy(
    createScan('old', 3 * DAY_MS, { docNumberHash: 'same' }),
    { get: readProperty },
  );
  await app.saveActions(
    addScan(oldScan),
    saveIncident(createIncident('ejection', 0, { scanId: 'old' })),
  );
  readProperty.mockClear();

  const scan = createScan('new', 0, { docNumberHash: 'same' });
  await app.saveActions(addScan(scan));
  app.select(selectScanById, scan.id);
  app.select(selectNightCounts, getTimeAgo(6 * HOUR_MS));
  const notice = app.select(selectRepeatNotice, scan);

  expect(notice.incidents).toHaveLength(1);
  expect(readProperty).not.toHaveBeenCalled();
});
