import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMutatedJsonArbitrary } from '../../../test/properties/arbitraries';
import { getRunOptions } from '../../../test/properties/run-options';
import { parsePageReport } from './web-page';

const STATE_REPORT = {
  loadIndex: 1,
  state: { status: 'ready', httpStatus: 200, isOpaque: true, isAnimating: false },
};
const IMAGE_REPORT = { imageKey: 'card', imageBase64: 'AAAA' };

const getShape = (report) =>
  JSON.stringify(report, (_key, value) => (typeof value === 'object' ? value : typeof value));

test.each([STATE_REPORT, IMAGE_REPORT])(
  'a mutation of %j gives no report, or one of the same shape',
  (validReport) => {
    expect(parsePageReport(JSON.stringify(validReport))).toEqual(validReport);
    const property = fc.property(createMutatedJsonArbitrary(validReport), (text) => {
      expect(getShape(parsePageReport(text) ?? validReport)).toBe(getShape(validReport));
    });
    fc.assert(property, getRunOptions());
  },
);

test('a page’s own messages give no report', () => {
  const property = fc.property(fc.oneof(fc.json(), fc.string({ unit: 'binary' })), (text) => {
    expect(parsePageReport(text)).toBeUndefined();
  });
  fc.assert(property, getRunOptions());
});
