import { generateRandomKey } from '../secrets/random-key';
import type { Secrets } from '../secrets/secrets-port';
import { hasMainStore } from './main-store';
import type { Storage } from './storage-port';

const FINGERPRINT_LENGTH = 16;

/** The id of the store whose existence marks `key` as this install's key. */
async function getKeyMarkerId(secrets: Secrets, key: string): Promise<string> {
  const digest = await secrets.hashSha256(key);
  return `key-${digest.slice(0, FINGERPRINT_LENGTH)}`;
}

async function createEncryptionKey(
  storage: Storage,
  secrets: Secrets,
): Promise<string> {
  // Keychain items can outlive an uninstall on iOS.
  await secrets.deleteSecret('pin-hash');
  await secrets.deleteSecret('document-hash-key');

  const key = generateRandomKey(secrets);
  await secrets.setSecret('storage-key', key);
  storage.openStore(await getKeyMarkerId(secrets, key), key);
  return key;
}

/**
 * Resolves to the key that the stores were written with, or to a new key on a
 * fresh install. MMKV discards the contents of a store opened with another key,
 * so the key is verified by its marker, without opening any store.
 */
export async function loadEncryptionKey(
  storage: Storage,
  secrets: Secrets,
): Promise<string> {
  const key = await secrets.getSecret('storage-key');
  if (key !== null && storage.hasStore(await getKeyMarkerId(secrets, key))) {
    return key;
  }
  if (hasMainStore(storage)) {
    throw new Error("'storage-key' is absent or does not match the stores.");
  }
  return createEncryptionKey(storage, secrets);
}
