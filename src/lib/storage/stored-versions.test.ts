import { readFileSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';
import { createTestStorage, launchTestApp } from '../../../test/stand-ins/app';
import { CHECKPOINT_DOCUMENT } from '../../features/resume/checkpoint';
import { MIGRATIONS } from './migrations';
import { loadDocument } from './stored-document';

async function launchFromFixture(version) {
  const readFixture = (extension) => readFileSync(`test/fixtures/schema-${version}.${extension}`, 'utf8');
  const storage = await createTestStorage();
  await storage.sql.executeScript(readFixture('sql'));
  for (const [key, value] of Object.entries(JSON.parse(readFixture('secrets.json'))))
    storage.secrets.entries.set(key, value);
  const rows = await storage.sql.executeQuery('SELECT name, json FROM documents');
  vi.useFakeTimers({ now: new Date(2027, 0, 15) });
  const { runtime } = await launchTestApp({ storage });
  return {
    runtime,
    storage,
    storedDocuments: Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)])),
  };
}

describe.each(MIGRATIONS.map((_, index) => index + 1))('data stored by schema version %i', (version) => {
  test('keeps every field of every document', async () => {
    const { runtime, storedDocuments } = await launchFromFixture(version);
    expect({
      settings: runtime.settings.getState(),
      pipLayout: runtime.pipLayout.getState(),
      privacyCard: runtime.privacyCard.getState(),
      cameraConfig: runtime.cameraManager.config.getState(),
      knownLinks: { links: runtime.links.getState().filter(({ type }) => type === 'ethernet') },
      linkPlan: runtime.dataBudget.plan.getState(),
      moblink: runtime.moblink.settings.getState(),
      monthUsage: runtime.dataBudget.usage.getState(),
      speech: runtime.speech.settings.getState(),
      timeline: runtime.timeline.getState(),
      chatSettings: runtime.chat.settings.getState(),
      chatChannels: runtime.chat.channels.getState(),
      chatCommands: runtime.chatCommands.getState(),
      streamCheckpoint: (await loadDocument(runtime, CHECKPOINT_DOCUMENT)).getState(),
    }).toMatchObject(storedDocuments);
  });

  test('keeps the destinations and their keys', async () => {
    const { destinations } = (await launchFromFixture(version)).runtime;
    expect(destinations.getState()).toMatchObject([
      {
        kind: 'srt',
        name: 'Relay',
        url: 'srtla://relay.example.com:5000',
        latencyMs: 2000,
        bonding: true,
        keyLengthBytes: null,
      },
      {
        kind: 'srt',
        name: 'OBS – café',
        url: 'srt://[2001:db8::1]:4000',
        latencyMs: 500,
        bonding: false,
        keyLengthBytes: 32,
      },
    ]);
    expect(await Promise.all(destinations.getState().map(destinations.readCredentials))).toEqual([
      { passphrase: 'secret-passphrase', streamId: 'secret-stream-id' },
      { passphrase: 'another-passphrase', streamId: '' },
    ]);
  });

  test('keeps the browser sources', async () => {
    const { browserSources } = (await launchFromFixture(version)).runtime;
    expect(browserSources.getState()).toMatchObject([
      { name: 'Alerts', content: { url: 'https://alerts.example.com/token' }, opacity: 1, enabled: true },
      { name: 'Custom HTML', content: { html: '<h1>Hello</h1>' }, opacity: 0.5, enabled: false },
      ...(version > 1 ? [{ content: { text: { value: 'Day 3' } }, placement: { scale: 0.5 } }] : []),
    ]);
  });

  test('keeps the remote PIN', async () => {
    expect((await launchFromFixture(version)).runtime.remote.pin.getState()).toBe('246813');
  });
});

test('a source from schema 1 keeps its page size and CSS through a change of resolution and a restart', async () => {
  const { runtime, storage } = await launchFromFixture(1);
  await runtime.settings.update({ resolution: '480p' });
  const { browserSources, webLayers } = (await launchTestApp({ storage })).runtime;
  const [{ id }] = browserSources.getState();
  expect(webLayers.getState()[id].page).toMatchObject({ widthPx: 480, layoutWidthPx: 720, css: '' });
});
