import { attemptAsync, difference, isSubset } from 'es-toolkit';
import type { DamageLog } from './damage-log';

/** The platform's keychain. Values are never empty. */
export interface SecretStore {
  getSecret(key: string): Promise<string | undefined>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

/** Stores the value under a new reference, and resolves to that reference. */
type WriteSecret = (value: string) => Promise<string>;

/** One feature's secrets. Rows hold references, so the database never contains a secret. */
export interface SecretVault {
  readSecret(reference: string): Promise<string | undefined>;
  listReferences(): Promise<string[]>;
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
  /**
   * Removes what a crash left behind. Call at launch, before any write.
   * Deletes nothing if the database was ever damaged, since a lost row may have held the reference.
   */
  deleteUnreferenced(references: string[]): Promise<void>;
}

export interface VaultDependencies {
  secrets: SecretStore;
  damageLog: DamageLog;
  createUuid(): string;
}

export function createSecretVault(
  { secrets, damageLog, createUuid }: VaultDependencies,
  namespace: string,
): SecretVault {
  const prefix = `${namespace}.`;

  async function listReferences(): Promise<string[]> {
    return (await secrets.listKeys()).filter((key) => key.startsWith(prefix));
  }

  async function discardSecret(reference: string): Promise<void> {
    await attemptAsync(() => secrets.deleteSecret(reference));
  }

  async function runTransaction(operation: (writeSecret: WriteSecret) => Promise<unknown>): Promise<void> {
    const references: string[] = [];
    try {
      await operation(async (value) => {
        const reference = prefix + createUuid();
        await secrets.setSecret(reference, value);
        references.push(reference);
        return reference;
      });
    } catch (error) {
      await Promise.all(references.map(discardSecret));
      throw error;
    }
  }

  return {
    readSecret: (reference) => secrets.getSecret(reference),
    listReferences,
    discardSecret,
    runTransaction,
    replaceSecret: async (previousReference, value, commitReference) => {
      await runTransaction(async (writeSecret) => commitReference(await writeSecret(value)));
      if (previousReference) await discardSecret(previousReference);
    },
    deleteUnreferenced: async (references) => {
      if (damageLog.hasAnyDamage()) return;
      // An unreadable keychain must not stop the launch.
      const [, storedReferences] = await attemptAsync(listReferences);
      // SQLite has no checksums, so a reference without a secret may be a damaged form of an unreferenced one.
      if (!storedReferences || !isSubset(storedReferences, references)) return;
      await Promise.all(difference(storedReferences, references).map(discardSecret));
    },
  };
}
