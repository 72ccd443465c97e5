import { expect, test, vi } from 'vitest';
import { getKickIds } from '../../../../dev/chat/kick-api';
import { launchChatApp } from '../../../../test/stand-ins/chat-app';
import { answerNever } from '../../../../test/stand-ins/chat-network';
import { FIRST_RETRY_DELAY_MS } from './emote-catalog';

const createSevenTvEmote = (name, data = {}, id = name) => ({
  id,
  name,
  flags: 0,
  data: { listed: true, flags: 0, ...data },
});
const answerWithChannelSet = (emotes) => ({
  '7tv.io/v3/users': () => Response.json({ emote_set: { emotes } }),
});

async function postOnTwitch(text, overrides = {}) {
  const app = await launchChatApp();
  for (const [urlPart, handler] of Object.entries(overrides)) app.network.overrides.set(urlPart, handler);
  await app.addChannel('twitch');
  app.network.twitch.postMessage({ author: 'viewer', text });
  const [shownText] = await app.waitForTexts();
  return {
    ...app,
    shownText,
    urls: app.chat.lines
      .getState()[0]
      .parts.flat()
      .flatMap((part) => part.url ?? []),
  };
}

test('each provider’s emote has an image on its own host', async () => {
  expect((await postOnTwitch('irlSmile irlHeart irlBolt irlLeaf')).urls).toEqual([
    'https://static-cdn.jtvnw.net/emoticons/v2/1/default/dark/2.0',
    'https://cdn.7tv.app/emote/heart/2x.webp',
    'https://cdn.betterttv.net/emote/bolt/2x.webp',
    'https://cdn.frankerfacez.com/emote/leaf/1',
  ]);
});

test('only a whole word in the same case is an emote', async () => {
  const text = 'irlbolt irlBolt! xirlBolt constructor';
  expect((await postOnTwitch(text)).shownText).toBe(text);
});

test('a zero-width emote stacks on the emote before it, and otherwise stands alone', async () => {
  expect((await postOnTwitch('irlSmile irlHat hi irlHat')).shownText).toBe('[irlSmile,irlHat] hi [irlHat]');
});

test('a channel’s emote wins over a global one', async () => {
  const { urls } = await postOnTwitch(
    'irlBolt',
    answerWithChannelSet([createSevenTvEmote('irlBolt', {}, 'own')]),
  );
  expect(urls).toEqual(['https://cdn.7tv.app/emote/own/2x.webp']);
});

test('7TV emotes that are unlisted, disallowed on Twitch or malformed stay words', async () => {
  const emotes = [
    createSevenTvEmote('unlisted', { listed: false }),
    createSevenTvEmote('disallowed', { flags: 1 << 24 }),
    createSevenTvEmote('malformed', {}, '../x'),
    createSevenTvEmote('approved'),
  ];
  const { shownText } = await postOnTwitch(
    'unlisted disallowed malformed approved',
    answerWithChannelSet(emotes),
  );
  expect(shownText).toBe('unlisted disallowed malformed [approved]');
});

test('an emote whose image is on an unknown host stays a word', async () => {
  const emoticons = [{ name: 'foreign', urls: { 1: 'https://cdn.frankerfacez.com.example.com/1' } }];
  const { shownText } = await postOnTwitch('foreign', {
    '/room/id/': () => Response.json({ sets: { 1: { emoticons } } }),
  });
  expect(shownText).toBe('foreign');
});

test('7TV is asked for a Kick channel by its user id', async () => {
  const { addChannel, network } = await launchChatApp();
  await addChannel('kick');
  expect(network.requestedUrls).toContain(`https://7tv.io/v3/users/kick/${getKickIds('walks').userId}`);
});

// Reported against another product: https://github.com/tommyxchow/frosty/issues/286
test.each([
  ['is closed', () => new Response('<h1>Gone</h1>', { status: 410 })],
  ['has changed', () => Response.json({ emotes: { items: [] }, emote_set: 7 })],
  ['is unreachable', () => Promise.reject(new TypeError('Network request failed'))],
  ['never answers', answerNever],
])('an emote service that %s leaves plain words', async (_cause, handler) => {
  expect((await postOnTwitch('irlHeart irlBolt', { '7tv.io': handler })).shownText).toBe(
    'irlHeart [irlBolt]',
  );
});

test('a set that failed is requested again, and then applies to the lines on show', async () => {
  const { network, waitForTexts } = await postOnTwitch('irlHeart', {
    '7tv.io': () => new Response('', { status: 503 }),
  });
  network.overrides.clear();
  await vi.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
  expect(await waitForTexts()).toEqual(['[irlHeart]']);
});

test('a set loads after its service has been down for hours', async () => {
  const hourMs = 3_600_000;
  const { network, waitForTexts } = await postOnTwitch('hi', {
    '7tv.io': () => new Response('', { status: 502 }),
  });
  await vi.advanceTimersByTimeAsync(2 * hourMs);
  network.overrides.clear();
  await vi.advanceTimersByTimeAsync(hourMs / 4);
  network.twitch.postMessage({ author: 'viewer', text: 'irlHeart' });
  expect((await waitForTexts()).at(-1)).toBe('[irlHeart]');
});

test('a reconnection does not download the sets again', async () => {
  const { network } = await postOnTwitch('hi');
  const requestCount = network.requestedUrls.length;
  network.sockets[0].close();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(network.requestedUrls).toHaveLength(requestCount);
});
