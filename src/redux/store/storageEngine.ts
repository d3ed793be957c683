import type { Storage as PersistStorage } from 'redux-persist';
import {
  hasMainStore,
  loadEncryptionKey,
  openDatabase,
  type Database,
  type Devices,
  type DocumentHasher,
} from '../../services';
import { completeLoad, failLoad } from '../reducers/loadReducer';
import { setSaveFailed } from '../reducers/storageStatusReducer';
import { purgeExpiredRecords } from '../thunks/purgeThunks';
import { recordFirstLaunch } from '../thunks/storageThunks';
import type { RootState, RootStore } from './storeTypes';

const LOAD_TIMEOUT_MS = 5000;

/** Returns false if a write failed. */
function saveState(database: Database, state: RootState): boolean {
  return database.saveData(state, {
    scanDays: state.scans,
    incidents: state.incidents.records,
    unreadableDays: state.storageStatus.unreadableDays,
  });
}

/** False also if the storage cannot be inspected. */
function isStorageEmpty(storage: Devices['storage']): boolean {
  try {
    return !hasMainStore(storage);
  } catch {
    return false;
  }
}

/**
 * The redux-persist storage engine. It passes loaded data to the store in an
 * action, not through `getItem`, because a load can finish after the gate opens.
 * `getStore` is a function because the store is created after its engine.
 */
export function createStorageEngine(
  { storage, secrets, clock }: Devices,
  hasher: DocumentHasher,
  getStore: () => RootStore,
): PersistStorage {
  /** Null until a load succeeds, so a failed load can overwrite nothing. */
  let database: Database | null = null;
  let isLoading = false;
  const isFreshInstall = isStorageEmpty(storage);

  /** True unless the keychain is known to hold no PIN. */
  async function mayHavePin(): Promise<boolean> {
    try {
      return (await secrets.getSecret('pin-hash')) !== null;
    } catch {
      return true;
    }
  }

  async function loadState(): Promise<void> {
    const { dispatch, getState } = getStore();
    const encryptionKey = await loadEncryptionKey(storage, secrets);
    const [isPinSet] = await Promise.all([mayHavePin(), hasher.loadHashKey()]);
    const openedDatabase = openDatabase(
      storage,
      encryptionKey,
      clock.getTime(),
    );
    dispatch(completeLoad({ ...openedDatabase.loadData(), isPinSet }));
    database = openedDatabase;

    dispatch(purgeExpiredRecords());
    dispatch(recordFirstLaunch());
    saveState(database, getState());
  }

  function continueWithoutStoredData(pin: { isPinSet: boolean }): void {
    if (!isFreshInstall) {
      getStore().dispatch(failLoad(pin));
    }
    getStore().dispatch(recordFirstLaunch());
  }

  async function attemptLoad(): Promise<void> {
    // Concurrent attempts on a fresh install would create two different keys.
    if (isLoading) {
      return;
    }
    isLoading = true;
    try {
      await loadState();
    } catch {
      continueWithoutStoredData({ isPinSet: await mayHavePin() });
    }
    isLoading = false;
  }

  return {
    getItem: () =>
      new Promise<void>(openGate => {
        const timer = setTimeout(() => {
          continueWithoutStoredData({ isPinSet: true });
          openGate();
        }, LOAD_TIMEOUT_MS);
        attemptLoad().then(() => {
          clearTimeout(timer);
          openGate();
        });
      }),

    async setItem(_key, state: RootState) {
      const isSaved = database !== null && saveState(database, state);
      // A flush calls `setItem` from inside the reducer, where dispatching throws.
      await Promise.resolve();
      getStore().dispatch(setSaveFailed(!isSaved));
      if (database === null) {
        attemptLoad();
      }
    },

    removeItem: () =>
      Promise.reject(
        new Error('persistor.purge is unsupported. Dispatch purgeAllRecords.'),
      ),
  };
}
