import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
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
