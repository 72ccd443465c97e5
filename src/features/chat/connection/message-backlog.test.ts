import { range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { launchChatApp } from '../../../../test/stand-ins/chat-app';
import { PLATFORMS } from '../events/chat-events';
import { DECODING_BUDGET_MS, MAX_BACKLOG_COUNT } from './message-backlog';

const MESSAGE_COST_MS = 1;
const DRAIN_MS = 4000;

/** Each event takes `MESSAGE_COST_MS` of the thread. */
async function launchSlowApp(platform) {
  const app = await launchChatApp();
  await app.addChannel(platform);
  await app.runtime.chatCommands.update({ ownChannelKeys: [`${platform}:walks`] });
  const room = app.network[platform];
  const receivedTexts = [];
  app.chat.events.on('received', (event) => {
    app.suspend(MESSAGE_COST_MS);
    receivedTexts.push(event.text);
  });
  const postRaid = (messageCount) =>
    range(messageCount).map((index) => room.postMessage({ author: 'raider', text: String(index) }));
  return { ...app, room, receivedTexts, postRaid };
}

describe.each(PLATFORMS)('%s', (platform) => {
  test.each(['!irl privacy', '！ IRL privacy', '@walks !\u200birl privacy'])(
    '"%s" overtakes the messages of a raid',
    async (text) => {
      const { room, postRaid, receivedTexts, runtime } = await launchSlowApp(platform);
      postRaid(200);
      room.postMessage({ author: 'Mod', badge: 'moderator', text });
      await vi.advanceTimersByTimeAsync(0);
      expect(runtime.privacy.getState().isEnabled).toBe(true);
      expect(receivedTexts.indexOf(text)).toBe(DECODING_BUDGET_MS / MESSAGE_COST_MS);
    },
  );

  test('a burst that fits the backlog arrives whole and in order', async () => {
    const { postRaid, receivedTexts } = await launchSlowApp(platform);
    postRaid(MAX_BACKLOG_COUNT);
    await vi.advanceTimersByTimeAsync(DRAIN_MS);
    expect(receivedTexts).toEqual(range(MAX_BACKLOG_COUNT).map(String));
  });

  test('a full backlog drops its oldest messages', async () => {
    const { postRaid, receivedTexts } = await launchSlowApp(platform);
    postRaid(2 * MAX_BACKLOG_COUNT);
    await vi.advanceTimersByTimeAsync(DRAIN_MS);
    expect(receivedTexts.slice(DECODING_BUDGET_MS / MESSAGE_COST_MS)).toEqual(
      range(MAX_BACKLOG_COUNT, 2 * MAX_BACKLOG_COUNT).map(String),
    );
  });

  test('a full backlog drops no paid message', async () => {
    const { room, postRaid, receivedTexts } = await launchSlowApp(platform);
    postRaid(100);
    room.postTip({ author: 'fan', amount: 100, text: 'for the ferry' });
    postRaid(2 * MAX_BACKLOG_COUNT);
    await vi.advanceTimersByTimeAsync(0);
    expect(receivedTexts).toContain('for the ferry');
  });

  test('a deletion does not wait for the backlog', async () => {
    const { room, postRaid, chat } = await launchSlowApp(platform);
    const [id] = postRaid(200);
    await vi.advanceTimersByTimeAsync(0);
    expect(chat.lines.getState()).toHaveLength(1);
    room.deleteMessage({ id });
    await vi.advanceTimersByTimeAsync(0);
    expect(chat.lines.getState()).toEqual([]);
  });

  test.each(['deleteMessage', 'banUser'])('%s removes a message from the backlog', async (action) => {
    const { room, postRaid, receivedTexts } = await launchSlowApp(platform);
    postRaid(100);
    room[action]({ id: room.postMessage({ author: 'troll', text: 'abuse' }), author: 'troll' });
    await vi.advanceTimersByTimeAsync(DRAIN_MS);
    expect(receivedTexts.filter(Boolean)).toEqual(range(100).map(String));
  });

  test('the backlog is delivered when the connection is lost', async () => {
    const { network, postRaid, receivedTexts } = await launchSlowApp(platform);
    postRaid(100);
    network.sockets[0].close();
    await vi.advanceTimersByTimeAsync(0);
    expect(receivedTexts).toHaveLength(100);
  });
});

test('a command overtakes the other lines of its Twitch frame', async () => {
  const { network, receivedTexts } = await launchSlowApp('twitch');
  const texts = [...range(100), '!irl privacy'];
  network.sockets[0].receiveFrame(texts.map((text) => `@id=1 :a!a@tmi PRIVMSG #walks :${text}\r\n`).join(''));
  expect(receivedTexts.indexOf('!irl privacy')).toBe(DECODING_BUDGET_MS / MESSAGE_COST_MS);
});
