import Pusher from 'pusher-js';
import { expect, onTestFinished, test, vi } from 'vitest';
import { launchChatApp } from '../../test/stand-ins/chat-app';
import { getKickIds } from './kick-api';
import { startReplay } from './replay';
import { startChatServers } from './servers';

async function startServers() {
  const servers = await startChatServers();
  onTestFinished(servers.close);
  return servers;
}

test('Pusher’s own client reads the local Kick server', async () => {
  const servers = await startServers();
  const { hostname, port, pathname } = new URL(servers.resolveUrl('wss://ws-us2.pusher.com'));
  const pusher = new Pusher(servers.kick.state.appKey, {
    cluster: 'us2',
    wsHost: hostname,
    wsPort: Number(port),
    wssPort: Number(port),
    wsPath: pathname.slice(0, -1),
    forceTLS: false,
    enabledTransports: ['ws'],
  });
  onTestFinished(() => pusher.disconnect());
  const feed = pusher.subscribe(`chatrooms.${getKickIds('walks').chatroomId}.v2`);
  const waitForEvent = (name) => new Promise((resolve) => feed.bind(name, resolve));

  await waitForEvent('pusher:subscription_succeeded');
  servers.postMessage({ platform: 'kick', channel: 'walks', author: 'viewer', text: 'hello' });
  expect(await waitForEvent('App\\Events\\ChatMessageEvent')).toMatchObject({ content: 'hello' });
});

test('a URL of another service is left alone', async () => {
  expect((await startServers()).resolveUrl('https://kick.com.example.com/')).toBeUndefined();
});

test('the replay reaches both platforms', async () => {
  const { addChannel, chat, network } = await launchChatApp();
  await addChannel('twitch');
  await addChannel('kick');
  onTestFinished(startReplay([network.twitch, network.kick]));
  await vi.advanceTimersByTimeAsync(3000);
  expect(chat.lines.getState().map(({ platform }) => platform)).toEqual(['twitch', 'kick']);
});
