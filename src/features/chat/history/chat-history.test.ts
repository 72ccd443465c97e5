import { range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { launchChatApp } from '../../../../test/stand-ins/chat-app';
import { PLATFORMS } from '../events/chat-events';

async function launchWithLines(platform) {
  const app = await launchChatApp();
  await app.addChannel(platform);
  const room = app.network[platform];
  const messageIds = [
    room.postMessage({ author: 'Troll', text: 'first' }),
    room.postMessage({ author: 'Friend', text: 'second' }),
    room.postMessage({ author: 'Troll', text: 'third' }),
  ];
  await app.waitForTexts();
  return { ...app, room, messageIds };
}

function postNumbers(room, count) {
  for (const index of range(count)) room.postMessage({ author: 'Counter', text: String(index) });
}

describe.each(PLATFORMS)('%s', (platform) => {
  // Reported against another product: https://github.com/BenDMyers/showmy.chat/issues/48
  test('a ban removes only that user’s lines', async () => {
    const { room, waitForTexts } = await launchWithLines(platform);
    room.banUser({ author: 'Troll' });
    expect(await waitForTexts()).toEqual(['second']);
  });

  // Reported against another product: https://github.com/BenDMyers/showmy.chat/issues/48
  test('a deletion removes only that line', async () => {
    const { room, messageIds, waitForTexts } = await launchWithLines(platform);
    room.deleteMessage({ id: messageIds[0] });
    expect(await waitForTexts()).toEqual(['second', 'third']);
  });

  test('a ban also removes a notice with that user’s name', async () => {
    const { room, waitForTexts } = await launchWithLines(platform);
    room.postSubscription({ author: 'Troll', months: 1 });
    room.banUser({ author: 'Troll' });
    expect(await waitForTexts()).toEqual(['second']);
  });

  test('subs and raids show as notices', async () => {
    const { room, waitForTexts } = await launchWithLines(platform);
    room.postSubscription({ author: 'Ada', months: 1 });
    room.postSubscription({ author: 'Bo', months: 7 });
    room.postRaid({ author: 'Cy', viewerCount: 1 });
    expect((await waitForTexts()).slice(3)).toEqual([
      'Ada subscribed',
      'Bo subscribed for 7 months',
      'Cy is raiding with 1 viewer',
    ]);
  });
});

// Reported against another product: https://github.com/BenDMyers/showmy.chat/issues/48
test('a CLEARCHAT without tags removes the lines of the login that it names', async () => {
  const { network, waitForTexts } = await launchWithLines('twitch');
  network.sockets[0].receiveFrame(':tmi.twitch.tv CLEARCHAT #walks :troll');
  expect(await waitForTexts()).toEqual(['second']);
});

test('clearing one channel leaves another’s lines', async () => {
  const { addChannel, network, room, waitForTexts } = await launchWithLines('twitch');
  await addChannel('twitch', { name: 'other' });
  room.postMessage({ channel: 'other', author: 'Troll', text: 'elsewhere' });
  await waitForTexts();
  network.sockets[0].receiveFrame(':tmi.twitch.tv CLEARCHAT #walks');
  expect(await waitForTexts()).toEqual(['elsewhere']);
});

test('a ban during a flood takes the line off without waiting for the next update', async () => {
  const { chat, room } = await launchWithLines('twitch');
  postNumbers(room, 100);
  room.banUser({ author: 'Troll' });
  await vi.advanceTimersByTimeAsync(0);
  expect(chat.lines.getState().map(({ author }) => author)).toEqual(['Friend', 'Counter']);
});

test('a message in a quiet chat is published without a delay', async () => {
  const { chat, network } = await launchWithLines('twitch');
  network.sockets[0].receiveFrame(':viewer!viewer@host PRIVMSG #walks :now');
  expect(chat.lines.getState().at(-1).parts).toEqual(['now']);
});

test('only the newest maxLines messages are kept', async () => {
  const { chat, room, waitForTexts } = await launchWithLines('twitch');
  await chat.settings.update({ maxLines: 4 });
  postNumbers(room, 10);
  expect(await waitForTexts()).toEqual(['6', '7', '8', '9']);
});

test('lowering maxLines applies to the lines on show', async () => {
  const { chat, room, waitForTexts } = await launchWithLines('twitch');
  postNumbers(room, 5);
  await waitForTexts();
  await chat.settings.update({ maxLines: 3 });
  expect(await waitForTexts()).toEqual(['2', '3', '4']);
});

test('2,000 messages a second give two updates a second', async () => {
  const { chat, room } = await launchWithLines('twitch');
  const onUpdate = vi.fn();
  for (const tickIndex of range(110)) {
    if (tickIndex === 10) chat.lines.subscribe(onUpdate);
    postNumbers(room, 20);
    await vi.advanceTimersByTimeAsync(10);
  }
  expect(onUpdate).toHaveBeenCalledTimes(2);
});

test('the history keeps the newest 500 posts', async () => {
  const { chat, room, waitForTexts } = await launchWithLines('twitch');
  postNumbers(room, 600);
  await waitForTexts();
  expect(chat.history.getState().map(({ post }) => post.text)).toEqual(range(100, 600).map(String));
});

describe('two channels of one shared chat', () => {
  /** The guest room's copy arrives before that of the room where the message was written. */
  async function launchWithSharedMessage() {
    const app = await launchChatApp();
    await app.addChannel('twitch');
    await app.addChannel('twitch', { name: 'guest' });
    const events = [];
    app.chat.events.on('received', (event) => events.push(event));
    const [homeSocket, guestSocket] = app.network.sockets;
    const tags = 'user-id=5;source-id=original;source-room-id=1;source-badges=moderator/1';
    guestSocket.receiveFrame(`@${tags};room-id=2;id=copy :ada!ada@host PRIVMSG #guest :hello`);
    homeSocket.receiveFrame(
      `@${tags};room-id=1;id=original;badges=moderator/1 :ada!ada@host PRIVMSG #walks :hello`,
    );
    return { ...app, events, homeSocket };
  }

  test('a message shows once', async () => {
    const { waitForTexts } = await launchWithSharedMessage();
    expect(await waitForTexts()).toEqual(['hello']);
  });

  test('each copy is published, with the badges of its own room', async () => {
    expect((await launchWithSharedMessage()).events).toMatchObject([
      { isFromOtherRoom: true, isDuplicate: false, badges: [] },
      { isFromOtherRoom: false, isDuplicate: true, badges: ['moderator'] },
    ]);
  });

  test.each([
    ['deletion', '@target-msg-id=original :tmi.twitch.tv CLEARMSG #walks :hello'],
    ['ban', '@target-user-id=5 :tmi.twitch.tv CLEARCHAT #walks :ada'],
  ])('a %s in one room removes the other room’s copy', async (_kind, frame) => {
    const { homeSocket, waitForTexts } = await launchWithSharedMessage();
    homeSocket.receiveFrame(frame);
    expect(await waitForTexts()).toEqual([]);
  });
});
