import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTextArbitrary, pasteArbitrary } from '../../../test/properties/arbitraries';
import { getRunOptions } from '../../../test/properties/run-options';
import { parsePin } from './pin';

test('a PIN is read back in any script, however it is grouped and pasted', () => {
  const property = fc.property(
    fc.array(fc.nat(9), { minLength: 4, maxLength: 8 }),
    fc.constantFrom(...'0٠۰०０'),
    fc.constantFrom('', ' ', '-', ' - ', '\u2011', '–'),
    pasteArbitrary,
    (digits, zero, separator, pasteText) => {
      const text = digits.map((digit) => String.fromCharCode(zero.charCodeAt(0) + digit)).join(separator);
      expect(parsePin(pasteText(text))).toBe(digits.join(''));
    },
  );
  fc.assert(property, getRunOptions());
});

test('any text gives no PIN, or 4 to 8 ASCII digits', () => {
  const property = fc.property(createTextArbitrary(['123', ...'0٧²½-. \n']), (text) => {
    expect(parsePin(text)).toBeOneOf([undefined, expect.stringMatching(/^[0-9]{4,8}$/)]);
  });
  fc.assert(property, getRunOptions());
});
