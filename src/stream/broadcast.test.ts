import { expect, test, vi } from 'vitest';
import { launchTestApp, TEST_DESTINATION } from '../../test/stand-ins/app';

test('the core gets the active destination with its secrets', async () => {
  const { core, goLive } = await launchTestApp();
  await goLive();
  expect(core.getStartedOutputs('srt')[0].server).toEqual({
    host: 'relay.example.com',
    port: 5000,
    bonding: true,
    latencyMs: 2000,
    passphrase: 'secret-passphrase',
    streamId: 'secret-stream-id',
  });
});

test('the default encoding is 1080p30 H.264 with 128 kbps audio', async () => {
  const { device, goLive } = await launchTestApp();
  await goLive();
  expect(device.startEncoders.mock.lastCall[0]).toMatchObject({
    videoCodec: 'h264',
    widthPx: 1920,
    heightPx: 1080,
    fps: 30,
    audioBitrateKbps: 128,
  });
});

test('the encoder is configured for a keyframe every two seconds', async () => {
  const { device, goLive } = await launchTestApp();
  await goLive();
  expect(device.startEncoders.mock.lastCall[0].keyframeIntervalSeconds).toBe(2);
});

test('a stored codec and frame rate that the device lacks fall back, and stay stored', async () => {
  const { runtime, device, goLive } = await launchTestApp();
  device.isHevcSupported.mockReturnValue(false);
  await runtime.settings.update({ codec: 'hevc', fps: 60 });
  await goLive();
  expect(device.startEncoders.mock.lastCall[0]).toMatchObject({ videoCodec: 'h264', fps: 30 });
  expect(runtime.settings.getState()).toMatchObject({ codec: 'hevc', fps: 60 });
});

test('start is refused with no destination', async () => {
  const { runtime } = await launchTestApp();
  expect(await runtime.broadcast.startStream()).toBe('noDestination');
});

test('start is refused without the microphone permission', async () => {
  const { runtime } = await launchTestApp({ permissions: { microphone: 'denied' } });
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  expect(await runtime.broadcast.startStream()).toBe('permissionsMissing');
});

test('start is refused while the app is not visible', async () => {
  const { runtime, setVisible } = await launchTestApp();
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  setVisible(false);
  expect(await runtime.broadcast.startStream()).toBe('appNotVisible');
});

test('start is refused rather than sent unencrypted when the keychain has lost the passphrase', async () => {
  const { runtime, storage } = await launchTestApp();
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  storage.secrets.entries.clear();
  expect(await runtime.broadcast.startStream()).toBe('credentialsUnreadable');
});

test('stop cancels a start that is still reading the keychain', async () => {
  const { runtime, core } = await launchTestApp();
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  const pendingStart = runtime.broadcast.startStream();
  runtime.broadcast.stopStream();
  await pendingStart;
  expect(core.getStartedOutputs('srt')).toEqual([]);
});

test('a lower maximum bitrate reaches the encoder while live', async () => {
  const { runtime, device, goLive } = await launchTestApp();
  await goLive();
  await runtime.settings.update({ videoBitrateMaxKbps: 600 });
  expect(device.setVideoBitrate).toHaveBeenLastCalledWith(600);
});

test('an encoder that fails while live is restarted until it starts', async () => {
  const { runtime, device, deviceState, goLive } = await launchTestApp();
  await goLive();
  device.startEncoders.mockClear().mockRejectedValueOnce(new Error('busy'));
  deviceState.listener.onEncoderError('session invalid');
  await vi.advanceTimersByTimeAsync(5000);
  expect(device.startEncoders).toHaveBeenCalledTimes(2);
  expect(runtime.session.status.getState().state).toBe('live');
});

test('stop cancels a pending encoder restart', async () => {
  const { runtime, device, deviceState, goLive } = await launchTestApp();
  await goLive();
  deviceState.listener.onEncoderError('session invalid');
  runtime.broadcast.stopStream();
  await vi.advanceTimersByTimeAsync(5000);
  expect(device.startEncoders).toHaveBeenCalledTimes(1);
});

test('the screen is kept awake and background streaming is on only during a stream', async () => {
  const { runtime, system, goLive } = await launchTestApp();
  await goLive();
  runtime.broadcast.stopStream();
  expect(system.setKeepAwake.mock.calls.flat()).toEqual([false, true, false]);
  expect(system.setBackgroundStreaming.mock.calls.flat()).toEqual([false, true, false]);
});

async function launchFailedApp(cause) {
  const app = await launchTestApp();
  const destinationId = await app.runtime.destinations.saveDestination(TEST_DESTINATION);
  await app.runtime.broadcast.startStream();
  app.core.emitEvent({ type: 'disconnected', cause, isRetrying: false });
  return { ...app, destinationId };
}

test('editing the destination clears the error of its failed connection', async () => {
  const { runtime, destinationId } = await launchFailedApp('wrongPassphrase');
  await runtime.destinations.saveDestination(
    { ...TEST_DESTINATION, passphrase: 'another-passphrase' },
    destinationId,
  );
  expect(runtime.session.status.getState().state).toBe('idle');
});

test.each([
  ['noNetwork', 'idle'],
  ['wrongPassphrase', 'error'],
])('after a failure with %s, a network that appears leaves the state %s', async (cause, expectedState) => {
  const { runtime, core } = await launchFailedApp(cause);
  core.emitEvent({ type: 'networks', networks: [{ id: 'en0', type: 'wifi', isDefault: true }] });
  expect(runtime.session.status.getState().state).toBe(expectedState);
});
