/** The generic passwords of react-native-keychain, which keeps one entry for each service. */
export function createTestKeychain() {
  const entries = new Map();
  return {
    entries,
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    setGenericPassword: async (username, password, options) => {
      if (!username || !password) throw new Error('username and password must not be empty');
      entries.set(options.service, { username, password, ...options });
      return { service: options.service, storage: options.storage };
    },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    resetGenericPassword: async ({ service }) => {
      entries.delete(service);
      return true;
    },
    getAllGenericPasswordServices: async () => [...entries.keys()],
  };
}
