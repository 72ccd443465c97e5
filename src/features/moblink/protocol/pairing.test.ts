import { isIPv4 } from 'node:net';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTextArbitrary, pasteArbitrary } from '../../../../test/properties/arbitraries';
import { getRunOptions } from '../../../../test/properties/run-options';
import { formatPairingCode, parsePairingCode, parseStreamerUrl } from './pairing';

const OPTIONS = getRunOptions(300);

test.each([
  'ws://192.168.1.20:7777',
  '192.168.1.20',
  ' WS://192.168.1.20:7777/\n',
  '192,168,1,20',
  '\u200e１９２.168.1.20：7777',
])('%j is read as the same address', (text) =>
  expect(parseStreamerUrl(text)).toEqual({ address: '192.168.1.20', port: 7777 }),
);

test.each([
  '',
  '192.168.1',
  '192.168.1.256',
  '192.168.1.020',
  '192.168.1.20:0',
  '192.168.1.20:65536',
  'ws://phone.local',
  'srt://192.168.1.20:5000',
])('%j is not a streamer’s address', (text) => expect(parseStreamerUrl(text)).toBeUndefined());

test('any text yields no address or a valid one', () => {
  const numbers = fc
    .array(fc.stringMatching(/^\d{0,3}$/), { minLength: 3, maxLength: 5 })
    .map((parts) => parts.join('.'));
  const property = fc.property(fc.oneof(numbers, fc.string({ unit: 'binary' })), (text) => {
    const endpoint = parseStreamerUrl(text);
    return endpoint === undefined || isIPv4(endpoint.address);
  });
  fc.assert(property, OPTIONS);
});

test('a pasted pairing code round-trips', () => {
  const pairing = fc.record({
    address: fc.ipV4(),
    port: fc.integer({ min: 1, max: 65_535 }),
    password: fc.string({ unit: 'binary', minLength: 1, maxLength: 32 }),
  });
  fc.assert(
    fc.property(pairing, pasteArbitrary, (value, pasteText) => {
      expect(parsePairingCode(pasteText(formatPairingCode(value)))).toEqual(value);
    }),
    OPTIONS,
  );
});

test.each(['ws://192.168.1.20:7777', 'ws://192.168.1.20:7777#password=%', 'https://example.com#password=a'])(
  '%j is not a pairing code',
  (text) => expect(parsePairingCode(text)).toBeUndefined(),
);

test('any text yields no pairing, or one that round-trips', () => {
  const property = fc.property(
    fc.constantFrom('', '192.168.1.20', 'ws://192.168.1.20:7777#password='),
    createTextArbitrary(['#password=', ':7777', '%20', '%E2%80', '%', 'a']),
    (prefix, text) => {
      const pairing = parsePairingCode(prefix + text);
      if (pairing) expect(parsePairingCode(formatPairingCode(pairing))).toEqual(pairing);
    },
  );
  fc.assert(property, OPTIONS);
});
