import { expect, test } from 'vitest';
import { createVibrationPattern } from './vibration-pattern';

test.each([
  ['android', 1, [0, 400]],
  ['android', 3, [0, 400, 250, 400, 250, 400]],
  ['ios', 1, [0]],
  ['ios', 3, [0, 650, 650]],
])('%s pattern for %i pulses', (platform, pulseCount, expected) => {
  expect(createVibrationPattern(pulseCount, platform)).toEqual(expected);
});
