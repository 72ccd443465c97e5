import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { launchAppWithAudio } from '../../../test/stand-ins/timeline';
import { MAX_TIMELINE_ENTRIES } from './timeline';
import { formatTimeline } from './timeline-text';

const WIFI_DOWN = { type: 'linkChanged', linkId: '1', linkType: 'wifi', up: false, reason: 'ackTimeout' };

/** The shared text without its header and clock times. */
function getLines(runtime) {
  const [, ...lines] = formatTimeline(runtime.timeline.getState()).split('\n');
  return lines.map((line) => line.slice('HH:MM:SS  '.length));
}

test('the timeline says what dropped, when and why, and survives a restart', async () => {
  const { runtime, core, storage, goLive } = await launchAppWithAudio();
  await goLive();
  await vi.advanceTimersByTimeAsync(65_000);
  core.emitEvent(WIFI_DOWN);
  core.emitEvent({ type: 'disconnected', cause: 'allLinksDown', isRetrying: true });
  await vi.advanceTimersByTimeAsync(5000);
  core.emitEvent({ type: 'connected', latencyMs: 2000 });
  runtime.broadcast.stopStream();
  await vi.advanceTimersByTimeAsync(0);

  expect(getLines((await launchTestApp({ storage })).runtime)).toEqual([
    '0:00:00  Went live',
    '0:01:05  Wi-Fi went down: no answer for 2 s',
    '0:01:05  Stream dropped. No link can reach the server. Ended after 0:00:05.',
    '0:01:10  Stream returned',
    '0:01:10  Stopped',
  ]);
});

test('frames dropped close together share one entry', async () => {
  const { runtime, core, goLive } = await launchAppWithAudio();
  await goLive();
  core.emitEvent({ type: 'framesDropped', frameCount: 10 });
  core.emitEvent({ type: 'framesDropped', frameCount: 5 });
  expect(getLines(runtime).slice(1)).toEqual([
    '0:00:00  15 video frames dropped: the links were too slow or silent',
  ]);
});

test('frames dropped during an outage are not blamed on slow links', async () => {
  const { runtime, core, goLive } = await launchAppWithAudio();
  await goLive();
  core.emitEvent({ type: 'disconnected', cause: 'allLinksDown', isRetrying: true });
  core.emitEvent({ type: 'framesDropped', frameCount: 10 });
  expect(getLines(runtime).at(-1)).toContain('Stream dropped');
});

test('successive bitrate cuts share one entry with their reason', async () => {
  const { runtime, goLive } = await launchAppWithAudio();
  await goLive();
  for (const [previousKbps, bitrateKbps] of [
    [6000, 5500],
    [5500, 4000],
    [4000, 2000],
  ]) {
    runtime.session.events.emit('bitrateChanged', { bitrateKbps, reason: 'capacityFell' }, previousKbps);
  }
  expect(getLines(runtime).slice(1)).toEqual([
    '0:00:00  Bitrate cut from 6000 to 2000 kbps: the links could carry less',
  ]);
});

test('entries beyond the limit are counted and the oldest removed', async () => {
  const { runtime, core, goLive } = await launchAppWithAudio();
  await goLive();
  for (let index = 0; index < MAX_TIMELINE_ENTRIES + 2; index++) core.emitEvent(WIFI_DOWN);
  expect(runtime.timeline.getState()).toMatchObject({
    entries: { length: MAX_TIMELINE_ENTRIES },
    omittedCount: 3,
  });
});
