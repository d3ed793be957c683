import { addScan } from '../../src/redux/reducers/scansReducer';
import { updateSettings } from '../../src/redux/reducers/settingsReducer';
import { selectSettings } from '../../src/redux/selectors/settingsSelectors';
import { purgeExpiredRecords } from '../../src/redux/thunks/purgeThunks';
import {
  createScan,
  createUsedDevices,
  DAY_MS,
  getTimeAgo,
  launchStore,
  openRawStore,
} from '../redux/store-harness';

let devices;
let mainStore;

beforeEach(async () => {
  devices = await createUsedDevices(
    updateSettings({ retentionDays: 365, disclaimerAcceptedAt: getTimeAgo(0) }),
    addScan(createScan('recent', DAY_MS)),
    addScan(createScan('old', 300 * DAY_MS)),
  );
  mainStore = openRawStore(devices, 'main');
});

describe.each(['{"minAge":2', 'null', '{"minAge":21}'])(
  'with the settings value %s',
  json => {
    let app;

    beforeEach(async () => {
      mainStore.setValue('settings', json);
      app = await launchStore(devices);
    });

    test('the failure is reported and the venue is asked for its settings', () => {
      expect(app.getStatus().hasLoadFailed).toBe(true);
      expect(app.select(selectSettings).disclaimerAcceptedAt).toBeNull();
    });

    test('the default retention purges nothing', async () => {
      await app.saveActions(purgeExpiredRecords());

      expect((await launchStore(devices)).getScanIds()).toEqual([
        'recent',
        'old',
      ]);
    });

    test('the value is kept until a setting changes', async () => {
      await app.saveActions(addScan(createScan('tonight')));
      expect(mainStore.getValue('settings')).toBe(json);

      await app.saveActions(updateSettings({ minAge: 19 }));
      expect(JSON.parse(mainStore.getValue('settings')).minAge).toBe(19);
    });
  },
);

test('an unreadable pin value keeps the PIN that the keychain holds', async () => {
  await devices.secrets.setSecret('pin-hash', 'hash');
  mainStore.setValue('pin', '{');

  expect((await launchStore(devices)).getState().pin.isPinSet).toBe(true);
});

test('no PIN is required if the keychain holds none', async () => {
  mainStore.setValue(
    'pin',
    '{"isPinSet":true,"failedAttemptCount":0,"lockedUntil":null}',
  );

  expect((await launchStore(devices)).getState().pin.isPinSet).toBe(false);
});

test.each([
  ['days', '["2027-01'],
  ['days', '["2026-03-15"]'],
  ['new-segment', 'records-2027-01-08-a'],
  ['format-version', '\ufffd'],
])('every day loads when %s is %s', async (key, value) => {
  mainStore.setValue(key, value);

  expect((await launchStore(devices)).getScanIds()).toEqual(['recent', 'old']);
});

test('an emptied main store is not taken for a fresh install', async () => {
  await devices.secrets.setSecret('pin-hash', 'hash');
  mainStore.getKeys().forEach(key => mainStore.deleteValue(key));

  const app = await launchStore(devices);

  expect(app.getScanIds()).toEqual(['recent', 'old']);
  expect(app.getState().pin.isPinSet).toBe(true);
  expect(app.getStatus().hasLoadFailed).toBe(true);
});
