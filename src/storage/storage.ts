import { createDamageLog, type DamageLog } from './damage-log';
import { migrateDatabase } from './migrations';
import { createRetryQueue, type RetryQueue } from './retry-queue';
import type { Sql } from './sql';
import { SAVE_FAILED_MESSAGE } from './stored-document';

interface StorageDependencies {
  sql: Sql;
  showToast(message: string): void;
}

export interface AppStorage {
  sql: Sql;
  /** Writes of changes that already apply in memory. They fail while the disk is full. */
  databaseWrites: RetryQueue;
  /** Reads of the secrets that are kept in memory. They fail while the keychain is locked. */
  keychainReads: RetryQueue;
  damageLog: DamageLog;
}

export async function loadStorage({ sql, showToast }: StorageDependencies): Promise<AppStorage> {
  await migrateDatabase(sql);
  const databaseWrites = createRetryQueue();
  databaseWrites.isFailing.subscribe((isFailing) => {
    if (isFailing) showToast(SAVE_FAILED_MESSAGE);
  });
  return { sql, databaseWrites, keychainReads: createRetryQueue(), damageLog: createDamageLog() };
}
