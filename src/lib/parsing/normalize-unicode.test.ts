import { expect, onTestFinished, test, vi } from 'vitest';
import { convertListenerToCaller } from '../../features/destinations/address/corrections';
import { parseAddress } from '../../features/destinations/address/parse-address';
import { normalizeName } from '../../features/destinations/destinations';
import { parsePin } from '../../features/remote/pin';
import { parseNumber } from './parse-number';

/** Marks of two combining classes, which normalization reorders in quadratic time. */
const COMBINING_MARKS = '\u0301\u0316'.repeat(5000);

test.each([
  ['a host', (text) => parseAddress(`srt://${text}`)],
  ['a latency option', (text) => parseAddress(`srt://relay.example.com:4000?latency=${text}`)],
  ['a listener’s host', (text) => convertListenerToCaller('srt://:4000', text)],
  ['a destination name', normalizeName],
  ['a number', parseNumber],
  ['a PIN', parsePin],
])('a long run of combining marks in %s is never normalized', (_field, parseText) => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());

  parseText(COMBINING_MARKS);

  expect(normalize.mock.contexts.filter((text) => text.includes(COMBINING_MARKS)).length).toBe(0);
});
