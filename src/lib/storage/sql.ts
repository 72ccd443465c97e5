import { attemptAsync } from 'es-toolkit';

export type SqlValue = string | number | null;

export interface Sql {
  /** Runs any number of statements without parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns its rows. */
  executeQuery<Row = never>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** Commits all of `operation` or none. Calls may nest. Any other write to `sql` meanwhile is part of it. */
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
