import { expect, test } from 'vitest';
import { dragInsetCorner, moveInsetToCorner, resizeInset, snapInset } from './pip-layout';

const CENTERED = { x: 0.375, y: 0.375, w: 0.25, h: 0.25 };

test('a centred inset resizes about its centre', () => {
  expect(resizeInset(CENTERED, 0.5)).toEqual({ x: 0.25, y: 0.25, w: 0.5, h: 0.5 });
});

test.each([
  { isLeft: true, isTop: true },
  { isLeft: false, isTop: true },
  { isLeft: true, isTop: false },
  { isLeft: false, isTop: false },
])('an inset in the corner %j stays there at every size', (corner) => {
  let rect = moveInsetToCorner(CENTERED, corner);
  for (const size of [0.6, 0.12, 0.3]) {
    rect = resizeInset(rect, size);
    const { x, y } = moveInsetToCorner(rect, corner);
    expect(rect).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y), w: size, h: size });
  }
});

test('the corner handle keeps the top left and the aspect ratio', () => {
  expect(dragInsetCorner(CENTERED, 0.5, 0)).toEqual({ x: 0.375, y: 0.375, w: 0.5, h: 0.5 });
});

test('an inset near a corner snaps into it', () => {
  expect(snapInset({ ...CENTERED, x: 0.1, y: 0 })).toEqual({ ...CENTERED, x: 0.03, y: 0.03 });
});

test('an inset away from the corners does not snap', () => {
  expect(snapInset(CENTERED)).toEqual(CENTERED);
});
