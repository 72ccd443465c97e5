import { expect, test, vi } from 'vitest';
import { launchChatApp } from '../../../../test/stand-ins/chat-app';

test('enabled channels connect at launch, and disabled ones do not', async () => {
  const { addChannel, chat, storage } = await launchChatApp();
  await addChannel('twitch');
  await addChannel('kick');
  chat.channels.setEnabled(await addChannel('twitch', { name: 'other' }), false);
  await vi.advanceTimersByTimeAsync(0);

  const restarted = await launchChatApp({ storage });
  expect(restarted.chat.channels.statuses.getState()).toEqual({
    'twitch-walks': 'connected',
    'kick-walks': 'connected',
  });
});

async function restartWithoutReconnect() {
  const { addChannel, chat, storage } = await launchChatApp();
  await addChannel('twitch');
  await chat.settings.update({ connectsAtLaunch: false });
  return launchChatApp({ storage });
}

test('with the reconnect toggle off, nothing connects at launch', async () => {
  const { network } = await restartWithoutReconnect();
  expect(network.sockets).toEqual([]);
});

test('with the reconnect toggle off, a connection that the user opened still retries', async () => {
  const { chat, network, listStatuses } = await restartWithoutReconnect();
  chat.channels.connectEnabledChannels();
  await vi.advanceTimersByTimeAsync(0);
  network.sockets[0].close();
  await vi.advanceTimersByTimeAsync(1000);
  expect(network.sockets).toHaveLength(2);
  expect(listStatuses()).toEqual(['connected']);
});

test('turning a channel off closes its socket and removes only its lines', async () => {
  const { addChannel, chat, network, waitForTexts } = await launchChatApp();
  const twitchId = await addChannel('twitch');
  await addChannel('kick');
  network.twitch.postMessage({ author: 'a', text: 'on Twitch' });
  network.kick.postMessage({ author: 'a', text: 'on Kick' });
  await waitForTexts();

  chat.channels.setEnabled(twitchId, false);
  expect(await waitForTexts()).toEqual(['on Kick']);
  expect(network.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('deleting a channel stops its retries', async () => {
  const { addChannel, chat, network } = await launchChatApp();
  network.state.isOnline = false;
  chat.channels.deleteChannel(await addChannel('twitch'));
  await vi.advanceTimersByTimeAsync(60_000);
  expect(network.sockets).toHaveLength(1);
});

test('a channel that is deleted during its look-up opens no socket', async () => {
  const { chat, network, listStatuses } = await launchChatApp();
  chat.channels.saveChannel({ platform: 'kick', name: 'walks' }, 'id');
  chat.channels.deleteChannel('id');
  await vi.advanceTimersByTimeAsync(1000);
  expect(network.sockets).toEqual([]);
  expect(listStatuses()).toEqual([]);
});

test('saving a channel unchanged keeps its connection', async () => {
  const { addChannel, network } = await launchChatApp();
  await addChannel('twitch');
  await addChannel('twitch');
  expect(network.sockets).toMatchObject([{ isClosed: false }]);
});
