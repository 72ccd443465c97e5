import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { createLinkStat } from '../../../test/stand-ins/core';
import { startAudioLevels } from '../../../test/stand-ins/notices';
import { WIFI } from '../../../test/stand-ins/panel';

test('the heat toast shows once per five minutes, also when the temperature crosses the threshold again', async () => {
  const { deviceState, showToast } = await launchTestApp();
  for (const batteryTemperatureC of [45, 44, 46]) deviceState.listener.onHeat({ batteryTemperatureC });
  await vi.advanceTimersByTimeAsync(299_000);
  expect(showToast).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1000);
  expect(showToast).toHaveBeenCalledTimes(2);
});

test('a drop vibrates three times and the return once; going live and stopping do not', async () => {
  const { runtime, core, system, goLive } = await launchTestApp();
  await goLive();
  core.emitEvent({ type: 'disconnected', cause: 'allLinksDown', isRetrying: true });
  core.emitEvent({ type: 'disconnected', cause: 'noNetwork', isRetrying: true });
  core.emitEvent({ type: 'connected', latencyMs: 2000 });
  runtime.broadcast.stopStream();
  expect(system.vibrate.mock.calls.flat()).toEqual([3, 1]);
});

test.each([
  [{ levelPct: 15, isCharging: false }, 1],
  [{ levelPct: 16, isCharging: false }, 0],
  [{ levelPct: 5, isCharging: true }, 0],
])('battery %j vibrates %i times', async (battery, expectedCount) => {
  const { system, setBattery } = await launchTestApp();
  setBattery(battery);
  expect(system.vibrate).toHaveBeenCalledTimes(expectedCount);
});

test('nothing vibrates with alerts off', async () => {
  const { runtime, deviceState, system } = await launchTestApp();
  await runtime.settings.update({ alertsEnabled: false });
  deviceState.listener.onHeat({ batteryTemperatureC: 50 });
  expect(system.vibrate).not.toHaveBeenCalled();
});

async function launchLiveApp() {
  const app = await launchTestApp();
  await app.goLive();
  return {
    ...app,
    stopAudioLevels: startAudioLevels(app.core),
    listVibrations: () => app.system.vibrate.mock.calls.flat(),
  };
}

async function stopRecording({ runtime, core }) {
  await runtime.settings.update({ recordingEnabled: true });
  const [{ outputId, path }] = core.getStartedOutputs('recording');
  core.emitEvent({ type: 'recordingStopped', outputId, path, reason: 'lowDiskSpace' });
}

async function exhaustAllowance({ runtime, core }) {
  await runtime.dataBudget.plan.update({ allowancesGb: { wifi: 1, cellular: null, ethernet: null } });
  core.emitEvent({ type: 'networks', networks: [WIFI] });
  core.emitEvent({ type: 'stats', bitrateKbps: 0, links: [createLinkStat({ transferredBytes: 1e9 })] });
}

test.each([
  ['a stopped main camera', ({ deviceState }) => deviceState.stalledFacings.push('back')],
  ['a stopped inset camera', ({ deviceState }) => deviceState.stalledFacings.push('front')],
  [
    'a disconnected microphone',
    ({ runtime }) => runtime.settings.update({ microphone: { id: 'usb', name: 'USB' } }),
  ],
  ['a silent microphone', ({ stopAudioLevels }) => stopAudioLevels()],
  ['a stopped recording', stopRecording],
  ['an exhausted allowance', exhaustAllowance],
  ['automatic privacy', ({ core }) => core.emitEvent({ type: 'outputHeld' })],
])('%s gives one vibration of two pulses', async (_name, injectFault) => {
  const app = await launchLiveApp();
  await injectFault(app);
  await vi.advanceTimersByTimeAsync(120_000);
  expect(app.listVibrations()).toEqual([2]);
});

test('the user’s own Privacy and Mute do not vibrate', async () => {
  const { runtime, listVibrations } = await launchLiveApp();
  runtime.privacy.setEnabled(true);
  runtime.privacy.setMuted(true);
  expect(listVibrations()).toEqual([]);
});

test('a stopped camera does not vibrate while idle', async () => {
  const { deviceState, system } = await launchTestApp();
  deviceState.stalledFacings = ['back'];
  await vi.advanceTimersByTimeAsync(10_000);
  expect(system.vibrate).not.toHaveBeenCalled();
});

test('a warning that starts every ten seconds vibrates once a minute', async () => {
  const { core, stopAudioLevels, listVibrations } = await launchLiveApp();
  stopAudioLevels();
  setInterval(() => core.emitEvent({ type: 'audioLevel', timeMs: 0, peakDbfs: -20 }), 10_000);
  await vi.advanceTimersByTimeAsync(120_000);
  expect(listVibrations()).toEqual([2, 2]);
});

test('a stalled track vibrates as a drop, and its recovery as a return', async () => {
  const { core, listVibrations } = await launchLiveApp();
  core.emitEvent({ type: 'tracksChanged', stalledTracks: ['video'] });
  core.emitEvent({ type: 'tracksChanged', stalledTracks: [] });
  await vi.advanceTimersByTimeAsync(5000);
  expect(listVibrations()).toEqual([3, 1]);
});

test('Stop with a stalled track does not vibrate as a return', async () => {
  const { runtime, core, listVibrations } = await launchLiveApp();
  core.emitEvent({ type: 'tracksChanged', stalledTracks: ['video'] });
  runtime.broadcast.stopStream();
  expect(listVibrations()).toEqual([3]);
});
