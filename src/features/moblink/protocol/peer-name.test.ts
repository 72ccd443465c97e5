import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRunOptions } from '../../../../test/properties/run-options';
import { sanitizePeerName } from './peer-name';

test('any name becomes one line of 1 to 30 code points', () => {
  const unit = fc.oneof(fc.constantFrom('\n', '\0', '\u202e', '\ud83d', ' '), fc.string({ unit: 'binary' }));
  const property = fc.property(fc.string({ unit }), (name) => {
    expect(sanitizePeerName(name, 'Relay')).toMatch(/^[^\p{Cc}\p{Cs}\u202e]{1,30}$/u);
  });
  fc.assert(property, getRunOptions(100));
});

test('markup is kept as text', () => {
  expect(sanitizePeerName('<b>Åsa’s</b> 📱', 'Relay')).toBe('<b>Åsa’s</b> 📱');
});
