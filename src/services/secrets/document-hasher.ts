import { generateRandomKey } from './random-key';
import type { Secrets } from './secrets-port';

export interface DocumentHasher {
  /** Reads the per-install key from the keychain, or creates it there. Never rejects. */
  loadHashKey(): Promise<void>;
  /** Resolves to null without a `documentNumber` or a key. Never rejects. */
  hashDocumentNumber(
    issuer: string | null,
    documentNumber: string | null,
  ): Promise<string | null>;
}

async function getOrCreateHashKey(secrets: Secrets): Promise<string> {
  const storedKey = await secrets.getSecret('document-hash-key');
  if (storedKey !== null) {
    return storedKey;
  }
  const newKey = generateRandomKey(secrets);
  await secrets.setSecret('document-hash-key', newKey);
  return newKey;
}

/** Hashes only serve the repeat notice, so a failure here must not block a verdict. */
export function createDocumentHasher(secrets: Secrets): DocumentHasher {
  let hashKey: string | null = null;

  return {
    async loadHashKey() {
      hashKey = await getOrCreateHashKey(secrets).catch(() => null);
    },

    async hashDocumentNumber(issuer, documentNumber) {
      if (hashKey === null || !documentNumber) {
        return null;
      }
      try {
        return await secrets.hashSha256(
          JSON.stringify([hashKey, issuer, documentNumber]),
        );
      } catch {
        return null;
      }
    },
  };
}
