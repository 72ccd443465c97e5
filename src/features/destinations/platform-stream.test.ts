import { expect, test, vi } from 'vitest';
import { launchTestApp, TEST_DESTINATION } from '../../../test/stand-ins/app';
import { parseAddress } from './address/parse-address';
import { startConnectionTest } from './connection-test/connection-test';
import { createServerConfig } from './destinations';
import { createInput } from './import/import-addresses';

const STREAM_KEY = 'live_123456_madeUpKey';
const TWITCH = createInput(parseAddress(STREAM_KEY));
const YOUTUBE = createInput(parseAddress('ab12-cd34-ef56-gh78-ij90'));
const HIGH_SETTINGS = { codec: 'hevc', videoBitrateMaxKbps: 12_000, audioBitrateKbps: 320 };

async function launchWithDestination(input) {
  const app = await launchTestApp();
  await app.runtime.destinations.saveDestination(input);
  await app.runtime.settings.update(HIGH_SETTINGS);
  return app;
}

test('after a restart, the core gets the platform’s server and the key', async () => {
  const { storage } = await launchWithDestination(TWITCH);
  const { core, goLive } = await launchTestApp({ storage });
  await goLive();
  expect(core.getStartedOutputs('rtmp')[0].server).toEqual({
    protocol: 'rtmps',
    host: 'ingest.global-contribute.live-video.net',
    port: 443,
    app: 'app',
    streamKey: STREAM_KEY,
  });
});

test.each([
  ['walk?pass=b', { app: 'walk?pass=b', streamKey: '' }],
  ['live?pass=b/walk', { app: 'live?pass=b', streamKey: 'walk' }],
])('the application’s query in %s is kept out of the URL, and reaches the core', (path, expected) => {
  const input = createInput(parseAddress(`rtmp://a.example.com/${path}`));
  expect(input.url).toBe('rtmp://a.example.com/');
  expect(createServerConfig(input)).toMatchObject(expected);
});

test.each([
  { input: TWITCH, expected: { videoCodec: 'h264', videoBitrateKbps: 6000, audioBitrateKbps: 320 } },
  { input: YOUTUBE, expected: { videoCodec: 'h264', videoBitrateKbps: 12_000, audioBitrateKbps: 160 } },
  { input: createInput(parseAddress('rtmp://a.example.com/live/key')), expected: { videoCodec: 'hevc' } },
])('the encoders start within the limits of $input.name', async ({ input, expected }) => {
  const { device, goLive } = await launchWithDestination(input);
  await goLive();
  expect(device.startEncoders.mock.lastCall[0]).toMatchObject(expected);
});

test('the limits leave the stored settings unchanged', async () => {
  const { runtime, goLive } = await launchWithDestination(TWITCH);
  await goLive();
  expect(runtime.settings.getState()).toMatchObject(HIGH_SETTINGS);
});

test('a stream keeps its limits after the active destination and the bitrate change', async () => {
  const { runtime, core, goLive } = await launchWithDestination(TWITCH);
  await goLive();

  await runtime.destinations.activateDestination(
    await runtime.destinations.saveDestination(TEST_DESTINATION),
  );
  await runtime.settings.update({ videoBitrateMinKbps: 7000, videoBitrateMaxKbps: 9000 });

  expect(core.getCommands('setBitrateRange').at(-1)).toMatchObject({
    minBitrateKbps: 6000,
    maxBitrateKbps: 6000,
  });
});

test('Go Live to an H.264-only platform is refused during an H.265 recording, which goes on', async () => {
  const { runtime, core, device } = await launchWithDestination(TWITCH);
  await runtime.recorder.startRecording();

  expect(await runtime.broadcast.startStream()).toBe('recordingCodecUnsupported');

  expect(core.getStartedOutputs('rtmp')).toEqual([]);
  expect(device.stopEncoders).not.toHaveBeenCalled();
});

test('Go Live is accepted once the H.265 recording has stopped', async () => {
  const { runtime } = await launchWithDestination(TWITCH);
  await runtime.recorder.startRecording();
  runtime.recorder.stopRecording();
  expect(await runtime.broadcast.startStream()).toBeUndefined();
});

test('a connection test of Twitch is a bandwidth test', async () => {
  const { runtime, core } = await launchTestApp();
  startConnectionTest(runtime, createServerConfig(TWITCH), vi.fn());
  expect(core.getCommands('startConnectionTest')[0].server.streamKey).toBe(
    `${STREAM_KEY}?bandwidthtest=true`,
  );
});

test('a refused key is in neither the database, the timeline nor a notice', async () => {
  const { runtime, storage, core, goLive } = await launchWithDestination(TWITCH);
  await goLive();
  core.emitEvent({ type: 'disconnected', cause: 'streamKeyRefused', isRetrying: false });
  await vi.advanceTimersByTimeAsync(10_000);

  const shownText = JSON.stringify([runtime.timeline.getState(), runtime.notices.getState()]);
  const databaseText = Buffer.from(storage.sql.exportBytes()).toString('latin1');

  expect(shownText).toContain('streamKeyRefused');
  expect(shownText + databaseText).not.toContain('madeUpKey');
});
