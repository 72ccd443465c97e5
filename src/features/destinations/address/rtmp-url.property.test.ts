import { pick } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTextArbitrary, pasteArbitrary } from '../../../../test/properties/arbitraries';
import { getRunOptions } from '../../../../test/properties/run-options';
import { createRtmpConfig } from '../rtmp-config';
import { formatUrl } from './address';
import { ERROR_MESSAGES } from './messages';
import { parseAddress } from './parse-address';
import { parsePlatformKey } from './platforms';

const serverArbitrary = fc.record({
  protocol: fc.constantFrom('rtmp', 'rtmps'),
  host: fc.oneof(fc.domain(), fc.ipV4(), fc.ipV6()).filter((host) => !/^[0.:]+$/.test(host)),
  port: fc.oneof(fc.constantFrom(443, 1935), fc.integer({ min: 1, max: 65_535 })),
  app: fc.stringMatching(/^\w{1,8}(\/\w{1,8})?$/),
  streamKey: fc.stringMatching(/^\w[\w%+=-]{0,30}(\?\w{1,5}=\w{1,9}(&\w{1,5}=\w{1,9})?)?$/),
});

const platformKeyArbitrary = fc.oneof(
  ...Object.entries({
    twitch: /^live_\d{5,10}_[A-Za-z\d]{30}$/,
    kick: /^sk_us-west-2_[A-Za-z\d]{12}_[A-Za-z\d]{30}$/,
    youtube: /^[a-z\d]{4}(-[a-z\d]{4}){4}$/,
  }).map(([kind, pattern]) => fc.stringMatching(pattern).map((streamKey) => ({ kind, streamKey }))),
);

test.each([
  ['a URL', (url, key) => `${url}/${key}`],
  ['a quoted argument', (url, key) => `ffmpeg -i walk.ts -f flv '${url}/${key}' -y`],
  ['a dashboard', (url, key) => `Server: ${url}\r\nStream Key: ${key}`],
  ['a template and its key', (url, key) => `URL\n${url}/{stream_key}\nStream key\n${key}`],
])('any RTMP server reaches the core unchanged from %s', (_kind, formatText) => {
  const property = fc.property(serverArbitrary, pasteArbitrary, (server, pasteText) => {
    // A URL that ends in the labelled key is read as holding it.
    fc.pre(server.app.split('/').at(-1) !== server.streamKey);
    const address = parseAddress(
      pasteText(formatText(formatUrl(server).replace(/\/$/, ''), server.streamKey)),
    );
    expect(createRtmpConfig(formatUrl(address), address.streamId)).toEqual(server);
  });
  fc.assert(property, getRunOptions(150));
});

test('any RTMP URL gives an error code alone, or an address that reaches the core as it was read', () => {
  const property = fc.property(
    fc.constantFrom('rtmp://', 'RTMPS://example.com', 'rtmp://live.twitch.tv/', 'rtmp://[::1]:1936/'),
    createTextArbitrary(['live', 'live_1_a', '{key}', ':1935', ...'//?&=#@.[] ']),
    (prefix, text) => {
      const result = parseAddress(`"${prefix}${text}"`);
      if ('error' in result) {
        expect(result).toEqual({ error: expect.toBeOneOf(Object.keys(ERROR_MESSAGES)) });
        return;
      }
      expect(createRtmpConfig(formatUrl(result), '')).toMatchObject(
        pick(result, ['protocol', 'host', 'port', 'app']),
      );
    },
  );
  fc.assert(property, getRunOptions(1000));
});

test('a platform’s key is recognized, however it is quoted, labelled and pasted', () => {
  const property = fc.property(
    platformKeyArbitrary,
    fc.constantFrom(
      '%s',
      '"%s"',
      '“%s”',
      '‘%s’',
      '`%s`',
      '||%s||',
      '**%s**',
      '(%s)',
      '<%s>',
      'Stream key: %s',
      'My key is %s.',
      '%s\n%s',
    ),
    pasteArbitrary,
    (key, template, pasteText) => {
      expect(parsePlatformKey(pasteText(template.replaceAll('%s', key.streamKey)))).toEqual(key);
    },
  );
  fc.assert(property, getRunOptions());
});

test('two different keys give none', () => {
  const property = fc.property(platformKeyArbitrary, platformKeyArbitrary, (first, second) => {
    fc.pre(first.streamKey !== second.streamKey);
    expect(parsePlatformKey(`${first.streamKey} ${second.streamKey}`)).toBeUndefined();
  });
  fc.assert(property, getRunOptions(100));
});
