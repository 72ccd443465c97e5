import { createSerialQueue } from '../state/serial-queue';
import { MIGRATIONS, migrateDatabase, readSchemaVersion } from './migrations';
import { copyTable, listTables } from './recover-database';
import type { Sql } from './sql';

/**
 * For a file that cannot be migrated now, as on a full disk. Reads come from a migrated copy in `memory`.
 * Each write first tries to migrate the file, and rejects if that fails, so no change exists only in the copy.
 */
export async function deferMigration(
  file: Sql,
  memory: Sql,
  runMigration: (sql: Sql) => Promise<void>,
): Promise<Sql> {
  await migrateDatabase(memory, MIGRATIONS.slice(0, await readSchemaVersion(file)));
  for (const table of await listTables(memory)) {
    if (!(await copyTable(file, memory, table))) throw new Error(`Table ${table} could not be read`);
  }
  await runMigration(memory);

  const runSerially = createSerialQueue();
  let isFileMigrated = false;

  function migrateFile(): Promise<void> {
    return runSerially(async () => {
      if (!isFileMigrated) await runMigration(file);
      isFileMigrated = true;
    });
  }

  return {
    executeScript: async (script) => {
      await migrateFile();
      return file.executeScript(script);
    },
    executeQuery: async (statement, parameters) => {
      if (!isFileMigrated && statement.startsWith('SELECT'))
        return memory.executeQuery(statement, parameters);
      await migrateFile();
      return file.executeQuery(statement, parameters);
    },
  };
}
