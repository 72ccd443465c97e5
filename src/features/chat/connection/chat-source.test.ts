import { describe, expect, test, vi } from 'vitest';
import { MISSING_CHANNEL } from '../../../../dev/chat/chat-room';
import { SUSPENDED_CHANNEL } from '../../../../dev/chat/twitch-server';
import { launchChatApp } from '../../../../test/stand-ins/chat-app';
import { PLATFORMS } from '../events/chat-events';
import { IDLE_BEFORE_PING_MS, RESPONSE_TIMEOUT_MS } from './chat-socket';
import { CHECK_TIMEOUT_MS, MAX_UNMODERATED_GAP_MS, STABLE_AFTER_MS } from './chat-source';

const CELLULAR_ONLY = { type: 'networks', networks: [{ id: 'cell', type: 'cellular', isDefault: true }] };

async function launchConnectedApp(platform) {
  const app = await launchChatApp();
  await app.addChannel(platform);
  return app;
}

function listRetryDelaysMs({ sockets }) {
  return sockets.slice(1).map((socket, index) => socket.openedAtMs - sockets[index].openedAtMs);
}

async function dropNetwork(network, durationMs) {
  network.state.isOnline = false;
  network.sockets.at(-1).close();
  await vi.advanceTimersByTimeAsync(durationMs);
  network.state.isOnline = true;
}

describe.each(PLATFORMS)('%s', (platform) => {
  test('retries back off from 1 s to 30 s', async () => {
    const { network, listStatuses } = await launchConnectedApp(platform);
    await dropNetwork(network, 91_000);
    expect(listRetryDelaysMs(network)).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
    expect(listStatuses()).toEqual(['offline']);
  });

  test('a quiet channel keeps its socket', async () => {
    const { network } = await launchConnectedApp(platform);
    await vi.advanceTimersByTimeAsync(120_000);
    expect(network.sockets).toMatchObject([{ isClosed: false }]);
  });

  test('a malformed frame is dropped and the connection stays', async () => {
    const { network, waitForTexts } = await launchConnectedApp(platform);
    for (const frame of ['@only=tags', '{"event":', new ArrayBuffer(4)])
      network.sockets[0].receiveFrame(frame);
    network[platform].postMessage({ author: 'viewer', text: 'still here' });
    expect(await waitForTexts()).toEqual(['still here']);
    expect(network.sockets).toHaveLength(1);
  });

  // Reported against another product: https://github.com/baffler/Transparent-Twitch-Chat-Overlay/issues/115
  test('a socket that goes silent is replaced, and the channel is joined again', async () => {
    const { network, waitForTexts } = await launchConnectedApp(platform);
    network.sockets[0].isSilent = true;
    await vi.advanceTimersByTimeAsync(IDLE_BEFORE_PING_MS + RESPONSE_TIMEOUT_MS + 1000);
    network[platform].postMessage({ author: 'viewer', text: 'back' });
    expect(await waitForTexts()).toEqual(['back']);
  });

  // Reported against another product: https://github.com/baffler/Transparent-Twitch-Chat-Overlay/issues/115
  test.each([
    ['a suspension', ({ setVisible }) => [false, true].map(setVisible)],
    ['a network change', ({ core }) => core.emitEvent(CELLULAR_ONLY)],
  ])('a socket that died in %s is replaced within 3 s', async (_cause, causeChange) => {
    const app = await launchConnectedApp(platform);
    app.network.sockets[0].isSilent = true;
    causeChange(app);
    await vi.advanceTimersByTimeAsync(CHECK_TIMEOUT_MS + 1000);
    app.network[platform].postMessage({ author: 'viewer', text: 'back' });
    expect(await app.waitForTexts()).toEqual(['back']);
  });

  test('a socket that survives a network change is kept', async () => {
    const { core, network } = await launchConnectedApp(platform);
    core.emitEvent(CELLULAR_ONLY);
    await vi.advanceTimersByTimeAsync(10_000);
    expect(network.sockets).toMatchObject([{ isClosed: false }]);
  });

  test('a network change ends the back-off at once', async () => {
    const { core, network, listStatuses } = await launchConnectedApp(platform);
    await dropNetwork(network, 40_000);
    core.emitEvent(CELLULAR_ONLY);
    await vi.advanceTimersByTimeAsync(0);
    expect(listStatuses()).toEqual(['connected']);
  });
});

test('the back-off starts again after a stable connection', async () => {
  const { network, listStatuses } = await launchConnectedApp('twitch');
  await dropNetwork(network, 14_999);
  await vi.advanceTimersByTimeAsync(1 + STABLE_AFTER_MS);
  await dropNetwork(network, 999);
  await vi.advanceTimersByTimeAsync(1);
  expect(listStatuses()).toEqual(['connected']);
});

test.each([
  ['twitch', (socket) => socket.receiveFrame(':tmi.twitch.tv RECONNECT\r\n')],
  ['kick', (socket) => socket.close(4200)],
])(
  '%s’s request to reconnect is followed at once, but not twice in a row',
  async (platform, requestReconnect) => {
    const { network } = await launchConnectedApp(platform);
    requestReconnect(network.sockets[0]);
    await vi.advanceTimersByTimeAsync(0);
    requestReconnect(network.sockets[1]);
    await vi.advanceTimersByTimeAsync(2000);
    expect(listRetryDelaysMs(network)).toEqual([0, 2000]);
  },
);

test.each([
  [5000, ['earlier']],
  [MAX_UNMODERATED_GAP_MS, []],
])('after an outage of %i ms the lines are %j', async (outageMs, expectedTexts) => {
  const { core, network, waitForTexts } = await launchConnectedApp('twitch');
  network.twitch.postMessage({ author: 'viewer', text: 'earlier' });
  await waitForTexts();
  await dropNetwork(network, outageMs);
  core.emitEvent(CELLULAR_ONLY);
  expect(await waitForTexts()).toEqual(expectedTexts);
});

test('setting the time back during a long outage still clears the lines', async () => {
  const { core, network, waitForTexts } = await launchConnectedApp('twitch');
  network.twitch.postMessage({ author: 'viewer', text: 'earlier' });
  await waitForTexts();
  await dropNetwork(network, MAX_UNMODERATED_GAP_MS);
  vi.setSystemTime(Date.now() - 3_600_000);
  core.emitEvent(CELLULAR_ONLY);
  expect(await waitForTexts()).toEqual([]);
});

test('Twitch is joined anonymously, with tags and commands', async () => {
  const { network } = await launchConnectedApp('twitch');
  expect(network.sockets[0]).toMatchObject({
    url: 'wss://irc-ws.chat.twitch.tv:443',
    sentFrames: [
      'CAP REQ :twitch.tv/tags twitch.tv/commands',
      'PASS anonymous',
      expect.stringMatching(/^NICK justinfan\d+$/),
      'JOIN #walks',
    ],
  });
});

// Reported against another product: https://github.com/TwitchLib/TwitchLib.Client/issues/43
test('Twitch’s "suspended" notice ends in a visible status', async () => {
  const { addChannel, listStatuses } = await launchChatApp();
  await addChannel('twitch', { name: SUSPENDED_CHANNEL });
  expect(listStatuses()).toEqual(['not-found']);
});

// Reported against another product: https://github.com/TwitchLib/TwitchLib.Client/issues/43
test('a join without any answer ends in a visible status', async () => {
  const { addChannel, listStatuses } = await launchChatApp();
  await addChannel('twitch', { name: MISSING_CHANNEL });
  expect(listStatuses()).toEqual(['connecting']);
  await vi.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);
  expect(listStatuses()).toEqual(['not-found']);
});

test('a link that dies during the join is offline, not a missing channel', async () => {
  const { addChannel, network, listStatuses } = await launchChatApp();
  await addChannel('twitch', { name: MISSING_CHANNEL });
  network.sockets[0].isSilent = true;
  await vi.advanceTimersByTimeAsync(2 * RESPONSE_TIMEOUT_MS);
  expect(listStatuses()).toEqual(['offline']);
});
