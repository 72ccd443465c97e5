import { attemptAsync } from 'es-toolkit';
import type { SecretStore } from './secret-store';

/** One feature's secrets. Rows hold references, so the database never contains a secret. */
export interface SecretVault {
  readSecret(reference: string): Promise<string | undefined>;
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

  return {
    readSecret: (reference) => store.getSecret(reference),
    discardSecret,
    replaceSecret: async (previousReference, value, commitReference) => {
      const reference = prefix + createUuid();
      await store.setSecret(reference, value);
      try {
        await commitReference(reference);
      } catch (error) {
        await discardSecret(reference);
        throw error;
      }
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
