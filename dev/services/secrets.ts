import type { SecretStore } from '../../src/lib/storage/secret-vault';

const KEY_PREFIX = 'secret:';

/** A browser has no keychain, so these are stored unencrypted in its profile. */
export const secrets: SecretStore = {
  getSecret: async (key) => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
  setSecret: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteSecret: async (key) => localStorage.removeItem(KEY_PREFIX + key),
  listKeys: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
};
