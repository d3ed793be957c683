import type { Entitlement, Settings } from '../../types';
import type { Devices } from '../devices';
import { MAIN_STORE_ID } from './encryption-key';
import type { Records } from './record-changes';
import { openRecordStore, rebuildDayIndex } from './record-store';
import type { KeyValueStore } from './storage-port';
import {
  isEntitlement,
  isSettings,
  isStoredPin,
  parseStoredValue,
  type StoredPin,
  type TypeGuard,
} from './stored-values';

interface MainValues {
  settings: Settings;
  entitlement: Entitlement;
  pin: StoredPin;
}

export interface LoadedData {
  /** A value that is absent or unreadable is undefined. */
  values: Partial<MainValues>;
  unreadableValueNames: (keyof MainValues)[];
  records: Records;
}

export interface Database {
  loadedData: LoadedData;
  /** Writes what changed. Returns false if a write failed; the next call repeats it. */
  saveData(values: MainValues, records: Records): boolean;
}

type StorageDevices = Pick<Devices, 'storage' | 'clock'>;

const FORMAT_VERSION = '1';
const FORMAT_VERSION_KEY = 'format-version';
const VALUE_NAMES = ['settings', 'entitlement', 'pin'] as const;

function openMainStore(
  { storage, clock }: StorageDevices,
  encryptionKey: string,
): KeyValueStore {
  const mainStore = storage.openStore(MAIN_STORE_ID, encryptionKey);
  const version = mainStore.getValue(FORMAT_VERSION_KEY);
  if (version === undefined) {
    // The store is new, or MMKV emptied it after a checksum failure.
    rebuildDayIndex(storage, mainStore, clock.getTime());
    mainStore.setValue(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (version !== FORMAT_VERSION) {
    throw new Error(
      `Expected format version ${FORMAT_VERSION}, found ${version}.`,
    );
  }
  return mainStore;
}

/** Throws if the main store is unreadable or has another format version. */
export function openDatabase(
  devices: StorageDevices,
  encryptionKey: string,
): Database {
  const mainStore = openMainStore(devices, encryptionKey);
  const recordStore = openRecordStore(
    devices.storage,
    mainStore,
    encryptionKey,
  );

  function readValue<Value>(name: string, isValid: TypeGuard<Value>) {
    const json = mainStore.getValue(name);
    return json === undefined ? undefined : parseStoredValue(json, isValid);
  }

  const values = {
    settings: readValue('settings', isSettings),
    entitlement: readValue('entitlement', isEntitlement),
    pin: readValue('pin', isStoredPin),
  };
  const savedValues = new Map(Object.entries(values));
  const storedKeys = mainStore.getKeys();

  function saveValues(newValues: MainValues): boolean {
    try {
      for (const name of VALUE_NAMES) {
        if (newValues[name] !== savedValues.get(name)) {
          mainStore.setValue(name, JSON.stringify(newValues[name]));
          savedValues.set(name, newValues[name]);
        }
      }
      return true;
    } catch {
      return false;
    }
  }

  return {
    loadedData: {
      values,
      unreadableValueNames: VALUE_NAMES.filter(
        name => storedKeys.includes(name) && values[name] === undefined,
      ),
      records: recordStore.loadedRecords,
    },

    saveData(newValues, records) {
      const areRecordsSaved = recordStore.saveRecords(records);
      const areValuesSaved = saveValues(newValues);
      return areRecordsSaved && areValuesSaved;
    },
  };
}
