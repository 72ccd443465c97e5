import type { Locator } from '@playwright/test';
import { BLOCKED_CHANNEL, getKickIds } from '../../dev/chat/kick-api';
import { PLATFORM_NAMES, PLATFORMS } from '../../src/features/chat/events/chat-events';
import { COLORED_MESSAGE, showsColoredMessage } from './chat-message';
import { expect, test } from './support/fixtures';

const MESSAGE = { ...COLORED_MESSAGE, channel: 'city_walks' };

async function addChannel(app: Locator, platformName: string, channelText: string) {
  await app.getByRole('button', { name: 'Overlays' }).click();
  await app.getByRole('button', { name: 'Add chat channel' }).click();
  await app.getByRole('radio', { name: platformName }).click();
  await app.getByRole('textbox', { name: 'Channel' }).fill(channelText);
  await app.getByRole('button', { name: 'Save' }).click();
}

for (const platform of PLATFORMS) {
  const platformName = PLATFORM_NAMES[platform];

  // The `deadlines` benchmark checks the limit of 3 s.
  test(`check 8: a ${platformName} message reaches the stream, also after a restart`, async ({
    app,
    phone,
    backend,
    received,
  }) => {
    await addChannel(app, platformName, '@City_Walks');
    await expect(app.getByText('Connected', { exact: true })).toBeVisible();
    await app.getByRole('button', { name: 'Back' }).click();
    await phone.goLive();
    expect(showsColoredMessage(await received.waitForFrame())).toBe(false);

    backend.chat.postMessage({ platform, ...MESSAGE });
    await expect.poll(async () => showsColoredMessage(await phone.capturePreview())).toBe(true);
    await received.waitForFrame(showsColoredMessage);

    backend.chat[platform].banUser(MESSAGE);
    await received.waitForFrame((frame) => !showsColoredMessage(frame));

    await phone.restart();
    await expect
      .poll(() => phone.evaluate(({ chat }) => Object.values(chat.channels.statuses.getState())))
      .toEqual(['connected']);
    backend.chat.postMessage({ platform, ...MESSAGE });
    await expect.poll(async () => showsColoredMessage(await phone.capturePreview())).toBe(true);
  });
}

// Reported against another product: https://github.com/KickEngineering/KickDevDocs/issues/354
test('a blocked Kick look-up says why, and a typed chatroom ID connects', async ({ app }) => {
  await addChannel(app, 'Twitch', `https://kick.com/${BLOCKED_CHANNEL}`);
  await expect(app.getByText('Blocked by Kick')).toBeVisible();

  await app.getByRole('button', { name: `Edit ${BLOCKED_CHANNEL} on Kick` }).click();
  await app
    .getByRole('textbox', { name: 'Chatroom ID' })
    .fill(String(getKickIds(BLOCKED_CHANNEL).chatroomId));
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByText('Connected', { exact: true })).toBeVisible();
});

// Reported against another product: https://github.com/baffler/Transparent-Twitch-Chat-Overlay/issues/115
test('a channel shows "Chat offline" without a network, and returns by itself', async ({
  app,
  environment,
}) => {
  await addChannel(app, 'Twitch', MESSAGE.channel);
  await environment.update({ isAirplaneMode: true });
  await expect(app.getByText('Chat offline')).toBeVisible();
  await environment.update({ isAirplaneMode: false });
  await expect(app.getByText('Connected', { exact: true })).toBeVisible();
});

test('private chat shows on the Live screen and not in the video', async ({ app, phone, backend }) => {
  await addChannel(app, 'Twitch', MESSAGE.channel);
  await expect(app.getByText('Connected', { exact: true })).toBeVisible();
  await app.getByRole('switch', { name: 'Show chat on the stream' }).click();
  await app.getByRole('button', { name: 'Back' }).click();
  backend.chat.postMessage({ platform: 'twitch', ...MESSAGE });

  await expect(app.getByRole('button', { name: 'Chat history' })).toContainText('hello');
  expect(showsColoredMessage(await phone.capturePreview())).toBe(false);
});
