import {
  createMMKV,
  deleteMMKV,
  existsMMKV,
  type MMKV,
} from 'react-native-mmkv';
import type { KeyValueStore, Storage } from '../services';

// MMKV pads or truncates any other key, and stores plain text for an empty one.
const AES_256_KEY_PATTERN = /^[ -~]{32}$/;

function createKeyValueStore(getInstance: () => MMKV): KeyValueStore {
  return {
    getKeys: () => getInstance().getAllKeys(),

    getValue: key => getInstance().getString(key),

    setValue(key, value) {
      const instance = getInstance();
      // An instance created on a full disk has no mapped file, and fails every
      // write until `trim` makes it map the file again.
      if (instance.byteSize === 0) {
        instance.trim();
      }
      instance.set(key, value);
    },

    deleteValue(key) {
      const instance = getInstance();
      // `remove` returns false both for an absent key and for a failed write.
      if (instance.contains(key) && !instance.remove(key)) {
        throw new Error(`Failed to delete key '${key}'.`);
      }
    },
  };
}

/**
 * Stores live in MMKV's default directory, which AppDelegate.swift and
 * data_extraction_rules.xml exclude from backups.
 */
export function createPhoneStorage(): Storage {
  const openInstances = new Map<string, MMKV>();

  // `deleteMMKV` frees the native instance, so a later call on it would crash.
  function getOpenInstance(storeId: string): MMKV {
    const instance = openInstances.get(storeId);
    if (instance === undefined) {
      throw new Error(`Store '${storeId}' is not open.`);
    }
    return instance;
  }

  return {
    hasStore: existsMMKV,

    openStore(storeId, encryptionKey) {
      if (!AES_256_KEY_PATTERN.test(encryptionKey)) {
        throw new Error('encryptionKey must be 32 printable ASCII characters.');
      }
      const instance = createMMKV({
        id: storeId,
        encryptionKey,
        encryptionType: 'AES-256',
        // The default discards every value after a checksum failure.
        recoveryStrategy: 'recover-on-error',
      });
      openInstances.set(storeId, instance);
      return createKeyValueStore(() => getOpenInstance(storeId));
    },

    deleteStore(storeId) {
      openInstances.delete(storeId);
      // `deleteMMKV` returns true even if it cannot delete the files.
      deleteMMKV(storeId);
      if (existsMMKV(storeId)) {
        throw new Error(`Failed to delete store '${storeId}'.`);
      }
    },
  };
}
