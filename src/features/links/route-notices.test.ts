import { expect, test } from 'vitest';
import { launchTestApp, TEST_DESTINATION } from '../../../test/stand-ins/app';
import { createLinkStat } from '../../../test/stand-ins/core';
import { WIFI } from '../../../test/stand-ins/panel';

const CELLULAR = { id: 'pdp_ip0', type: 'cellular', isDefault: false };
const DEAD_WIFI = createLinkStat({ up: false, lossPct: 100 });
const WORKING_CELLULAR = createLinkStat({ type: 'cellular' });

const listCodes = ({ notices }) => notices.getState().map(({ code }) => code);

async function listCodesAfterStats(networks, linksBySecond) {
  const { runtime, core, goLive } = await launchTestApp();
  core.emitEvent({ type: 'networks', networks });
  await goLive();
  for (const links of linksBySecond) core.emitEvent({ type: 'stats', bitrateKbps: 3000, links });
  return listCodes(runtime);
}

const repeatStats = (count, ...links) => Array(count).fill(links);

test.each([
  ['after 9 s', repeatStats(9, DEAD_WIFI, WORKING_CELLULAR), []],
  ['after 10 s', repeatStats(10, DEAD_WIFI, WORKING_CELLULAR), ['wifiDead']],
  ['once it is back', [...repeatStats(10, DEAD_WIFI, WORKING_CELLULAR), [createLinkStat()]], []],
  ['with no other link', repeatStats(10, DEAD_WIFI), []],
  ['while a relay works', repeatStats(10, DEAD_WIFI, createLinkStat({ type: 'relay' })), []],
])('the notices for a dead default Wi-Fi %s', async (_name, linksBySecond, expected) => {
  expect(await listCodesAfterStats([WIFI, CELLULAR], linksBySecond)).toEqual(expected);
});

test('a dead Wi-Fi that is not the default route needs no notice', async () => {
  const networks = [
    { ...WIFI, isDefault: false },
    { ...CELLULAR, isDefault: true },
  ];
  expect(await listCodesAfterStats(networks, repeatStats(10, DEAD_WIFI, WORKING_CELLULAR))).toEqual([]);
});

test.each([
  { isBehindVpn: true, bonding: true, expected: ['streamFailed', 'vpnPreventsBonding'] },
  { isBehindVpn: true, bonding: false, expected: ['streamFailed', 'vpnLimitsLinks'] },
  { isBehindVpn: false, bonding: true, expected: ['streamFailed'] },
])(
  'an unreachable server with VPN $isBehindVpn and bonding $bonding',
  async ({ isBehindVpn, bonding, expected }) => {
    const { runtime, core } = await launchTestApp();
    core.emitEvent({ type: 'networks', networks: [{ ...WIFI, isDefault: !isBehindVpn }] });
    await runtime.destinations.saveDestination({ ...TEST_DESTINATION, bonding });
    await runtime.broadcast.startStream();
    core.emitEvent({ type: 'disconnected', cause: 'noResponse', isRetrying: false });
    expect(listCodes(runtime)).toEqual(expected);
  },
);
