import { expect, test } from 'vitest';
import { parseNumber } from './parse-number';

test.each([
  ['42,5', 42.5],
  ['42.5', 42.5],
  [' 6 000 ', 6000],
  ['6\u202f000', 6000],
  ['6,000', 6000],
  ['12.000', 12_000],
  ['0,500', 0.5],
  ['６０００', 6000],
  ['٤٢٫٥', 42.5],
  ['۶۰۹۰', 6090],
  ['६०००', 6000],
  ['\u200e6000', 6000],
  ['6000 KBPS', 6000],
  ['-5', -5],
])('%j is %d', (text, expected) => {
  expect(parseNumber(text, 'kbps')).toBe(expected);
});

test.each(['', 'fast', '1e3', '0x10', '1,2,3', '6 Mbps', 'Infinity'])('%j is not a number', (text) => {
  expect(parseNumber(text, 'kbps')).toBeNaN();
});
