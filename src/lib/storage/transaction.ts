import { attemptAsync } from 'es-toolkit';
import type { Sql } from './sql';

/** Commits all of `operation` or none. Calls may nest. For the launch only, when nothing else uses `sql`. */
export async function runTransaction(sql: Sql, operation: () => Promise<void>): Promise<void> {
  await sql.executeScript('SAVEPOINT operation');
  try {
    await operation();
    await sql.executeScript('RELEASE operation');
  } catch (error) {
    // After some errors, such as SQLITE_FULL, SQLite has already rolled back and the savepoint is gone.
    await attemptAsync(() => sql.executeScript('ROLLBACK TO operation; RELEASE operation'));
    throw error;
  }
}
