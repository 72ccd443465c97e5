import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMutatedJsonArbitrary } from '../../../test/properties/arbitraries';
import { getRunOptions } from '../../../test/properties/run-options';
import { getPlacementArea } from './placement';
import { createDefaultOptions, parseContent, parseRow } from './source';
import { getDefaultName } from './source-content';

const FRAME = { widthPx: 1280, heightPx: 720 };
const PRIVATE_OPTIONS = { ...createDefaultOptions(FRAME), isPrivate: true };
const ROW = {
  id: 'a',
  name: 'Alerts',
  contentRef: '',
  sortOrder: 1,
  role: 'overlay',
  enabled: 1,
  opacity: 1,
  optionsJson: JSON.stringify(PRIVATE_OPTIONS),
  contentJson: null,
};

test('damaged options keep a private source off the stream', () => {
  const property = fc.property(createMutatedJsonArbitrary(PRIVATE_OPTIONS), (optionsJson) => {
    fc.pre(!optionsJson.includes('"isPrivate":false'));
    expect(parseRow({ ...ROW, optionsJson }, FRAME).isPrivate).toBe(true);
  });
  fc.assert(property, getRunOptions());
});

test('any row gives an area and an opacity that the painter can draw', () => {
  const property = fc.property(
    createMutatedJsonArbitrary(PRIVATE_OPTIONS),
    fc.double({ noNaN: true }),
    (optionsJson, opacity) => {
      const source = parseRow({ ...ROW, optionsJson, opacity }, FRAME);
      const { x, y, width, height } = getPlacementArea(source.placement, FRAME);
      for (const fraction of [x, y, x + width, y + height, source.opacity])
        expect(fraction).toSatisfy((value) => value >= 0 && value <= 1);
    },
  );
  fc.assert(property, getRunOptions());
});

test.each([
  { url: 'https://example.com/alerts' },
  { html: '<p>Hello</p>' },
  { text: { value: 'Hello', color: '#ffffff', hasBackground: true } },
  { image: { dataUrl: 'data:image/png;base64,AAAA', widthPx: 1, heightPx: 1 } },
])('a mutation of %j gives no content, or one field that has a name', (validContent) => {
  expect(parseContent(JSON.stringify(validContent))).toEqual(validContent);
  const property = fc.property(createMutatedJsonArbitrary(validContent), (json) => {
    const content = parseContent(json) ?? validContent;
    expect(Object.keys(content)).toEqual(Object.keys(validContent));
    expect(getDefaultName(content)).toBeTypeOf('string');
  });
  fc.assert(property, getRunOptions(100));
});
