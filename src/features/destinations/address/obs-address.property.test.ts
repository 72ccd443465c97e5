import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTextArbitrary, pasteArbitrary } from '../../../../test/properties/arbitraries';
import { getRunOptions } from '../../../../test/properties/run-options';
import { parseObsAddress } from './obs-address';

const hostArbitrary = fc
  .oneof(
    fc.domain(),
    fc.ipV4(),
    fc.ipV6().map((address) => `[${address}]`),
  )
  .filter((host) => !/^[[\]0.:]+$/.test(host));

test('a pasted host and port give the same URL with any plain scheme', () => {
  const property = fc.property(
    fc.constantFrom('', 'ws://', 'WS://', 'http://', 'obsws://'),
    hostArbitrary,
    fc.constantFrom(':', '：'),
    fc.integer({ min: 1, max: 65_535 }),
    pasteArbitrary,
    (scheme, host, colon, port, pasteText) => {
      const config = parseObsAddress(pasteText(scheme + host.toUpperCase() + colon + port));
      expect(config).toEqual({ url: `ws://${host}:${port}`, password: '' });
    },
  );
  fc.assert(property, getRunOptions());
});

test('any text gives no address, or a URL that a WebSocket can open', () => {
  const property = fc.property(
    fc.constantFrom('', 'wss://', 'obsws://', 'https://home.example.com', '192.168.1'),
    createTextArbitrary(['obs', '256', ':4455', '[::1]', ...'1../[]:#?']),
    (prefix, text) => {
      const { url = 'ws://unparsed.test' } = parseObsAddress(prefix + text) ?? {};
      expect(new URL(url).href).toMatch(/^wss?:\/\/[^#]+$/);
    },
  );
  fc.assert(property, getRunOptions(1000));
});
