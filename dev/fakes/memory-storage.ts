import type {
  KeyValueStore,
  Storage,
} from '../../src/services/storage/storage-port';

/** Values by key, by store id. */
export type StorageContents = Record<string, Record<string, string>>;

interface StorageFaults {
  /** Creating a store and changing a value throw. Deleting a store works. */
  isDiskFull: boolean;
  /** Opening any store throws. */
  isUnreadable: boolean;
  /** Opening one of these stores throws while it exists. */
  unreadableStoreIds: string[];
  /** Simulates a kill: after this many more writes, every write throws. */
  remainingWriteCount: number;
}

export interface MemoryStorage extends Storage {
  faults: StorageFaults;
  dumpContents(): StorageContents;
  /** All text in the files, including overwritten and deleted values. */
  dumpFileText(): string;
}

interface MemoryFile {
  /** Null until a preloaded file is first opened. */
  encryptionKey: string | null;
  values: Map<string, string>;
  staleValues: string[];
}

/**
 * Like MMKV, it keeps replaced values in a file until the store is deleted, and
 * discards the values of a store that is opened with another key.
 */
export function createMemoryStorage(
  initialContents: StorageContents = {},
): MemoryStorage {
  const files = new Map<string, MemoryFile>();
  const faults: StorageFaults = {
    isDiskFull: false,
    isUnreadable: false,
    unreadableStoreIds: [],
    remainingWriteCount: Infinity,
  };

  function createFile(storeId: string, values: Record<string, string>) {
    const file: MemoryFile = {
      encryptionKey: null,
      values: new Map(Object.entries(values)),
      staleValues: [],
    };
    files.set(storeId, file);
    return file;
  }

  function countWrite(): void {
    if (faults.remainingWriteCount <= 0) {
      throw new Error('Injected fault: remainingWriteCount is 0.');
    }
    faults.remainingWriteCount -= 1;
  }

  function allocateSpace(): void {
    if (faults.isDiskFull) {
      throw new Error('Injected fault: isDiskFull is true.');
    }
    countWrite();
  }

  function createHandle(storeId: string, file: MemoryFile): KeyValueStore {
    function getValues() {
      if (files.get(storeId) !== file) {
        throw new Error(`Store '${storeId}' was used after its deletion.`);
      }
      return file.values;
    }

    function retainStaleValue(key: string): void {
      const value = getValues().get(key);
      if (value !== undefined) {
        file.staleValues.push(key, value);
      }
    }

    return {
      getKeys: () => [...getValues().keys()],
      getValue: key => getValues().get(key),
      setValue(key, value) {
        allocateSpace();
        retainStaleValue(key);
        getValues().set(key, value);
      },
      deleteValue(key) {
        allocateSpace();
        retainStaleValue(key);
        getValues().delete(key);
      },
    };
  }

  for (const [storeId, values] of Object.entries(initialContents)) {
    createFile(storeId, values);
  }

  return {
    faults,

    hasStore: storeId => files.has(storeId),

    openStore(storeId, encryptionKey) {
      let file = files.get(storeId);
      if (
        faults.isUnreadable ||
        (file && faults.unreadableStoreIds.includes(storeId))
      ) {
        throw new Error(`Injected fault: store '${storeId}' is unreadable.`);
      }
      if (file === undefined) {
        allocateSpace();
        file = createFile(storeId, {});
      }
      if (file.encryptionKey !== null && file.encryptionKey !== encryptionKey) {
        file.values.clear();
      }
      file.encryptionKey = encryptionKey;
      return createHandle(storeId, file);
    },

    deleteStore(storeId) {
      countWrite();
      files.delete(storeId);
    },

    dumpContents: () =>
      Object.fromEntries(
        [...files].map(([id, file]) => [id, Object.fromEntries(file.values)]),
      ),

    dumpFileText: () =>
      [...files]
        .flatMap(([id, file]) => [id, ...file.values, ...file.staleValues])
        .join('\n'),
  };
}
