import { describe, expect, test, vi } from 'vitest';
import { launchChatApp } from '../../../test/stand-ins/chat-app';
import { CELLULAR, WIFI } from '../../../test/stand-ins/checked-phone';
import { createLinkStat } from '../../../test/stand-ins/core';
import { listNoticeCodes } from '../../../test/stand-ins/notices';
import { MOVE_AFTER_STATS_COUNT } from './fallback-route';

const MODEM = { id: 'modem', type: 'ethernet', isDefault: false };
const NETWORKS = [WIFI, CELLULAR, MODEM];

async function launchLiveApp() {
  const app = await launchChatApp();
  const { core, runtime, system } = app;
  const setNetworks = (networks) => core.emitEvent({ type: 'networks', networks });
  system.bindProcessToNetwork.mockReturnValue(true);
  setNetworks(NETWORKS);
  await app.goLive();

  function emitStats(deadNetworks, count = MOVE_AFTER_STATS_COUNT) {
    const links = NETWORKS.map((network) =>
      createLinkStat({
        type: network.type,
        ...(deadNetworks.includes(network) && { up: false, lossPct: 100 }),
      }),
    );
    for (let index = 0; index < count; index++) core.emitEvent({ type: 'stats', bitrateKbps: 3000, links });
  }

  return {
    ...app,
    emitStats,
    setNetworks,
    setModes: (modes) => runtime.dataBudget.plan.update({ modes }),
    getBoundId: () => system.bindProcessToNetwork.mock.lastCall[0],
  };
}

describe('with a dead default Wi-Fi, the process', () => {
  test.each([
    ['moves to a working link', {}, CELLULAR.id],
    ['prefers any link to a backup', { cellular: 'backup' }, MODEM.id],
    ['never moves to a link that is off', { cellular: 'off', ethernet: 'off' }, undefined],
  ])('%s', async (_name, modes, expectedId) => {
    const app = await launchLiveApp();
    await app.setModes(modes);
    app.emitStats([WIFI]);
    expect(app.getBoundId()).toBe(expectedId);
  });

  test('does not move for a short fault', async () => {
    const app = await launchLiveApp();
    app.emitStats([WIFI], MOVE_AFTER_STATS_COUNT - 1);
    expect(app.getBoundId()).toBeUndefined();
  });

  test.each([
    ['returns when Wi-Fi answers', (app) => app.emitStats([]), undefined],
    ['returns when the stream ends', (app) => app.runtime.broadcast.stopStream(), undefined],
    [
      'returns when a VPN starts',
      (app) => app.setNetworks([{ ...WIFI, isDefault: false }, CELLULAR]),
      undefined,
    ],
    [
      'returns when the default route changes',
      (app) => app.setNetworks([{ ...CELLULAR, isDefault: true }]),
      undefined,
    ],
    [
      'returns when the phone becomes a relay',
      (app) => app.runtime.moblink.settings.update({ isRelayEnabled: true }),
      undefined,
    ],
    ['leaves a link that is turned off', (app) => app.setModes({ cellular: 'off' }), MODEM.id],
    ['leaves a link that dies', (app) => app.emitStats([WIFI, CELLULAR], 1), MODEM.id],
    ['stays while every link is dead', (app) => app.emitStats(NETWORKS), CELLULAR.id],
  ])('%s', async (_name, applyChange, expectedId) => {
    const app = await launchLiveApp();
    app.emitStats([WIFI]);
    await applyChange(app);
    expect(app.getBoundId()).toBe(expectedId);
  });
});

test('a move reconnects a chat socket that has gone silent', async () => {
  const app = await launchLiveApp();
  await app.addChannel('twitch');
  app.network.sockets[0].isSilent = true;
  app.emitStats([WIFI]);
  await vi.advanceTimersByTimeAsync(100);
  expect(app.network.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  expect(app.listStatuses()).toEqual(['connected']);
});

test('a move reloads a failed web layer', async () => {
  const app = await launchLiveApp();
  const { webLayers } = app.runtime;
  webLayers.setLayer({ page: { id: 'alerts', url: 'https://alerts.example', widthPx: 320, heightPx: 180 } });
  webLayers.reportFailure('alerts', { cause: 'network' });
  app.emitStats([WIFI]);
  expect(webLayers.getState().alerts.status).toBe('loading');
});

test('a move replaces the advice to turn Wi-Fi off', async () => {
  const app = await launchLiveApp();
  app.emitStats([WIFI], 10);
  expect(listNoticeCodes(app.runtime)).not.toContain('wifiDead');
});
