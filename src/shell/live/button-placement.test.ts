import { expect, test } from 'vitest';
import { DEFAULT_INSET_DESIGN, moveInsetToCorner } from '../../features/cameras/pip-layout';
import { getFoldedCorner } from './button-placement';

const CORNERS = [true, false].flatMap((isLeft) => [true, false].map((isTop) => ({ isLeft, isTop })));

test('with the default layout the folded buttons stay at the top right', () => {
  expect(getFoldedCorner('left', DEFAULT_INSET_DESIGN)).toEqual({ isLeft: false, isTop: true });
});

test('chat on the right moves the folded buttons to the left', () => {
  expect(getFoldedCorner('right', undefined).isLeft).toBe(true);
});

test.each(CORNERS)('the folded buttons avoid an inset at %j', (corner) => {
  const inset = moveInsetToCorner(DEFAULT_INSET_DESIGN, corner);
  expect(['left', 'right'].map((position) => getFoldedCorner(position, inset))).not.toContainEqual(corner);
});
