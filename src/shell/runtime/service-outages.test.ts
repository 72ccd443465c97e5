import { setImmediate } from 'node:timers/promises';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { startChatServers } from '../../../dev/chat/servers';
import { launchTestApp, TEST_DESTINATION } from '../../../test/stand-ins/app';
import { SERVER_FAULT_NAMES, startFaultyProxy } from '../../../test/stand-ins/faulty-proxy';
import { OBS_PASSWORD, startTestObs } from '../../../test/stand-ins/obs-server';

/** Both ends of each socket are in this process, so an exchange takes a few steps however busy the machine is. */
const STEP_MS = 50;

async function advanceUntil(isConditionMet) {
  while (!isConditionMet()) {
    await setImmediate();
    await vi.advanceTimersByTimeAsync(STEP_MS);
  }
}

async function startProxy(upstreamUrl, fault) {
  const proxy = await startFaultyProxy(upstreamUrl);
  onTestFinished(proxy.close);
  proxy.setFault(fault);
  return proxy;
}

async function launchWithChat(platform, fault) {
  const servers = await startChatServers();
  onTestFinished(servers.close);
  const proxy = await startProxy(servers.resolveUrl('https://kick.com'), fault);
  const routeUrl = (url) => proxy.redirectUrl(servers.resolveUrl(url));
  const app = await launchTestApp({
    network: {
      fetch: (url, init) => fetch(routeUrl(url), init),
      openWebSocket: (url) => new WebSocket(routeUrl(url)),
    },
  });
  const { channels } = app.runtime.chat;
  channels.saveChannel({ platform, name: 'walks' }, 'channel');
  onTestFinished(() => channels.deleteChannel('channel'));
  return { ...app, proxy, isConnected: () => channels.statuses.getState().channel === 'connected' };
}

async function launchWithObs(fault) {
  const server = await startTestObs();
  server.state.isStreaming = true;
  const proxy = await startProxy(server.url, fault);
  const app = await launchTestApp();
  const { destinations, obs } = app.runtime;
  const id = await destinations.saveDestination({
    ...TEST_DESTINATION,
    obs: { url: proxy.redirectUrl(server.url), password: OBS_PASSWORD },
  });
  onTestFinished(() => destinations.deleteDestination(id));
  return { ...app, proxy, isConnected: () => obs.status.getState().connection === 'connected' };
}

describe.for([
  { service: 'Twitch', noticeCode: 'chatOffline', launchApp: (fault) => launchWithChat('twitch', fault) },
  { service: 'Kick', noticeCode: 'chatOffline', launchApp: (fault) => launchWithChat('kick', fault) },
  { service: 'OBS', noticeCode: 'obsOffline', launchApp: launchWithObs },
])('$service', ({ noticeCode, launchApp }) => {
  test.for(SERVER_FAULT_NAMES)(
    'is reported for as long as it %s, and the stream stays live',
    async (fault) => {
      const { runtime, goLive, proxy, isConnected } = await launchApp(fault);
      const isReported = () => runtime.notices.getState().some(({ code }) => code === noticeCode);
      await goLive();
      await advanceUntil(isReported);

      proxy.setFault(undefined);
      await advanceUntil(isConnected);
      expect(isReported()).toBe(false);
      expect(runtime.session.status.getState().state).toBe('live');
    },
  );
});
