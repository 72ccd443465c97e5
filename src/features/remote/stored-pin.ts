import { createSerialQueue } from '../../lib/state/serial-queue';
import { createStore, type ReadonlyStore } from '../../lib/state/store';
import type { RetryQueue } from '../../lib/storage/retry-queue';
import { createSecretVault, type VaultDependencies } from '../../lib/storage/secret-vault';
import type { StoredDocument } from '../../lib/storage/stored-document';
import type { Settings } from '../../stream/settings';
import { generatePin, PIN_FORMAT_MESSAGE, parsePin } from './pin';

/** The PIN in the keychain. Undefined if none is set, and until a locked keychain can be read. */
export interface StoredPin extends ReadonlyStore<string | undefined> {
  /** Rejects if `text` is not a PIN or the write fails, and the previous PIN stays in force. */
  savePin(text: string): Promise<void>;
  /** Saves a random PIN if the keychain can be read and holds none. Rejects if that write fails. */
  ensurePin(): Promise<void>;
  deletePin(): Promise<void>;
}

export interface PinDependencies extends VaultDependencies {
  keychainReads: RetryQueue;
  settings: StoredDocument<Settings>;
  getRandomBytes(byteCount: number): Uint8Array;
}

export async function loadStoredPin(dependencies: PinDependencies): Promise<StoredPin> {
  const { settings, keychainReads, damageLog, getRandomBytes } = dependencies;
  const vault = createSecretVault(dependencies, 'remotePin');
  const store = createStore<string | undefined>(() => undefined);
  const runSerially = createSerialQueue();

  async function savePin(text: string): Promise<void> {
    const pin = parsePin(text);
    if (!pin) throw new RangeError(PIN_FORMAT_MESSAGE);
    const previousReference = settings.getState().remotePinRef;
    await vault.replaceSecret(previousReference ?? undefined, pin, async (reference) => {
      if (await settings.update({ remotePinRef: reference })) return;
      // A failed update stays in memory, and its retry would persist the discarded reference.
      await settings.update({ remotePinRef: previousReference });
      throw new Error('remotePinRef could not be written');
    });
    store.setState(pin);
  }

  async function deletePin(): Promise<void> {
    const { remotePinRef } = settings.getState();
    store.setState(undefined);
    await settings.update({ remotePinRef: null });
    if (remotePinRef) await vault.discardSecret(remotePinRef);
  }

  /** Damaged settings lose `remotePinRef`, but the keychain still has the PIN. */
  async function restoreReference(): Promise<void> {
    const [reference, ...otherReferences] = await vault.listReferences();
    if (reference && otherReferences.length === 0) await settings.update({ remotePinRef: reference });
  }

  async function readPin(): Promise<void> {
    if (!settings.getState().remotePinRef && damageLog.hasAnyDamage()) await restoreReference();
    const { remotePinRef } = settings.getState();
    if (remotePinRef) store.setState(await vault.readSecret(remotePinRef));
  }

  const tryReadPin = (): Promise<boolean> => keychainReads.runTask('remotePin', () => runSerially(readPin));

  await tryReadPin();
  const { remotePinRef } = settings.getState();
  await vault.deleteUnreferenced(remotePinRef ? [remotePinRef] : []);

  return {
    ...store,
    savePin: (text) => runSerially(() => savePin(text)),
    deletePin: () => runSerially(deletePin),
    ensurePin: async () => {
      if (store.getState()) return;
      const isKeychainReadable = await tryReadPin();
      if (isKeychainReadable && !store.getState())
        await runSerially(() => savePin(generatePin(getRandomBytes)));
    },
  };
}
