import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  DEFAULT_FILTER_RULES,
  filterRulesSchema,
  MAX_TERM_COUNT,
  parseUserList,
  parseWordList,
} from './filter-rules';
import { createPostFilter } from './post-filter';

function isHidden(rules, fields) {
  const message = { type: 'message', author: 'Ada', login: 'ada', text: 'hello', ...fields };
  return createPostFilter({ ...DEFAULT_FILTER_RULES, ...rules })(message);
}

test.each([
  ['!uptime', true],
  ['!время', true],
  ['@Bo !8ball rain?', true],
  ['!!! look out', false],
  ['nice view !', false],
])('by default "%s" is hidden: %s', (text, expected) => {
  expect(isHidden({}, { text })).toBe(expected);
});

test('commands show when their rule is off', () => {
  expect(isHidden({ hidesCommands: false }, { text: '!uptime' })).toBe(false);
});

test.each([
  ['NIGHTBOT', { author: 'Nightbot' }, true],
  ['cake', { author: 'ケーキ', login: 'cake' }, true],
  ['spam-bot', { author: 'Spam_Bot' }, true],
  ['night', { author: 'Nightbot' }, false],
])('the user "%s" hides %j: %s', (name, fields, expected) => {
  expect(isHidden({ hiddenUsers: [name] }, fields)).toBe(expected);
});

test.each([
  ['hotel', 'which HOTEL?', true],
  ['hotel', 'ｈｏｔｅｌ', true],
  ['hotel', 'ho\u200btel', true],
  ['ass', 'first class', false],
  ['кот', 'который', false],
  ['main street', 'on Main   Street now', true],
  ['bit.ly', 'https://bit.ly/x', true],
  ['bit.ly', 'bitaly', false],
  ['o’hare', "at O'Hare", true],
  ['ホテル', 'どのホテルですか', true],
  ['🍆', 'look🍆🍆', true],
  ['spoil*', 'spoilers ahead', true],
  ['spoil*', 'unspoiled', false],
  ['*spoil*', 'unspoiled', true],
  ['*', 'hello', false],
])('the word "%s" hides "%s": %s', (word, text, expected) => {
  expect(isHidden({ hiddenWords: [word] }, { text })).toBe(expected);
});

test('a hidden word in the author’s name hides a notice', () => {
  expect(isHidden({ hiddenWords: ['hotel'] }, { type: 'notice', kind: 'sub', author: 'Grand_Hotel' })).toBe(
    true,
  );
});

test('a pasted user list may hold mentions, links and repeats', () => {
  expect(parseUserList(' @Nightbot BotRix,\nhttps://www.twitch.tv/moobot?x=1; BotRix,')).toEqual([
    'Nightbot',
    'BotRix',
    'moobot',
  ]);
});

test('a pasted word list keeps its phrases', () => {
  expect(parseWordList('hotel, “main street”\r\n\r\nspoil*,')).toEqual(['hotel', 'main street', 'spoil*']);
});

test('a list over the limit is refused with the limit', () => {
  const rules = { ...DEFAULT_FILTER_RULES, hiddenWords: range(MAX_TERM_COUNT + 1).map(String) };
  expect(() => filterRulesSchema.parse(rules)).toThrow('up to 1000 entries');
});
