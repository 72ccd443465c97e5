import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRunOptions } from '../../../../test/properties/run-options';
import { formatUrl } from './address';
import { isValidPassphrase, isValidStreamId } from './limits';
import { ERROR_MESSAGES } from './messages';
import { parseAddress } from './parse-address';

const RUN_OPTIONS = getRunOptions(500);

const addressArbitrary = fc.record({
  protocol: fc.constantFrom('srt', 'srtla'),
  host: fc.oneof(fc.domain(), fc.ipV4(), fc.ipV6()).filter((host) => !/^[0.:]+$/.test(host)),
  port: fc.integer({ min: 1, max: 65_535 }),
  streamId: fc.string({ unit: 'binary', minLength: 1 }),
  passphrase: fc.string({ minLength: 10, maxLength: 79 }),
  latencyMs: fc.integer({ min: 20, max: 8000 }),
});

const fragmentArbitrary = fc.oneof(
  fc.constantFrom('srt://', 'moblin://?{', 'larix://?', 'conn[][url]=', '&latency=', '&passphrase='),
  fc.constantFrom('?streamid=', '2000', ...'?&=%#:/[]{}"\\ \n'),
  fc.string({ unit: 'binary' }),
);

function createUrl(address) {
  const { streamId, passphrase, latencyMs } = address;
  const keys = `streamid=${encodeURIComponent(streamId)}&passphrase=${encodeURIComponent(passphrase)}`;
  return `${formatUrl(address)}?latency=${latencyMs}&${keys.replaceAll("'", '%27')}`;
}

test.each([
  ['a URL', (url) => url],
  ['a quoted argument', (url) => `ffmpeg -i walk.ts "${url}" -y`],
  ['a Moblin link', (url) => `moblin://?${encodeURIComponent(JSON.stringify({ streams: [{ url }] }))}`],
  ['a Larix link', (url) => `larix://set/v1?conn[][url]=${encodeURIComponent(url)}`],
])('any valid address is read back unchanged from %s', (_kind, wrapUrl) => {
  fc.assert(
    fc.property(addressArbitrary, (address) => {
      expect(parseAddress(wrapUrl(createUrl(address)))).toMatchObject({ ...address });
    }),
    RUN_OPTIONS,
  );
});

test('any text gives an error code alone, or an address within the limits', () => {
  const prefixArbitrary = fc.constantFrom('', 'srt://relay.example.com:4000', 'srtla://[::1]:5000?');
  fc.assert(
    fc.property(prefixArbitrary, fc.array(fragmentArbitrary), (prefix, fragments) => {
      const result = parseAddress(prefix + fragments.join(''));
      if ('error' in result) {
        expect(result).toEqual({ error: expect.toBeOneOf(Object.keys(ERROR_MESSAGES)) });
        return;
      }
      expect(parseAddress(formatUrl(result))).toMatchObject({ host: result.host, port: result.port });
      expect(result.passphrase ?? '').toSatisfy(isValidPassphrase);
      expect(result.streamId ?? '').toSatisfy(isValidStreamId);
    }),
    getRunOptions(3000),
  );
});
