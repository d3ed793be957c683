import type { Secrets } from './secrets-port';

// MMKV reads an AES-256 key as a string of at most 32 UTF-8 bytes.
const KEY_LENGTH = 32;
// 64 divides 256, so every character is equally likely.
const KEY_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/** Returns 32 ASCII characters with 192 bits of entropy. */
export function generateRandomKey(secrets: Secrets): string {
  return Array.from(
    secrets.getRandomBytes(KEY_LENGTH),
    byte => KEY_ALPHABET[byte % KEY_ALPHABET.length],
  ).join('');
}
