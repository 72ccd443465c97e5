import initSqlJs from 'sql.js';
import { openIntactDatabase } from '../../src/lib/storage/recover-database';
import type { Sql } from '../../src/lib/storage/sql';

export interface TestSql extends Sql {
  /** The content of the database file. */
  exportBytes(): Uint8Array;
  /** While true, SQLite refuses every write and still reads, as on a full disk. */
  setReadOnly(isReadOnly: boolean): void;
}

/** Real SQLite, on a file in memory that starts as a copy of `fileBytes`. */
export async function createTestSql(fileBytes?: Uint8Array): Promise<TestSql> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes && Uint8Array.from(fileBytes));
  return {
    executeScript: async (script) => void database.exec(script),
    executeQuery: async (statement, parameters = []) => {
      const prepared = database.prepare(statement, parameters);
      try {
        const rows = [];
        while (prepared.step()) rows.push(prepared.getAsObject());
        return rows as never[];
      } finally {
        prepared.free();
      }
    },
    exportBytes: () => database.export(),
    setReadOnly: (isReadOnly) => void database.exec(`PRAGMA query_only = ${isReadOnly}`),
  };
}

/** The app's database directory, with `fileBytes` as its first file. */
export async function createTestDatabaseDirectory(fileBytes: Uint8Array) {
  const files = new Map([['irl-streaming.db', await createTestSql(fileBytes)]]);

  async function openFile(fileName: string) {
    const sql = files.get(fileName) ?? (await createTestSql());
    files.set(fileName, sql);
    // sql.js cannot reopen a damaged file, so the connection is reset instead.
    await sql.executeScript('PRAGMA writable_schema = RESET');
    return sql;
  }

  return { files, openDatabase: () => openIntactDatabase(openFile) as Promise<TestSql> };
}
