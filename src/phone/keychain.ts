import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  STORAGE_TYPE,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretStore } from '../lib/storage/secret-vault';

/** Separates the app's secrets from the entries that its libraries keep in the same keychain. */
const SERVICE_PREFIX = 'secret.';

export const keychain: SecretStore = {
  getSecret: async (key) => {
    const credentials = await getGenericPassword({ service: SERVICE_PREFIX + key });
    return credentials ? credentials.password : undefined;
  },
  setSecret: async (key, value) => {
    const result = await setGenericPassword(key, value, {
      service: SERVICE_PREFIX + key,
      // Overlays reload and the panel checks its PIN while the screen is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store the secret with key "${key}"`);
  },
  deleteSecret: async (key) => {
    await resetGenericPassword({ service: SERVICE_PREFIX + key });
  },
  listKeys: async () => {
    const services = await getAllGenericPasswordServices();
    return services
      .filter((service) => service.startsWith(SERVICE_PREFIX))
      .map((service) => service.slice(SERVICE_PREFIX.length));
  },
};
