import { generateRandomKey } from './random-key';
import type { Secrets } from './secrets-port';

export interface DocumentHasher {
  /** Reads the per-install key from the keychain, or creates it there. */
  loadHashKey(): Promise<void>;
  /** Resolves to null without a `documentNumber` or a key. Never rejects. */
  hashDocumentNumber(
    issuer: string | null,
    documentNumber: string | null,
  ): Promise<string | null>;
}

export function createDocumentHasher(secrets: Secrets): DocumentHasher {
  let hashKey: string | null = null;

  return {
    async loadHashKey() {
      hashKey = await secrets.getSecret('document-hash-key');
      if (hashKey === null) {
        const newKey = generateRandomKey(secrets);
        await secrets.setSecret('document-hash-key', newKey);
        hashKey = newKey;
      }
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
        // The hash only feeds the repeat notice; the verdict must still show.
        return null;
      }
    },
  };
}
