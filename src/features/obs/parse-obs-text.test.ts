import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRunOptions } from '../../../test/properties/run-options';
import { parseObsText } from './parse-obs-text';

const MOBLIN_STREAM = {
  url: 'srt://relay.example.com:4000',
  obs: { webSocketUrl: 'ws://home.example.com:4456', webSocketPassword: 'pw' },
};

test.each([
  [' 100.64.0.2 ', { url: 'ws://100.64.0.2:4455', password: '' }],
  ['[fd7a::2]:4456', { url: 'ws://[fd7a::2]:4456', password: '' }],
  ['https://OBS.example.com/a/b', { url: 'wss://obs.example.com:443/a/b', password: '' }],
  ['obsws://192.168.1.5:4455', { url: 'ws://192.168.1.5:4455', password: '' }],
  [
    `moblin://?${encodeURIComponent(JSON.stringify({ streams: [MOBLIN_STREAM] }))}`,
    { url: 'ws://home.example.com:4456', password: 'pw' },
  ],
  ['host:99999', undefined],
  ['srt://relay.example.com:4000', undefined],
])('parses "%s"', (text, expected) => {
  expect(parseObsText(text)).toEqual(expected);
});

test('the password of a QR code is taken as written', () => {
  const property = fc.property(
    fc.string().map((text) => text.trim()),
    (password) => {
      expect(parseObsText(`obsws://192.168.1.5:4455/${password}`).password).toBe(password);
    },
  );
  fc.assert(property, getRunOptions(500));
});
