import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRunOptions } from '../../../test/properties/run-options';
import { parseSourceContent } from './source-content';
import { getUrlHost } from './source-url';

const TOKENS = [
  'https://',
  'HTTP://',
  'javascript:',
  'file://',
  'example.com',
  '[::1]',
  ':8080',
  ...'/?#@<" \n',
];
const pastedText = fc.string({
  unit: fc.oneof(fc.constantFrom(...TOKENS), fc.string({ unit: 'binary', maxLength: 2 })),
});

test('any text that gives a URL gives an HTTP or HTTPS one with a host', () => {
  const property = fc.property(pastedText, (text) => {
    const { url } = parseSourceContent(text);
    fc.pre(url !== undefined);
    expect(url).toMatch(/^https?:\/\/\S+$/);
    expect(getUrlHost(url)).not.toBe('');
  });
  fc.assert(property, getRunOptions(500));
});
