import { colord } from 'colord';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getNameColour, LIGHTEST_BACKGROUND } from './name-colour';

test('every name colour has a contrast of 4.5 on the lightest background', () => {
  const colourArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(fc.string(), fc.option(colourArbitrary), (author, colour) => {
      expect(colord(getNameColour(author, colour)).contrast(LIGHTEST_BACKGROUND)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('a readable colour is kept', () => {
  expect(getNameColour('viewer', '#00FF7F')).toBe('#00ff7f');
});

test('a dark colour keeps its hue', () => {
  expect(colord(getNameColour('viewer', '#0000FF')).hue()).toBe(240);
});
