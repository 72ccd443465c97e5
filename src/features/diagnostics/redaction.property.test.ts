import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRunOptions } from '../../../test/properties/run-options';
import { createRedactor } from './redaction';

test('a saved key is removed from an error, also where JSON or a URL has escaped it', () => {
  const property = fc.property(
    fc.string({ minLength: 10 }),
    fc.constantFrom(String, encodeURIComponent, (text) => JSON.stringify(text).slice(1, -1)),
    (passphrase, escapeText) => {
      const redactor = createRedactor();
      redactor.addSecret(JSON.stringify({ passphrase }));
      expect(redactor.redactText(`«${escapeText(passphrase)}»`)).toBe('«[secret]»');
    },
  );
  fc.assert(property, getRunOptions());
});

test('a routable IP address is removed from any of the platforms’ error formats', () => {
  const property = fc.property(
    fc.oneof(
      fc.ipV4(),
      fc.ipV6().filter((address) => !address.startsWith('::')),
    ),
    fc.constantFrom(
      'to /%s (port 443)',
      'connect %s: refused',
      'to [%s]:443',
      'peer:%s',
      'host=%s.',
      '%s%wlan0',
    ),
    (address, template) => {
      expect(createRedactor().redactText(template.replace('%s', address))).toBe(
        template.replace('%s', '[address]'),
      );
    },
  );
  fc.assert(property, getRunOptions());
});
