import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestAppState } from '../../../test/stand-ins/app-state';
import { watchDisplayRotation } from './display-rotation';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function createFixture(platform, initialOrientation) {
  const appState = createTestAppState();
  const rotations = [];
  let displayOrientation = initialOrientation;
  let reportDisplayChange;

  // Like VisionCamera's, a started manager takes the orientation of whichever display changed last.
  function createOrientationManager() {
    const manager = {
      currentOrientation: displayOrientation,
      startOrientationUpdates: (onChanged) => {
        reportDisplayChange = (orientation) => {
          manager.currentOrientation = orientation;
          onChanged(orientation);
        };
        reportDisplayChange(displayOrientation);
      },
    };
    return manager;
  }

  watchDisplayRotation(
    {
      platform,
      appState,
      visionCamera: { createOrientationManager },
      addOrientationChangeListener: () => ({ remove: () => {} }),
    },
    (rotationDegrees) => rotations.push(rotationDegrees),
  );
  await vi.runAllTimersAsync();
  return {
    appState,
    rotations,
    rotateDisplay: (orientation) => {
      displayOrientation = orientation;
      reportDisplayChange(orientation);
    },
    changeVirtualDisplay: () => reportDisplayChange('up'),
  };
}

test.each([
  ['android', 'right', 90],
  ['android', 'down', 180],
  ['android', 'left', 270],
  ['ios', 'left', 90],
  ['ios', 'down', 180],
  ['ios', 'right', 270],
])('on %s, a rotation to "%s" is %i degrees', async (platform, orientation, expectedDegrees) => {
  const { rotations, rotateDisplay } = await createFixture(platform, 'up');
  rotateDisplay(orientation);
  await vi.runAllTimersAsync();
  expect(rotations).toEqual([0, expectedDegrees]);
});

test('the rotation of the lock screen is ignored', async () => {
  const { appState, rotations, rotateDisplay } = await createFixture('android', 'right');
  appState.setState('background');
  rotateDisplay('up');
  await vi.runAllTimersAsync();
  expect(rotations).toEqual([90]);
});

test('a rotation that Android reports just before the pause is ignored', async () => {
  const { appState, rotations, rotateDisplay } = await createFixture('android', 'right');
  rotateDisplay('up');
  await vi.advanceTimersByTimeAsync(100);
  appState.setState('background');
  await vi.runAllTimersAsync();
  expect(rotations).toEqual([90]);
});

test('the rotation is read again when the app returns', async () => {
  const { appState, rotations, rotateDisplay } = await createFixture('android', 'right');
  appState.setState('background');
  rotateDisplay('left');
  await vi.runAllTimersAsync();
  appState.setState('active');
  await vi.runAllTimersAsync();
  expect(rotations).toEqual([90, 270]);
});

test("a web layer's virtual display is ignored", async () => {
  const { rotations, changeVirtualDisplay } = await createFixture('android', 'right');
  changeVirtualDisplay();
  await vi.runAllTimersAsync();
  expect(rotations).toEqual([90]);
});
