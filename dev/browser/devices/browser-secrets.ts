import type { Secrets } from '../../../src/services/secrets/secrets-port';

const KEY_PREFIX = 'secret/';

export const browserSecrets: Secrets = {
  getSecret: async name => localStorage.getItem(KEY_PREFIX + name),
  setSecret: async (name, value) =>
    localStorage.setItem(KEY_PREFIX + name, value),
  deleteSecret: async name => localStorage.removeItem(KEY_PREFIX + name),
  getRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  async hashSha256(text) {
    const bytes = new TextEncoder().encode(text);
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
    return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },
};
