import { attemptAsync } from 'es-toolkit';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { openIntactDatabase } from './recover-database';
import type { Sql, SqlValue } from './sql';

/** Not `database.getAllAsync`: finalizing a failed statement fails too, and there that error replaces the cause. */
async function executeQuery<Row>(
  database: SQLiteDatabase,
  statement: string,
  parameters: SqlValue[],
): Promise<Row[]> {
  const prepared = await database.prepareAsync(statement);
  try {
    const result = await prepared.executeAsync<Row>(parameters);
    return await result.getAllAsync();
  } finally {
    await attemptAsync(() => prepared.finalizeAsync());
  }
}

async function openDatabaseFile(fileName: string): Promise<Sql> {
  const database = await openDatabaseAsync(fileName);
  return {
    executeScript: (script) => database.execAsync(script),
    executeQuery: (statement, parameters = []) => executeQuery(database, statement, parameters),
  };
}

export function openMemoryDatabase(): Promise<Sql> {
  return openDatabaseFile(':memory:');
}

export function openDatabase(): Promise<Sql> {
  return openIntactDatabase(openDatabaseFile);
}
