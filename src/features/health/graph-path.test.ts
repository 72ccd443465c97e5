import { expect, test } from 'vitest';
import { createGraphPath, getAxisMax } from './graph-path';

test.each([
  [[100], 100],
  [[101, undefined], 200],
  [[5001], 10_000],
])('the axis for %j ends at %i', (values, expected) => {
  expect(getAxisMax(values)).toBe(expected);
});

test('the path ends at the right edge and breaks at a missing value', () => {
  expect(createGraphPath([0, 10, undefined, 5], 10)).toBe('M348 84.0L351 0.0M357 42.0');
});
