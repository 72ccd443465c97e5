import { expect, test } from 'vitest';
import { generatePin, parsePin } from './pin';

test.each(['012345', ' 012 345\n', '012-345', '０１２３４５', '٠١٢٣٤٥', '\u200b012345'])(
  'parsePin reads %j',
  (text) => {
    expect(parsePin(text)).toBe('012345');
  },
);

test.each(['', '123', '123456789', '12a4', '12.34'])('parsePin rejects %j', (text) => {
  expect(parsePin(text)).toBeUndefined();
});

test('generatePin keeps leading zeros', () => {
  expect(generatePin(() => Uint8Array.of(0, 0, 0, 0, 1, 2))).toBe('000258');
});
