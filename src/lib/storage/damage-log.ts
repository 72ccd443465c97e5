import { union } from 'es-toolkit';
import { createStore, type ReadonlyStore } from '../state/store';
import type { RetryQueue } from './retry-queue';
import type { Sql } from './sql';

/** The damaged parts that the user has not acknowledged: names of documents and tables, or `database`. */
export interface DamageLog extends ReadonlyStore<string[]> {
  /** Whether anything was damaged at this launch or an earlier one, acknowledged or not. */
  hasAnyDamage(): boolean;
  /** Adds the part to the state. `insertDamagedPart` makes that survive a restart. */
  recordDamage(part: string): void;
  acknowledgeDamage(): void;
}

/** Keeps the latest damaged `content` of each part. */
export async function insertDamagedPart(
  sql: Sql,
  part: string,
  content: string | null = null,
): Promise<void> {
  await sql.executeQuery('REPLACE INTO damagedParts VALUES (?, ?, 0)', [part, content]);
}

/** For damage with no known loss. It makes `hasAnyDamage` true, and is not shown to the user. */
export async function insertSuspectedDamage(sql: Sql): Promise<void> {
  await sql.executeQuery("INSERT OR IGNORE INTO damagedParts VALUES ('database', NULL, 1)");
}

export async function loadDamageLog(sql: Sql, databaseWrites: RetryQueue): Promise<DamageLog> {
  // Documents load later and in any order, and no secret may be deleted before a truncated one is noticed.
  const rows = await sql.executeQuery<{ part: string; isAcknowledged: number }>(
    `SELECT part, isAcknowledged FROM damagedParts
     UNION SELECT name, 1 FROM documents WHERE NOT json_valid(json)`,
  );
  const store = createStore(() => rows.filter((row) => !row.isAcknowledged).map(({ part }) => part));
  let hasAnyDamage = rows.length > 0;

  return {
    ...store,
    hasAnyDamage: () => hasAnyDamage,
    recordDamage: (part) => {
      hasAnyDamage = true;
      store.setState((parts) => union(parts, [part]), true);
    },
    acknowledgeDamage: () => {
      store.setState([], true);
      void databaseWrites.runTask('damagedParts', () =>
        sql.executeQuery('UPDATE damagedParts SET isAcknowledged = 1'),
      );
    },
  };
}
