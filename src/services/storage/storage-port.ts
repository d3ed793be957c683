/** One key-value file. Every method throws on failure. */
export interface KeyValueStore {
  getKeys(): string[];
  getValue(key: string): string | undefined;
  setValue(key: string, value: string): void;
  deleteValue(key: string): void;
}

export interface Storage {
  hasStore(storeId: string): boolean;
  /** Creates the store if it does not exist. */
  openStore(storeId: string, encryptionKey: string): KeyValueStore;
  /** Deletes the store's files. */
  deleteStore(storeId: string): void;
}
