import { expect, test } from 'vitest';
import { getSpokenText } from './spoken-text';

const origin = { platform: 'twitch', findEmote: (name) => (name === 'KEKW' ? { name, url: '' } : undefined) };

function getText(fields) {
  return getSpokenText({
    post: { type: 'message', author: 'Ann', color: null, badges: [], emotes: [], ...fields },
    origin,
  });
}

test.each([
  ['Where are you going?', 'Ann: Where are you going?'],
  ['look https://example.com/a?b=c now', 'Ann: look now'],
  ['buy at cheap-viewers.shop/x', 'Ann: buy at'],
  ['It costs $3.50 for 10000', 'Ann: It costs $3.50 for 10000'],
  ['nice KEKW 😀', 'Ann: nice'],
  ['go go GO go', 'Ann: go'],
  ['nooooooo!!!!!!', 'Ann: noo!!'],
  ['@harbour_walks hi', 'Ann: harbour walks hi'],
  ['<speak>[[volm 9]]', 'Ann: speak volm 9'],
  ['こんにちは。', 'Ann: こんにちは。'],
])('"%s" is spoken as "%s"', (text, expected) => {
  expect(getText({ text })).toBe(expected);
});

test.each(['www.example.com', 'KEKW', '❤️', '???', 'lol KEKW KEKW KEKW KEKW', 'W 🔥🔥🔥🔥', '⣿⣿⣿⡟⠛'])(
  '"%s" is skipped',
  (text) => {
    expect(getText({ text })).toBeUndefined();
  },
);

test('a long message is cut', () => {
  expect(getText({ text: 'one two '.repeat(60) })).toHaveLength('Ann: '.length + 100);
});

test('a cheer is spoken without its cheermotes', () => {
  expect(getText({ text: 'Cheer100 for coffee', bits: 100, isPaid: true })).toBe(
    'Ann: Cheered 100 bits. for coffee',
  );
});

test('a resub is spoken even if its message is spam', () => {
  expect(getText({ type: 'notice', kind: 'resub', months: 3, text: 'KEKW' })).toBe(
    'Ann subscribed for 3 months',
  );
});
