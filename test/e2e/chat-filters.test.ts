import { connectChatChannels } from './chat-channels';
import type { Bitmap } from './support/bitmap';
import { expect, test } from './support/fixtures';

/** Each shows a color that is not in the test scenes: a green name, and a magenta emote. */
const GREEN_MESSAGE = { author: '██████', color: '#00FF00', text: 'hello' };
const MAGENTA_EMOTE = 'irlHeart';
const LOWER_HALF = { x: 0, y: 0.5, width: 0.68, height: 0.5 };
const BOTTOM_ROW = { x: 0, y: 0.9, width: 0.68, height: 0.1 };

function showsGreen(frame: Bitmap, area = LOWER_HALF) {
  return frame.countPixels(({ red, green, blue }) => green - Math.max(red, blue) > 180, area) > 300;
}

function showsMagenta(frame: Bitmap) {
  return frame.countPixels(({ red, green, blue }) => Math.min(red, blue) - green > 150, LOWER_HALF) > 50;
}

test.beforeEach(({ phone }) => connectChatChannels(phone));

test('chat filters keep commands, users and words from viewers only', async ({
  app,
  phone,
  backend,
  received,
}) => {
  await phone.goLive();
  await app.getByRole('button', { name: 'Overlays' }).click();
  await app.getByRole('button', { name: 'Chat filters' }).click();
  await app.getByRole('textbox', { name: 'Hidden users' }).fill('@nightbot');
  await app.getByRole('textbox', { name: 'Hidden words' }).fill('hotel');
  await app.getByRole('button', { name: 'Back' }).click();
  await expect(app.getByRole('heading', { name: 'Overlays' })).toBeVisible();
  await app.getByRole('button', { name: 'Back' }).click();

  const { twitch } = backend.chat;
  twitch.postMessage({ author: 'Ada', text: `!uptime ${MAGENTA_EMOTE}` });
  twitch.postMessage({ author: 'Nightbot', text: MAGENTA_EMOTE });
  twitch.postMessage({ author: 'Bo', text: `which Hotel? ${MAGENTA_EMOTE}` });
  // Once this line's emote is on the stream, that of an unfiltered line above it would be too.
  const id = twitch.postMessage({ author: 'Cy', text: MAGENTA_EMOTE });
  await received.waitForFrame(showsMagenta);
  twitch.deleteMessage({ id });
  twitch.postMessage(GREEN_MESSAGE);
  expect(showsMagenta(await received.waitForFrame((frame) => showsGreen(frame)))).toBe(false);

  await app.getByRole('button', { name: 'Chat history' }).click();
  await expect(app.getByRole('img', { name: 'Hidden from viewers' })).toHaveCount(3);
});

test('chat filters: a 500-character message leaves the line before it on the stream', async ({
  phone,
  backend,
  received,
}) => {
  await phone.goLive();
  backend.chat.kick.postMessage({ author: 'Ada', text: MAGENTA_EMOTE });
  backend.chat.kick.postMessage({ ...GREEN_MESSAGE, text: 'W'.repeat(500) });
  await received.waitForFrame((frame) => showsGreen(frame) && showsMagenta(frame));
});

test('chat filters: a wide bottom line sits at the bottom edge until it fades', async ({
  phone,
  backend,
  received,
}) => {
  await phone.goLive();
  await phone.evaluate(({ chat }) => chat.settings.update({ position: 'bottom', widthPct: 60 }));
  backend.chat.twitch.postMessage(GREEN_MESSAGE);
  await received.waitForFrame((frame) => showsGreen(frame, BOTTOM_ROW));
  await phone.evaluate(({ chat }) => chat.settings.update({ fadeAfterSeconds: 5 }));
  await received.waitForFrame((frame) => !showsGreen(frame));
});
