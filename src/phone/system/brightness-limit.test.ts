import { expect, test } from 'vitest';
import { createTestAppState } from '../../../test/stand-ins/app-state';
import { createBrightnessLimit } from './brightness-limit';

function createScreen(initialBrightness) {
  const appState = createTestAppState();
  let brightness = initialBrightness;
  const setBrightness = async (value) => {
    brightness = value;
  };
  const getBrightness = async () => brightness;
  const setLimit = createBrightnessLimit(appState, {
    getBrightness,
    setBrightness,
    restoreBrightness: setBrightness,
  });
  const waitForBrightness = () => new Promise(setImmediate).then(getBrightness);
  return {
    applyLimit: (limit) => {
      setLimit(limit);
      return waitForBrightness();
    },
    applyAppState: (state) => {
      appState.setState(state);
      return waitForBrightness();
    },
  };
}

test('the original brightness returns after several limits', async () => {
  const { applyLimit } = createScreen(0.9);
  expect([await applyLimit(0.4), await applyLimit(0), await applyLimit(0.4), await applyLimit(1)]).toEqual([
    0.4, 0, 0.4, 0.9,
  ]);
});

test('a limit does not brighten a darker screen', async () => {
  expect(await createScreen(0.1).applyLimit(0.4)).toBe(0.1);
});

test('the limit holds only while the app is active', async () => {
  const { applyLimit, applyAppState } = createScreen(0.9);
  await applyLimit(0.4);
  expect([await applyAppState('inactive'), await applyAppState('active')]).toEqual([0.9, 0.4]);
});
