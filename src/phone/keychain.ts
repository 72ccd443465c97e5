import type * as Keychain from 'react-native-keychain';
import type { SecretStore } from '../lib/storage/secret-vault';

/** Separates the app's secrets from the entries that its libraries keep in the same keychain. */
const SERVICE_PREFIX = 'secret.';

export function createKeychain(keychain: typeof Keychain): SecretStore {
  return {
    getSecret: async (key) => {
      const credentials = await keychain.getGenericPassword({ service: SERVICE_PREFIX + key });
      return credentials ? credentials.password : undefined;
    },
    setSecret: async (key, value) => {
      const result = await keychain.setGenericPassword(key, value, {
        service: SERVICE_PREFIX + key,
        // Overlays reload and the panel checks its PIN while the screen is locked.
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`The keychain did not store the secret with key "${key}"`);
    },
    deleteSecret: async (key) => {
      await keychain.resetGenericPassword({ service: SERVICE_PREFIX + key });
    },
    listKeys: async () => {
      const services = await keychain.getAllGenericPasswordServices();
      return services
        .filter((service) => service.startsWith(SERVICE_PREFIX))
        .map((service) => service.slice(SERVICE_PREFIX.length));
    },
  };
}
