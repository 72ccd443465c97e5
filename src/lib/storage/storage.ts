import { attemptAsync } from 'es-toolkit';
import { type DamageLog, insertDamagedPart, insertSuspectedDamage, loadDamageLog } from './damage-log';
import { migrateDatabase, readSchemaVersion } from './migrations';
import { createRetryQueue, type RetryQueue } from './retry-queue';
import type { SecretStore } from './secret-vault';
import { runTransaction, type Sql } from './sql';

interface StorageDependencies {
  secrets: SecretStore;
  system: { watchVisibility(listener: () => void): void };
  sql: Sql;
}

export interface AppStorage {
  sql: Sql;
  /** Writes of changes that already apply in memory. They fail while the disk is full. */
  databaseWrites: RetryQueue;
  /** Reads of the secrets that are kept in memory. They fail while the keychain is locked. */
  keychainReads: RetryQueue;
  damageLog: DamageLog;
}

/** SQLite opens an emptied file as a new database. Only secrets in the keychain show that it held data. */
async function initializeDatabase(sql: Sql, secrets: SecretStore): Promise<void> {
  const [, keys] = await attemptAsync(() => secrets.listKeys());
  await runTransaction(sql, async () => {
    await migrateDatabase(sql);
    if (!keys) await insertSuspectedDamage(sql);
    else if (keys.length > 0) await insertDamagedPart(sql, 'database');
  });
}

export async function loadStorage({ sql, secrets, system }: StorageDependencies): Promise<AppStorage> {
  if ((await readSchemaVersion(sql)) === 0) await initializeDatabase(sql, secrets);
  else await migrateDatabase(sql);

  const databaseWrites = createRetryQueue();
  const keychainReads = createRetryQueue();
  // The user may have unlocked the phone or freed storage, or be about to close the app.
  system.watchVisibility(() => {
    void databaseWrites.retryTasks();
    void keychainReads.retryTasks();
  });
  return { sql, databaseWrites, keychainReads, damageLog: await loadDamageLog(sql, databaseWrites) };
}
