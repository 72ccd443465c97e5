import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from './sql';

export async function openDatabase(): Promise<Sql> {
  const database = await openDatabaseAsync('irl-streaming.db');
  return {
    executeScript: (script) => database.execAsync(script),
    executeQuery: (statement, parameters = []) => database.getAllAsync(statement, parameters),
  };
}
