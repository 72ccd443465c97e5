import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTextArbitrary } from '../../test/properties/arbitraries';
import { getRunOptions } from '../../test/properties/run-options';
import { parseFlags } from './flags';

test('any --url gives a server, or an error that names the flag and not its value', () => {
  const property = fc.property(
    fc.constantFrom('', 'srt://', 'srtla://example.com:5000', 'rtmp://example.com/'),
    createTextArbitrary(['madeUpKey', ':5000', '[::1]', ...'//?#@%']),
    (prefix, text) => {
      const [error, options] = attempt(() => parseFlags([`--url=${prefix}${text}`]));
      if (error) expect(error.message).toMatch(/^--url must be (?!.*madeUpKey)/s);
      else
        expect(options.config.server).toSatisfy(({ host, port }) => host !== '' && port > 0 && port < 65_536);
    },
  );
  fc.assert(property, getRunOptions());
});
