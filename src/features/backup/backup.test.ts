import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { getRunOptions } from '../../../test/properties/run-options';
import { TEST_DESTINATION } from '../../../test/stand-ins/app';
import { launchChatApp } from '../../../test/stand-ins/chat-app';
import { MAX_FILE_BYTES } from './backup-file';

const PASSWORD = 'café au lait';
const SOURCE_URL = 'https://alerts.example.com/secret-token';
const CUSTOM_CSS = '@import url(https://themes.example.com/secret-theme);';
const PAIRING = { address: '192.0.2.1', port: 7777, password: 'secret-pairing' };
const PLAIN_FIXTURE = readFileSync('test/fixtures/backup-1.json', 'utf8');
const ENCRYPTED_FIXTURE = readFileSync('test/fixtures/backup-1.encrypted.json', 'utf8');

const createFile = (text) => ({ sizeBytes: text.length, readText: async () => text });

async function launchConfiguredApp() {
  const app = await launchChatApp();
  const { browserSources, destinations, moblink, remote, settings } = app.runtime;
  await settings.update({ videoBitrateMaxKbps: 9000 });
  await destinations.saveDestination(TEST_DESTINATION);
  await browserSources.saveSource({ name: 'Alerts', content: { url: SOURCE_URL }, customCss: CUSTOM_CSS });
  await app.addChannel('twitch');
  await remote.pin.savePin('73519046');
  await moblink.relay.savePairing(PAIRING);
  return app;
}

async function exportText({ runtime }, password) {
  const shareFile = vi.fn(async () => {});
  runtime.backupFiles.shareFile = shareFile;
  await runtime.backup.exportBackup(password);
  return shareFile.mock.lastCall[1];
}

async function importText({ runtime: { backup } }, text, password = '') {
  return backup.applyImport(await backup.planImport(createFile(text), password));
}

function readState({ runtime }) {
  return {
    maxKbps: runtime.settings.getState().videoBitrateMaxKbps,
    destinationNames: runtime.destinations.getState().map(({ name }) => name),
    sourceUrls: runtime.browserSources.getState().map(({ content }) => content.url),
    channelNames: runtime.chat.channels.getState().channels.map(({ name }) => name),
    pin: runtime.remote.pin.getState(),
  };
}

const readActiveCredentials = ({ runtime: { destinations } }) =>
  destinations.readCredentials(destinations.active.getState());

test('an encrypted backup restores everything on a new phone, also after a restart', async () => {
  const original = await launchConfiguredApp();
  const app = await launchChatApp();
  await importText(app, await exportText(original, PASSWORD), PASSWORD);
  expect(readState(app)).toEqual(readState(original));
  expect(readState(await launchChatApp({ storage: app.storage }))).toEqual(readState(original));
});

test.each(['', PASSWORD])('the file for the password "%s" shows no key', async (password) => {
  expect(await exportText(await launchConfiguredApp(), password)).not.toMatch(/secret-|73519046/);
});

test('the encrypted fixture of version 1 opens with a password that is typed differently', async () => {
  const app = await launchChatApp();
  await importText(app, ENCRYPTED_FIXTURE, `${PASSWORD.normalize('NFD')} `);
  expect(await readActiveCredentials(app)).toMatchObject({ passphrase: TEST_DESTINATION.passphrase });
});

test('the plan lists each change and applies none', async () => {
  const app = await launchChatApp();
  const expected = readState(app);
  const changes = await app.runtime.backup.planImport(createFile(PLAIN_FIXTURE), '');
  expect(changes.map(({ description }) => description)).toEqual(
    expect.arrayContaining([
      'Settings: 1 value changes',
      'Adds the Twitch chat of “walks”',
      'Adds the source “Alerts”, turned off and without its address',
      'Adds the destination “Relay”, without its keys',
    ]),
  );
  expect(readState(app)).toEqual(expected);
});

test('a destination that was imported without its keys does not go live', async () => {
  const app = await launchChatApp();
  await importText(app, PLAIN_FIXTURE);
  expect(await app.runtime.buttons.startStream()).toBe('credentialsUnreadable');
});

test('a backup without keys leaves the keys of the phone alone', async () => {
  const app = await launchConfiguredApp();
  const expected = readState(app);
  await importText(app, PLAIN_FIXTURE);
  expect(readState(app)).toEqual(expected);
  expect(await readActiveCredentials(app)).toMatchObject({ streamId: TEST_DESTINATION.streamId });
});

test('another destination of the same name is kept', async () => {
  const app = await launchChatApp();
  await app.runtime.destinations.saveDestination({ ...TEST_DESTINATION, url: 'srt://other.example.com:1' });
  await importText(app, PLAIN_FIXTURE);
  expect(readState(app).destinationNames).toEqual(['Relay', 'Relay 2']);
});

test('a second import does not add a renamed destination again', async () => {
  const app = await launchChatApp();
  await app.runtime.destinations.saveDestination({ ...TEST_DESTINATION, url: 'srt://other.example.com:1' });
  await importText(app, PLAIN_FIXTURE);
  expect(await app.runtime.backup.planImport(createFile(PLAIN_FIXTURE), '')).toEqual([]);
});

test('an import keeps the active destination of the phone', async () => {
  const app = await launchChatApp();
  await app.runtime.destinations.saveDestination({ ...TEST_DESTINATION, name: 'Rehearsal' });
  await importText(app, PLAIN_FIXTURE);
  expect(app.runtime.destinations.active.getState().name).toBe('Rehearsal');
});

test('a backup with keys completes a source that was imported without its address', async () => {
  const app = await launchChatApp();
  await importText(app, PLAIN_FIXTURE);
  await importText(app, ENCRYPTED_FIXTURE, PASSWORD);
  expect(readState(app).sourceUrls).toEqual([SOURCE_URL]);
});

test('a backup with keys restores the CSS of a source that was imported without it', async () => {
  const original = await launchConfiguredApp();
  const app = await launchChatApp();
  for (const password of ['', PASSWORD])
    await importText(app, await exportText(original, password), password);
  expect(app.runtime.browserSources.getState()).toMatchObject([{ customCss: CUSTOM_CSS }]);
});

test('CSS from an unencrypted file is imported, and outlasts the completion of its source', async () => {
  const app = await launchChatApp();
  await importText(app, PLAIN_FIXTURE.replace('"customCss": ""', `"customCss": "${CUSTOM_CSS}"`));
  await importText(app, ENCRYPTED_FIXTURE, PASSWORD);
  expect(app.runtime.browserSources.getState()).toMatchObject([{ customCss: CUSTOM_CSS }]);
});

test('adding the keys of a destination keeps its other fields', async () => {
  const app = await launchChatApp();
  await importText(app, PLAIN_FIXTURE.replace('"latencyMs": 2000', '"latencyMs": 3000'));
  await importText(app, ENCRYPTED_FIXTURE, PASSWORD);
  expect(app.runtime.destinations.getState()).toMatchObject([{ latencyMs: 3000 }]);
});

test('an import whose last change fails removes the keys and addresses that it added', async () => {
  const app = await launchChatApp();
  const { backup, buttons } = app.runtime;
  await importText(app, PLAIN_FIXTURE);
  const expected = readState(app);
  const changes = await backup.planImport(createFile(ENCRYPTED_FIXTURE), PASSWORD);
  changes.at(-1).applyChange = () => Promise.reject(new Error('The disk is full'));
  await backup.applyImport(changes);
  expect(readState(app)).toEqual(expected);
  expect(await buttons.startStream()).toBe('credentialsUnreadable');
});

test('the pairing of a relay is restored with the relay off', async () => {
  const app = await launchChatApp();
  await importText(app, await exportText(await launchConfiguredApp(), PASSWORD), PASSWORD);
  const { pairing, status } = app.runtime.moblink.relay;
  expect([pairing.getState(), status.getState()]).toEqual([PAIRING, 'off']);
});

test('an import whose last write fails changes nothing', async () => {
  const app = await launchChatApp();
  const expected = readState(app);
  await app.storage.sql.executeScript(
    "CREATE TRIGGER failInsert BEFORE INSERT ON destinations BEGIN SELECT RAISE(FAIL, 'full'); END",
  );
  expect(await importText(app, PLAIN_FIXTURE)).toBe('writeFailed');
  expect(readState(app)).toEqual(expected);
  expect(readState(await launchChatApp({ storage: app.storage }))).toEqual(expected);
});

test('an import whose commit fails changes nothing, in the keychain too', async () => {
  const text = await exportText(await launchConfiguredApp(), PASSWORD);
  const app = await launchChatApp();
  const expected = readState(app);
  const { executeScript } = app.storage.sql;
  vi.spyOn(app.storage.sql, 'executeScript').mockImplementation((script) =>
    script.startsWith('RELEASE') && app.runtime.remote.pin.getState()
      ? Promise.reject(new Error('database or disk is full'))
      : executeScript(script),
  );
  expect(await importText(app, text, PASSWORD)).toBe('writeFailed');
  await vi.advanceTimersByTimeAsync(0);
  expect(readState(app)).toEqual(expected);
  expect(await app.storage.secrets.listKeys()).toEqual([]);
});

test('a kill during an import leaves the stored data unchanged', async () => {
  const app = await launchChatApp();
  const expected = readState(app);
  const changes = await app.runtime.backup.planImport(createFile(PLAIN_FIXTURE), '');
  void app.runtime.backup.applyImport([...changes, { applyChange: () => new Promise(() => {}) }]);
  await vi.advanceTimersByTimeAsync(0);
  expect(readState(app)).not.toEqual(expected);
  // What SQLite does with an open transaction after a kill.
  await app.storage.sql.executeScript('ROLLBACK');
  expect(readState(await launchChatApp({ storage: app.storage }))).toEqual(expected);
});

test.each([
  ['', undefined],
  [PASSWORD, 'passwordWhileEncoding'],
])('while live, an export with the password "%s" gives %s', async (password, expected) => {
  const app = await launchChatApp();
  await app.goLive();
  expect(await app.runtime.backup.exportBackup(password)).toBe(expected);
});

test('a source that is imported turned off is never on, also after a restart', async () => {
  const app = await launchChatApp();
  const enabledStates = [];
  app.runtime.browserSources.subscribe(([{ enabled }]) => enabledStates.push(enabled));
  await importText(app, PLAIN_FIXTURE);
  const restarted = await launchChatApp({ storage: app.storage });
  expect(enabledStates).toEqual([false]);
  expect(restarted.runtime.browserSources.getState()).toMatchObject([{ enabled: false }]);
});

test('an encrypted backup is not opened while live', async () => {
  const app = await launchChatApp();
  await app.goLive();
  expect(await app.runtime.backup.planImport(createFile(ENCRYPTED_FIXTURE), PASSWORD)).toBe(
    'passwordWhileEncoding',
  );
});

test('an import is refused while live', async () => {
  const app = await launchChatApp();
  await app.goLive();
  expect(await importText(app, PLAIN_FIXTURE)).toBe('encoding');
});

test.each([
  ['foreign', createFile('{"streams":[]}')],
  ['damaged', createFile(PLAIN_FIXTURE.slice(0, -50))],
  ['damaged', createFile(PLAIN_FIXTURE.replace('9000', '90000'))],
  ['newer', createFile(PLAIN_FIXTURE.replace('"version": 1', '"version": 2'))],
  ['oversized', { sizeBytes: MAX_FILE_BYTES + 1 }],
  ['wrongPassword', createFile(ENCRYPTED_FIXTURE)],
])('file %# is refused as %s', async (expected, file) => {
  const { runtime } = await launchChatApp();
  expect(await runtime.backup.planImport(file, 'other password')).toBe(expected);
});

test('arbitrary JSON in a part gives a plan or a refusal as damaged', async () => {
  const { runtime } = await launchChatApp();
  const backup = JSON.parse(PLAIN_FIXTURE);
  const property = fc.asyncProperty(
    fc.constantFrom(...Object.keys(backup.parts)),
    fc.jsonValue(),
    async (key, value) => {
      const plan = await runtime.backup.planImport(
        createFile(JSON.stringify({ ...backup, parts: { [key]: value } })),
        '',
      );
      expect(plan).toBeOneOf(['damaged', expect.any(Array)]);
    },
  );
  await fc.assert(property, getRunOptions());
});
