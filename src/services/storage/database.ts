import { loadDayIndex } from './day-index';
import { openMainStore } from './main-store';
import type { Records } from './record-changes';
import { createRecordStore } from './record-store';
import type { Storage } from './storage-port';
import {
  createValueStore,
  type LoadedValues,
  type MainValues,
} from './value-store';

export interface LoadedData extends LoadedValues {
  records: Records;
}

export interface Database {
  /** Must be called once, before `saveData`. Throws if the main store is unreadable. */
  loadData(): LoadedData;
  /** Writes what changed. Returns false if a write failed; the next call repeats it. */
  saveData(values: MainValues, records: Records): boolean;
}

/** Throws if the main store cannot be opened or has a newer format version. */
export function openDatabase(
  storage: Storage,
  encryptionKey: string,
  nowMs: number,
): Database {
  const mainStore = openMainStore(storage, encryptionKey);
  const dayIndex = loadDayIndex(storage, mainStore, nowMs);
  const valueStore = createValueStore(mainStore);
  const recordStore = createRecordStore({
    storage,
    mainStore,
    dayIndex,
    encryptionKey,
  });

  return {
    loadData: () => ({
      ...valueStore.loadValues(),
      records: recordStore.loadRecords(),
    }),

    saveData(values, records) {
      const areValuesSaved = valueStore.saveValues(values);
      const areRecordsSaved = recordStore.saveRecords(records);
      return areValuesSaved && areRecordsSaved;
    },
  };
}
