import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTextArbitrary } from '../../../test/properties/arbitraries';
import { getRunOptions } from '../../../test/properties/run-options';
import { getSpokenText } from './spoken-text';

const spokenTextArbitrary = createTextArbitrary([
  ...['https://', 'example.com', '<speak>', '[[rate 1]]', 'hello there '.repeat(5), 'aaa', ...' \n😀語'],
]).map((text) => {
  const post = { type: 'message', author: 'Viewer', text, emotes: [], badges: [] };
  return getSpokenText({ post, origin: { platform: 'twitch' } }) ?? '';
});

test('no message makes speech read a link or markup', () => {
  const property = fc.property(spokenTextArbitrary, (text) => {
    expect(text).not.toMatch(/example\.com|[<>[\]/]/);
  });
  fc.assert(property, getRunOptions());
});

test('no message is spoken beyond 100 characters', () => {
  const property = fc.property(spokenTextArbitrary, (text) => {
    expect([...text.replace('Viewer: ', '')].length).toBeLessThanOrEqual(100);
  });
  fc.assert(property, getRunOptions());
});
