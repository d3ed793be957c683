import { RETENTION_DAYS_RANGE } from '../../constants';
import type { CalendarDate } from '../../types';
import { toIsoDateTime } from '../clock/local-time';
import { getUtcDay } from './scan-days';
import type { KeyValueStore, Storage } from './storage-port';
import { isDayList, parseStoredValue } from './validators';

/** `Storage` cannot list its stores, so the main store lists the days on disk. */
export interface DayIndex {
  getDays(): CalendarDate[];
  addDay(day: CalendarDate): void;
  removeDay(day: CalendarDate): void;
}

const DAYS_KEY = 'days';
// One segment in use, one to copy to, and one that may be unreadable.
const SEGMENT_SUFFIXES = ['a', 'b', 'c'];
const MAX_GAP_DAYS = RETENTION_DAYS_RANGE.max;
const DAY_MS = 24 * 60 * 60 * 1000;

/** The ids of the stores that may hold the records of `day`. */
export function getSegmentIds(day: CalendarDate): string[] {
  return SEGMENT_SUFFIXES.map(suffix => `records-${day}-${suffix}`);
}

/** Probes back from `nowMs`, up to an indexed day or `MAX_GAP_DAYS` without a store. */
function findUnindexedDays(
  storage: Storage,
  indexedDays: CalendarDate[],
  nowMs: number,
): CalendarDate[] {
  const unindexedDays: CalendarDate[] = [];
  let gapDays = 0;
  for (let timeMs = nowMs; gapDays <= MAX_GAP_DAYS; timeMs -= DAY_MS) {
    const day = getUtcDay(toIsoDateTime(timeMs));
    if (indexedDays.includes(day)) {
      break;
    }
    if (getSegmentIds(day).some(id => storage.hasStore(id))) {
      unindexedDays.push(day);
      gapDays = 0;
    } else {
      gapDays += 1;
    }
  }
  return unindexedDays;
}

export function loadDayIndex(
  storage: Storage,
  mainStore: KeyValueStore,
  nowMs: number,
): DayIndex {
  // A damaged MMKV file can lose the list or fall back to an earlier one.
  const storedDays =
    parseStoredValue(mainStore.getValue(DAYS_KEY) ?? '', isDayList) ?? [];
  let days = [...storedDays, ...findUnindexedDays(storage, storedDays, nowMs)];

  function saveDays(newDays: CalendarDate[]): void {
    const json = JSON.stringify(newDays);
    if (json !== mainStore.getValue(DAYS_KEY)) {
      mainStore.setValue(DAYS_KEY, json);
    }
    days = newDays;
  }

  return {
    getDays: () => days,
    addDay: day => saveDays(days.includes(day) ? days : [...days, day]),
    removeDay: day => saveDays(days.filter(other => other !== day)),
  };
}
