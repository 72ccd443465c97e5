import { expect, test } from 'vitest';
import { isPaste } from './is-paste';

const BASE_URL = 'srt://relay.example.com:4000';

test.each([
  ['an address in an empty field', '', BASE_URL, true],
  ['the same address with a key', BASE_URL, `${BASE_URL}?streamid=walk`, true],
  ['a shorter address over a longer one', `${BASE_URL}?streamid=walk`, 'srt://a.test:1?latency=200', true],
  ['one typed delimiter', `${BASE_URL}?streamid`, `${BASE_URL}?streamid=`, false],
  ['a suggested word', `${BASE_URL}?`, `${BASE_URL}?streamid`, false],
  ['a character in the middle', `${BASE_URL}?streamid=walk`, `${BASE_URL}1?streamid=walk`, false],
  ['a deleted selection', `${BASE_URL}?streamid=walk`, BASE_URL, false],
])('%s', (_edit, previous, next, expected) => {
  expect(isPaste(previous, next)).toBe(expected);
});
