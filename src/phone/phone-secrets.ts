import 'react-native-get-random-values';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { sha256 } from 'react-native-sha256';
import type { Secrets } from '../services';

// The global that react-native-get-random-values installs.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

export function createPhoneSecrets(): Secrets {
  return {
    async getSecret(name) {
      const item = await getGenericPassword({ service: name });
      return item ? item.password : null;
    },

    async setSecret(name, value) {
      const item = await setGenericPassword(name, value, {
        service: name,
        // Not WHEN_UNLOCKED: the screen can lock while the app is launching.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!item) {
        throw new Error(`The keychain did not store secret '${name}'.`);
      }
    },

    async deleteSecret(name) {
      await resetGenericPassword({ service: name });
    },

    getRandomBytes: byteCount =>
      crypto.getRandomValues(new Uint8Array(byteCount)),

    hashSha256: sha256,
  };
}
