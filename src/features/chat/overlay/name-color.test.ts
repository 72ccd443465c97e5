import { colord } from 'colord';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getNameColor, LIGHTEST_BACKGROUND } from './name-color';

test('every name color has a contrast of 4.5 on the lightest background', () => {
  const colorArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(fc.string(), fc.option(colorArbitrary), (author, color) => {
      expect(colord(getNameColor(author, color)).contrast(LIGHTEST_BACKGROUND)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('a readable color is kept', () => {
  expect(getNameColor('viewer', '#00FF7F')).toBe('#00ff7f');
});

test('a dark color keeps its hue', () => {
  expect(colord(getNameColor('viewer', '#0000FF')).hue()).toBe(240);
});
