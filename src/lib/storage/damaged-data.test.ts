import { readFileSync } from 'node:fs';
import { range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { createTestStorage, launchTestApp } from '../../../test/stand-ins/app';
import { createTestMarkerFiles } from '../../../test/stand-ins/marker-files';
import { createTestDatabaseDirectory, createTestSql } from '../../../test/stand-ins/sql';
import { migrateDatabase } from './migrations';
import { openIntactDatabase } from './recover-database';

const PAGE_BYTES = 4096;
const SECRETS = JSON.parse(readFileSync('test/fixtures/schema-1.secrets.json', 'utf8'));
const TIMELINE_MARKER = 'Timeline entry 150';

/** A database file whose timeline spans several pages. `script` runs on it last. */
async function createFile(script = '', { isMigrated = true } = {}) {
  const sql = await createTestSql();
  await sql.executeScript(readFileSync('test/fixtures/schema-1.sql', 'utf8'));
  const entries = range(300).map((index) => ({
    offsetMs: index,
    severity: 'good',
    text: `Timeline entry ${index}`,
  }));
  await sql.executeQuery("REPLACE INTO documents VALUES ('timeline', ?)", [
    JSON.stringify({ startedAtMs: 1, entries, omittedCount: 0 }),
  ]);
  if (isMigrated) await migrateDatabase(sql);
  await sql.executeScript(script);
  return Buffer.from(sql.exportBytes());
}

function fillPage(file, pageIndex, byte = 0xff) {
  return Buffer.from(file).fill(byte, pageIndex * PAGE_BYTES, (pageIndex + 1) * PAGE_BYTES);
}

async function damagePageContaining(text, options) {
  const file = await createFile('', options);
  return fillPage(file, Math.floor(file.indexOf(text) / PAGE_BYTES));
}

function truncateDocument(name, lastText) {
  return createFile(
    `UPDATE documents SET json = substr(json, 1, instr(json, '${lastText}') + ${lastText.length - 1})
     WHERE name = '${name}'`,
  );
}

/** `restartApp` opens the same files again. */
async function launchFromFile(file) {
  const { files, openDatabase } = await createTestDatabaseDirectory(file);
  const { secrets } = await createTestStorage();
  for (const [key, value] of Object.entries(SECRETS)) secrets.entries.set(key, value);
  const restartApp = async () =>
    (
      await launchTestApp({
        storage: { markerFiles: createTestMarkerFiles(), sql: await openDatabase(), secrets },
      })
    ).runtime;
  return {
    runtime: await restartApp(),
    restartApp,
    files,
    getSecrets: () => Object.fromEntries(secrets.entries),
  };
}

describe.each([
  ['a page of timeline text', 'timeline', () => damagePageContaining(TIMELINE_MARKER)],
  ['the page of destinations', 'destinations', () => damagePageContaining('srtla://relay')],
  ['the page of browser sources', 'browserSources', () => damagePageContaining('Custom HTML')],
  ['the file header', 'database', () => damagePageContaining('SQLite format 3')],
  [
    'a file cut off inside its last page',
    'timeline',
    async () => (await createFile('VACUUM')).subarray(0, -2000),
  ],
  ['an emptied file', 'database', async () => Buffer.alloc(0)],
  ['truncated settings', 'settings', () => truncateDocument('settings', '"fps"')],
])('damage: %s', (_, part, createDamagedFile) => {
  test('is reported at each launch until it is acknowledged', async () => {
    const { runtime, restartApp } = await launchFromFile(await createDamagedFile());
    expect(runtime.damageLog.getState()).toEqual([part]);
    const { damageLog } = await restartApp();
    expect(damageLog.getState()).toEqual([part]);

    damageLog.acknowledgeDamage();
    await vi.advanceTimersByTimeAsync(0);
    expect((await restartApp()).damageLog.getState()).toEqual([]);
  });

  test('deletes no secret, at this launch or a later one', async () => {
    const { runtime, restartApp, getSecrets } = await launchFromFile(await createDamagedFile());
    runtime.damageLog.acknowledgeDamage();
    await runtime.settings.update({ fps: 25 });
    await restartApp();
    expect(getSecrets()).toEqual(SECRETS);
  });

  test('does not prevent saving', async () => {
    const { runtime, restartApp } = await launchFromFile(await createDamagedFile());
    await runtime.settings.update({ fps: 25 });
    expect((await restartApp()).settings.getState().fps).toBe(25);
  });
});

test.each([true, false])('an intact file reports no damage (isMigrated: %s)', async (isMigrated) => {
  const { runtime, files } = await launchFromFile(await createFile('', { isMigrated }));
  expect(runtime.damageLog.hasAnyDamage()).toBe(false);
  expect(files.size).toBe(1);
});

test('a first launch reports no damage', async () => {
  expect((await launchTestApp()).runtime.damageLog.hasAnyDamage()).toBe(false);
});

test.each([true, false])(
  'a damaged timeline page keeps the other data (isMigrated: %s)',
  async (isMigrated) => {
    const intact = (await launchFromFile(await createFile())).runtime;
    const { runtime } = await launchFromFile(await damagePageContaining(TIMELINE_MARKER, { isMigrated }));
    for (const name of ['settings', 'destinations', 'browserSources', 'pipLayout']) {
      expect(runtime[name].getState()).toEqual(intact[name].getState());
    }
    expect(runtime.dataBudget.usage.getState()).toEqual(intact.dataBudget.usage.getState());
  },
);

test('a damaged file is kept unchanged', async () => {
  const file = await damagePageContaining(TIMELINE_MARKER);
  const { files } = await launchFromFile(file);
  expect(file.equals(files.get('irl-streaming.db').exportBytes())).toBe(true);
});

test.each([
  ['zeroed', (file, pageIndex) => fillPage(file, pageIndex, 0)],
  ['overwritten', fillPage],
  ['where the file is cut off', (file, pageIndex) => file.subarray(0, pageIndex * PAGE_BYTES + 200)],
])(
  'whichever page is %s, the app launches with its secrets and with private chat hidden',
  async (_, damageFile) => {
    const file = await createFile();
    for (const pageIndex of range(file.length / PAGE_BYTES)) {
      const { runtime, getSecrets } = await launchFromFile(damageFile(file, pageIndex));
      expect(getSecrets(), `page ${pageIndex}`).toEqual(SECRETS);
      expect(runtime.chat.settings.getState().isOnStream, `page ${pageIndex}`).toBe(false);
    }
  },
);

test('a file that has lost its last pages keeps the rows before them', async () => {
  const { runtime } = await launchFromFile((await createFile()).subarray(0, -4 * PAGE_BYTES));
  expect(runtime.destinations.getState()).toHaveLength(2);
  expect(runtime.damageLog.getState()).toEqual(['timeline']);
});

test('an interrupted copy is repeated at the next launch', async () => {
  const damaged = await createTestSql(await damagePageContaining(TIMELINE_MARKER));
  const copy = await createTestSql();
  const openFile = async (fileName) => (fileName === 'irl-streaming.db' ? damaged : copy);
  await copy.executeScript('PRAGMA max_page_count = 8');
  await expect(openIntactDatabase(openFile)).rejects.toThrow('disk is full');

  await copy.executeScript('PRAGMA max_page_count = 1000');
  const sql = await openIntactDatabase(openFile);
  expect(await sql.executeQuery('SELECT id FROM destinations')).toHaveLength(2);
});

test('an I/O error sets nothing aside', async () => {
  const sql = await createTestSql(await createFile());
  vi.spyOn(sql, 'executeQuery').mockRejectedValueOnce(new Error('disk I/O error'));
  const openFile = vi.fn(async () => sql);
  await expect(openIntactDatabase(openFile)).rejects.toThrow('disk I/O error');
  expect(openFile).toHaveBeenCalledOnce();
});

test('a changed byte in a reference deletes no secret', async () => {
  const file = await createFile();
  file.write('x', file.indexOf('destination.9fc3') + 'destination.'.length);
  expect((await launchFromFile(file)).getSecrets()).toEqual(SECRETS);
});

test('a truncated document keeps the complete fields before the cut', async () => {
  const { runtime } = await launchFromFile(await truncateDocument('settings', '"videoBitrateMaxKbps":900'));
  expect(runtime.settings.getState()).toMatchObject({ resolution: '720p', videoBitrateMaxKbps: 6000 });
  expect(runtime.destinations.active.getState().name).toBe('Relay');
});

test('the text of a truncated document is set aside', async () => {
  const { runtime } = await launchFromFile(await truncateDocument('settings', '{"active'));
  expect(await runtime.sql.executeQuery('SELECT part, content FROM damagedParts')).toEqual([
    { part: 'settings', content: '{"active' },
  ]);
});

test('the PIN is found again after the settings have lost its reference', async () => {
  const { runtime } = await launchFromFile(await truncateDocument('settings', '"fps"'));
  await runtime.remote.setEnabled(true);
  expect(runtime.remote.pin.getState()).toBe('246813');
});

test('a fallback outlasts the acknowledgement of the damage', async () => {
  const { runtime, restartApp } = await launchFromFile(Buffer.alloc(0));
  runtime.damageLog.acknowledgeDamage();
  await vi.advanceTimersByTimeAsync(0);
  expect((await restartApp()).chat.settings.getState().isOnStream).toBe(false);
});

test('one invalid chat channel leaves the other nine', async () => {
  const channels = range(10).map((index) => ({
    id: `id${index}`,
    platform: 'twitch',
    name: index === 3 ? 'not a name' : `channel${index}`,
    enabled: false,
  }));
  const { runtime } = await launchFromFile(
    await createFile(`REPLACE INTO documents VALUES ('chatChannels', '${JSON.stringify({ channels })}')`),
  );
  expect(runtime.chat.channels.getState().channels).toEqual(channels.toSpliced(3, 1));
  expect(runtime.damageLog.getState()).toEqual(['chatChannels']);
});

test('a truncated list keeps the complete items before the cut', async () => {
  const { runtime } = await launchFromFile(await truncateDocument('chatChannels', '"chatroomId"'));
  expect(runtime.chat.channels.getState().channels).toMatchObject([{ platform: 'twitch' }]);
});
