import type { SecretStore } from '../../src/storage/secret-store';

export function createTestSecrets(): SecretStore & { entries: Map<string, string> } {
  const entries = new Map<string, string>();
  return {
    entries,
    getSecret: async (key) => entries.get(key),
    setSecret: async (key, value) => void entries.set(key, value),
    deleteSecret: async (key) => void entries.delete(key),
    listKeys: async () => [...entries.keys()],
  };
}
