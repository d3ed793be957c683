import { saveIncident } from '../../src/redux/reducers/incidentsReducer';
import { addScan } from '../../src/redux/reducers/scansReducer';
import { updateSettings } from '../../src/redux/reducers/settingsReducer';
import { retrySave } from '../../src/redux/reducers/storageStatusReducer';
import { selectSettings } from '../../src/redux/selectors/settingsSelectors';
import { purgeExpiredRecords } from '../../src/redux/thunks/purgeThunks';
import {
  createDevices,
  createIncident,
  createScan,
  createUsedDevices,
  DAY_MS,
  getTimeAgo,
  HOUR_MS,
  launchStore,
  openRawStore,
} from '../redux/store-harness';

const LOAD_FAULTS = {
  'an unavailable keychain': ({ secrets }) => {
    secrets.faults.isUnavailable = true;
  },
  'unreadable storage': ({ storage }) => {
    storage.faults.isUnreadable = true;
  },
  'a missing key': ({ secrets }) => secrets.deleteSecret('storage-key'),
  'a wrong key': ({ secrets }) =>
    secrets.setSecret('storage-key', 'x'.repeat(32)),
  'a newer format version': devices =>
    openRawStore(devices, 'main').setValue('format-version', '2'),
};

function createDevicesWithHistory() {
  return createUsedDevices(
    updateSettings({ retentionDays: 365 }),
    addScan(createScan('saved', 100 * DAY_MS)),
  );
}

describe.each(Object.entries(LOAD_FAULTS))('with %s', (_name, injectFault) => {
  let devices;

  beforeEach(async () => {
    devices = await createDevicesWithHistory();
    await devices.secrets.setSecret('pin-hash', 'hash');
    await injectFault(devices);
  });

  test('the failure is reported and scans are kept in memory', async () => {
    const app = await launchStore(devices);
    await app.saveActions(addScan(createScan('tonight')));

    expect(app.getStatus()).toEqual({
      hasLoadFailed: true,
      hasSaveFailed: true,
    });
    expect(app.getScanIds()).toEqual(['tonight']);
  });

  test('no store and no secret changes', async () => {
    const expectedStores = devices.storage.dumpContents();
    const expectedSecrets = devices.secrets.dumpContents();

    const app = await launchStore(devices);
    await app.saveActions(
      addScan(createScan('tonight')),
      updateSettings({ retentionDays: 1 }),
      purgeExpiredRecords(),
    );
    await jest.runAllTimersAsync();

    expect(devices.storage.dumpContents()).toEqual(expectedStores);
    expect(devices.secrets.dumpContents()).toEqual(expectedSecrets);
  });

  test('the PIN still applies', async () => {
    const app = await launchStore(devices);

    expect(app.getState().pin.isPinSet).toBe(true);
  });
});

test('a failed load requires no PIN if the keychain holds none', async () => {
  const devices = await createDevicesWithHistory();
  devices.storage.faults.isUnreadable = true;

  expect((await launchStore(devices)).getState().pin.isPinSet).toBe(false);
});

test('a keychain that recovers keeps both the stored and the new records', async () => {
  const devices = await createDevicesWithHistory();
  devices.secrets.faults.isUnavailable = true;
  const app = await launchStore(devices);
  await app.saveActions(
    addScan(createScan('tonight')),
    saveIncident(createIncident('ejection')),
  );
  await jest.runAllTimersAsync();

  devices.secrets.faults.isUnavailable = false;
  app.dispatch(retrySave());
  await jest.runAllTimersAsync();

  expect(app.getStatus()).toEqual({
    hasLoadFailed: false,
    hasSaveFailed: false,
  });
  const relaunchedApp = await launchStore(devices);
  expect(relaunchedApp.getScanIds()).toEqual(['tonight', 'saved']);
  expect(relaunchedApp.getIncidentIds()).toEqual(['ejection']);
});

test('a first launch on a full disk saves once there is space', async () => {
  const devices = createDevices();
  devices.storage.faults.isDiskFull = true;
  const app = await launchStore(devices);
  await app.saveActions(
    updateSettings({ minAge: 25 }),
    addScan(createScan('tonight')),
  );
  await jest.runAllTimersAsync();

  devices.storage.faults.isDiskFull = false;
  app.dispatch(retrySave());
  await jest.runAllTimersAsync();

  const relaunchedApp = await launchStore(devices);
  expect(relaunchedApp.getScanIds()).toEqual(['tonight']);
  expect(relaunchedApp.select(selectSettings).minAge).toBe(25);
});

describe('with a keychain that takes an hour', () => {
  let app;

  beforeEach(async () => {
    const devices = await createDevicesWithHistory();
    devices.secrets.faults.delayMs = HOUR_MS;
    const pendingApp = launchStore(devices);
    await jest.advanceTimersByTimeAsync(5000);
    app = await pendingApp;
  });

  test('the gate opens after 5 seconds and the failure is reported', () => {
    expect(app.getStatus().hasLoadFailed).toBe(true);
  });

  test('the late load keeps both the stored and the new scans', async () => {
    app.dispatch(addScan(createScan('tonight')));
    app.devices.secrets.faults.delayMs = 0;
    await jest.runAllTimersAsync();

    expect((await launchStore(app.devices)).getScanIds()).toEqual([
      'tonight',
      'saved',
    ]);
  });

  test('the late load restores the start of the trial', async () => {
    await jest.runAllTimersAsync();

    expect(app.select(selectSettings).installFirstLaunchAt).toBe(getTimeAgo(0));
  });
});
