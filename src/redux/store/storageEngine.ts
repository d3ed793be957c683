import type { Storage as PersistStorage } from 'redux-persist';
import type { Devices } from '../../services/devices';
import type { DocumentHasher } from '../../services/secrets/document-hasher';
import { openDatabase, type Database } from '../../services/storage/database';
import {
  loadEncryptionKey,
  MAIN_STORE_ID,
} from '../../services/storage/encryption-key';
import { completeLoad, failLoad } from '../reducers/loadReducer';
import { setSaveFailed } from '../reducers/storageStatusReducer';
import { purgeExpiredRecords } from '../thunks/purgeThunks';
import { recordFirstLaunch } from '../thunks/storageThunks';
import type { RootState, StoreDispatch } from './storeTypes';

const LOAD_TIMEOUT_MS = 5000;
const RETRY_INTERVAL_MS = 2000;

export function createStorageEngine(
  devices: Devices,
  hasher: DocumentHasher,
  dispatch: StoreDispatch,
): PersistStorage {
  const { storage, secrets } = devices;
  let database: Database | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadState(): Promise<boolean> {
    try {
      const encryptionKey = await loadEncryptionKey(storage, secrets);
      const isPinSet = (await secrets.getSecret('pin-hash')) !== null;
      await hasher.loadHashKey();
      database = openDatabase(devices, encryptionKey);
      dispatch(completeLoad({ ...database.loadedData, isPinSet }));
      dispatch(purgeExpiredRecords());
      return true;
    } catch {
      return false;
    }
  }

  function saveState(state: RootState): void {
    clearTimeout(retryTimer);
    const isSaved = database?.saveData(state, {
      scanDays: state.scans,
      incidents: state.incidents.records,
      unreadableDays: state.storageStatus.unreadableDays,
    });
    Promise.resolve().then(() => dispatch(setSaveFailed(!isSaved)));
    if (isSaved === false) {
      retryTimer = setTimeout(() => saveState(state), RETRY_INTERVAL_MS);
    }
  }

  return {
    async getItem() {
      const isLoaded = await new Promise<boolean>(resolve => {
        const timer = setTimeout(() => resolve(false), LOAD_TIMEOUT_MS);
        loadState()
          .then(resolve)
          .finally(() => clearTimeout(timer));
      });
      if (!isLoaded) {
        dispatch(failLoad({ isPinSet: storage.hasStore(MAIN_STORE_ID) }));
      }
      dispatch(recordFirstLaunch());
    },
    setItem: async (_key, state: RootState) => saveState(state),
    removeItem: () => Promise.reject(new Error('Use purgeAllRecords.')),
  };
}
