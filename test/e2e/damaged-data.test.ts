import { expect, test } from './support/fixtures';

/** Points a table at an index's page, which SQLite then finds to be of the wrong type. */
const DAMAGE_SCRIPT = `PRAGMA writable_schema = ON;
  UPDATE sqlite_schema
  SET rootpage = (SELECT rootpage FROM sqlite_schema WHERE name = 'sqlite_autoindex_documents_1')
  WHERE name = 'documents'`;

test('expo-sqlite opens a database with a damaged table, and the other tables are kept', async ({
  phone,
}) => {
  expect(await phone.evaluate(({ damageLog }) => damageLog.hasAnyDamage())).toBe(false);
  await phone.addLocalReceiver({ name: 'Relay' });
  await phone.evaluate(({ sql }, script) => sql.executeScript(script), DAMAGE_SCRIPT);

  await phone.restart();

  expect(await phone.evaluate(({ damageLog }) => damageLog.getState())).toContain('settings');
  expect(await phone.evaluate(({ destinations }) => destinations.getState())).toMatchObject([
    { name: 'Relay' },
  ]);
});
