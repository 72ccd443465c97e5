import { describe, expect, test } from 'vitest';
import { TEST_DESTINATION } from '../../../../test/stand-ins/app';
import { parseAddress } from '../address/parse-address';
import { describePaste } from './describe-paste';
import { createFormSchema, createFormValues, EMPTY_FORM } from './destination-form';
import { applyAddress, applyPaste, changeKind, fillName, setKey } from './fill-form';

const TWITCH_KEY = 'live_123456_madeUpKey';
const KICK_KEY = 'sk_us-west-2_madeUpKey';
const KICK_URL = 'rtmps://fa723fc1b171.global-contribute.live-video.net/app';
const RELAY_URL =
  'srtla://a.example.com:5000?streamid=first&passphrase=madeUpPass12&pbkeylen=32&latency=3000';
const schema = createFormSchema([]);

function pasteTexts(texts, initialForm = EMPTY_FORM) {
  return texts.reduce((form, text) => fillName(applyPaste(form, text, 'form').form, []), initialForm);
}

describe('a pasted key', () => {
  test('is all that Twitch needs', () => {
    expect(schema.parse(pasteTexts([` ${TWITCH_KEY}\n`]))).toMatchObject({
      kind: 'twitch',
      name: 'Twitch',
      url: 'rtmps://ingest.global-contribute.live-video.net/app',
      streamId: TWITCH_KEY,
      bonding: false,
    });
  });

  test.each([
    [KICK_KEY, KICK_URL],
    [KICK_URL, KICK_KEY],
    [KICK_KEY, 'srt://0a0b0c.srt.live-video.net:9000'],
  ])('of Kick is joined with its address: %s, then %s', (...texts) => {
    expect(schema.parse(pasteTexts(texts))).toMatchObject({ kind: 'kick', name: 'Kick', streamId: KICK_KEY });
  });

  test('of no known shape belongs to the address before it', () => {
    const form = pasteTexts(['rtmp://a.example.com/live', 'walk']);
    expect(schema.parse(form)).toMatchObject({ kind: 'rtmp', name: 'a.example.com', streamId: 'walk' });
  });

  test('in the key field of the user’s own server leaves the server unchanged', () => {
    const { form } = applyPaste(createFormValues(TEST_DESTINATION), TWITCH_KEY, 'streamId');
    expect(schema.parse(form)).toEqual({ ...TEST_DESTINATION, streamId: TWITCH_KEY });
  });
});

describe('a new paste', () => {
  const nextUrl = 'srt://b.example.com:4000';

  test.each([
    RELAY_URL,
    `moblin://?${JSON.stringify({ streams: [{ name: 'Walk', url: RELAY_URL }] })}`,
    'URL: srt://a.example.com:4000\nStream ID: first\nStream ID: second',
    'rtmp://a.example.com/live/key',
    TWITCH_KEY,
  ])('leaves nothing of %j', (text) => {
    expect(schema.parse(pasteTexts([text, nextUrl]))).toEqual(schema.parse(pasteTexts([nextUrl])));
  });

  test('resets the bonding that was chosen for the last address', () => {
    const form = { ...pasteTexts([RELAY_URL]), bondingChoice: true };
    expect(schema.parse(pasteTexts([nextUrl], form)).bonding).toBe(false);
  });

  test('keeps a name that the user typed', () => {
    const form = { ...pasteTexts([RELAY_URL]), name: 'Walk' };
    expect(pasteTexts([TWITCH_KEY], form).name).toBe('Walk');
  });
});

describe('two readings of a key', () => {
  const form = pasteTexts(['URL: srt://a.example.com:4000\nStream ID: first\nStream ID: second']);

  test('block the save', () => {
    expect(schema.safeParse(form).error.issues).toMatchObject([{ path: ['streamId'] }]);
  });

  test('are settled by a choice', () => {
    expect(schema.parse(setKey(form, 'streamId', 'second')).streamId).toBe('second');
  });
});

test('a platform is not saved without a key', () => {
  const form = fillName(changeKind(EMPTY_FORM, 'youtube'), []);
  expect(schema.safeParse(form).error.issues).toMatchObject([{ path: ['streamId'] }]);
});

test('an RTMP server is not saved with neither a path nor a key', () => {
  expect(schema.safeParse(pasteTexts(['rtmp://a.example.com'])).error.issues).toMatchObject([
    { path: ['streamId'] },
  ]);
});

test('a change of kind takes no key along', () => {
  const form = changeKind(createFormValues(TEST_DESTINATION), 'twitch');
  expect(form).toMatchObject({ streamId: '', passphrase: '' });
});

test('a filled-in name that is taken gets a number', () => {
  expect(fillName(changeKind(EMPTY_FORM, 'twitch'), ['twitch', 'Twitch 2']).name).toBe('Twitch 3');
});

test('a saved SRT destination on a platform’s host is saved again unchanged', () => {
  const saved = { ...TEST_DESTINATION, url: 'srt://fa723fc1b171.srt.live-video.net:9000' };
  expect(schema.parse(applyAddress(createFormValues(saved), parseAddress(saved.url)))).toEqual(saved);
});

test('the description of a paste shows only the end and the length of a key', () => {
  expect(describePaste(parseAddress(`rtmp://a.example.com/live/${TWITCH_KEY}`))).toBe(
    'Taken from the text:\nrtmp://a.example.com/live\nStream key …pKey (21 characters)',
  );
});
