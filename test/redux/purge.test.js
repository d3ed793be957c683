import { saveIncident } from '../../src/redux/reducers/incidentsReducer';
import { addScan } from '../../src/redux/reducers/scansReducer';
import { updateSettings } from '../../src/redux/reducers/settingsReducer';
import { selectIncidentById } from '../../src/redux/selectors/incidentSelectors';
import { selectExpiredRecordCounts } from '../../src/redux/selectors/scanSelectors';
import { selectSettings } from '../../src/redux/selectors/settingsSelectors';
import { createStore } from '../../src/redux/store/createStore';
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
  getTimeAgo,
  launchStore,
  NOW_MS,
} from './store-harness';

const ONE_DAY_RETENTION = updateSettings({ retentionDays: 1 });
const ADD_RECORDS_AROUND_CUTOFF = [
  addScan(createScan('kept-scan', DAY_MS)),
  addScan(createScan('expired-scan', DAY_MS + 1)),
  addScan(createScan('expired-older-scan', 3 * DAY_MS)),
  saveIncident(createIncident('kept-incident', DAY_MS)),
  saveIncident(createIncident('expired-incident', DAY_MS + 1)),
];

test('the purge deletes exactly the records older than retentionDays', async () => {
  const app = await launchStore();
  await app.saveActions(
    ...ADD_RECORDS_AROUND_CUTOFF,
    ONE_DAY_RETENTION,
    purgeExpiredRecords(),
  );

  expect(app.getScanIds()).toEqual(['kept-scan']);
  expect(app.getIncidentIds()).toEqual(['kept-incident']);
});

test.each([
  [1, { scanCount: 2, incidentCount: 1 }],
  [2, { scanCount: 1, incidentCount: 0 }],
  [null, { scanCount: 0, incidentCount: 0 }],
])('a retention of %s days would purge %j', async (retentionDays, expected) => {
  const app = await launchStore();
  await app.saveActions(...ADD_RECORDS_AROUND_CUTOFF);

  expect(app.select(selectExpiredRecordCounts, retentionDays, NOW_MS)).toEqual(
    expected,
  );
});

test('a null retention purges nothing', async () => {
  const app = await launchStore(
    await createUsedDevices(
      updateSettings({ retentionDays: null }),
      addScan(createScan('old', 4000 * DAY_MS)),
    ),
  );

  expect(app.getScanIds()).toEqual(['old']);
});

test('expired records have left the state and the files when the gate opens', async () => {
  const devices = await createUsedDevices(
    ...ADD_RECORDS_AROUND_CUTOFF,
    ONE_DAY_RETENTION,
  );
  const { store, persistor } = createStore(devices);

  const textAtGate = await new Promise(resolve =>
    persistor.subscribe(() =>
      resolve(
        JSON.stringify(store.getState()) + devices.storage.dumpFileText(),
      ),
    ),
  );

  expect(textAtGate).toContain('kept-');
  expect(textAtGate).not.toContain('expired-');
});

test('an incident outlives its purged scan and loses the link', async () => {
  const app = await launchStore();
  await app.saveActions(
    addScan(createScan('old', 2 * DAY_MS)),
    saveIncident(createIncident('recent', 0, { scanId: 'old' })),
    ONE_DAY_RETENTION,
    purgeExpiredRecords(),
  );

  expect(app.select(selectIncidentById, 'recent').scanId).toBeNull();
});

test('an incident expires by occurredAt, not createdAt', async () => {
  const app = await launchStore(
    await createUsedDevices(
      saveIncident(
        createIncident('backdated', 0, { occurredAt: getTimeAgo(5 * DAY_MS) }),
      ),
      saveIncident(
        createIncident('postdated', 5 * DAY_MS, { occurredAt: getTimeAgo(0) }),
      ),
      ONE_DAY_RETENTION,
    ),
  );

  expect(app.getIncidentIds()).toEqual(['postdated']);
});

describe('purgeAllRecords', () => {
  test('deletes every record and its files before it returns', async () => {
    const app = await launchStore(
      await createUsedDevices(...ADD_RECORDS_AROUND_CUTOFF),
    );

    app.dispatch(purgeAllRecords());

    expect([...app.getScanIds(), ...app.getIncidentIds()]).toEqual([]);
    expect(getRecordStoreIds(app.devices)).toEqual([]);
  });

  test('keeps the settings and the start of the trial', async () => {
    const devices = await createUsedDevices(
      updateSettings({ minAge: 19 }),
      purgeAllRecords(),
    );
    devices.clock.advanceTime(DAY_MS);
    const app = await launchStore(devices);

    expect(app.select(selectSettings)).toMatchObject({
      minAge: 19,
      installFirstLaunchAt: getTimeAgo(0),
    });
  });
});
