import { expect, test } from 'vitest';
import { launchTestApp } from '../../test/stand-ins/app';
import { listNoticeTexts } from '../../test/stand-ins/notices';
import { PRIVACY_CARD_ID } from './compositor';

test('a healthy stream has both cameras and the microphone on air', async () => {
  const { runtime, goLive } = await launchTestApp();
  await goLive();
  expect(runtime.onAir.getState()).toEqual({
    isLive: true,
    video: 'camera',
    inset: 'camera',
    overlayIds: [],
    audio: 'microphone',
  });
});

test('a call while live reports a still frame and silence', async () => {
  const { runtime, deviceState, goLive } = await launchTestApp();
  await goLive();
  deviceState.listener.onAudioInterruption(true);
  expect(listNoticeTexts(runtime)).toEqual([
    'Paused for a call. Viewers see a still frame and hear nothing.',
  ]);
});

test('a call during privacy reports the card', async () => {
  const { runtime, deviceState, goLive } = await launchTestApp();
  await goLive();
  deviceState.listener.onWebLayerStatus(PRIVACY_CARD_ID, 'loaded');
  runtime.privacy.setEnabled(true);
  deviceState.listener.onAudioInterruption(true);
  expect(listNoticeTexts(runtime)[0]).toBe('Paused for a call. Viewers see a card and hear nothing.');
});

test('a call while idle makes no statement about viewers', async () => {
  const { runtime, deviceState } = await launchTestApp();
  deviceState.listener.onAudioInterruption(true);
  expect(listNoticeTexts(runtime)).toEqual(['Paused for a call.']);
});

test('privacy during an outage makes no statement about viewers', async () => {
  const { runtime, core, goLive } = await launchTestApp();
  await goLive();
  runtime.privacy.setEnabled(true);
  core.emitEvent({ type: 'disconnected', cause: 'allLinksDown', isRetrying: true });
  expect(listNoticeTexts(runtime)).toEqual(['No link can reach the server. Still trying.', 'Privacy is on.']);
});

test('a card that has not loaded is not reported as on air', async () => {
  const { runtime, goLive } = await launchTestApp();
  await goLive();
  runtime.privacy.setEnabled(true);
  expect(listNoticeTexts(runtime)).toEqual(['Privacy is on. Viewers see no camera and hear nothing.']);
});

test('a statement about the video allows for a source that covers it', async () => {
  const { runtime, deviceState, goLive } = await launchTestApp();
  await runtime.browserSources.saveSource({ name: 'Intermission', content: { html: '<p>Soon</p>' } });
  deviceState.listener.onWebLayerStatus(runtime.browserSources.getState()[0].id, 'loaded');
  await goLive();
  deviceState.listener.onAudioInterruption(true);
  expect(listNoticeTexts(runtime)).toEqual([expect.stringContaining('a still frame under your overlays')]);
});
