import fc from 'fast-check';
import { expect, test } from 'vitest';
import cases from '../../../../test/cases/kick.json';
import { getRunOptions } from '../../../../test/properties/run-options';
import { decodeKickFrame } from './decode-kick-frame';

const CHATROOM_ID = '5550123';
const IDS = { chatroomId: CHATROOM_ID, channelId: '77' };

function decodeEvent(event, data, channel = `chatrooms.${CHATROOM_ID}.v2`) {
  return decodeKickFrame(JSON.stringify({ event, channel, data: JSON.stringify(data) }), IDS);
}

function decodeMessage(fields) {
  const sender = { id: 1, username: 'viewer' };
  return decodeEvent('App\\Events\\ChatMessageEvent', { id: 'a', content: 'hi', sender, ...fields })[0];
}

test.each(cases)('$note', ({ frame, expect: expectedEvents }) => {
  const events = decodeKickFrame(frame, { chatroomId: CHATROOM_ID }).filter(
    ({ data }) => !data?.includes('"chatroom_'),
  );
  expect(events).toMatchObject(expectedEvents);
});

test('the handshake also subscribes to the feeds of gifted subs and Kicks', () => {
  const feeds = decodeEvent('pusher:connection_established', {}).map(
    ({ data }) => JSON.parse(data).data.channel,
  );
  expect(feeds).toEqual(['chatrooms.5550123.v2', 'chatroom_5550123', 'channel_77']);
});

test('another chatroom’s event is ignored', () => {
  expect(decodeEvent('App\\Events\\ChatroomClearEvent', {}, 'chatrooms.1.v2')).toEqual([]);
});

test('unpinning a message does not delete it', () => {
  expect(decodeEvent('App\\Events\\PinnedMessageDeletedEvent', { message: { id: 'a' } })).toEqual([]);
});

test('a message with an unknown identity and metadata still shows', () => {
  const message = decodeMessage({ sender: { id: 1, username: 'viewer', identity: null }, metadata: [] });
  expect(message).toMatchObject({ text: 'hi', color: null, badges: [] });
});

test('the 500-character cut counts emote names, not their tokens', () => {
  expect(decodeMessage({ content: '[emote:4400101:ding]'.repeat(130) }).emotes).toHaveLength(125);
});

test('a host is a raid', () => {
  const events = decodeEvent('App\\Events\\StreamHostEvent', { host_username: 'Luna', number_viewers: 12 });
  expect(events).toMatchObject([{ kind: 'raid', author: 'Luna', viewers: 12 }]);
});

test.each([
  [4100, [{ type: 'reconnect', when: 'renegotiate', code: 4100 }]],
  [4200, [{ type: 'reconnect', when: 'now', code: 4200 }]],
  [4301, []],
  [null, []],
])('Pusher error %s gives %j', (code, expectedEvents) => {
  expect(decodeEvent('pusher:error', { code })).toEqual(expectedEvents);
});

test('emotes are found between any texts', () => {
  const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 10 });
  fc.assert(
    fc.property(fc.array(textArbitrary, { maxLength: 8 }), (texts) => {
      const message = decodeMessage({ content: texts.map((text) => `${text}[emote:7:ding]`).join('') });
      expect(message.text).toBe(texts.map((text) => `${text}ding`).join(''));
      expect(message.emotes.map(({ offset }) => message.text.slice(offset, offset + 4))).toEqual(
        texts.map(() => 'ding'),
      );
    }),
    getRunOptions(100),
  );
});

test.each([
  ['for the ferry', 'for the ferry'],
  [null, ''],
])('Kicks with the message %j give a notice', (message, text) => {
  const data = { message, sender: { id: 9, username: 'Ada' }, gift: { name: 'Hype', amount: 100 } };
  expect(decodeEvent('KicksGifted', data, 'channel_77')).toMatchObject([
    { kind: 'kicks', userId: '9', author: 'Ada', count: 100, text },
  ]);
});
