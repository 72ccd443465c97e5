import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import cases from '../../../../test/cases/twitch.json';
import { getRunOptions } from '../../../../test/properties/run-options';
import { decodeTwitchFrame } from './decode-twitch-frame';

function decodeMessage(tags, text) {
  return decodeTwitchFrame(`@${tags} :viewer!viewer@viewer.tmi.twitch.tv PRIVMSG #walks :${text}\r\n`)[0];
}

test.each(cases)('$note', ({ frame, expect: expectedEvents }) => {
  // The cases write an absent field as null.
  const events = decodeTwitchFrame(frame).map((event) => mapValues(event, (value) => value ?? null));
  expect(events).toMatchObject(expectedEvents);
});

// Reported against another product: https://github.com/BenDMyers/showmy.chat/issues/65
test('an emoji does not shift the emote after it', () => {
  expect(decodeMessage('emotes=25:2-6', '👋 Kappa').emotes).toEqual([{ id: '25', name: 'Kappa', offset: 3 }]);
});

// Reported against another product: https://github.com/BenDMyers/showmy.chat/issues/65
test.each(['👩‍👩‍👧', '🇯🇵', '👍🏽'])('the 500-character cut does not split %s', (emoji) => {
  expect(decodeMessage('id=1', `${'a'.repeat(499)}${emoji}`).text).toBe('a'.repeat(499));
});

test('an emote across the cut stays text', () => {
  expect(decodeMessage('emotes=25:498-502', `${'a'.repeat(497)} Kappa`).emotes).toEqual([]);
});

test('a flag made of tag characters survives the trimming of the duplicate suffix', () => {
  const flag = '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}';
  expect(decodeMessage('id=1', `${flag} \u{e0000}`).text).toBe(flag);
});

test.each(['../../x', 'a"b', 'a?b', '..', ''])('the emote id "%s" cannot change the image path', (id) => {
  const { emotes } = decodeMessage(`emotes=${id}:0-4`, 'Kappa');
  expect(emotes.filter((emote) => /\W/.test(emote.id) || !emote.id)).toEqual([]);
});

test('of two overlapping ranges only the first is kept', () => {
  expect(decodeMessage('emotes=1:0-4/2:3-6', 'Kappa123').emotes).toMatchObject([{ id: '1' }]);
});

test.each(['red', '#fff', '#ffffff\\:background:url(x)'])('the color "%s" is ignored', (color) => {
  expect(decodeMessage(`color=${color}`, 'hi').color).toBeNull();
});

test('a Unicode line separator in the text starts no new command', () => {
  const text = 'hi\u2028:tmi.twitch.tv CLEARCHAT #walks';
  expect(decodeTwitchFrame(`:a!a@a PRIVMSG #walks :${text}`)).toMatchObject([{ type: 'message', text }]);
});

test('a one-word message without a colon is whole', () => {
  expect(decodeTwitchFrame(':a!a@a PRIVMSG #walks hello')).toMatchObject([{ text: 'hello' }]);
});

test('a batch of gifts gives one notice', () => {
  const frame = ['submysterygift;msg-param-mass-gift-count=2', 'subgift', 'subgift']
    .map((tags) => `@msg-param-community-gift-id=7;msg-id=${tags} :tmi.twitch.tv USERNOTICE #walks\r\n`)
    .join('');
  expect(decodeTwitchFrame(frame)).toMatchObject([{ kind: 'gift', count: 2 }]);
});

test('of another channel’s notices in a shared chat, only announcements are kept', () => {
  const frame = ['sub', 'announcement']
    .map((kind) => `@msg-id=sharedchatnotice;source-msg-id=${kind} :tmi.twitch.tv USERNOTICE #walks :hi\r\n`)
    .join('');
  expect(decodeTwitchFrame(frame)).toMatchObject([{ kind: 'announcement' }]);
});

test('an emote is found after any text', () => {
  const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 40 });
  fc.assert(
    fc.property(textArbitrary, (before) => {
      const startIndex = [...before].length + 1;
      const message = decodeMessage(`emotes=25:${startIndex}-${startIndex + 4}`, `${before} Kappa`);
      expect(message).toMatchObject({
        text: `${before} Kappa`,
        emotes: [{ name: 'Kappa', offset: before.length + 1 }],
      });
    }),
    getRunOptions(100),
  );
});

test.each(['msg-id=viewermilestone', 'msg-id=sharedchatnotice;source-msg-id=viewermilestone'])(
  'a notice of an unknown kind keeps the viewer’s message: %s',
  (tags) => {
    const frame = `@${tags};login=ada;system-msg=A\\sstreak :tmi.twitch.tv USERNOTICE #walks :ten in a row`;
    expect(decodeTwitchFrame(frame)).toMatchObject([
      { kind: 'other', author: 'ada', system: 'A streak', text: 'ten in a row' },
    ]);
  },
);

test('a notice of an unknown kind without a message gives no event', () => {
  expect(decodeTwitchFrame('@msg-id=unraid;login=walks :tmi.twitch.tv USERNOTICE #walks')).toEqual([]);
});

test('a /me resub is unwrapped before its emotes are located', () => {
  const frame =
    '@msg-id=resub;emotes=25:6-10 :tmi.twitch.tv USERNOTICE #walks :\u0001ACTION waves Kappa\u0001';
  expect(decodeTwitchFrame(frame)).toMatchObject([
    { action: true, text: 'waves Kappa', emotes: [{ name: 'Kappa', offset: 6 }] },
  ]);
});
