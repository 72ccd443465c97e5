import { expect, test } from 'vitest';
import { dragInsetCorner, resizeInset, snapInset } from './pip-layout';

const CENTERED = { x: 0.375, y: 0.375, w: 0.25, h: 0.25 };

test('a pinch resizes about the centre', () => {
  expect(resizeInset(CENTERED, 0.5)).toEqual({ x: 0.25, y: 0.25, w: 0.5, h: 0.5 });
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
