export type SecretName = 'storage-key' | 'document-hash-key' | 'pin-hash';

/** The keychain and cryptographic primitives. */
export interface Secrets {
  /** Resolves to null if `name` is absent. Rejects if the keychain is unavailable. */
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
  /** Resolves to the lower-case hexadecimal digest of `text` as UTF-8. */
  hashSha256(text: string): Promise<string>;
}
