import { generateHistory } from '../../dev/fakes/generate-history';
import {
  deleteIncident,
  saveIncident,
} from '../../src/redux/reducers/incidentsReducer';
import {
  addScan,
  deleteScan,
  setScanDecision,
} from '../../src/redux/reducers/scansReducer';
import { updateSettings } from '../../src/redux/reducers/settingsReducer';
import { retrySave } from '../../src/redux/reducers/storageStatusReducer';
import { selectScanById } from '../../src/redux/selectors/scanSelectors';
import { selectSettings } from '../../src/redux/selectors/settingsSelectors';
import { purgeAllRecords } from '../../src/redux/thunks/purgeThunks';
import {
  createIncident,
  createScan,
  createUsedDevices,
  DAY_MS,
  getRecordStoreIds,
  getTimeAgo,
  launchStore,
  NOW_MS,
} from '../redux/store-harness';

test('a first launch stores installFirstLaunchAt before the gate opens', async () => {
  const { devices } = await launchStore();
  devices.clock.advanceTime(DAY_MS);

  const app = await launchStore(devices);

  expect(app.select(selectSettings).installFirstLaunchAt).toBe(getTimeAgo(0));
});

test('a scan is written after the next frames and within 100 ms', async () => {
  const app = await launchStore();
  await jest.advanceTimersByTimeAsync(1000);
  app.dispatch(addScan(createScan('new-guest')));

  await jest.advanceTimersByTimeAsync(34);
  expect(app.devices.storage.dumpFileText()).not.toContain('new-guest');
  await jest.advanceTimersByTimeAsync(66);
  expect(app.devices.storage.dumpFileText()).toContain('new-guest');
});

test('saving a scan into a loaded history takes one write', async () => {
  const history = generateHistory({ scanCount: 700, endTimeMs: NOW_MS });
  const devices = await createUsedDevices(...history.map(addScan));
  devices.storage.faults.remainingWriteCount = 1;
  const app = await launchStore(devices);

  await app.saveActions(addScan(createScan('new-guest')));

  expect(app.getStatus().hasSaveFailed).toBe(false);
  expect(devices.storage.dumpFileText()).toContain('new-guest');
});

test('a deleted scan leaves the files, earlier versions included', async () => {
  const scan = createScan('deleted', 0, { lastName: 'ERASED' });
  const app = await launchStore();
  await app.saveActions(addScan(scan), addScan(createScan('kept')));
  await app.saveActions(setScanDecision({ scan, decision: 'denied' }));

  await app.saveActions(deleteScan(scan));

  expect(app.devices.storage.dumpFileText()).not.toContain('ERASED');
  expect((await launchStore(app.devices)).getScanIds()).toEqual(['kept']);
});

test('a deleted incident leaves the files, earlier versions included', async () => {
  const incident = createIncident('deleted', 0, { notes: 'ERASED 1' });
  const app = await launchStore();
  await app.saveActions(saveIncident(incident), addScan(createScan('kept')));
  await app.saveActions(saveIncident({ ...incident, notes: 'ERASED 2' }));

  await app.saveActions(deleteIncident(incident.id));

  expect(app.devices.storage.dumpFileText()).not.toContain('ERASED');
});

test('a day leaves the index with its last record', async () => {
  const scan = createScan('only', 2 * DAY_MS);
  const app = await launchStore();
  await app.saveActions(addScan(scan), addScan(createScan('kept')));

  await app.saveActions(deleteScan(scan));

  expect(app.devices.storage.dumpContents().main.days).toBe('["2027-01-09"]');
});

test('store ids follow the UTC day, whatever the time zone', async () => {
  const devices = await createUsedDevices(
    addScan(createScan('first', 0, { scannedAt: '2027-01-08T00:00:00.000Z' })),
    addScan(createScan('last', 0, { scannedAt: '2027-01-08T23:59:59.999Z' })),
  );

  expect(getRecordStoreIds(devices)).toEqual(['records-2027-01-08-a']);
});

test('records dated after a clock that was set back still load', async () => {
  const devices = await createUsedDevices(addScan(createScan('guest')));
  devices.clock.setTime(0);

  expect((await launchStore(devices)).getScanIds()).toEqual(['guest']);
});

describe('on a full disk', () => {
  const SAVED_SCANS = [createScan('first', 2), createScan('second', 1)];
  let app;
  let faults;

  beforeEach(async () => {
    app = await launchStore(
      await createUsedDevices(...SAVED_SCANS.map(addScan)),
    );
    faults = app.devices.storage.faults;
    faults.isDiskFull = true;
  });

  async function freeSpace() {
    faults.isDiskFull = false;
    await app.saveActions(retrySave());
  }

  test('the failure is reported and the scan stays in state', async () => {
    await app.saveActions(addScan(createScan('third')));

    expect(app.getStatus()).toEqual({
      hasLoadFailed: false,
      hasSaveFailed: true,
    });
    expect(app.getScanIds()).toContain('third');
  });

  test('every change is saved once there is space', async () => {
    const scan = createScan('next-day', -DAY_MS);
    await app.saveActions(addScan(scan), updateSettings({ minAge: 19 }));
    await app.saveActions(setScanDecision({ scan, decision: 'denied' }));
    await freeSpace();

    const relaunchedApp = await launchStore(app.devices);
    expect(relaunchedApp.select(selectScanById, scan.id).decision).toBe(
      'denied',
    );
    expect(relaunchedApp.select(selectSettings).minAge).toBe(19);
  });

  test('a deletion is completed once there is space', async () => {
    await app.saveActions(deleteScan(SAVED_SCANS[0]));
    await freeSpace();

    expect((await launchStore(app.devices)).getScanIds()).toEqual(['second']);
  });

  test('purging all records still deletes the files', async () => {
    await app.saveActions(purgeAllRecords());

    expect(getRecordStoreIds(app.devices)).toEqual([]);
  });

  test('a relaunch loads the saved records', async () => {
    const relaunchedApp = await launchStore(app.devices);

    expect(relaunchedApp.getScanIds()).toEqual(['second', 'first']);
    expect(relaunchedApp.getStatus().hasLoadFailed).toBe(false);
  });
});
