import { attemptAsync } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { AppContext } from '../runtime/app-context';
import { createSerialQueue } from '../state/serial-queue';
import type { ReadonlyStore } from '../state/store';
import { createSecretVault } from '../storage/secret-vault';
import { PIN_FORMAT_MESSAGE, parsePin } from './pin';

/** The PIN in the keychain. Undefined if none is set or it cannot be read. */
export interface StoredPin extends ReadonlyStore<string | undefined> {
  /** Rejects if `text` is not a PIN or the write fails, and the previous PIN stays in force. */
  savePin(text: string): Promise<void>;
}

export async function loadStoredPin({ secrets, settings, createUuid }: AppContext): Promise<StoredPin> {
  const vault = createSecretVault(secrets, 'remotePin', createUuid);
  const store = createStore<string | undefined>(() => undefined);
  const runSerially = createSerialQueue();

  async function savePin(text: string): Promise<void> {
    const pin = parsePin(text);
    if (!pin) throw new RangeError(PIN_FORMAT_MESSAGE);
    const previousReference = settings.getState().remotePinRef;
    await vault.replaceSecret(previousReference ?? undefined, pin, async (reference) => {
      if (await settings.update({ remotePinRef: reference })) return;
      // A failed update stays in memory, and a later one would persist the discarded reference.
      await settings.update({ remotePinRef: previousReference });
      throw new Error('remotePinRef could not be written');
    });
    store.setState(pin);
  }

  const { remotePinRef } = settings.getState();
  if (remotePinRef) await attemptAsync(async () => store.setState(await vault.readSecret(remotePinRef)));
  await vault.deleteUnreferenced(remotePinRef ? [remotePinRef] : []);

  return { ...store, savePin: (text) => runSerially(() => savePin(text)) };
}
