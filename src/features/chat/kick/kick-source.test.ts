import { expect, test, vi } from 'vitest';
import { MISSING_CHANNEL } from '../../../../dev/chat/chat-room';
import { BLOCKED_CHANNEL, getKickIds } from '../../../../dev/chat/kick-api';
import { launchChatApp } from '../../../../test/stand-ins/chat-app';
import { answerNever, createTestChatNetwork } from '../../../../test/stand-ins/chat-network';
import { REQUEST_TIMEOUT_MS } from '../connection/fetch-json';

const getChatroomId = (slug) => String(getKickIds(slug).chatroomId);

// Reported against another product: https://github.com/MrBrax/LiveStreamDVR/issues/465
test('"blocked" and "not found" are different statuses', async () => {
  const { addChannel, listStatuses } = await launchChatApp();
  await addChannel('kick', { name: BLOCKED_CHANNEL });
  await addChannel('kick', { name: MISSING_CHANNEL });
  expect(listStatuses()).toEqual(['blocked', 'not-found']);
});

// Reported against another product: https://github.com/MrBrax/LiveStreamDVR/issues/465
test('saved ids keep chat working while the look-up is blocked', async () => {
  const { addChannel, storage } = await launchChatApp();
  await addChannel('kick');
  const network = createTestChatNetwork();
  network.kick.state.isLookupBlocked = true;

  const restarted = await launchChatApp({ storage, network });
  network.kick.postMessage({ channel: 'walks', author: 'viewer', text: 'hello' });
  expect(await restarted.waitForTexts()).toEqual(['hello']);
});

// Reported against another product: https://github.com/KickEngineering/KickDevDocs/issues/354
test('a typed chatroom id gets past a blocked look-up', async () => {
  const { addChannel, network, waitForTexts } = await launchChatApp();
  await addChannel('kick', { name: BLOCKED_CHANNEL, chatroomId: getChatroomId(BLOCKED_CHANNEL) });
  network.kick.postMessage({ channel: BLOCKED_CHANNEL, author: 'viewer', text: 'hello' });
  expect(await waitForTexts()).toEqual(['hello']);
});

test('a look-up that works corrects a mistyped chatroom id', async () => {
  const { addChannel, network, waitForTexts } = await launchChatApp();
  await addChannel('kick', { chatroomId: '1' });
  network.kick.postMessage({ channel: 'walks', author: 'viewer', text: 'hello' });
  expect(await waitForTexts()).toEqual(['hello']);
});

// Reported against another product: https://github.com/SevenTV/chatterino7/issues/455
test('a name with underscores is tried as typed first', async () => {
  const { addChannel, network, waitForTexts } = await launchChatApp();
  await addChannel('kick', { name: 'city_walks' });
  network.kick.postMessage({ channel: 'city_walks', author: 'viewer', text: 'hello' });
  expect(await waitForTexts()).toEqual(['hello']);
});

// Reported against another product: https://github.com/SevenTV/chatterino7/issues/455
test('a name that is not found is tried with hyphens', async () => {
  const { addChannel, network, waitForTexts } = await launchChatApp();
  network.overrides.set('/channels/city_walks', () => new Response('{}', { status: 404 }));
  await addChannel('kick', { name: 'city_walks' });
  network.kick.postMessage({ channel: 'city-walks', author: 'viewer', text: 'hello' });
  expect(await waitForTexts()).toEqual(['hello']);
});

// Reported against another product: https://github.com/SevenTV/chatterino7/issues/455
test('editing the name discards the saved ids', async () => {
  const { addChannel, chat, network, listStatuses } = await launchChatApp();
  const id = await addChannel('kick');
  network.kick.state.isLookupBlocked = true;
  // The form submits the saved id that it was opened with.
  chat.channels.saveChannel({ platform: 'kick', name: 'other', chatroomId: getChatroomId('walks') }, id);
  await vi.advanceTimersByTimeAsync(0);
  expect(listStatuses()).toEqual(['blocked']);
});

test.each([
  ['a server error', () => new Response('', { status: 502 })],
  ['no answer', answerNever],
])('a look-up with %s is offline', async (_cause, handler) => {
  const { addChannel, network, listStatuses } = await launchChatApp();
  network.overrides.set('/api/v2/channels/', handler);
  await addChannel('kick');
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(listStatuses()).toEqual(['offline']);
});

test('a key that is retired during a stream is replaced', async () => {
  const { addChannel, network, listStatuses } = await launchChatApp();
  await addChannel('kick');
  network.kick.state.appKey = 'next-key';
  network.sockets[0].close(4001);
  await vi.advanceTimersByTimeAsync(1000);
  expect(network.sockets[1].url).toMatch(/^wss:\/\/ws-us2\.pusher\.com\/app\/next-key\?protocol=7/);
  expect(listStatuses()).toEqual(['connected']);
});

test('the last good key is used when Kick gives none', async () => {
  const { addChannel, storage } = await launchChatApp();
  await addChannel('kick');
  const network = createTestChatNetwork();
  network.overrides.set('/realtime/', () => new Response('', { status: 403 }));
  expect((await launchChatApp({ storage, network })).listStatuses()).toEqual(['connected']);
});

test('a cluster that would change the host is refused in favour of the built-in key', async () => {
  const { addChannel, network } = await launchChatApp();
  const connections = [{ provider: 'pusher', credentials: { app_key: 'key', cluster: 'x.example.com/' } }];
  network.overrides.set('/realtime/', () => Response.json({ data: { connections } }));
  await addChannel('kick');
  expect(network.sockets[0].url).toMatch(/^wss:\/\/ws-us2\.pusher\.com\/app\/34bf7a0ff419a2a775b9\?/);
});

test('a missing channel is not found even with a typed chatroom id', async () => {
  const { addChannel, listStatuses } = await launchChatApp();
  await addChannel('kick', { name: MISSING_CHANNEL, chatroomId: '1' });
  expect(listStatuses()).toEqual(['not-found']);
});

test('Kicks on the channel’s feed reach the overlay', async () => {
  const { addChannel, network, waitForTexts } = await launchChatApp();
  await addChannel('kick');
  network.kick.postTip({ author: 'Ada', amount: 100, text: '' });
  expect(await waitForTexts()).toEqual(['Ada sent 100 Kicks']);
});

// Reported against another product: https://github.com/senchabot-opensource/monorepo/pull/693
test('a gift that arrives in chunks shows once, with its total', async () => {
  const { addChannel, network, waitForTexts } = await launchChatApp();
  await addChannel('kick');
  for (const chunkIndex of [0, 1]) {
    const data = {
      gifter_username: 'Ada',
      gifted_usernames: Array(50).fill('viewer'),
      gifted_total: 100,
      chunk_details: { correlation_id: '42', chunk_index: chunkIndex, total_chunks: 2 },
    };
    const channel = `chatroom_${getChatroomId('walks')}`;
    network.sockets[0].receiveFrame(JSON.stringify({ event: 'GiftedSubscriptionsEvent', channel, data }));
  }
  expect(await waitForTexts()).toEqual(['Ada gifted 100 subs']);
});
