import { generateRandomKey } from '../secrets/random-key';
import type { Secrets } from '../secrets/secrets-port';

const SALT_SEPARATOR = ':';

async function hashPin(
  secrets: Secrets,
  salt: string,
  pin: string,
): Promise<string> {
  return salt + SALT_SEPARATOR + (await secrets.hashSha256(salt + pin));
}

/** Rejects if the keychain is unavailable. */
export async function storePinHash(
  secrets: Secrets,
  pin: string,
): Promise<void> {
  const salt = generateRandomKey(secrets);
  await secrets.setSecret('pin-hash', await hashPin(secrets, salt, pin));
}

/** Never rejects. `absent` means that the keychain responded and holds no hash. */
export async function comparePinHash(
  secrets: Secrets,
  pin: string,
): Promise<'match' | 'mismatch' | 'absent' | 'unavailable'> {
  try {
    const storedHash = await secrets.getSecret('pin-hash');
    if (storedHash === null) {
      return 'absent';
    }
    const [salt] = storedHash.split(SALT_SEPARATOR);
    const enteredHash = await hashPin(secrets, salt, pin);
    return enteredHash === storedHash ? 'match' : 'mismatch';
  } catch {
    return 'unavailable';
  }
}
