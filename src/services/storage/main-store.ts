import type { KeyValueStore, Storage } from './storage-port';

const MAIN_STORE_ID = 'main';
const FORMAT_VERSION_KEY = 'format-version';
const FORMAT_VERSION = 1;

export function hasMainStore(storage: Storage): boolean {
  return storage.hasStore(MAIN_STORE_ID);
}

/** Throws, having written nothing, if the store has a newer format version. */
export function openMainStore(
  storage: Storage,
  encryptionKey: string,
): KeyValueStore {
  const mainStore = storage.openStore(MAIN_STORE_ID, encryptionKey);
  const version = Number(mainStore.getValue(FORMAT_VERSION_KEY));
  if (version > FORMAT_VERSION) {
    throw new Error(
      `Format version ${version} is newer than ${FORMAT_VERSION}.`,
    );
  }
  if (version !== FORMAT_VERSION) {
    // The store is new or damaged.
    mainStore.setValue(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  }
  return mainStore;
}
