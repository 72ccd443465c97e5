import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { launchChatApp } from '../../../../test/stand-ins/chat-app';
import { FADE_DURATION_MS } from './overlay-lines';

async function launchWithMessage(settings = {}) {
  const app = await launchChatApp();
  await app.addChannel('twitch');
  await app.chat.settings.update(settings);
  const postText = (text) => app.network.twitch.postMessage({ author: 'Ada', text });
  postText('hello');
  await vi.advanceTimersByTimeAsync(0);
  const listHistoryTexts = () => app.chat.history.getState().map(({ post }) => post.text);
  return { ...app, postText, listHistoryTexts };
}

test('a command is in the history and not on the overlay', async () => {
  const { postText, waitForTexts, listHistoryTexts } = await launchWithMessage();
  postText('!uptime');
  expect(await waitForTexts()).toEqual(['hello']);
  expect(listHistoryTexts()).toEqual(['hello', '!uptime']);
});

test('hidden posts do not count towards maxLines', async () => {
  const { postText, waitForTexts } = await launchWithMessage({ maxLines: 3 });
  for (const _ of range(20)) postText('!join');
  expect(await waitForTexts()).toEqual(['hello']);
});

test('a new rule removes a line that is on the overlay at once', async () => {
  const { chat } = await launchWithMessage();
  void chat.settings.update({ hiddenUsers: ['ada'] });
  expect(chat.lines.getState()).toEqual([]);
});

test('a line starts to fade after the chosen time', async () => {
  const { chat } = await launchWithMessage({ fadeAfterSeconds: 10 });
  await vi.advanceTimersByTimeAsync(9999);
  expect(chat.lines.getState()).toMatchObject([{ isFading: false }]);
  await vi.advanceTimersByTimeAsync(1);
  expect(chat.lines.getState()).toMatchObject([{ isFading: true }]);
});

test('a faded line leaves the overlay and stays in the history', async () => {
  const { chat, listHistoryTexts } = await launchWithMessage({ fadeAfterSeconds: 10 });
  await vi.advanceTimersByTimeAsync(10_000 + FADE_DURATION_MS);
  expect(chat.lines.getState()).toEqual([]);
  expect(listHistoryTexts()).toEqual(['hello']);
});

test('by default a line does not fade', async () => {
  const { chat } = await launchWithMessage();
  await vi.advanceTimersByTimeAsync(150_000);
  expect(chat.lines.getState()).toMatchObject([{ isFading: false }]);
});
