import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../test/stand-ins/app';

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
