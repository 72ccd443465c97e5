import { expect, test } from 'vitest';
import { addScheme, convertListenerToCaller, findListenerHost } from './corrections';
import { parseAddress } from './parse-address';

// Reported against another product: https://github.com/eerimoq/moblin/issues/76
test('an OBS listener address is recognised and becomes a caller address at 2000 ms', () => {
  const text = 'srt://home.example.com:6000?mode=listener&latency=2000000';
  expect(parseAddress(text)).toEqual({ error: 'listener-address' });

  const callerUrl = convertListenerToCaller(text, findListenerHost(text));

  expect(parseAddress(callerUrl)).toMatchObject({ host: 'home.example.com', port: 6000, latencyMs: 2000 });
});

test.each(['0.0.0.0', '', '[::]', '127.0.0.1'])('the listener host %j is not suggested', (host) => {
  expect(findListenerHost(`srt://${host}:4000?mode=listener`)).toBe('');
});

test.each(['203.0.113.7', '2001:db8::7'])('a wildcard listener is called at %s with its options', (host) => {
  const callerUrl = convertListenerToCaller('srt://0.0.0.0:4000?passphrase=madeUpPass12&mode=listener', host);
  expect(parseAddress(callerUrl)).toMatchObject({ host, port: 4000, passphrase: 'madeUpPass12' });
});

test.each(['', '0.0.0.0', 'my computer', '203.0.113.7:4000'])(
  '%j is refused as the computer’s host',
  (host) => {
    expect(convertListenerToCaller('srt://0.0.0.0:4000', host)).toBeUndefined();
  },
);

test('a host and port become an address of the chosen protocol', () => {
  expect(addScheme(' relay.example.com:5000\n', 'srtla')).toBe('srtla://relay.example.com:5000');
});
