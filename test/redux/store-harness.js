import { generateHistory } from '../../dev/fakes/generate-history';
import { createMemorySecrets } from '../../dev/fakes/memory-secrets';
import { createMemoryStorage } from '../../dev/fakes/memory-storage';
import { createSettableClock } from '../../dev/fakes/settable-clock';
import { selectIncidents } from '../../src/redux/selectors/incidentSelectors';
import { selectFilteredScans } from '../../src/redux/selectors/scanSelectors';
import { selectStorageStatus } from '../../src/redux/selectors/storageStatusSelectors';
import { createStore } from '../../src/redux/store/createStore';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;
export const NOW_MS = Date.parse('2027-01-09T12:00:00.000Z');

export const EMPTY_FILTER = {
  from: null,
  to: null,
  verdict: null,
  flagCode: null,
  docType: null,
  decision: null,
  lastNameQuery: '',
};

const [BASE_SCAN] = generateHistory({ scanCount: 1, endTimeMs: NOW_MS });

// Fake timers freeze the clock, and a store writes only when it is flushed.
beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

export function getTimeAgo(durationMs) {
  return new Date(NOW_MS - durationMs).toISOString();
}

export function createScan(id, ageMs = 0, fields = {}) {
  return {
    ...BASE_SCAN,
    id,
    scannedAt: getTimeAgo(ageMs),
    docNumberHash: null,
    flags: [],
    verdict: 'pass',
    decision: null,
    ...fields,
  };
}

export function createIncident(id, ageMs = 0, fields = {}) {
  const time = getTimeAgo(ageMs);
  return {
    id,
    occurredAt: time,
    category: 'other',
    notes: '',
    scanId: null,
    createdAt: time,
    updatedAt: time,
    ...fields,
  };
}

export function createDevices({ stores, secrets } = {}) {
  return {
    storage: createMemoryStorage(stores),
    secrets: createMemorySecrets(secrets),
    clock: createSettableClock(NOW_MS),
  };
}

/** Opens a store directly, to inject a fault. */
export function openRawStore({ storage, secrets }, storeId) {
  return storage.openStore(storeId, secrets.dumpContents()['storage-key']);
}

export function getRecordStoreIds({ storage }) {
  return Object.keys(storage.dumpContents()).filter(id =>
    id.startsWith('records-'),
  );
}

/** Resolves when the persistence gate opens. */
export async function launchStore(devices = createDevices()) {
  const { store, persistor } = createStore(devices);
  await new Promise(resolve => persistor.subscribe(resolve));
  const select = (selector, ...args) => selector(store.getState(), ...args);

  return {
    ...store,
    devices,
    select,
    /** Dispatches `actions`, then saves. */
    async saveActions(...actions) {
      actions.forEach(action => store.dispatch(action));
      await persistor.flush();
    },
    getScanIds: (filter = {}) =>
      select(selectFilteredScans, { ...EMPTY_FILTER, ...filter }).map(
        ({ id }) => id,
      ),
    getIncidentIds: () => select(selectIncidents).map(({ id }) => id),
    getStatus: () => select(selectStorageStatus),
  };
}

/** Resolves to devices on which an earlier launch has saved `actions`. */
export async function createUsedDevices(...actions) {
  const app = await launchStore();
  await app.saveActions(...actions);
  jest.clearAllTimers();
  return app.devices;
}
