import { runTransaction, type Sql } from './sql';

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
  `CREATE TABLE damagedParts (part TEXT PRIMARY KEY, content TEXT, isAcknowledged INTEGER NOT NULL) STRICT;
   ALTER TABLE destinations ADD COLUMN kind TEXT NOT NULL DEFAULT 'srt';
   ALTER TABLE browserSources ADD COLUMN role TEXT NOT NULL DEFAULT 'overlay';
   ALTER TABLE browserSources ADD COLUMN optionsJson TEXT;
   ALTER TABLE browserSources ADD COLUMN contentJson TEXT;
   UPDATE documents
     SET json = json_object('bytesByMonth', json_object(json ->> 'month', json -> 'monthBytes'))
     WHERE name = 'monthUsage' AND iif(json_valid(json), json_type(json, '$.month') = 'text', FALSE);`,
];

export class NewerSchemaError extends Error {}

/** 0 for an empty file. Rejects if a newer release wrote the database. */
export async function readSchemaVersion(sql: Sql): Promise<number> {
  const [row] = await sql.executeQuery<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `Database schema version ${version} is newer than this app's ${MIGRATIONS.length}`,
    );
  }
  return version;
}

export async function migrateDatabase(sql: Sql, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  for (let version = await readSchemaVersion(sql); version < migrations.length; version++) {
    await runTransaction(sql, () =>
      sql.executeScript(`${migrations[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}
