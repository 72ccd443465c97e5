import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { createLinkStat } from '../../../test/stand-ins/core';
import { listNoticeTexts } from '../../../test/stand-ins/notices';
import { listTimelineTexts } from '../../../test/stand-ins/timeline';
import { PRIVACY_CARD_ID } from '../../stream/compositor';

const WIFI = { id: 'wifi', type: 'wifi', isDefault: true };
const CELLULAR = { id: 'cellular', type: 'cellular', isDefault: false };

async function launchAppWithFailedEncoder() {
  const app = await launchTestApp();
  await app.goLive();
  app.device.startEncoders.mockRejectedValue(new Error('busy'));
  app.deviceState.listener.onEncoderError('session invalid');
  await vi.advanceTimersByTimeAsync(2000);
  return app;
}

test('an encoder that fails while live is reported until it restarts', async () => {
  const { runtime, device } = await launchAppWithFailedEncoder();
  expect(listNoticeTexts(runtime)).toEqual([expect.stringMatching(/encoder stopped/)]);
  device.startEncoders.mockResolvedValue();
  await vi.advanceTimersByTimeAsync(3000);
  expect(listNoticeTexts(runtime)).toEqual([]);
});

test('stop clears the encoder warning', async () => {
  const { runtime } = await launchAppWithFailedEncoder();
  runtime.broadcast.stopStream();
  expect(listNoticeTexts(runtime)).toEqual([]);
});

test('an encoder that keeps failing is one timeline entry', async () => {
  const { runtime } = await launchAppWithFailedEncoder();
  runtime.broadcast.stopStream();
  expect(listTimelineTexts(runtime)).toEqual([
    'Went live',
    'The encoder stopped and is restarting.',
    'Stopped',
  ]);
});

test.each([
  ['only a link that is off', [CELLULAR], [expect.stringMatching(/Links and data/)]],
  ['one link that is on', [WIFI, CELLULAR], []],
  ['no link', [], []],
])('warnings with %s available', async (_name, networks, expected) => {
  const { runtime, core } = await launchTestApp();
  await runtime.dataBudget.plan.update({ modes: { wifi: 'on', cellular: 'off', ethernet: 'on' } });
  core.emitEvent({ type: 'networks', networks });
  expect(listNoticeTexts(runtime)).toEqual(expected);
});

test.each([
  [899_999_999, []],
  [999_999_999, ['Cellular is close to its monthly allowance.']],
  [1_000_000_000, ['Cellular has used up its monthly allowance. It is now only a backup.']],
])('warnings after %i bytes of a 1 GB allowance', async (transferredBytes, expected) => {
  const { runtime, core, goLive } = await launchTestApp();
  await runtime.dataBudget.plan.update({ allowancesGb: { wifi: null, cellular: 1, ethernet: null } });
  core.emitEvent({ type: 'networks', networks: [CELLULAR] });
  await goLive();
  core.emitEvent({
    type: 'stats',
    bitrateKbps: 0,
    links: [createLinkStat({ type: 'cellular', transferredBytes })],
  });
  expect(listNoticeTexts(runtime)).toEqual(expected);
});

test('ending privacy while the camera is stopped warns that the card stays', async () => {
  const { runtime, deviceState, goLive } = await launchTestApp();
  await goLive();
  deviceState.listener.onWebLayerStatus(PRIVACY_CARD_ID, 'loaded');
  runtime.privacy.setEnabled(true);
  deviceState.stalledFacings = ['back', 'front'];
  await vi.advanceTimersByTimeAsync(5000);
  runtime.privacy.setEnabled(false);
  expect(listNoticeTexts(runtime)).toEqual([
    'The privacy card stays until the camera returns. Viewers see a card and hear nothing.',
    'The camera stopped and is restarting. Viewers see a card.',
  ]);
});

test('cameras that wait to reopen on a locked phone count as stopped', async () => {
  const { runtime, cameras, deviceState, goLive } = await launchTestApp();
  await goLive();
  deviceState.stalledFacings = ['back', 'front'];
  cameras.open.mockReturnValue(new Promise(() => {}));
  runtime.cameraManager.setPipEnabled(false);
  await vi.advanceTimersByTimeAsync(5000);
  expect(listNoticeTexts(runtime)).toEqual([expect.stringMatching(/camera stopped/)]);
});
