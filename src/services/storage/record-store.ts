import type { CalendarDate, Incident, Scan } from '../../types';
import {
  createDayStore,
  type DayStore,
  type StorageContext,
} from './day-store';
import {
  getRecordChanges,
  SCAN_KEY_PREFIX,
  type RecordChange,
  type Records,
} from './record-changes';
import { groupScansByDay } from './scan-days';
import { isIncident, isScan, parseStoredValue } from './validators';

interface RecordStore {
  /** Must be called once, before `saveRecords`. */
  loadRecords(): Records;
  /** Writes what changed. Returns false if a write failed; the next call repeats it. */
  saveRecords(records: Records): boolean;
}

type RecordsByKey = Map<string, RecordChange['record']>;

export function createRecordStore(context: StorageContext): RecordStore {
  const dayStores = new Map<CalendarDate, DayStore>();
  const unreadableKeysByDay = new Map<CalendarDate, string[]>();
  const pendingChanges = new Map<CalendarDate, RecordsByKey>();
  let previousRecords: Records = {
    scanDays: [],
    incidents: [],
    unreadableDays: [],
  };

  function getDayStore(day: CalendarDate): DayStore {
    const dayStore = dayStores.get(day) ?? createDayStore(context, day);
    dayStores.set(day, dayStore);
    return dayStore;
  }

  function getPendingChanges(day: CalendarDate): RecordsByKey {
    const changes: RecordsByKey = pendingChanges.get(day) ?? new Map();
    pendingChanges.set(day, changes);
    return changes;
  }

  function loadRecords(): Records {
    const scans: Scan[] = [];
    const incidents: Incident[] = [];

    for (const day of context.dayIndex.getDays()) {
      const dayStore = getDayStore(day);
      const values = dayStore.loadValues();
      const unreadableKeys: string[] = [];
      values.forEach((json, key) => {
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
      if (unreadableKeys.length > 0 || dayStore.hasUnreadableSegment()) {
        unreadableKeysByDay.set(day, unreadableKeys);
      } else if (values.size === 0) {
        // A kill left the day in the index. The first save removes it.
        pendingChanges.set(day, new Map());
      }
    }

    previousRecords = {
      scanDays: groupScansByDay(scans),
      incidents,
      unreadableDays: [...unreadableKeysByDay.keys()],
    };
    return previousRecords;
  }

  function queueChanges(records: Records): void {
    for (const change of getRecordChanges(previousRecords, records)) {
      getPendingChanges(change.day).set(change.key, change.record);
    }
    for (const [day, keys] of unreadableKeysByDay) {
      if (!records.unreadableDays.includes(day)) {
        const changes = getPendingChanges(day);
        keys.forEach(key => changes.set(key, null));
        unreadableKeysByDay.delete(day);
      }
    }
    previousRecords = records;
  }

  function writeDay(day: CalendarDate, changes: RecordsByKey): void {
    const dayStore = getDayStore(day);
    if (!unreadableKeysByDay.has(day)) {
      dayStore.eraseUnreadableSegments();
    }
    for (const [key, record] of changes) {
      if (record !== null) {
        dayStore.setValue(key, JSON.stringify(record));
        changes.delete(key);
      }
    }
    // Only deletions remain in `changes`.
    if (changes.size > 0) {
      dayStore.eraseValues([...changes.keys()]);
    }
    dayStore.pruneIndex();
  }

  return {
    loadRecords,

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
