import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { getNumericId } from '../../../dev/chat/chat-room';
import { launchChatApp } from '../../../test/stand-ins/chat-app';
import { PLATFORMS } from './events/chat-events';

describe.each(PLATFORMS)('%s', (platform) => {
  async function launchWithListener() {
    const app = await launchChatApp();
    const channelId = await app.addChannel(platform);
    const received = [];
    app.chat.events.on('received', (event, channel) =>
      received.push({ event, channel, lineCount: app.chat.lines.getState().length }),
    );
    return { ...app, channelId, received, room: app.network[platform] };
  }

  test('an event is published with its channel', async () => {
    const { room, received, channelId, waitForTexts } = await launchWithListener();
    room.postMessage({ author: 'Ada', text: 'hello' });
    await waitForTexts();
    expect(received).toMatchObject([{ event: { text: 'hello' }, channel: { id: channelId, platform } }]);
  });

  test('a message identifies its author', async () => {
    const { room, received, waitForTexts } = await launchWithListener();
    room.postMessage({ author: 'Ada', text: 'hello', badge: 'moderator' });
    await waitForTexts();
    expect(received[0].event).toMatchObject({
      userId: String(getNumericId('Ada')),
      login: 'ada',
      badges: ['moderator'],
    });
  });

  test('subs and tips are paid, unlike messages and raids', async () => {
    const { room, received, waitForTexts } = await launchWithListener();
    room.postSubscription({ author: 'Ada', months: 2 });
    room.postTip({ author: 'Ada', amount: 100, text: 'hello' });
    room.postMessage({ author: 'Ada', text: 'Cheer100' });
    room.postRaid({ author: 'Ada', viewerCount: 5 });
    await waitForTexts();
    expect(received.map(({ event }) => event.isPaid)).toEqual([true, true, false, false]);
  });

  test.each([
    ['@Walks, look left', true],
    ['hi walks!', true],
    ['@walks_fan hello', false],
    ['follow twitch.tv/walks', false],
  ])('"%s" has isMention %s', async (text, isMention) => {
    const { room, received, waitForTexts } = await launchWithListener();
    room.postMessage({ author: 'Ada', text });
    await waitForTexts();
    expect(received[0].event.isMention).toBe(isMention);
  });

  test('an event is published before the overlay shows it', async () => {
    const { room, received, waitForTexts } = await launchWithListener();
    room.postMessage({ author: 'Ada', text: 'hello' });
    expect(await waitForTexts()).toEqual(['hello']);
    expect(received).toMatchObject([{ lineCount: 0 }]);
  });

  test('the messages that the overlay drops in a burst are published in order', async () => {
    const { room, received, waitForTexts } = await launchWithListener();
    const texts = range(100).map(String);
    for (const text of texts) room.postMessage({ author: 'Counter', text });
    expect(await waitForTexts()).not.toContain('50');
    expect(received.map(({ event }) => event.text)).toEqual(texts);
  });
});
