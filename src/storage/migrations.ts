import type { Sql } from './sql';

/** The script at index N upgrades schema version N. Append only, and add a fixture for each version. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE documents (name TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;
   CREATE TABLE destinations (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL UNIQUE,
     url TEXT NOT NULL,
     latencyMs INTEGER NOT NULL,
     bonding INTEGER NOT NULL,
     keyLengthBytes INTEGER,
     credentialsRef TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   ) STRICT;
   CREATE TABLE browserSources (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     contentRef TEXT NOT NULL,
     opacity REAL NOT NULL,
     enabled INTEGER NOT NULL,
     sortOrder INTEGER NOT NULL
   ) STRICT;`,
];

export async function migrateDatabase(sql: Sql, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  const [row] = await sql.executeQuery<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`Database schema version ${storedVersion} is newer than this app's ${migrations.length}`);
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    await sql.executeScript('BEGIN');
    try {
      await sql.executeScript(`${migrations[version]} PRAGMA user_version = ${version + 1}; COMMIT;`);
    } catch (error) {
      await sql.executeScript('ROLLBACK');
      throw error;
    }
  }
}
