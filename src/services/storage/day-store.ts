import type { CalendarDate } from '../../types';
import { getSegmentIds, type DayIndex } from './day-index';
import type { KeyValueStore, Storage } from './storage-port';

export interface StorageContext {
  storage: Storage;
  mainStore: KeyValueStore;
  dayIndex: DayIndex;
  encryptionKey: string;
}

/**
 * The values of one UTC day. They normally occupy one store, called a segment.
 * A method that throws or is interrupted loses no value and can be called again.
 */
export interface DayStore {
  /** Opens the day's segments and returns the values of the readable ones. */
  loadValues(): Map<string, string>;
  hasUnreadableSegment(): boolean;
  setValue(key: string, value: string): void;
  /**
   * MMKV leaves a deleted value in its file, so this copies the other values to a
   * new segment and then deletes the old one.
   */
  eraseValues(keys: string[]): void;
  eraseUnreadableSegments(): void;
  /** Removes the day from the index if it has no segment. */
  pruneIndex(): void;
}

interface Segment {
  id: string;
  store: KeyValueStore;
}

type Entry = [key: string, value: string];

// Holds the id of a segment while it is being filled, so that the next load can
// tell an unfinished segment from a damaged one.
const NEW_SEGMENT_KEY = 'new-segment';

function readEntries(
  store: KeyValueStore,
  excludedKeys: string[] = [],
): Entry[] {
  const excludedKeySet = new Set(excludedKeys);
  return store
    .getKeys()
    .filter(key => !excludedKeySet.has(key))
    .map(key => [key, store.getValue(key) ?? '']);
}

function writeEntries(store: KeyValueStore, entries: Entry[]): void {
  entries.forEach(([key, value]) => store.setValue(key, value));
}

export function createDayStore(
  { storage, mainStore, dayIndex, encryptionKey }: StorageContext,
  day: CalendarDate,
): DayStore {
  const segments: Segment[] = [];
  const unreadableIds = new Set<string>();

  function getExistingIds(): string[] {
    return getSegmentIds(day).filter(id => storage.hasStore(id));
  }

  function createEmptyStore(id: string): KeyValueStore {
    const store = storage.openStore(id, encryptionKey);
    if (store.getKeys().length === 0) {
      return store;
    }
    // A kill inside `deleteStore` can leave MMKV's checksum file, with which a new
    // store of the same id decodes to invalid keys.
    storage.deleteStore(id);
    return storage.openStore(id, encryptionKey);
  }

  function createSegment(entries: Entry[]): void {
    const id = getSegmentIds(day).find(other => !storage.hasStore(other));
    if (id === undefined) {
      throw new Error(`No segment id is free for day ${day}.`);
    }
    dayIndex.addDay(day);
    mainStore.setValue(NEW_SEGMENT_KEY, id);
    const segment = { id, store: createEmptyStore(id) };
    segments.push(segment);
    try {
      writeEntries(segment.store, entries);
      mainStore.deleteValue(NEW_SEGMENT_KEY);
    } catch (error) {
      deleteSegment(segment);
      throw error;
    }
  }

  function deleteSegment(segment: Segment): void {
    storage.deleteStore(segment.id);
    segments.splice(segments.indexOf(segment), 1);
  }

  /** Leaves at most one readable segment. An interrupted erase leaves two. */
  function mergeSegments(): Segment | undefined {
    const [target, ...sources] = segments;
    for (const source of sources) {
      const missingEntries = readEntries(source.store, target.store.getKeys());
      writeEntries(target.store, missingEntries);
      deleteSegment(source);
    }
    return target;
  }

  function hasValues(id: string): boolean {
    return storage.openStore(id, encryptionKey).getKeys().length > 0;
  }

  /** True for a segment that a kill left empty, or as a partial copy of another. */
  function isAbandoned(id: string): boolean {
    return (
      mainStore.getValue(NEW_SEGMENT_KEY) === id &&
      (!hasValues(id) ||
        getExistingIds().some(other => other !== id && hasValues(other)))
    );
  }

  function loadSegment(id: string): Entry[] {
    try {
      if (isAbandoned(id)) {
        storage.deleteStore(id);
        return [];
      }
      const store = storage.openStore(id, encryptionKey);
      const entries = readEntries(store);
      if (entries.length > 0) {
        segments.push({ id, store });
      } else {
        // MMKV reports a damaged or inaccessible file as an empty store.
        unreadableIds.add(id);
      }
      return entries;
    } catch {
      unreadableIds.add(id);
      return [];
    }
  }

  return {
    loadValues: () => new Map(getExistingIds().flatMap(loadSegment)),

    hasUnreadableSegment: () => unreadableIds.size > 0,

    setValue(key, value) {
      const segment = mergeSegments();
      if (segment === undefined) {
        createSegment([[key, value]]);
      } else {
        segment.store.setValue(key, value);
      }
    },

    eraseValues(keys) {
      const segment = mergeSegments();
      if (segment === undefined) {
        return;
      }
      const keptEntries = readEntries(segment.store, keys);
      if (keptEntries.length > 0) {
        createSegment(keptEntries);
      }
      deleteSegment(segment);
    },

    eraseUnreadableSegments() {
      for (const id of unreadableIds) {
        storage.deleteStore(id);
        unreadableIds.delete(id);
      }
    },

    pruneIndex() {
      if (segments.length === 0 && getExistingIds().length === 0) {
        dayIndex.removeDay(day);
      }
    },
  };
}
