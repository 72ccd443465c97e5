import { expect, test, vi } from 'vitest';
import { createTestStorage, launchTestApp } from '../../../test/stand-ins/app';
import { createLinkStat } from '../../../test/stand-ins/core';
import { listTimelineTexts } from '../../../test/stand-ins/timeline';
import { MIGRATIONS, migrateDatabase } from '../../lib/storage/migrations';

const FIRST_MODEM = { id: '101', type: 'ethernet', interfaceName: 'eth0', isDefault: true };
const SECOND_MODEM = { id: '102', type: 'ethernet', interfaceName: 'eth1', isDefault: false };
const RELAY = { id: 'relay:a', name: 'Pixel', host: '192.168.1.7', port: 7000 };

const setNetworks = ({ core }, networks) => core.emitEvent({ type: 'networks', networks });

const listAvailableNames = ({ runtime }) =>
  runtime.links.getState().flatMap(({ name, isAvailable }) => (isAvailable ? [name] : []));

function transferBytes({ core }, id, transferredBytes) {
  const links = [createLinkStat({ id, type: 'ethernet', transferredBytes })];
  core.emitEvent({ type: 'stats', bitrateKbps: 0, links });
}

async function goLiveWithTwoModems() {
  const app = await launchTestApp();
  setNetworks(app, [FIRST_MODEM, SECOND_MODEM]);
  await app.goLive();
  return app;
}

async function launchFromSchema1() {
  const storage = await createTestStorage();
  await migrateDatabase(storage.sql, MIGRATIONS.slice(0, 1));
  const documents = {
    linkPlan: {
      modes: { wifi: 'on', cellular: 'off', ethernet: 'backup' },
      allowancesGb: { wifi: null, cellular: 50, ethernet: 20 },
    },
    monthUsage: { month: '2027-1', monthBytes: { wifi: 1, cellular: 2, ethernet: 3 } },
  };
  for (const [name, value] of Object.entries(documents))
    await storage.sql.executeQuery('INSERT INTO documents VALUES (?, ?)', [name, JSON.stringify(value)]);
  return launchTestApp({ storage });
}

test('two USB modems are two links', async () => {
  expect(listAvailableNames(await goLiveWithTwoModems())).toEqual(['Ethernet', 'Ethernet (2)']);
});

test('two cellular networks are one link', async () => {
  const app = await launchTestApp();
  setNetworks(app, [
    { id: '1', type: 'cellular', interfaceName: 'rmnet_data1' },
    { id: '2', type: 'cellular', interfaceName: 'rmnet_data2' },
  ]);
  expect(listAvailableNames(app)).toEqual(['Cellular']);
});

test('a modem keeps its name after a restart, with another network handle', async () => {
  const { storage } = await goLiveWithTwoModems();
  const app = await launchTestApp({ storage });
  setNetworks(app, [{ ...SECOND_MODEM, id: '205' }]);
  expect(listAvailableNames(app)).toEqual(['Ethernet (2)']);
});

test('each modem has its own byte count', async () => {
  const app = await goLiveWithTwoModems();
  transferBytes(app, 'ethernet:eth0', 100);
  transferBytes(app, 'ethernet:eth1', 7);
  expect(app.runtime.dataBudget.usage.getState().monthBytes).toMatchObject({
    'ethernet:eth0': 100,
    'ethernet:eth1': 7,
  });
});

test('each modem has its own allowance notice', async () => {
  const app = await goLiveWithTwoModems();
  await app.runtime.dataBudget.plan.update({ allowancesGb: { 'ethernet:eth0': 1, 'ethernet:eth1': 2 } });
  transferBytes(app, 'ethernet:eth0', 1e9);
  transferBytes(app, 'ethernet:eth1', 2e9);
  expect(app.runtime.notices.getState().filter(({ code }) => code === 'allowanceUsed')).toMatchObject([
    { text: 'Ethernet has used up its monthly allowance. It is now only a backup.' },
    { text: 'Ethernet (2) has used up its monthly allowance. It is now only a backup.' },
  ]);
});

test('the timeline names the modem that was unplugged', async () => {
  const app = await goLiveWithTwoModems();
  setNetworks(app, [FIRST_MODEM]);
  const change = { linkId: 'ethernet:eth1', linkType: 'ethernet', up: false, reason: 'removed' };
  app.core.emitEvent({ type: 'linkChanged', ...change });
  expect(listTimelineTexts(app.runtime).at(-1)).toBe('Ethernet (2) went down: network disconnected');
});

test('a relay’s address reaches the core', async () => {
  const { runtime, core } = await launchTestApp();
  runtime.links.setRelays([RELAY]);
  expect(core.getCommands('setRelayLinks')).toEqual([
    { type: 'setRelayLinks', links: [{ id: 'relay:a', host: '192.168.1.7', port: 7000 }] },
  ]);
});

test('two relays with one name get different names', async () => {
  const app = await launchTestApp();
  app.runtime.links.setRelays([RELAY, { ...RELAY, id: 'relay:b' }]);
  expect(listAvailableNames(app)).toEqual(['Pixel', 'Pixel (2)']);
});

test('a relay that has left stays listed as unavailable', async () => {
  const { links } = (await launchTestApp()).runtime;
  links.setRelays([RELAY]);
  links.setRelays([]);
  expect(links.getState().at(-1)).toEqual({
    id: 'relay:a',
    type: 'relay',
    name: 'Pixel',
    isAvailable: false,
  });
});

test('modes stored by schema 1, which has fewer link types, reach the core', async () => {
  const { core } = await launchFromSchema1();
  expect(core.getCommands('setLinkModes')).toEqual([
    { type: 'setLinkModes', modes: { wifi: 'on', cellular: 'off', ethernet: 'backup' } },
  ]);
});

test('the first modem keeps the Ethernet allowance and byte count of schema 1 across a restart', async () => {
  const first = await launchFromSchema1();
  setNetworks(first, [FIRST_MODEM, SECOND_MODEM]);
  await vi.advanceTimersByTimeAsync(0);
  const { plan, usage } = (await launchTestApp({ storage: first.storage })).runtime.dataBudget;
  expect(plan.getState().allowancesGb).toEqual({ wifi: null, cellular: 50, 'ethernet:eth0': 20 });
  expect(usage.getState().bytesByMonth).toEqual({ '2027-1': { wifi: 1, cellular: 2, 'ethernet:eth0': 3 } });
});
