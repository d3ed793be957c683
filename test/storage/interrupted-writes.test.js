import fc from 'fast-check';
import {
  deleteIncident,
  saveIncident,
} from '../../src/redux/reducers/incidentsReducer';
import {
  addScan,
  deleteScan,
  setScanDecision,
} from '../../src/redux/reducers/scansReducer';
import { retrySave } from '../../src/redux/reducers/storageStatusReducer';
import { selectIncidents } from '../../src/redux/selectors/incidentSelectors';
import { selectFilteredScans } from '../../src/redux/selectors/scanSelectors';
import { purgeAllRecords } from '../../src/redux/thunks/purgeThunks';
import {
  createDevices,
  createIncident,
  createScan,
  createUsedDevices,
  DAY_MS,
  EMPTY_FILTER,
  getRecordStoreIds,
  HOUR_MS,
  launchStore,
  openRawStore,
} from '../redux/store-harness';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

// Twelve scans over three UTC days, each with an incident.
const SCANS = Array.from({ length: 12 }, (_, index) =>
  createScan(`scan-${index}`, index * 5 * HOUR_MS, {
    lastName: `<scan-${index}>`,
  }),
);
const INCIDENTS = SCANS.map((scan, index) =>
  createIncident(`incident-${index}`, index * 3 * HOUR_MS, {
    scanId: scan.id,
    notes: `<incident-${index}>`,
  }),
);
const NEW_SCANS = [0, 1, 2].map(days =>
  createScan(`new-${days}`, -1 - days * DAY_MS, { lastName: `<new-${days}>` }),
);

const ACTIONS = [
  ...NEW_SCANS.map(addScan),
  ...SCANS.map(deleteScan),
  ...SCANS.map(scan => setScanDecision({ scan, decision: 'denied' })),
  ...INCIDENTS.map(({ id }) => deleteIncident(id)),
];

const actionsArbitrary = fc.shuffledSubarray(ACTIONS, { maxLength: 15 });

function createDevicesWithRecords() {
  return createUsedDevices(
    ...SCANS.map(addScan),
    ...INCIDENTS.map(saveIncident),
  );
}

function getRecords(app) {
  return [
    ...app.select(selectFilteredScans, EMPTY_FILTER),
    ...app.select(selectIncidents),
  ];
}

function getRecordIds(app) {
  return getRecords(app).map(({ id }) => id);
}

function getRecordIdsInFiles({ storage }) {
  return new Set(storage.dumpFileText().match(/(?<=<)[\w-]+(?=>)/g));
}

test('repeated kills between any two writes lose no other record', () =>
  fc.assert(
    fc.asyncProperty(
      actionsArbitrary,
      fc.infiniteStream(fc.nat(20)),
      async (actions, writeCounts) => {
        const devices = await createDevicesWithRecords();
        let app = await launchStore(devices);

        for (const action of actions) {
          const savedIds = getRecordIds(app);
          devices.storage.faults.remainingWriteCount = writeCounts.next().value;
          await app.saveActions(action);
          const keptIds = getRecordIds(app).filter(id => savedIds.includes(id));

          devices.storage.faults.remainingWriteCount = Infinity;
          app = await launchStore(devices);
          expect(getRecordIds(app).filter(id => keptIds.includes(id))).toEqual(
            keptIds,
          );
          expect(app.getStatus().hasLoadFailed).toBe(false);
        }

        app.dispatch(purgeAllRecords());
        expect(getRecordStoreIds(devices)).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  ));

test('after any failed writes, one retry makes the files equal the state', () =>
  fc.assert(
    fc.asyncProperty(
      actionsArbitrary,
      fc.infiniteStream(fc.nat(20)),
      async (actions, writeCounts) => {
        const devices = await createDevicesWithRecords();
        const app = await launchStore(devices);
        for (const action of actions) {
          devices.storage.faults.remainingWriteCount = writeCounts.next().value;
          await app.saveActions(action);
        }

        devices.storage.faults.remainingWriteCount = Infinity;
        await app.saveActions(retrySave());

        expect(getRecordIdsInFiles(devices)).toEqual(
          new Set(getRecordIds(app)),
        );
        expect(getRecords(await launchStore(devices))).toEqual(getRecords(app));
      },
    ),
    PROPERTY_OPTIONS,
  ));

test('the next launch finishes a purge that was killed at any write', async () => {
  for (let writeCount = 0; writeCount < 30; writeCount += 1) {
    const devices = await createDevicesWithRecords();
    devices.clock.advanceTime(29 * DAY_MS);
    devices.storage.faults.remainingWriteCount = writeCount;
    const killedApp = await launchStore(devices);

    devices.storage.faults.remainingWriteCount = Infinity;
    const app = await launchStore(devices);

    expect(getRecords(app)).toEqual(getRecords(killedApp));
    expect(getRecordIdsInFiles(devices)).toEqual(new Set(getRecordIds(app)));
  }
});

test.each([0, 1, 2, 3, 4, 5])(
  'a first launch killed after %i writes leaves usable storage',
  async writeCount => {
    const devices = createDevices();
    devices.storage.faults.remainingWriteCount = writeCount;
    await launchStore(devices);

    devices.storage.faults.remainingWriteCount = Infinity;
    const app = await launchStore(devices);
    await app.saveActions(addScan(createScan('guest')));

    expect(app.getStatus()).toEqual({
      hasLoadFailed: false,
      hasSaveFailed: false,
    });
  },
);

test('a copy that was damaged by a kill does not replace its original', async () => {
  const devices = await createUsedDevices(addScan(createScan('kept')));
  const copyId = 'records-2027-01-09-b';
  openRawStore(devices, 'main').setValue('new-segment', copyId);
  openRawStore(devices, copyId).setValue('scan:kept', '{"id":"ke');

  const app = await launchStore(devices);

  expect(app.getScanIds()).toEqual(['kept']);
  expect(app.getStatus().hasLoadFailed).toBe(false);
});

test('a new segment inherits no key from a half-deleted store', async () => {
  const app = await launchStore();
  jest
    .spyOn(app.devices.storage, 'openStore')
    .mockImplementationOnce(storeId => {
      const store = openRawStore(app.devices, storeId);
      store.setValue('invalid-key', '');
      return store;
    });

  await app.saveActions(addScan(createScan('guest')));

  expect(openRawStore(app.devices, 'records-2027-01-09-a').getKeys()).toEqual([
    'scan:guest',
  ]);
});
