import { attemptAsync } from 'es-toolkit';
import type { SecretStore } from './secret-store';

/** Stores the value under a new reference, and resolves to that reference. */
type WriteSecret = (value: string) => Promise<string>;

/** One feature's secrets. Rows hold references, so the database never contains a secret. */
export interface SecretVault {
  readSecret(reference: string): Promise<string | undefined>;
  /** If `operation` rejects, every secret that it wrote is discarded. */
  runTransaction(operation: (writeSecret: WriteSecret) => Promise<unknown>): Promise<void>;
  /**
   * Writes the value under a new reference, commits that reference, then deletes the previous one.
   * A crash at any point leaves the row pointing at a whole secret.
   */
  replaceSecret(
    previousReference: string | undefined,
    value: string,
    commitReference: (reference: string) => Promise<unknown>,
  ): Promise<void>;
  /** Never rejects: `deleteUnreferenced` removes a leftover at the next launch. */
  discardSecret(reference: string): Promise<void>;
  /** Removes what a crash left behind. Call at launch, before any write. */
  deleteUnreferenced(references: string[]): Promise<void>;
}

export function createSecretVault(
  store: SecretStore,
  namespace: string,
  createUuid: () => string,
): SecretVault {
  const prefix = `${namespace}.`;

  async function discardSecret(reference: string): Promise<void> {
    await attemptAsync(() => store.deleteSecret(reference));
  }

  async function runTransaction(operation: (writeSecret: WriteSecret) => Promise<unknown>): Promise<void> {
    const references: string[] = [];
    try {
      await operation(async (value) => {
        const reference = prefix + createUuid();
        await store.setSecret(reference, value);
        references.push(reference);
        return reference;
      });
    } catch (error) {
      await Promise.all(references.map(discardSecret));
      throw error;
    }
  }

  return {
    readSecret: (reference) => store.getSecret(reference),
    discardSecret,
    runTransaction,
    replaceSecret: async (previousReference, value, commitReference) => {
      await runTransaction(async (writeSecret) => commitReference(await writeSecret(value)));
      if (previousReference) await discardSecret(previousReference);
    },
    deleteUnreferenced: async (references) => {
      // An unreadable keychain must not stop the launch.
      const [, keys] = await attemptAsync(() => store.listKeys());
      const referenced = new Set(references);
      const orphans = (keys ?? []).filter((key) => key.startsWith(prefix) && !referenced.has(key));
      await Promise.all(orphans.map(discardSecret));
    },
  };
}
