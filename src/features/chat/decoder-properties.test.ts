import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import kickCases from '../../../test/cases/kick.json';
import twitchCases from '../../../test/cases/twitch.json';
import { EMOTE_URL_PREFIXES } from './emotes/emote';
import { decodeKickFrame } from './kick/decode-kick-frame';
import { splitIntoParts } from './overlay/line-parts';
import { decodeTwitchFrame } from './twitch/decode-twitch-frame';

const PARAMETERS = { seed: 5, numRuns: 2000 };

/** A known frame with up to three spans replaced by protocol punctuation or arbitrary text. */
function createMutatedFrameArbitrary(cases) {
  const insertionArbitrary = fc.oneof(
    fc.constantFrom(
      '',
      ' ',
      ':',
      ';',
      '=',
      '\\',
      '/',
      ',',
      '-',
      '9',
      '"',
      '\r\n',
      '\u0001',
      '\ud83d',
      'null',
    ),
    fc.string({ unit: 'binary' }),
    fc.constant('x'.repeat(600)),
  );
  const editArbitrary = fc.tuple(fc.nat(), fc.nat(8), insertionArbitrary);
  return fc
    .tuple(fc.constantFrom(...cases), fc.array(editArbitrary, { minLength: 1, maxLength: 3 }))
    .map(([{ frame }, edits]) =>
      edits.reduce((text, [position, removedLength, insertion]) => {
        const offset = position % (text.length + 1);
        return text.slice(0, offset) + insertion + text.slice(offset + removedLength);
      }, frame),
    );
}

describe.each([
  ['twitch', twitchCases, decodeTwitchFrame],
  ['kick', kickCases, (frame) => decodeKickFrame(frame, 5550123)],
])('%s', (platform, cases, decodeFrame) => {
  const postsArbitrary = createMutatedFrameArbitrary(cases).map((frame) =>
    decodeFrame(frame).filter((event) => 'text' in event),
  );
  const assertEveryPost = (checkPost) =>
    fc.assert(
      fc.property(postsArbitrary, (posts) => posts.forEach(checkPost)),
      PARAMETERS,
    );

  test('arbitrary text or JSON gives no event', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (frame) => {
        expect(decodeFrame(frame)).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  test('a mutated frame gives at most 500 code points of text', () => {
    assertEveryPost(({ text }) => expect([...text].length).toBeLessThanOrEqual(500));
  });

  test('a mutated frame gives a hex color or none', () => {
    assertEveryPost(({ color }) => expect(color ?? '#000000').toMatch(/^#[0-9a-f]{6}$/i));
  });

  test('the parts of a mutated frame’s message add up to its text', () => {
    assertEveryPost((post) => {
      const parts = splitIntoParts(post, platform).flat();
      expect(parts.map((part) => part.name ?? part).join('')).toBe(post.text);
    });
  });

  test('a mutated frame’s images stay under the platform’s emote path', () => {
    assertEveryPost((post) => {
      const urls = splitIntoParts(post, platform)
        .flat()
        .flatMap((part) => part.url ?? []);
      expect(urls.filter((url) => !new URL(url).href.startsWith(EMOTE_URL_PREFIXES[platform]))).toEqual([]);
    });
  });
});
