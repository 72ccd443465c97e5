import { expect, test } from 'vitest';
import { getFrameSize } from '../../stream/frame-size';
import { FULL_AREA } from '../../stream/scene';
import {
  changePlacement,
  createPlacement,
  getPlacementArea,
  getRenderSize,
  replacePageSize,
} from './placement';

const LANDSCAPE = getFrameSize({ resolution: '1080p', orientation: 'landscape' });
const PORTRAIT = getFrameSize({ resolution: '480p', orientation: 'portrait' });
const MAP = { ...createPlacement({ widthPx: 300, heightPx: 250 }, LANDSCAPE), x: 0.8, y: 0.7 };

test('a new page has the size that it has on a 1920 x 1080 canvas', () => {
  expect(getRenderSize(MAP, LANDSCAPE)).toEqual({ widthPx: 300, heightPx: 250, layoutWidthPx: 300 });
});

test.each(['720p', '480p'])('the area at %s is the area at 1080p', (resolution) => {
  const area = getPlacementArea(MAP, getFrameSize({ resolution, orientation: 'landscape' }));
  expect(area).toEqual({ x: 0.8, y: 0.7, width: expect.closeTo(300 / 1920, 3), height: 250 / 1080 });
});

test('a page that fills the frame also fills it in the other orientation', () => {
  const placement = createPlacement(LANDSCAPE, LANDSCAPE);
  expect(getPlacementArea(placement, PORTRAIT)).toEqual(FULL_AREA);
  expect(getRenderSize(placement, PORTRAIT).layoutWidthPx).toBe(1080);
});

test('a smaller page keeps its shape in the other orientation', () => {
  const { width, height } = getPlacementArea(MAP, PORTRAIT);
  expect((width * PORTRAIT.widthPx) / (height * PORTRAIT.heightPx)).toBeCloseTo(300 / 250);
});

test('a page cannot be moved or enlarged out of the frame', () => {
  const placement = changePlacement(MAP, { x: -1, y: 2, scale: 3 }, LANDSCAPE);
  expect(placement).toMatchObject({ x: 0, y: 0, scale: 1 });
});

test('a new page size of the same shape keeps the area', () => {
  const placement = replacePageSize(MAP, { widthPx: 600, heightPx: 500 }, LANDSCAPE);
  expect(getPlacementArea(placement, LANDSCAPE)).toEqual(getPlacementArea(MAP, LANDSCAPE));
});
