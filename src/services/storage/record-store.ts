import moment from 'moment';
import type { CalendarDate, Incident, Scan } from '../../types';
import { createDayStore, getSegmentIds, type DayStore } from './day-store';
import {
  getRecordChanges,
  SCAN_KEY_PREFIX,
  type RecordChange,
  type Records,
} from './record-changes';
import { getUtcDay, groupScansByDay } from './scan-days';
import type { KeyValueStore, Storage } from './storage-port';
import { isIncident, isScan, parseStoredValue } from './stored-values';

export interface RecordStore {
  loadedRecords: Records;
  /** Returns false if a write failed. The next call repeats that write. */
  saveRecords(records: Records): boolean;
}

type DayChanges = Map<string, RecordChange['record']>;

// `Storage` cannot list its stores, so the main store has a key for each day.
const DAY_KEY_PREFIX = 'day:';
const INDEX_REBUILD_DAY_COUNT = 5 * 365;

/** Finds the days on disk again after the main store has lost its contents. */
export function rebuildDayIndex(
  storage: Storage,
  mainStore: KeyValueStore,
  nowMs: number,
): void {
  const date = moment.utc(nowMs);
  for (let count = 0; count < INDEX_REBUILD_DAY_COUNT; count += 1) {
    const day = getUtcDay(date.toISOString());
    if (getSegmentIds(day).some(id => storage.hasStore(id))) {
      mainStore.setValue(DAY_KEY_PREFIX + day, day);
    }
    date.subtract(1, 'day');
  }
}

export function openRecordStore(
  storage: Storage,
  mainStore: KeyValueStore,
  encryptionKey: string,
): RecordStore {
  const dayStores = new Map<CalendarDate, DayStore>();
  const unreadableKeysByDay = new Map<CalendarDate, string[]>();
  const pendingChanges = new Map<CalendarDate, DayChanges>();
  let latestRecords = loadRecords();

  function loadRecords(): Records {
    const scans: Scan[] = [];
    const incidents: Incident[] = [];
    const days = mainStore
      .getKeys()
      .filter(key => key.startsWith(DAY_KEY_PREFIX))
      .map(key => key.slice(DAY_KEY_PREFIX.length));

    for (const day of days) {
      const dayStore = createDayStore(storage, encryptionKey, day);
      const unreadableKeys: string[] = [];
      dayStore.loadValues().forEach((json, key) => {
        const record = key.startsWith(SCAN_KEY_PREFIX)
          ? parseStoredValue(json, isScan)
          : parseStoredValue(json, isIncident);
        if (record === undefined) {
          unreadableKeys.push(key);
        } else if ('scannedAt' in record) {
          scans.push(record);
        } else {
          incidents.push(record);
        }
      });
      dayStores.set(day, dayStore);
      if (unreadableKeys.length > 0 || dayStore.hasUnreadableSegment()) {
        unreadableKeysByDay.set(day, unreadableKeys);
      }
    }

    return {
      scanDays: groupScansByDay(scans),
      incidents,
      unreadableDays: [...unreadableKeysByDay.keys()],
    };
  }

  function getPendingChanges(day: CalendarDate): DayChanges {
    const changes: DayChanges = pendingChanges.get(day) ?? new Map();
    pendingChanges.set(day, changes);
    return changes;
  }

  function queueChanges(records: Records): void {
    for (const change of getRecordChanges(latestRecords, records)) {
      getPendingChanges(change.day).set(change.key, change.record);
    }
    for (const [day, keys] of unreadableKeysByDay) {
      if (!records.unreadableDays.includes(day)) {
        const changes = getPendingChanges(day);
        keys.forEach(key => changes.set(key, null));
        unreadableKeysByDay.delete(day);
      }
    }
    latestRecords = records;
  }

  // A day enters the index before its first segment exists and leaves it after
  // its last one is deleted, so a kill never leaves a segment unlisted.
  function addDay(day: CalendarDate): DayStore {
    mainStore.setValue(DAY_KEY_PREFIX + day, day);
    const dayStore = createDayStore(storage, encryptionKey, day);
    dayStores.set(day, dayStore);
    return dayStore;
  }

  function writeDay(day: CalendarDate, changes: DayChanges): void {
    const dayStore = dayStores.get(day) ?? addDay(day);
    if (!unreadableKeysByDay.has(day)) {
      dayStore.eraseUnreadableSegments();
    }
    const erasedKeys: string[] = [];
    for (const [key, record] of changes) {
      if (record === null) {
        erasedKeys.push(key);
      } else {
        dayStore.setValue(key, JSON.stringify(record));
        changes.delete(key);
      }
    }
    if (erasedKeys.length > 0) {
      dayStore.eraseValues(erasedKeys);
    }
    if (!dayStore.hasSegment()) {
      mainStore.deleteValue(DAY_KEY_PREFIX + day);
      dayStores.delete(day);
    }
  }

  return {
    loadedRecords: latestRecords,

    saveRecords(records) {
      queueChanges(records);
      for (const [day, changes] of pendingChanges) {
        try {
          writeDay(day, changes);
          pendingChanges.delete(day);
        } catch {
          // The day stays pending. Erasing another day may free the space for it.
        }
      }
      return pendingChanges.size === 0;
    },
  };
}
