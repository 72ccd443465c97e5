import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../test/stand-ins/app';
import { createLinkStat } from '../../test/stand-ins/core';
import { estimateHoursLeft } from './hours-left';

async function streamMegabytePerSecond({ runtime, core, goLive }, durationS) {
  await goLive();
  const links = [createLinkStat({ type: 'cellular', transferredBytes: 1e6 })];
  for (let second = 0; second < durationS; second++)
    core.emitEvent({ type: 'stats', links, bitrateKbps: 8000 });
  runtime.broadcast.stopStream();
  await vi.advanceTimersByTimeAsync(0);
}

test('the month total survives a restart, and the stream total starts again', async () => {
  const first = await launchTestApp();
  await streamMegabytePerSecond(first, 13);
  const second = await launchTestApp({ storage: first.storage });
  await streamMegabytePerSecond(second, 2);
  expect(second.runtime.dataBudget.usage.getState()).toMatchObject({
    monthBytes: { cellular: 15e6, wifi: 0 },
    streamBytes: { cellular: 2e6, wifi: 0 },
  });
});

test('the month total resets in a new month', async () => {
  const app = await launchTestApp();
  vi.setSystemTime(new Date(2027, 0, 31, 23, 59));
  await streamMegabytePerSecond(app, 5);
  vi.setSystemTime(new Date(2027, 1, 1, 0, 1));
  await streamMegabytePerSecond(app, 2);
  expect(app.runtime.dataBudget.usage.getState().monthBytes.cellular).toBe(2e6);
});

test('hours left divide the remaining allowance by the measured rate', async () => {
  const app = await launchTestApp();
  await streamMegabytePerSecond(app, 100);
  const { dataBudget, settings } = app.runtime;
  expect(
    estimateHoursLeft('cellular', 7.3, dataBudget.usage.getState(), settings.getState()).hours,
  ).toBeCloseTo(2);
});

test('a link mode reaches the core', async () => {
  const { runtime, core } = await launchTestApp();
  const modes = { wifi: 'on', cellular: 'backup', ethernet: 'off' };
  await runtime.dataBudget.plan.update({ modes });
  expect(core.commands.at(-1)).toEqual({ type: 'setLinkModes', modes });
});

test('turning every link off is refused', async () => {
  const { runtime } = await launchTestApp();
  const modes = { wifi: 'off', cellular: 'off', ethernet: 'off' };
  expect(runtime.dataBudget.plan.findError({ modes })).toBe('Keep at least one link on');
});
