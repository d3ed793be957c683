import type { CalendarDate } from '../../types';
import type { KeyValueStore, Storage } from './storage-port';

/**
 * The values of one UTC day. They normally occupy one store, called a segment.
 * MMKV leaves a deleted value in its file, so erasing copies the other values to
 * a second segment and then deletes the first.
 */
export interface DayStore {
  /** Opens the day's segments and returns the values of the readable ones. */
  loadValues(): Map<string, string>;
  hasUnreadableSegment(): boolean;
  hasSegment(): boolean;
  setValue(key: string, value: string): void;
  eraseValues(keys: string[]): void;
  eraseUnreadableSegments(): void;
}

// One segment in use, one to copy to, and one that may be unreadable.
const SEGMENT_SUFFIXES = ['a', 'b', 'c'];

export function getSegmentIds(day: CalendarDate): string[] {
  return SEGMENT_SUFFIXES.map(suffix => `records-${day}-${suffix}`);
}

function readEntries(segment: KeyValueStore): [string, string][] {
  return segment.getKeys().map(key => [key, segment.getValue(key) ?? '']);
}

export function createDayStore(
  storage: Storage,
  encryptionKey: string,
  day: CalendarDate,
): DayStore {
  const segmentIds = getSegmentIds(day);
  const openSegments = new Map<string, KeyValueStore>();
  const unreadableIds = new Set<string>();

  function createSegment(): KeyValueStore {
    const id = segmentIds.find(
      candidate =>
        !openSegments.has(candidate) && !unreadableIds.has(candidate),
    );
    if (id === undefined) {
      throw new Error(`No segment id is free for day ${day}.`);
    }
    const segment = storage.openStore(id, encryptionKey);
    openSegments.set(id, segment);
    return segment;
  }

  return {
    loadValues() {
      const values = new Map<string, string>();
      for (const id of segmentIds.filter(each => storage.hasStore(each))) {
        try {
          const segment = storage.openStore(id, encryptionKey);
          readEntries(segment).forEach(([key, value]) =>
            values.set(key, value),
          );
          openSegments.set(id, segment);
        } catch {
          unreadableIds.add(id);
        }
      }
      return values;
    },

    hasUnreadableSegment: () => unreadableIds.size > 0,

    hasSegment: () => segmentIds.some(id => storage.hasStore(id)),

    setValue(key, value) {
      if (openSegments.size === 0) {
        createSegment();
      }
      // An interrupted erase leaves two segments, which must not disagree.
      openSegments.forEach(segment => segment.setValue(key, value));
    },

    eraseValues(keys) {
      const erasedKeys = new Set(keys);
      const segments = [...openSegments.values()];
      const keptValues = new Map(
        segments.flatMap(readEntries).filter(([key]) => !erasedKeys.has(key)),
      );

      let target: KeyValueStore | undefined;
      if (keptValues.size > 0) {
        // A retry continues in the segment that the failed attempt created.
        target =
          segments.find(
            segment => !segment.getKeys().some(key => erasedKeys.has(key)),
          ) ?? createSegment();
        for (const [key, value] of keptValues) {
          target.setValue(key, value);
        }
      }

      for (const [id, segment] of openSegments) {
        if (segment !== target) {
          storage.deleteStore(id);
          openSegments.delete(id);
        }
      }
    },

    eraseUnreadableSegments() {
      for (const id of unreadableIds) {
        storage.deleteStore(id);
        unreadableIds.delete(id);
      }
    },
  };
}
