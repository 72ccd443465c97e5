import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { MAX_DESTINATION_COUNT, MAX_TEXT_LENGTH } from './limits';
import { parseAddress } from './parse-address';

/** Model-labelled, with made-up hosts and keys. */
const CASES = JSON.parse(readFileSync('test/cases/addresses.json', 'utf8'));
const BASE_URL = 'srt://relay.example.com:4000';
const FULL_URL = `${BASE_URL}?passphrase=madeUpPass12&streamid=live/walk`;
const FULL_ADDRESS = {
  protocol: 'srt',
  host: 'relay.example.com',
  port: 4000,
  passphrase: 'madeUpPass12',
  streamId: 'live/walk',
  otherAddresses: [],
  skippedEntries: [],
};

function createMoblinLink(streams: object[]) {
  return `moblin://?${encodeURIComponent(JSON.stringify({ streams }))}`;
}

describe('stored cases', () => {
  test.each(CASES)('$note', ({ input, expect: expected, error }) => {
    if (error) expect(parseAddress(input)).toEqual({ error });
    else expect(parseAddress(input)).toMatchObject(expected);
  });
});

describe('a paste gives the same result as the clean address', () => {
  test.each([
    ['typographic quotes', `“${FULL_URL}”`],
    ['a code block', `\`\`\`\n${FULL_URL}\n\`\`\``],
    ['inline code', `\`${FULL_URL}\``],
    ['a spoiler', `||${FULL_URL}||`],
    ['a Markdown link', `[${FULL_URL}](${FULL_URL})`],
    ['only the closing quote', `${FULL_URL}"`],
    ['only the opening quote', `"${FULL_URL}`],
    ['direction marks', `\u202a${FULL_URL}\u202c`],
    ['a label', `SRT URL: ${FULL_URL}`],
    ['a sentence', `Send it to ${FULL_URL}, then call me.`],
    ['parentheses in a sentence', `Use the relay (${FULL_URL}).`],
    ['a remark', `${FULL_URL} (keep this secret)`],
    ['a signature', `${FULL_URL}\r\n\r\nSent from my phone`],
    ['a web link beside it', `See https://example.com/help and use ${FULL_URL}`],
    ['an ffmpeg command', `ffmpeg -re -i walk.mp4 -c copy -f mpegts '${FULL_URL}'`],
    ['shell escapes', FULL_URL.replace(/[?&=]/g, '\\$&')],
    ['HTML escapes', FULL_URL.replace('&', '&amp;')],
    ['JSON escapes', `{"url":"${FULL_URL.replaceAll('/', '\\/').replace('&', '\\u0026')}"}`],
    ['percent-encoding of the whole address', encodeURIComponent(FULL_URL)],
    ['line wraps at the delimiters', FULL_URL.replace('?', '?\n').replace('&', '\n  &')],
    ['a scheme typed before the paste', `srtla://${FULL_URL}`],
    ['& in place of ?', FULL_URL.replace('?', '&')],
    ['a slash before the query', FULL_URL.replace('?', '/?')],
    ['a quoted value', FULL_URL.replace('live/walk', '"live/walk"')],
    ['a full-width port', FULL_URL.replace(':4000', '：４０００')],
    ['keys on their own lines', `URL: ${BASE_URL}\nStream ID: live/walk\nPassphrase: madeUpPass12`],
    ['those lines joined by a text field', `${BASE_URL} Stream key: live/walk SRT passphrase: madeUpPass12`],
    ['keys under their labels', `URL:\n${BASE_URL}\nStream ID:\nlive/walk\nPassphrase:\nmadeUpPass12`],
    ['keys as JSON fields', `{"url":"${BASE_URL}","streamId":"live/walk","passphrase":"madeUpPass12"}`],
  ])('with %s', (_kind, text) => {
    expect(parseAddress(text)).toMatchObject(FULL_ADDRESS);
  });
});

describe('options', () => {
  test.each([
    ['pbkeylen=32', { keyLengthBytes: 32 }],
    ['pbkeylen=192', { keyLengthBytes: 24 }],
    ['pbkeylen=0', { keyLengthBytes: null }],
    ['latency=2000ms', { latencyMs: 2000 }],
    ['latency=1000&peerlatency=3000', { latencyMs: 3000 }],
    ['streamid=a&srt_streamid=a', { streamId: 'a' }],
    ['streamid=srt://relay.example.com:4000/app/walk', { streamId: 'srt://relay.example.com:4000/app/walk' }],
    ['streamid=%23%E9', { streamId: '#%E9' }],
    ['passphrase=three plain words&latency=2000', { passphrase: 'three plain words' }],
    ['passphrase=madeUpPass12.', { passphrase: 'madeUpPass12.' }],
    ['passphrase=madeUp\\!Pass12', { passphrase: 'madeUp\\!Pass12' }],
  ])('%s gives %o', (query, expected) => {
    expect(parseAddress(`${BASE_URL}?${query}`)).toMatchObject(expected);
  });
});

describe('errors', () => {
  test.each([
    [`${BASE_URL}?streamid=my walk`, 'contains-space'],
    [`${BASE_URL}?streamid=wrapped\nkey`, 'contains-space'],
    ['srt://relay. example.com:4000', 'contains-space'],
    ['srt://relay.example.com:40 00', 'contains-space'],
    [`${BASE_URL}/live/madeUpKey`, 'unexpected-path'],
    [`${BASE_URL}?pbkeylen=20`, 'bad-key-length'],
    ['srt://anna:madeUpPass@relay.example.com:4000', 'login-unsupported'],
    ['srt://:4000', 'listener-address'],
    ['srt://[::]:4000', 'listener-address'],
    ['srt://[2001:db8::g]:4000', 'bad-host'],
    ['srt://192.168.1:4000', 'bad-host'],
    ['srt://relay..example.com:4000', 'bad-host'],
    ['srt://', 'bad-host'],
    ['srt://relay.example.com:65536', 'bad-port'],
    ['srt://relay.example.com:4e3', 'bad-port'],
    ['rist://relay.example.com:4000', 'unsupported-scheme'],
    ['larix://set/v1?conn[][name]=Walk', 'link-malformed'],
    ['moblin://?{"streams":"none"}', 'link-malformed'],
    [createMoblinLink([{ url: BASE_URL, srt: { latency: 30_000 } }]), 'latency-out-of-range'],
  ])('%j gives %s', (text, error) => {
    expect(parseAddress(text)).toEqual({ error });
  });
});

describe('warnings', () => {
  test.each([
    [`${BASE_URL}?streamid=play/stream/feed`, ['playback-stream-id']],
    [`${BASE_URL}?streamid=read:walk`, ['playback-stream-id']],
    [`${BASE_URL}?streamid=#!::r=walk,m=request`, ['playback-stream-id']],
    [`${BASE_URL}?streamid=publish/stream/<feed-id>`, ['placeholder-stream-id']],
    [`${BASE_URL}?streamid=walk.`, ['stray-text-in-stream-id']],
    [`${BASE_URL}?latency=5001`, ['high-latency']],
    [`${BASE_URL}?latency=2000000`, ['latency-converted']],
    [`${BASE_URL}?passphrase=madeUpPass12&rest`, ['unknown-parameter']],
    [`Use ${BASE_URL} today`, ['text-ignored']],
    ['srt://localhost:4000', ['loopback-host']],
    [`"${BASE_URL}?latency=5000&streamid=#!:{u=anna,m=publish}&pkt_size=1316"`, []],
  ])('%s gives %j', (text, warnings) => {
    expect(parseAddress(text)).toMatchObject({ warnings });
  });
});

describe('several destinations', () => {
  test('the last selected stream of a Moblin link is the result, and the others follow in order', () => {
    const link = createMoblinLink(
      ['A', 'B', 'C'].map((name) => ({ name, url: BASE_URL, selected: name !== 'C' })),
    );
    expect(parseAddress(link)).toMatchObject({ name: 'B', otherAddresses: [{ name: 'A' }, { name: 'C' }] });
  });

  test('an unusable connection is reported by name', () => {
    const link = `larix://set/v1?conn[][url]=rist://a.example.com:1&conn[][name]=A&conn[][url]=${BASE_URL}`;
    expect(parseAddress(link)).toMatchObject({
      skippedEntries: [{ name: 'A', error: 'unsupported-scheme' }],
    });
  });

  test('Larix fields with escaped, numbered brackets are grouped by number', () => {
    const query = new URLSearchParams({
      'conn[0][url]': 'srt://a.example.com:4000',
      'conn[1][url]': 'srt://b.example.com:4000',
      'conn[0][srtstreamid]': 'first',
      'conn[1][srtpbkl]': '32',
    });
    expect(parseAddress(`larix://set/v1?${query}`)).toMatchObject({
      streamId: 'first',
      otherAddresses: [{ host: 'b.example.com', streamId: null, keyLengthBytes: 32 }],
    });
  });

  test('each address in a message is a destination', () => {
    const text = `Bonded: srtla://relay.example.com:5000?streamid=a\nPlain: ${BASE_URL}?streamid=b`;
    expect(parseAddress(text)).toMatchObject({ streamId: 'a', otherAddresses: [{ streamId: 'b' }] });
  });
});

describe('limits', () => {
  const createStreams = (count: number) =>
    Array.from({ length: count }, (_, index) => ({ name: `Relay ${index}`, url: FULL_URL }));

  test('text over the length limit is refused', () => {
    expect(parseAddress(BASE_URL.padEnd(MAX_TEXT_LENGTH + 1))).toEqual({ error: 'too-long' });
  });

  test('a link at the destination limit is read', () => {
    const result = parseAddress(createMoblinLink(createStreams(MAX_DESTINATION_COUNT)));
    expect(result).toHaveProperty('otherAddresses.length', MAX_DESTINATION_COUNT - 1);
  });

  test('a link over the destination limit is refused', () => {
    const result = parseAddress(createMoblinLink(createStreams(MAX_DESTINATION_COUNT + 1)));
    expect(result).toEqual({ error: 'too-many-destinations' });
  });

  test('deeply nested JSON is refused', () => {
    const link = `moblin://?{"streams":${'['.repeat(40_000)}${']'.repeat(40_000)}}`;
    expect(parseAddress(link)).toEqual({ error: 'link-malformed' });
  });
});
