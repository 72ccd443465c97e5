import { expect, test } from 'vitest';
import { createLinkStat } from '../../../test/stand-ins/core';
import { CELLULAR, launchStreamerApp, WIFI } from '../../../test/stand-ins/moblink';

const GATEWAY_ADDRESS = '192.168.1.77';

async function launchWithRelay(remoteAddress = GATEWAY_ADDRESS) {
  const app = await launchStreamerApp();
  const { dataBudget } = app.runtime;
  app.setNetworks([{ ...WIFI, gatewayAddress: GATEWAY_ADDRESS }, CELLULAR]);
  const client = app.connectRelay({ remoteAddress });
  const [{ id: relayId }] = app.getRelayLinks();
  await dataBudget.plan.update({ allowancesGb: { [relayId]: 1 } });
  await app.goLive();
  return {
    ...app,
    client,
    dataBudget,
    relayId,
    getMonthBytes: (linkId) => dataBudget.usage.getState().monthBytes[linkId] ?? 0,
    transferOverWifi: (transferredBytes) =>
      app.core.emitEvent({
        type: 'stats',
        bitrateKbps: 0,
        links: [createLinkStat({ type: 'wifi', transferredBytes })],
      }),
  };
}

test('Wi-Fi on the hotspot of a relay counts under both links', async () => {
  const { transferOverWifi, getMonthBytes, relayId } = await launchWithRelay();
  transferOverWifi(500);
  expect([getMonthBytes('wifi'), getMonthBytes(relayId)]).toEqual([500, 500]);
});

test('Wi-Fi does not count under a relay that only joined the network', async () => {
  const { transferOverWifi, getMonthBytes, relayId } = await launchWithRelay('192.168.1.31');
  transferOverWifi(500);
  expect(getMonthBytes(relayId)).toBe(0);
});

test('the hotspot still counts after its relay has disconnected', async () => {
  const { client, transferOverWifi, dataBudget } = await launchWithRelay();
  client.disconnect();
  transferOverWifi(1e9);
  expect(dataBudget.conditions.getState()).toMatchObject([{ code: 'allowanceUsed', name: 'Spare' }]);
});

test('a later network with the same gateway address does not count', async () => {
  const { client, setNetworks, transferOverWifi, getMonthBytes, relayId } = await launchWithRelay();
  client.disconnect();
  setNetworks([CELLULAR]);
  setNetworks([{ ...WIFI, gatewayAddress: GATEWAY_ADDRESS }, CELLULAR]);
  transferOverWifi(500);
  expect(getMonthBytes(relayId)).toBe(0);
});

test('the used-up allowance of the relay makes its hotspot a backup too', async () => {
  const { core, transferOverWifi, relayId } = await launchWithRelay();
  transferOverWifi(1e9);
  expect(core.getCommands('setLinkModes').at(-1).modes).toEqual({ wifi: 'backup', [relayId]: 'backup' });
});
