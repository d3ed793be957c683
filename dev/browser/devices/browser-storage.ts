import type { Storage } from '../../../src/services/storage/storage-port';

/** The key of the empty item that marks the store as existing. */
function getStoreKey(storeId: string): string {
  return `store/${storeId}`;
}

function getItemKey(storeId: string, key: string): string {
  return `${getStoreKey(storeId)}/${key}`;
}

function getKeys(storeId: string): string[] {
  const prefix = getItemKey(storeId, '');
  return Object.keys(localStorage)
    .filter(itemKey => itemKey.startsWith(prefix))
    .map(itemKey => itemKey.slice(prefix.length));
}

function hasStore(storeId: string): boolean {
  return localStorage.getItem(getStoreKey(storeId)) !== null;
}

function deleteStore(storeId: string): void {
  for (const key of getKeys(storeId)) {
    localStorage.removeItem(getItemKey(storeId, key));
  }
  localStorage.removeItem(getStoreKey(storeId));
}

/** Stores values in `localStorage` without encryption, so that they can be inspected. */
export function createBrowserStorage(isDiskFull: () => boolean): Storage {
  function writeItem(itemKey: string, value: string): void {
    if (isDiskFull()) {
      throw new Error(`Cannot write ${itemKey}: no space left on device.`);
    }
    localStorage.setItem(itemKey, value);
  }

  return {
    hasStore,
    deleteStore,
    openStore(storeId) {
      if (!hasStore(storeId)) {
        writeItem(getStoreKey(storeId), '');
      }
      return {
        getKeys: () => getKeys(storeId),
        getValue: key =>
          localStorage.getItem(getItemKey(storeId, key)) ?? undefined,
        setValue: (key, value) => writeItem(getItemKey(storeId, key), value),
        deleteValue: key => localStorage.removeItem(getItemKey(storeId, key)),
      };
    },
  };
}
