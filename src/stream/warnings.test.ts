import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../test/stand-ins/app';
import { createLinkStat } from '../../test/stand-ins/core';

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
  expect(runtime.warnings.getState()).toEqual([expect.stringMatching(/encoder stopped/)]);
  device.startEncoders.mockResolvedValue();
  await vi.advanceTimersByTimeAsync(3000);
  expect(runtime.warnings.getState()).toEqual([]);
});

test('stop clears the encoder warning', async () => {
  const { runtime } = await launchAppWithFailedEncoder();
  runtime.broadcast.stopStream();
  expect(runtime.warnings.getState()).toEqual([]);
});

test('an encoder that keeps failing is one timeline entry', async () => {
  const { runtime } = await launchAppWithFailedEncoder();
  runtime.broadcast.stopStream();
  expect(runtime.timeline.getState().entries.map(({ text }) => text)).toEqual([
    'Went live',
    'The encoder failed and was restarted',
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
  expect(runtime.warnings.getState()).toEqual(expected);
});

test.each([
  [999_999_999, []],
  [1_000_000_000, ['Cellular has used up its monthly allowance.']],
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
  expect(runtime.warnings.getState()).toEqual(expected);
});

test('ending privacy while the camera is stopped warns that the card stays', async () => {
  const { runtime, deviceState, goLive } = await launchTestApp();
  await goLive();
  runtime.privacy.setEnabled(true);
  deviceState.stalledFacings = ['back', 'front'];
  await vi.advanceTimersByTimeAsync(5000);
  runtime.privacy.setEnabled(false);
  expect(runtime.warnings.getState()).toEqual([
    'Viewers get the privacy card and silence until the camera returns.',
  ]);
});

test('cameras that wait to reopen on a locked phone count as stopped', async () => {
  const { runtime, cameras, goLive } = await launchTestApp();
  await goLive();
  cameras.open.mockReturnValue(new Promise(() => {}));
  runtime.cameraManager.setPipEnabled(false);
  await vi.advanceTimersByTimeAsync(5000);
  expect(runtime.warnings.getState()).toEqual([expect.stringMatching(/camera stopped/)]);
});
