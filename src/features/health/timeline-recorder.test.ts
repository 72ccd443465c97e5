import { expect, test, vi } from 'vitest';
import { TEST_DESTINATION } from '../../../test/stand-ins/app';
import { launchAppWithAudio, listTimelineTexts } from '../../../test/stand-ins/timeline';

const CONNECTED = { type: 'connected', latencyMs: 2000 };
const WIFI = { id: '1', type: 'wifi', isDefault: true };
const CELLULAR = { id: '2', type: 'cellular', isDefault: false };

test('airplane mode twice is two drops, although the cause changes during each', async () => {
  const { runtime, core, goLive } = await launchAppWithAudio();
  await goLive();
  for (let count = 0; count < 2; count++) {
    core.emitEvent({ type: 'disconnected', cause: 'noNetwork', isRetrying: true });
    core.emitEvent({ type: 'disconnected', cause: 'allLinksDown', isRetrying: true });
    core.emitEvent(CONNECTED);
  }
  expect(listTimelineTexts(runtime).filter((text) => text.startsWith('Stream dropped'))).toHaveLength(2);
});

test('each cause of one outage is recorded once', async () => {
  const { runtime, core, goLive } = await launchAppWithAudio();
  await goLive();
  for (const cause of ['allLinksDown', 'closedByServer', 'allLinksDown', 'closedByServer'])
    core.emitEvent({ type: 'disconnected', cause, isRetrying: true });
  expect(listTimelineTexts(runtime).slice(1)).toEqual([
    'Stream dropped. No link can reach the server.',
    'Still offline. The server closed the connection.',
  ]);
});

test('stopping during an outage records no recovery', async () => {
  const { runtime, core, goLive } = await launchAppWithAudio();
  await goLive();
  core.emitEvent({ type: 'disconnected', cause: 'allLinksDown', isRetrying: true });
  runtime.broadcast.stopStream();
  expect(listTimelineTexts(runtime)).toEqual([
    'Went live',
    'Stream dropped. No link can reach the server.',
    'Stopped',
  ]);
});

test('a failed connection is recorded, and is not carried into the next stream', async () => {
  const { runtime, core, goLive } = await launchAppWithAudio();
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  await runtime.broadcast.startStream();
  core.emitEvent({ type: 'disconnected', cause: 'closedByServer', isRetrying: false });
  expect(listTimelineTexts(runtime)).toEqual(['Stream failed. The server closed the connection.']);

  await goLive();
  expect(listTimelineTexts(runtime)).toEqual(['Went live']);
});

test.each([
  ['disabled', [WIFI, CELLULAR], 'Cellular was turned off'],
  ['removed', [WIFI, CELLULAR], 'Cellular is still connected, but the stream changed its route'],
  ['removed', [WIFI], 'Cellular went down: network disconnected'],
])('a %s link with the networks %j reads %j', async (reason, networks, expected) => {
  const { runtime, core, goLive } = await launchAppWithAudio();
  await goLive();
  core.emitEvent({ type: 'networks', networks });
  core.emitEvent({ type: 'linkChanged', linkId: 'cellular', linkType: 'cellular', up: false, reason });
  expect(listTimelineTexts(runtime).at(-1)).toBe(expected);
});

test('tapping PiP records no recovery of a stalled camera', async () => {
  const { runtime, deviceState, goLive } = await launchAppWithAudio();
  await goLive();
  deviceState.stalledFacings = ['back'];
  await vi.advanceTimersByTimeAsync(10_000);
  const textsBeforeTap = listTimelineTexts(runtime);

  runtime.cameraManager.setPipEnabled(false);
  await vi.advanceTimersByTimeAsync(10_000);

  expect(textsBeforeTap.at(-1)).toMatch(/camera stopped/);
  expect(listTimelineTexts(runtime)).toEqual(textsBeforeTap);
});

test('a notice that precedes the stream is recorded from its start, with its duration', async () => {
  const { runtime, goLive } = await launchAppWithAudio();
  runtime.privacy.setMuted(true);
  await vi.advanceTimersByTimeAsync(60_000);
  await goLive();
  await vi.advanceTimersByTimeAsync(5000);
  runtime.privacy.setMuted(false);
  expect(listTimelineTexts(runtime)).toEqual(['Mute is on. Ended after 0:00:05.', 'Went live']);
});

test('a notice after the stream is not recorded', async () => {
  const { runtime, goLive } = await launchAppWithAudio();
  await goLive();
  runtime.broadcast.stopStream();
  runtime.privacy.setMuted(true);
  expect(listTimelineTexts(runtime)).toEqual(['Went live', 'Stopped']);
});
