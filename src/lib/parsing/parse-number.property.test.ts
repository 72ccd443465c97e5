import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pasteArbitrary } from '../../../test/properties/arbitraries';
import { getRunOptions } from '../../../test/properties/run-options';
import { parseNumber } from './parse-number';

const LOCALES = [
  'en-US',
  'de-DE',
  'de-CH',
  'fr-FR',
  'sv-SE',
  'ar-EG',
  'fa-IR',
  'mr-IN',
  'bn-BD',
  'my-MM',
  'ja-u-nu-fullwide',
];

/** The app's fields take whole numbers, or decimals below 1000. */
const fieldValueArbitrary = fc.oneof(
  fc.integer({ min: -2000, max: 65_535 }),
  fc.nat(99_999).map((hundredths) => hundredths / 100),
);

test.each(LOCALES)('a pasted number in the format of %s is read back, with or without its unit', (locale) => {
  const format = new Intl.NumberFormat(locale);
  const property = fc.property(
    fieldValueArbitrary,
    fc.constantFrom('', 'ms', ' MS'),
    pasteArbitrary,
    (value, unit, pasteText) => {
      expect(parseNumber(pasteText(format.format(value) + unit), 'ms')).toBe(value);
    },
  );
  fc.assert(property, getRunOptions(100));
});

test('any text gives NaN, or a number with exactly the digits of the text', () => {
  const getSignificantDigits = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  const property = fc.property(
    fc.string({ unit: fc.constantFrom(..."0012345.,' +-exm"), maxLength: 7, size: 'max' }),
    (text) => {
      const value = parseNumber(text, 'ms');
      if (!Number.isNaN(value)) expect(getSignificantDigits(String(value))).toBe(getSignificantDigits(text));
    },
  );
  fc.assert(property, getRunOptions(1000));
});
