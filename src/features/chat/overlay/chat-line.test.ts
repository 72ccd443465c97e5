import { expect, test } from 'vitest';
import { createChatLine } from './chat-line';

function createLine(fields, platform = 'twitch') {
  const message = { type: 'message', author: 'Ada', color: null, text: 'hi', emotes: [], badges: [] };
  return createChatLine(0, { ...message, ...fields }, { platform });
}

test('the highest badge gives the role', () => {
  expect(createLine({ badges: ['premium', 'subscriber', 'moderator'] }).role).toBe('moderator');
});

test('a cheer has a headline', () => {
  expect(createLine({ bits: 250 }).headline).toBe('Cheered 250 bits');
});

test('a batch of gifts names its count', () => {
  expect(createLine({ type: 'notice', kind: 'gift', count: 5 }).headline).toBe('Ada gifted 5 subs');
});

test('a Kick reply names the parent’s author and not its text', () => {
  const replyTo = { id: 'parent', author: 'Bo', text: 'deleted since' };
  expect(createLine({ replyTo }, 'kick').parts).toEqual(['@Bo ', 'hi']);
});
