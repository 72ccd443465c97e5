import { describe, expect, test } from 'vitest';
import { formatUrl } from './address';
import { detectKind } from './destination-kind';
import { parseAddress } from './parse-address';

const KICK_ORIGIN = 'rtmps://fa723fc1b171.global-contribute.live-video.net';

describe.each([
  ['rtmp://a.example.com/live', 'rtmp://a.example.com/live', null],
  ['RTMP://A.example.com:1935/live/Key', 'rtmp://a.example.com/live', 'Key'],
  ['rtmps://[2001:db8::7]:1936/live/key', 'rtmps://[2001:db8::7]:1936/live', 'key'],
  ['rtmp://[2001:db8::7]/live/key', 'rtmp://[2001:db8::7]/live', 'key'],
  ['rtmp://a.example.com/live/key?sign=a/b%2F', 'rtmp://a.example.com/live', 'key?sign=a/b%2F'],
  ['rtmp://a.example.com/walk?user=a&pass=b', 'rtmp://a.example.com/', 'walk?user=a&pass=b'],
  ['rtmp://a.example.com/live/eu/key', 'rtmp://a.example.com/live/eu/', 'key'],
  ['Server: rtmp://a.example.com/live/eu\nStream key: key', 'rtmp://a.example.com/live/eu/', 'key'],
  ['URL: rtmp://a.example.com/live/key\nStream key: key', 'rtmp://a.example.com/live', 'key'],
  ['rtmp://a.example.com/app/{stream_key}', 'rtmp://a.example.com/app', null],
  [`${KICK_ORIGIN}:443/`, `${KICK_ORIGIN}/app`, null],
  [`${KICK_ORIGIN}/sk_us-west-2_madeUp`, `${KICK_ORIGIN}/app`, 'sk_us-west-2_madeUp'],
])('%j', (text, url, streamKey) => {
  test('is split into its address and key', () => {
    const address = parseAddress(text);
    expect([formatUrl(address), address.streamId]).toEqual([url, streamKey]);
  });

  test('gives an address that is read back unchanged', () => {
    const address = parseAddress(url);
    expect([formatUrl(address), address.streamId]).toEqual([url, null]);
  });
});

test.each([
  ['live_123456_madeUpKey', 'twitch'],
  ['Primary Stream key\n"live_123456_madeUpKey"\nCopy\nReset', 'twitch'],
  ['rtmp://fra05.contribute.live-video.net/app/key', 'twitch'],
  ['ab12-cd34-ef56-gh78-ij90', 'youtube'],
  ['rtmp://a.rtmp.youtube.com/live2', 'youtube'],
  [KICK_ORIGIN, 'kick'],
  ['srt://fa723fc1b171.srt.live-video.net:9000', 'kick'],
  ['rtmp://a.rtmp.youtube.com.example.com/live2', 'rtmp'],
  ['rtmp://a.example.com/app/live_123456_madeUpKey', 'rtmp'],
])('%j is of the kind %s', (text, kind) => {
  expect(detectKind(parseAddress(text))).toBe(kind);
});

test('a key beside a host with no scheme is not taken for a platform’s', () => {
  const text = 'Server: relay.example.com:5000\nStream ID: live_123456_madeUpKey';
  expect(parseAddress(text)).toEqual({ error: 'missing-scheme' });
});
