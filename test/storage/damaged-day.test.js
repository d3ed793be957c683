import { saveIncident } from '../../src/redux/reducers/incidentsReducer';
import { addScan, deleteScan } from '../../src/redux/reducers/scansReducer';
import { selectIncidentById } from '../../src/redux/selectors/incidentSelectors';
import {
  purgeAllRecords,
  purgeExpiredRecords,
} from '../../src/redux/thunks/purgeThunks';
import {
  createIncident,
  createScan,
  createUsedDevices,
  DAY_MS,
  getRecordStoreIds,
  HOUR_MS,
  launchStore,
  openRawStore,
} from '../redux/store-harness';

const TODAY_STORE_ID = 'records-2027-01-09-a';

// Each fault leaves the text 'DAMAGED' in today's file.
const DAY_FAULTS = {
  'malformed JSON': devices =>
    openRawStore(devices, TODAY_STORE_ID).setValue(
      'scan:damaged',
      '{"lastName":"DAMAGED',
    ),
  'JSON of the wrong type': devices =>
    openRawStore(devices, TODAY_STORE_ID).setValue(
      'scan:damaged',
      '{"lastName":"DAMAGED"}',
    ),
  'a store that reads as empty': devices =>
    openRawStore(devices, TODAY_STORE_ID).deleteValue('scan:damaged'),
  'a store that fails to open': ({ storage }) =>
    storage.faults.unreadableStoreIds.push(TODAY_STORE_ID),
};

const INTACT_SCAN = createScan('intact', DAY_MS);

function createDevicesWithTwoDays() {
  return createUsedDevices(
    addScan(INTACT_SCAN),
    addScan(createScan('damaged', HOUR_MS, { lastName: 'DAMAGED' })),
    saveIncident(createIncident('of-damaged', DAY_MS, { scanId: 'damaged' })),
    saveIncident(createIncident('of-intact', DAY_MS, { scanId: 'intact' })),
  );
}

describe.each(Object.entries(DAY_FAULTS))(
  'a day with %s',
  (_name, injectFault) => {
    let app;
    let devices;

    beforeEach(async () => {
      devices = await createDevicesWithTwoDays();
      injectFault(devices);
      app = await launchStore(devices);
    });

    test('is reported, and the other days load', () => {
      expect(app.getStatus().hasLoadFailed).toBe(true);
      expect(app.getScanIds()).toEqual(['intact']);
    });

    test('accepts new scans', async () => {
      await app.saveActions(addScan(createScan('tonight')));

      expect((await launchStore(devices)).getScanIds()).toEqual([
        'tonight',
        'intact',
      ]);
    });

    test('keeps its data when another of its scans is deleted', async () => {
      const scan = createScan('mistake');
      await app.saveActions(addScan(scan), addScan(createScan('tonight')));
      await app.saveActions(deleteScan(scan));

      expect(devices.storage.dumpFileText()).not.toContain('mistake');
      expect(devices.storage.dumpFileText()).toContain('DAMAGED');
    });

    test('keeps the links to its scans, unlike a deleted scan', () => {
      app.dispatch(deleteScan(INTACT_SCAN));

      expect(app.select(selectIncidentById, 'of-damaged').scanId).toBe(
        'damaged',
      );
      expect(app.select(selectIncidentById, 'of-intact').scanId).toBeNull();
    });

    test('is erased when the whole day has expired', async () => {
      devices.clock.setTime(Date.parse('2027-02-08T23:59:59.999Z'));
      await app.saveActions(purgeExpiredRecords());
      expect(devices.storage.dumpFileText()).toContain('DAMAGED');

      devices.clock.advanceTime(1);
      await app.saveActions(purgeExpiredRecords());
      expect(getRecordStoreIds(devices)).toEqual([]);
    });

    test('is erased by purgeAllRecords, which clears the failure', () => {
      app.dispatch(purgeAllRecords());

      expect(getRecordStoreIds(devices)).toEqual([]);
      expect(app.getStatus().hasLoadFailed).toBe(false);
    });
  },
);

test('the other scans of a day with a malformed value load', async () => {
  const devices = await createUsedDevices(addScan(createScan('intact')));
  DAY_FAULTS['malformed JSON'](devices);

  expect((await launchStore(devices)).getScanIds()).toEqual(['intact']);
});

test('a store that opens again is merged with the scans saved meanwhile', async () => {
  const devices = await createUsedDevices(addScan(createScan('before', 2)));
  devices.storage.faults.unreadableStoreIds = [TODAY_STORE_ID];
  await (
    await launchStore(devices)
  ).saveActions(addScan(createScan('during', 1)));
  devices.storage.faults.unreadableStoreIds = [];
  await (await launchStore(devices)).saveActions(addScan(createScan('after')));

  expect((await launchStore(devices)).getScanIds()).toEqual([
    'after',
    'during',
    'before',
  ]);
  expect(getRecordStoreIds(devices)).toHaveLength(1);
});
