import { attemptAsync } from 'es-toolkit';
import { type DamageLog, insertDamagedPart, insertSuspectedDamage, loadDamageLog } from './damage-log';
import { deferMigration } from './deferred-migration';
import { migrateDatabase, readSchemaVersion } from './migrations';
import { createRetryQueue, type RetryQueue } from './retry-queue';
import type { SecretStore } from './secret-vault';
import { runTransaction, type Sql } from './sql';

interface StorageDependencies {
  secrets: SecretStore;
  system: { watchVisibility(listener: () => void): void };
  sql: Sql;
  openMemoryDatabase(): Promise<Sql>;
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
async function initializeDatabase(sql: Sql, secretKeys: string[] | null): Promise<void> {
  await runTransaction(sql, async () => {
    await migrateDatabase(sql);
    if (!secretKeys) await insertSuspectedDamage(sql);
    else if (secretKeys.length > 0) await insertDamagedPart(sql, 'database');
  });
}

/** A migration needs free storage, and the launch must not. */
async function prepareDatabase({ sql, secrets, openMemoryDatabase }: StorageDependencies): Promise<Sql> {
  const isEmpty = (await readSchemaVersion(sql)) === 0;
  const [, secretKeys] = await attemptAsync(async () => (isEmpty ? secrets.listKeys() : []));
  const runMigration = (target: Sql): Promise<void> =>
    isEmpty ? initializeDatabase(target, secretKeys) : migrateDatabase(target);
  const [error] = await attemptAsync(() => runMigration(sql));
  return error ? deferMigration(sql, await openMemoryDatabase(), runMigration) : sql;
}

export async function loadStorage(dependencies: StorageDependencies): Promise<AppStorage> {
  const sql = await prepareDatabase(dependencies);
  const databaseWrites = createRetryQueue();
  const keychainReads = createRetryQueue();
  // The user may have unlocked the phone or freed storage, or be about to close the app.
  dependencies.system.watchVisibility(() => {
    void databaseWrites.retryTasks();
    void keychainReads.retryTasks();
  });
  return { sql, databaseWrites, keychainReads, damageLog: await loadDamageLog(sql, databaseWrites) };
}
