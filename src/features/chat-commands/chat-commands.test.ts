import { expect, test, vi } from 'vitest';
import { launchChatApp } from '../../../test/stand-ins/chat-app';
import { listTimelineTexts } from '../../../test/stand-ins/timeline';
import { REFUSAL_MESSAGES } from '../../stream/commands/refusal-messages';
import { PLATFORMS } from '../chat/events/chat-events';
import { REPORT_DURATION_MS } from './command-reports';
import { replaceTrustedUsers } from './command-settings';
import { MAX_COMMAND_COUNT, RATE_WINDOW_MS } from './rate-limiter';

const MODERATOR = { author: 'Mod', badge: 'moderator' };
const BROADCASTER = { author: 'Walks', badge: 'broadcaster' };

async function launchCommandApp(platform = 'twitch') {
  const app = await launchChatApp();
  const { runtime, network } = app;
  const channelId = await app.addChannel(platform);
  await runtime.chatCommands.update({
    ownChannelKeys: [`${platform}:walks`],
    trustedUsers: replaceTrustedUsers([], platform, '@Friend'),
  });
  return {
    ...app,
    channelId,
    getControls: runtime.commands.controls.getState,
    listNoticeTexts: () => runtime.notices.getState().map(({ text }) => text),
    postMessage: async (user, text) => {
      network[platform].postMessage({ ...user, text });
      await vi.advanceTimersByTimeAsync(0);
    },
    receiveIrcLine: (tags, login, text) =>
      network.sockets.at(-1).receiveFrame(`@${tags} :${login}!${login}@tmi PRIVMSG #walks :${text}\r\n`),
  };
}

test('commands are off by default', async () => {
  const { addChannel, network, runtime } = await launchChatApp();
  await addChannel('twitch');
  network.twitch.postMessage({ ...BROADCASTER, text: '!irl privacy' });
  await vi.advanceTimersByTimeAsync(0);
  expect(runtime.privacy.getState().isEnabled).toBe(false);
});

test.each(PLATFORMS)('two %s moderators who both turn Privacy on do not cancel out', async (platform) => {
  const app = await launchCommandApp(platform);
  await app.postMessage(MODERATOR, '!irl privacy');
  await app.postMessage({ ...MODERATOR, author: 'Other' }, '!irl privacy');
  expect(app.getControls().isPrivate).toBe(true);
});

test.each(['privacy off', 'mute off', 'pip', 'swap', 'overlay chat off', 'scene Live'])(
  'a moderator cannot run "%s"',
  async (text) => {
    const app = await launchCommandApp();
    for (const setup of ['privacy', 'mute', 'pip off']) await app.postMessage(MODERATOR, `!irl ${setup}`);
    const expected = app.getControls();
    await app.postMessage(MODERATOR, `!irl ${text}`);
    expect(app.getControls()).toEqual(expected);
    expect(app.listNoticeTexts()).toContain(`Mod is not allowed to run “${text}”.`);
  },
);

test.each(
  PLATFORMS.flatMap((platform) => [BROADCASTER, { author: 'Friend' }].map((user) => ({ platform, user }))),
)('$user.author ends Privacy on $platform', async ({ platform, user }) => {
  const app = await launchCommandApp(platform);
  app.runtime.privacy.setEnabled(true);
  await app.postMessage(user, '!irl privacy off');
  expect(app.getControls().isPrivate).toBe(false);
});

test.each([
  ['a viewer', 'id=1;user-id=7;badges=vip/1', '!irl mute'],
  ['a trusted display name', 'id=1;user-id=7;display-name=Friend', '!irl mute'],
  ['another room', 'id=1;user-id=7;badges=broadcaster/1;room-id=1;source-room-id=2', '!irl mute'],
  [
    'quoted text',
    'id=1;user-id=7;badges=moderator/1;reply-parent-msg-id=2;reply-parent-msg-body=!irl\\smute',
    '@a no',
  ],
])('%s gives no authority', async (_name, tags, text) => {
  const app = await launchCommandApp();
  app.receiveIrcLine(tags, 'viewer', text);
  expect(app.chat.history.getState()).toHaveLength(1);
  expect(app.getControls().isMuted).toBe(false);
});

const BOT_TAGS = 'id=1;user-id=7;badges=moderator/1,bot-badge/1';

test.each(['say rude words', 'overlay chat', 'bitrate 600'])(
  'a moderator bot cannot run "%s"',
  async (text) => {
    const app = await launchCommandApp();
    app.receiveIrcLine(BOT_TAGS, 'echo', `!irl ${text}`);
    await vi.advanceTimersByTimeAsync(0);
    expect(app.listNoticeTexts()).toEqual([`echo is not allowed to run “${text}”.`]);
  },
);

test('a moderator bot can turn Privacy on', async () => {
  const app = await launchCommandApp();
  app.receiveIrcLine(BOT_TAGS, 'echo', '!irl privacy');
  expect(app.getControls().isPrivate).toBe(true);
});

test('a new owner of a trusted login has no authority', async () => {
  const app = await launchCommandApp();
  app.receiveIrcLine('id=1;user-id=7', 'friend', '!irl mute');
  app.receiveIrcLine('id=2;user-id=8', 'friend', '!irl mute off');
  expect(app.getControls().isMuted).toBe(true);
});

test('editing an own channel into another one turns its commands off', async () => {
  const app = await launchCommandApp();
  app.chat.channels.saveChannel({ platform: 'twitch', name: 'stranger' }, app.channelId);
  await vi.advanceTimersByTimeAsync(0);
  await app.postMessage(BROADCASTER, '!irl mute');
  expect(app.getControls().isMuted).toBe(false);
});

test('a message that is delivered again after a reconnect does not run again', async () => {
  const app = await launchCommandApp();
  const receiveCommand = () =>
    app.receiveIrcLine('id=1;user-id=7;badges=broadcaster/1', 'walks', '!irl privacy off');
  receiveCommand();
  app.runtime.privacy.setEnabled(true);
  app.network.sockets[0].close();
  await vi.advanceTimersByTimeAsync(2000);
  receiveCommand();
  expect(app.network.sockets).toHaveLength(2);
  expect(app.getControls().isPrivate).toBe(true);
});

async function launchAtRateLimit() {
  const app = await launchCommandApp();
  for (let count = 0; count < MAX_COMMAND_COUNT; count++)
    await app.postMessage(MODERATOR, '!irl bitrate 3000');
  return app;
}

test('a user at the rate limit is refused until the window has passed', async () => {
  const { postMessage, runtime } = await launchAtRateLimit();
  await postMessage(MODERATOR, '!irl bitrate 2000');
  expect(runtime.settings.getState().videoBitrateMaxKbps).toBe(3000);
  await vi.advanceTimersByTimeAsync(RATE_WINDOW_MS);
  await postMessage(MODERATOR, '!irl bitrate 2000');
  expect(runtime.settings.getState().videoBitrateMaxKbps).toBe(2000);
});

test('a user at the rate limit can still hide', async () => {
  const app = await launchAtRateLimit();
  await app.postMessage(MODERATOR, '!irl privacy');
  expect(app.getControls().isPrivate).toBe(true);
});

test('a bitrate below the minimum is reported with the reason', async () => {
  const app = await launchCommandApp();
  await app.postMessage(MODERATOR, '!irl bitrate 100');
  expect(app.listNoticeTexts()).toContain(
    `Mod could not run “bitrate 100”. ${REFUSAL_MESSAGES.bitrateOutOfRange}`,
  );
});

test('the timeline keeps why a command failed', async () => {
  const app = await launchCommandApp();
  await app.goLive();
  await app.postMessage(MODERATOR, '!irl fix');
  expect(listTimelineTexts(app.runtime)).toContain('Mod could not run “fix”. OBS is not connected.');
});

test('a command that hides despite the word off is not reported as off', async () => {
  const app = await launchCommandApp();
  await app.postMessage(BROADCASTER, '!irl mute off please');
  expect(app.listNoticeTexts()).toContain('Walks ran “mute”.');
});

test('a command that reveals again while its first notice lasts is announced again', async () => {
  const app = await launchCommandApp();
  const onStarted = vi.fn();
  app.runtime.notices.events.on('started', onStarted);
  await app.postMessage(BROADCASTER, '!irl mute off');
  await app.postMessage(MODERATOR, '!irl mute');
  await app.postMessage(BROADCASTER, '!irl mute off');
  expect(onStarted.mock.lastCall[0].text).toBe('Walks ran “mute off”.');
});

test('a repeated command that changes nothing is announced once', async () => {
  const app = await launchCommandApp();
  await app.postMessage(MODERATOR, '!irl mute');
  const onStarted = vi.fn();
  app.runtime.notices.events.on('started', onStarted);
  await app.postMessage(MODERATOR, '!irl mute');
  expect(onStarted).not.toHaveBeenCalled();
});

test('reload opens the pages again', async () => {
  const app = await launchCommandApp();
  app.device.openWebLayer.mockClear();
  await app.postMessage(MODERATOR, '!irl reload');
  expect(app.device.openWebLayer.mock.calls.map(([{ id }]) => id)).toEqual(['chat']);
});

test('the timeline keeps who ran a command after its notice has ended', async () => {
  const app = await launchCommandApp();
  await app.goLive();
  await app.postMessage(MODERATOR, '!irl mute');
  await vi.advanceTimersByTimeAsync(REPORT_DURATION_MS);
  expect(app.listNoticeTexts()).not.toContain('Mod ran “mute”.');
  expect(listTimelineTexts(app.runtime)).toContain('Mod ran “mute”.');
});

test('say vibrates for each message', async () => {
  const app = await launchCommandApp();
  await app.postMessage(MODERATOR, '!irl say left');
  await app.postMessage(MODERATOR, '!irl say right');
  expect(app.system.vibrate).toHaveBeenCalledTimes(2);
});

test('say stays until it is dismissed', async () => {
  const { postMessage, runtime, listNoticeTexts } = await launchCommandApp();
  await postMessage(MODERATOR, '!irl say house number');
  await vi.advanceTimersByTimeAsync(10 * REPORT_DURATION_MS);
  const [notice] = runtime.notices.getState();
  expect(notice.text).toBe('Mod says: house number');
  runtime.notices.runAction(notice.id);
  expect(listNoticeTexts()).not.toContain(notice.text);
});

test('say stays off the overlay when other commands are shown', async () => {
  const app = await launchCommandApp();
  await app.chat.settings.update({ hidesCommands: false });
  await app.postMessage(MODERATOR, '!irl say house number');
  await app.postMessage(MODERATOR, '!uptime');
  expect(await app.waitForTexts()).toEqual(['!uptime']);
});
