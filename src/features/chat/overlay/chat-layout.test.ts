import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getFrameSize } from '../../../stream/frame-size';
import { RESOLUTIONS } from '../../../stream/settings';
import { DEFAULT_INSET_DESIGN } from '../../cameras/pip-layout';
import { getStreamLayout } from './chat-layout';
import { STYLE_RANGES } from './chat-settings';

const STYLE = { fontSize: 16, widthPct: 50, maxLines: 8, position: 'left' };
const FULL_HD = { size: { widthPx: 1920, heightPx: 1080 } };

const styleArbitrary = fc.record({
  fontSize: fc.integer(STYLE_RANGES.fontSize),
  widthPct: fc.integer(STYLE_RANGES.widthPct),
  position: fc.constantFrom('left', 'bottom', 'right'),
});
const sizeArbitrary = fc
  .record({
    resolution: fc.constantFrom(...RESOLUTIONS),
    orientation: fc.constantFrom('landscape', 'portrait'),
  })
  .map(getFrameSize);
const insetArbitrary = fc
  .tuple(fc.nat(100), fc.nat(100), fc.integer({ min: 12, max: 60 }))
  .map(([x, y, side]) => ({
    x: (x * (100 - side)) / 10_000,
    y: (y * (100 - side)) / 10_000,
    w: side / 100,
    h: side / 100,
  }));

test('the font size scales from 480 lines to the resolution', () => {
  expect(getStreamLayout(STYLE, FULL_HD).fontSizePx).toBe(36);
});

test.each([
  ['left', { x: 27, y: 27, width: 960, height: 1026 }],
  ['right', { x: 933, y: 27, width: 960, height: 1026 }],
  ['bottom', { x: 480, y: 513, width: 960, height: 540 }],
])('the %s position', (position, expectedFrame) => {
  expect(getStreamLayout({ ...STYLE, position }, FULL_HD).frame).toEqual(expectedFrame);
});

test.each([42, 60])('at %i percent width the bottom box narrows beside the inset', (widthPct) => {
  const style = { ...STYLE, position: 'bottom', widthPct };
  const { x, y, width, height } = getStreamLayout(style, FULL_HD).frame;
  const { frame } = getStreamLayout(style, { ...FULL_HD, inset: DEFAULT_INSET_DESIGN });
  expect(frame).toMatchObject({ x, y, height });
  expect(frame.width).toBeLessThan(width);
});

test('the box is inside the frame and has room for a line', () => {
  fc.assert(
    fc.property(styleArbitrary, sizeArbitrary, insetArbitrary, (style, size, inset) => {
      const { frame, fontSizePx } = getStreamLayout(style, { size, inset });
      const { x, y, width, height } = frame;
      expect(Math.min(x, y, size.widthPx - x - width, size.heightPx - y - height)).toBeGreaterThan(0);
      expect(height).toBeGreaterThan(2 * fontSizePx);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('the box never covers the inset', () => {
  fc.assert(
    fc.property(styleArbitrary, sizeArbitrary, insetArbitrary, (style, size, inset) => {
      const { x, y, width, height } = getStreamLayout(style, { size, inset }).frame;
      const gapsPx = [
        inset.x * size.widthPx - (x + width),
        x - (inset.x + inset.w) * size.widthPx,
        inset.y * size.heightPx - (y + height),
        y - (inset.y + inset.h) * size.heightPx,
      ];
      expect(Math.max(...gapsPx)).toBeGreaterThan(-1);
    }),
    { seed: 7, numRuns: 500 },
  );
});
