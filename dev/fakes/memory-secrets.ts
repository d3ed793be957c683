import type {
  SecretName,
  Secrets,
} from '../../src/services/secrets/secrets-port';

export type SecretContents = Partial<Record<SecretName, string>>;

interface SecretFaults {
  /** Keychain calls reject. */
  isUnavailable: boolean;
  /** Keychain calls take this long. */
  delayMs: number;
}

export interface MemorySecrets extends Secrets {
  faults: SecretFaults;
  dumpContents(): SecretContents;
}

const DIGEST_WORD_COUNT = 8;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/**
 * Eight FNV-1a words in the format of a SHA-256 digest. Not cryptographic. Web
 * Crypto resolves from a thread pool, which fake timers cannot advance.
 */
function computeFakeDigest(text: string): string {
  /* eslint-disable no-bitwise */
  let digest = '';
  let word = FNV_OFFSET_BASIS;
  for (let count = 0; count < DIGEST_WORD_COUNT; count += 1) {
    for (let index = 0; index < text.length; index += 1) {
      word = Math.imul(word ^ text.charCodeAt(index), FNV_PRIME) >>> 0;
    }
    digest += word.toString(16).padStart(8, '0');
  }
  return digest;
  /* eslint-enable no-bitwise */
}

export function createMemorySecrets(
  initialContents: SecretContents = {},
): MemorySecrets {
  const contents = { ...initialContents };
  const faults: SecretFaults = { isUnavailable: false, delayMs: 0 };

  async function applyFaults(): Promise<void> {
    if (faults.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, faults.delayMs));
    }
    if (faults.isUnavailable) {
      throw new Error('Injected fault: isUnavailable is true.');
    }
  }

  return {
    faults,
    async getSecret(name) {
      await applyFaults();
      return contents[name] ?? null;
    },
    async setSecret(name, value) {
      await applyFaults();
      contents[name] = value;
    },
    async deleteSecret(name) {
      await applyFaults();
      delete contents[name];
    },
    getRandomBytes: byteCount =>
      crypto.getRandomValues(new Uint8Array(byteCount)),
    hashSha256: async text => computeFakeDigest(text),
    dumpContents: () => ({ ...contents }),
  };
}
