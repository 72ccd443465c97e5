import { expect, test } from 'vitest';
import { createTestSql } from '../../../test/stand-ins/sql';
import { MIGRATIONS, migrateDatabase } from './migrations';

test('a migration that fails halfway changes nothing', async () => {
  const sql = await createTestSql();
  await expect(migrateDatabase(sql, [...MIGRATIONS, 'DROP TABLE destinations; INVALID;'])).rejects.toThrow(
    /syntax/,
  );
  expect(await sql.executeQuery('SELECT count(*) AS rowCount FROM destinations')).toEqual([{ rowCount: 0 }]);
  expect(await sql.executeQuery('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

test('a database from a newer release is refused', async () => {
  const sql = await createTestSql();
  await sql.executeScript('PRAGMA user_version = 99');
  await expect(migrateDatabase(sql)).rejects.toThrow(/version 99 is newer/);
});
