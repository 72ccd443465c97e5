import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { createTestDevice, DUAL_CAMERA_PHONE } from '../../../test/stand-ins/device';

async function launchLiveApp() {
  const app = await launchTestApp();
  app.deviceState.listener.onWebLayerStatus('privacy-card', 'loaded');
  await app.goLive();
  return { ...app, getOutput: () => ({ layerIds: app.getLayerIds(), isMuted: app.deviceState.isMuted }) };
}

const PRIVATE_OUTPUT = { layerIds: ['privacy-card'], isMuted: true };

test('privacy replaces the video and mutes synchronously', async () => {
  const { runtime, getOutput } = await launchLiveApp();
  runtime.privacy.setEnabled(true);
  expect(getOutput()).toEqual(PRIVATE_OUTPUT);
});

test('privacy survives a reconnect, a swap, a call, the lock screen and unmuting', async () => {
  const { runtime, core, deviceState, setVisible, getOutput } = await launchLiveApp();
  runtime.privacy.setEnabled(true);
  core.emitEvent({ type: 'disconnected', cause: 'allLinksDown', isRetrying: true });
  core.emitEvent({ type: 'connected', latencyMs: 2000 });
  runtime.buttons.swapCameras();
  deviceState.listener.onAudioInterruption(true);
  deviceState.listener.onAudioInterruption(false);
  runtime.privacy.setMuted(false);
  setVisible(false);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(getOutput()).toEqual(PRIVATE_OUTPUT);
});

test('a crashed card shows no camera', async () => {
  const { runtime, deviceState, getLayerIds } = await launchLiveApp();
  runtime.privacy.setEnabled(true);
  deviceState.listener.onWebLayerStatus('privacy-card', 'crashed');
  expect(getLayerIds()).toEqual(['privacy-card']);
});

test('ending privacy keeps the user’s own mute', async () => {
  const { runtime, getOutput } = await launchLiveApp();
  runtime.privacy.setMuted(true);
  runtime.privacy.setEnabled(true);
  runtime.privacy.setEnabled(false);
  await vi.advanceTimersByTimeAsync(50);
  expect(getOutput()).toEqual({ layerIds: ['back', 'front'], isMuted: true });
});

test('a still frame taken behind the card is not shown when privacy ends during a call', async () => {
  const { runtime, deviceState, getLayerIds } = await launchLiveApp();
  runtime.privacy.setEnabled(true);
  deviceState.listener.onAudioInterruption(true);
  await vi.advanceTimersByTimeAsync(100);
  runtime.privacy.setEnabled(false);
  await vi.advanceTimersByTimeAsync(5000);
  expect(getLayerIds()).toEqual(['privacy-card']);
  deviceState.listener.onAudioInterruption(false);
  await vi.advanceTimersByTimeAsync(100);
  expect(getLayerIds()).toEqual(['back', 'front']);
});

test('the card stays until a delayed camera delivers a frame taken after privacy ended', async () => {
  const { runtime, deviceState, getOutput } = await launchLiveApp();
  deviceState.cameraDelayMs = 1600;
  runtime.privacy.setEnabled(true);
  await vi.advanceTimersByTimeAsync(10_000);
  runtime.privacy.setEnabled(false);
  await vi.advanceTimersByTimeAsync(1599);
  expect(getOutput()).toEqual(PRIVATE_OUTPUT);
  await vi.advanceTimersByTimeAsync(50);
  expect(getOutput()).toEqual({ layerIds: ['back', 'front'], isMuted: false });
});

test('the card also waits for a delayed camera that has not delivered its first frame', async () => {
  const testDevice = createTestDevice(DUAL_CAMERA_PHONE);
  testDevice.deviceState.cameraDelayMs = 1600;
  const { runtime, getLayerIds } = await launchTestApp({ testDevice });
  runtime.privacy.setEnabled(true);
  await vi.advanceTimersByTimeAsync(1000);
  runtime.privacy.setEnabled(false);
  await vi.advanceTimersByTimeAsync(1599);
  expect(getLayerIds()).toEqual([]);
  await vi.advanceTimersByTimeAsync(50);
  expect(getLayerIds()).toEqual(['back', 'front']);
});

test('privacy that is turned on again while the card waits for a frame stays on', async () => {
  const { runtime, getOutput } = await launchLiveApp();
  runtime.privacy.setEnabled(true);
  runtime.privacy.setEnabled(false);
  runtime.privacy.setEnabled(true);
  await vi.advanceTimersByTimeAsync(5000);
  expect(getOutput()).toEqual(PRIVATE_OUTPUT);
});

test('the microphone stays muted until the card leaves the stream', async () => {
  const { runtime, deviceState, getOutput } = await launchLiveApp();
  runtime.privacy.setEnabled(true);
  deviceState.stalledFacings = ['back', 'front'];
  runtime.privacy.setEnabled(false);
  await vi.advanceTimersByTimeAsync(5000);
  expect(getOutput()).toEqual(PRIVATE_OUTPUT);
  deviceState.stalledFacings = [];
  await vi.advanceTimersByTimeAsync(100);
  expect(getOutput()).toEqual({ layerIds: ['back', 'front'], isMuted: false });
});

test('the core is told to hold the output after ten minutes offline', async () => {
  const { core } = await launchLiveApp();
  expect(core.getStartedOutputs('srt')).toMatchObject([{ holdAfterOutageMs: 600_000 }]);
});

test('a long outage keeps the camera and the audio, for the recording', async () => {
  const { core, getOutput } = await launchLiveApp();
  core.emitEvent({ type: 'disconnected', cause: 'noNetwork', isRetrying: true });
  await vi.advanceTimersByTimeAsync(660_000);
  core.emitEvent({ type: 'stats', links: [], bitrateKbps: 0 });
  expect(getOutput()).toEqual({ layerIds: ['back', 'front'], isMuted: false });
});

test('the card goes up when the core holds the output', async () => {
  const { core, getOutput } = await launchLiveApp();
  core.emitEvent({ type: 'outputHeld' });
  expect(getOutput()).toEqual(PRIVATE_OUTPUT);
});
