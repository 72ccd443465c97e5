import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import kickCases from '../../../test/cases/kick.json';
import twitchCases from '../../../test/cases/twitch.json';
import { getRunOptions } from '../../../test/properties/run-options';
import { EMOTE_URL_PREFIXES } from './emotes/emote';
import { decodeKickFrame } from './kick/decode-kick-frame';
import { splitIntoParts } from './overlay/line-parts';
import { decodeTwitchFrame } from './twitch/decode-twitch-frame';

const PARAMETERS = getRunOptions(2000);
/** A property that checks fewer values fails, so a decoder cannot pass by returning nothing. */
const MIN_CHECKED_VALUE_COUNT = 50;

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
  ['kick', kickCases, (frame) => decodeKickFrame(frame, { chatroomId: '5550123' })],
])('%s', (platform, cases, decodeFrame) => {
  const postsArbitrary = createMutatedFrameArbitrary(cases).map((frame) =>
    decodeFrame(frame).filter((event) => 'text' in event),
  );

  function assertEveryValue(listValues, checkValue) {
    let checkedValueCount = 0;
    fc.assert(
      fc.property(postsArbitrary, (posts) => {
        const values = posts.flatMap(listValues);
        values.forEach(checkValue);
        checkedValueCount += values.length;
      }),
      PARAMETERS,
    );
    expect(checkedValueCount).toBeGreaterThanOrEqual(MIN_CHECKED_VALUE_COUNT);
  }

  test('arbitrary text or JSON gives no event, unlike a valid frame after it', () => {
    const messageCase = cases.find((testCase) => testCase.expect[0]?.type === 'message');
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (frame) => {
        expect(decodeFrame(frame)).toEqual([]);
        expect(decodeFrame(messageCase.frame)).toMatchObject(messageCase.expect);
      }),
      PARAMETERS,
    );
  });

  test('a mutated frame gives at most 500 code points of text', () => {
    assertEveryValue(
      ({ text }) => [text],
      (text) => expect([...text].length).toBeLessThanOrEqual(500),
    );
  });

  test('a mutated frame gives a hex color or none', () => {
    assertEveryValue(
      ({ color }) => color ?? [],
      (color) => expect(color).toMatch(/^#[0-9a-f]{6}$/i),
    );
  });

  test('the parts of a mutated frame’s message add up to its text', () => {
    assertEveryValue(
      (post) => [post],
      (post) => {
        const parts = splitIntoParts(post, platform).flat();
        expect(parts.map((part) => part.name ?? part).join('')).toBe(post.text);
      },
    );
  });

  test('a mutated frame’s images stay under the platform’s emote path', () => {
    assertEveryValue(
      (post) =>
        splitIntoParts(post, platform)
          .flat()
          .flatMap((part) => part.url ?? []),
      (url) => expect(new URL(url).href.startsWith(EMOTE_URL_PREFIXES[platform]), url).toBe(true),
    );
  });
});
