import { createSerialQueue } from '../../../lib/state/serial-queue';
import { createStore, type ReadonlyStore } from '../../../lib/state/store';
import type { RetryQueue } from '../../../lib/storage/retry-queue';
import type { SecretStore } from '../../../lib/storage/secret-vault';

/** A keychain entry that no row refers to. Undefined if there is none, and until a locked keychain can be read. */
export interface StoredSecret extends ReadonlyStore<string | undefined> {
  /** Each method rejects if the keychain fails, and the previous value stays in force. */
  saveSecret(value: string): Promise<void>;
  saveSecretIfAbsent(value: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface SecretDependencies {
  secrets: SecretStore;
  keychainReads: RetryQueue;
}

export async function loadStoredSecret(
  { secrets, keychainReads }: SecretDependencies,
  key: string,
): Promise<StoredSecret> {
  const store = createStore<string | undefined>(() => undefined);
  const runSerially = createSerialQueue();

  async function readSecret(): Promise<void> {
    store.setState(await secrets.getSecret(key));
  }

  async function writeSecret(value: string | undefined): Promise<void> {
    await (value === undefined ? secrets.deleteSecret(key) : secrets.setSecret(key, value));
    store.setState(value);
  }

  await keychainReads.runTask(key, () => runSerially(readSecret));

  return {
    ...store,
    saveSecret: (value) => runSerially(() => writeSecret(value)),
    saveSecretIfAbsent: (value) =>
      runSerially(async () => {
        await readSecret();
        if (store.getState() === undefined) await writeSecret(value);
      }),
    deleteSecret: () => runSerially(() => writeSecret(undefined)),
  };
}
