import type { SecretStore } from '../../src/lib/storage/secret-vault';

export function createTestSecrets() {
  const entries = new Map<string, string>();
  let isLocked = false;

  function accessEntries() {
    if (isLocked) throw new Error('User interaction is not allowed.');
    return entries;
  }

  const store: SecretStore = {
    getSecret: async (key) => accessEntries().get(key),
    setSecret: async (key, value) => void accessEntries().set(key, value),
    deleteSecret: async (key) => void accessEntries().delete(key),
    listKeys: async () => [...accessEntries().keys()],
  };
  return {
    ...store,
    entries,
    /** While locked, every call rejects, as on an iPhone before its first unlock. */
    setLocked: (value: boolean) => {
      isLocked = value;
    },
  };
}
