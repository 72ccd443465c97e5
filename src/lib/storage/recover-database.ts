import { attemptAsync, difference, union } from 'es-toolkit';
import { insertDamagedPart, insertSuspectedDamage } from './damage-log';
import { MIGRATIONS, migrateDatabase, readSchemaVersion } from './migrations';
import { runTransaction, type Sql, type SqlValue } from './sql';

/**
 * SQLite's messages for a damaged page, header or schema, and for a damaged value that a STRICT table refuses.
 * expo-sqlite exposes no error code.
 */
const CORRUPTION_MESSAGE = /malformed|not a database|unsupported file format|no such table|cannot store/;
/** Bounds the copies on storage that damages every file. */
const MAX_FILE_COUNT = 20;

export class DamagedStorageError extends Error {}

/** Resolves to undefined on corruption. Any other error may be transient, so it rejects and nothing is set aside. */
async function ignoreCorruption<Result>(operation: Promise<Result>): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (CORRUPTION_MESSAGE.test(String(error))) return undefined;
    throw error;
  }
}

async function readColumn(sql: Sql, statement: string): Promise<SqlValue[] | undefined> {
  const rows = await ignoreCorruption(sql.executeQuery<Record<string, SqlValue>>(statement));
  return rows?.flatMap((row) => Object.values(row));
}

async function isDatabaseIntact(sql: Sql): Promise<boolean> {
  const results = await readColumn(sql, 'PRAGMA integrity_check(1)');
  if (results?.[0] !== 'ok') return false;
  if ((await readSchemaVersion(sql)) === 0) return true;
  // A file that is truncated inside its last page passes that check. Reading a long value there fails.
  const [error] = await attemptAsync(() => sql.executeQuery('SELECT length(json) FROM documents'));
  return !error;
}

/** Resolves to whether the row was copied. */
async function copyRow(source: Sql, target: Sql, table: string, rowId: SqlValue): Promise<boolean> {
  // Not only corruption: a value that reaches past the end of a truncated file gives an I/O error.
  const [, rows] = await attemptAsync(() =>
    source.executeQuery<Record<string, SqlValue>>(`SELECT rowid, * FROM ${table} WHERE rowid = ?`, [rowId]),
  );
  const row = rows?.[0];
  if (!row) return false;
  const columns = Object.keys(row);
  const insertedRows = await target.executeQuery(
    `INSERT OR IGNORE INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()}) RETURNING rowid`,
    Object.values(row),
  );
  return insertedRows.length > 0;
}

/** Copies one row at a time, so a damaged page loses only its own rows. Resolves to whether all were copied. */
export async function copyTable(source: Sql, target: Sql, table: string): Promise<boolean> {
  // An index and its table are on different pages, and either one lists the rows.
  const indexRowIds = await readColumn(source, `SELECT rowid FROM ${table}`);
  const tableRowIds = await readColumn(source, `SELECT rowid FROM ${table} NOT INDEXED`);
  let isComplete = indexRowIds !== undefined || tableRowIds !== undefined;
  for (const rowId of union(indexRowIds ?? [], tableRowIds ?? [])) {
    if (!(await ignoreCorruption(copyRow(source, target, table, rowId)))) isComplete = false;
  }
  return isComplete;
}

/** Lost documents are listed by name if the index still has their names. */
async function listLostParts(source: Sql, target: Sql, table: string): Promise<string[]> {
  if (table !== 'documents') return [table];
  const storedNames = await readColumn(source, 'SELECT name FROM documents');
  const copiedNames = await readColumn(target, 'SELECT name FROM documents');
  return storedNames ? difference(storedNames, copiedNames ?? []).map(String) : [table];
}

export async function listTables(sql: Sql): Promise<string[]> {
  const rows = await sql.executeQuery<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return rows.map(({ name }) => name);
}

async function copyDatabase(source: Sql, target: Sql): Promise<void> {
  // Without this, SQLite refuses every read of a file that is shorter than its header states.
  await source.executeScript('PRAGMA writable_schema = ON');
  const version = (await ignoreCorruption(readSchemaVersion(source))) ?? 0;
  const lostParts = version === 0 ? ['database'] : [];

  await migrateDatabase(target, MIGRATIONS.slice(0, version));
  for (const name of await listTables(target)) {
    if (!(await copyTable(source, target, name)))
      lostParts.push(...(await listLostParts(source, target, name)));
  }
  await migrateDatabase(target);

  await insertSuspectedDamage(target);
  for (const part of difference(lostParts, ['damagedParts'])) await insertDamagedPart(target, part);
}

/**
 * Opens `irl-streaming.db`, `irl-streaming-2.db` and so on, and returns the first that is intact.
 * A damaged file is never written again. Its readable rows are copied to the next file, once.
 */
export async function openIntactDatabase(openFile: (fileName: string) => Promise<Sql>): Promise<Sql> {
  let sql = await openFile('irl-streaming.db');
  for (let fileNumber = 2; ; fileNumber++) {
    if (await isDatabaseIntact(sql)) return sql;
    if (fileNumber > MAX_FILE_COUNT)
      throw new DamagedStorageError(`All ${MAX_FILE_COUNT} database files are damaged`);

    const next = await openFile(`irl-streaming-${fileNumber}.db`);
    const isNextEmpty = (await ignoreCorruption(readSchemaVersion(next))) === 0;
    if (isNextEmpty) await runTransaction(next, () => copyDatabase(sql, next));
    sql = next;
  }
}
