import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { createLinkStat } from '../../../test/stand-ins/core';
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

function setNetworkTypes({ core }, types) {
  core.emitEvent({ type: 'networks', networks: types.map((type) => ({ id: type, type, addresses: [] })) });
}

const ETHERNET_ONLY_MODES = { wifi: 'off', cellular: 'off', ethernet: 'on' };

test('an absent Ethernet does not count as a link that is on', async () => {
  const app = await launchTestApp();
  setNetworkTypes(app, ['wifi', 'cellular']);
  expect(app.runtime.dataBudget.plan.findError({ modes: ETHERNET_ONLY_MODES })).toBe(
    'Keep at least one link on',
  );
});

test('a connected Ethernet may be the only link that is on', async () => {
  const app = await launchTestApp();
  setNetworkTypes(app, ['wifi', 'ethernet']);
  expect(app.runtime.dataBudget.plan.findError({ modes: ETHERNET_ONLY_MODES })).toBeUndefined();
});

test('linksOff ends when an available link is turned on', async () => {
  const app = await launchTestApp();
  const { plan, conditions } = app.runtime.dataBudget;
  await plan.update({ modes: { wifi: 'on', cellular: 'off', ethernet: 'on' } });
  setNetworkTypes(app, ['cellular']);
  expect(conditions.getState()).toEqual([{ code: 'linksOff' }]);
  await plan.update({ modes: { wifi: 'on', cellular: 'backup', ethernet: 'on' } });
  expect(conditions.getState()).toEqual([]);
});

test.each([
  [89, []],
  [90, [{ code: 'allowanceNearlyUsed', linkType: 'cellular', name: 'Cellular' }]],
  [100, [{ code: 'allowanceUsed', linkType: 'cellular', name: 'Cellular' }]],
])('%i MB of a 100 MB allowance gives the conditions %j', async (usedMb, expected) => {
  const app = await launchTestApp();
  setNetworkTypes(app, ['cellular']);
  await app.runtime.dataBudget.plan.update({ allowancesGb: { wifi: null, cellular: 0.1, ethernet: null } });
  await streamMegabytePerSecond(app, usedMb);
  expect(app.runtime.dataBudget.conditions.getState()).toEqual(expected);
});

async function useUpAllowance(modes = {}) {
  const app = await launchTestApp();
  vi.setSystemTime(new Date(2027, 0, 31));
  await app.runtime.dataBudget.plan.update({ modes, allowancesGb: { cellular: 0.1 } });
  await streamMegabytePerSecond(app, 100);
  return { ...app, getCoreModes: () => app.core.getCommands('setLinkModes').at(-1).modes };
}

test('a link whose allowance is used up becomes a backup, and its stored mode stays', async () => {
  const { getCoreModes, runtime } = await useUpAllowance();
  expect(getCoreModes()).toEqual({ cellular: 'backup' });
  expect(runtime.dataBudget.plan.getState().modes).toEqual({});
});

test('a link that is off stays off when its allowance is used up', async () => {
  expect((await useUpAllowance({ cellular: 'off' })).getCoreModes()).toEqual({ cellular: 'off' });
});

test('raising a used-up allowance restores the mode', async () => {
  const { getCoreModes, runtime } = await useUpAllowance();
  await runtime.dataBudget.plan.update({ allowancesGb: { cellular: 1 } });
  expect(getCoreModes()).toEqual({});
});

test('a new month restores the mode', async () => {
  const app = await useUpAllowance();
  vi.setSystemTime(new Date(2027, 1, 1));
  await streamMegabytePerSecond(app, 1);
  expect(app.getCoreModes()).toEqual({});
});

test('both months keep their totals when the clock crosses the first of the month and returns', async () => {
  const app = await launchTestApp();
  vi.setSystemTime(new Date(2027, 0, 31, 23, 30));
  await streamMegabytePerSecond(app, 5);
  vi.setSystemTime(new Date(2027, 1, 1, 0, 30));
  await streamMegabytePerSecond(app, 2);
  vi.setSystemTime(new Date(2027, 0, 31, 23, 40));
  await streamMegabytePerSecond(app, 1);
  expect(app.runtime.dataBudget.usage.getState().monthBytes.cellular).toBe(6e6);

  vi.setSystemTime(new Date(2027, 1, 1, 9));
  const { runtime } = await launchTestApp({ storage: app.storage });
  expect(runtime.dataBudget.usage.getState().monthBytes.cellular).toBe(2e6);
});
