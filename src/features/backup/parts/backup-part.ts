import type { z } from 'zod';

export interface PlannedChange {
  /** Shown to the user before the import. */
  description: string;
  /** Must not delete or replace a non-empty secret, because a kill rolls back only the database. */
  applyChange(): Promise<unknown>;
  /** Restores the state in memory and in the keychain. It also runs if `applyChange` rejected. */
  revertChange(): unknown;
}

/** One feature's share of a backup. Backup files store `key`, so it is never renamed. */
export interface BackupPart {
  key: string;
  readValue(includesKeys: boolean): unknown;
  /** Changes nothing. Rejects with a `ZodError` if `value` is invalid. */
  planChanges(value: unknown): Promise<PlannedChange[]>;
}

interface SecretPartOptions<Value> {
  key: string;
  label: string;
  schema: z.ZodType<Value>;
  getSecret(): Value | undefined;
  saveSecret(value: Value): Promise<void>;
  deleteSecret(): Promise<void>;
}

/** A phone that already has this secret keeps its own. */
export function createSecretPart<Value>(options: SecretPartOptions<Value>): BackupPart {
  return {
    key: options.key,
    readValue: (includesKeys) => (includesKeys ? options.getSecret() : undefined),
    planChanges: async (value) => {
      const secret = options.schema.parse(value);
      if (options.getSecret() !== undefined) return [];
      return [
        {
          description: `Adds ${options.label}`,
          applyChange: () => options.saveSecret(secret),
          revertChange: options.deleteSecret,
        },
      ];
    },
  };
}
