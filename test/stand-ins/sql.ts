import initSqlJs from 'sql.js';
import type { Sql } from '../../src/storage/sql';

/** Real SQLite in memory. */
export async function createTestSql(): Promise<Sql & { exportBytes(): Uint8Array }> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    executeScript: async (script) => void database.exec(script),
    executeQuery: async (statement, parameters = []) => {
      const prepared = database.prepare(statement, parameters);
      const rows = [];
      while (prepared.step()) rows.push(prepared.getAsObject());
      prepared.free();
      return rows as never[];
    },
    exportBytes: () => database.export(),
  };
}
