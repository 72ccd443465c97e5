import { openDatabaseAsync } from 'expo-sqlite';
import { openIntactDatabase } from './recover-database';
import type { Sql } from './sql';

async function openDatabaseFile(fileName: string): Promise<Sql> {
  const database = await openDatabaseAsync(fileName);
  return {
    executeScript: (script) => database.execAsync(script),
    executeQuery: (statement, parameters = []) => database.getAllAsync(statement, parameters),
  };
}

export function openDatabase(): Promise<Sql> {
  return openIntactDatabase(openDatabaseFile);
}
