import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { launchAppWithAudio, listTimelineTexts } from '../../../test/stand-ins/timeline';

const WIFI_DOWN = { type: 'linkChanged', linkId: '1', linkType: 'wifi', up: false, reason: 'ackTimeout' };

async function getTextsAfterRestart(storage) {
  await vi.advanceTimersByTimeAsync(0);
  const { runtime } = await launchTestApp({ storage });
  return listTimelineTexts(runtime);
}

async function storeEntries(entries) {
  const { storage } = await launchAppWithAudio();
  const json = JSON.stringify({ startedAtMs: 1, entries, omittedCount: 0 });
  await storage.sql.executeQuery("REPLACE INTO documents VALUES ('timeline', ?)", [json]);
  return storage;
}

test('after a crash, the timeline is that of the stream that crashed', async () => {
  const { runtime, storage, goLive } = await launchAppWithAudio();
  await goLive();
  runtime.broadcast.stopStream();
  await goLive();

  expect(await getTextsAfterRestart(storage)).toEqual([
    'Went live',
    'The app closed unexpectedly, at this time or later',
  ]);
});

test('an event every second costs one database write in ten seconds', async () => {
  const { core, storage, goLive } = await launchAppWithAudio();
  await goLive();
  await vi.advanceTimersByTimeAsync(0);
  const executeQuery = vi.spyOn(storage.sql, 'executeQuery');
  for (let second = 0; second < 60; second++) {
    core.emitEvent(WIFI_DOWN);
    await vi.advanceTimersByTimeAsync(1000);
  }
  expect(executeQuery.mock.calls.filter(([, values]) => values?.[0] === 'timeline')).toHaveLength(6);
});

test('entries are stored as codes with parameters', async () => {
  const { core, storage, goLive } = await launchAppWithAudio();
  await goLive();
  const times = { offsetMs: 0, unixTimeMs: Date.now() };
  core.emitEvent({ type: 'disconnected', cause: 'allLinksDown', isRetrying: true });
  await vi.advanceTimersByTimeAsync(10_000);

  const [{ json }] = await storage.sql.executeQuery("SELECT json FROM documents WHERE name = 'timeline'");
  expect(JSON.parse(json).entries).toEqual([
    { ...times, code: 'wentLive', parameters: {} },
    { ...times, code: 'notice', parameters: { code: 'streamDropped', cause: 'allLinksDown' } },
  ]);
});

test('the text entries of schema 1 are shown unchanged', async () => {
  const storage = await storeEntries([
    { offsetMs: 0, severity: 'warning', text: 'Picture paused: phone call' },
  ]);
  expect(await getTextsAfterRestart(storage)).toEqual(['Picture paused: phone call']);
});

test.each([
  { code: 'unknown', parameters: {} },
  { code: 'notice', parameters: { code: 'unknown' } },
  { code: 'framesDropped' },
])('the invalid stored event %j leaves the other entries', async (invalidEvent) => {
  const events = [invalidEvent, { code: 'stopped', parameters: {} }];
  const storage = await storeEntries(events.map((event) => ({ offsetMs: 0, unixTimeMs: 1, ...event })));
  expect(await getTextsAfterRestart(storage)).toEqual(['Stopped']);
});
