import { expect, test, vi } from 'vitest';
import { createTestAppState } from '../../../test/stand-ins/app-state';
import { overrideRotationLock } from './rotation-lock';

const UPRIGHT = { x: 0, y: -1, z: 0 };
const TURNED_COUNTERCLOCKWISE = { x: -1, y: 0, z: 0 };
const TURNED_CLOCKWISE = { x: 1, y: 0, z: 0 };

function createFixture(displayRotationDegrees) {
  const accelerometer = { setUpdateInterval: vi.fn(), addListener: vi.fn() };
  const appState = createTestAppState();
  const lockOrientation = vi.fn(async () => {});
  const watchDisplayRotation = (listener) => listener(displayRotationDegrees);
  overrideRotationLock({ accelerometer, appState, lockOrientation, watchDisplayRotation });

  function emitSamples(acceleration, durationMs) {
    const [intervalMs] = accelerometer.setUpdateInterval.mock.lastCall;
    const [listener] = accelerometer.addListener.mock.lastCall;
    for (let timeMs = 0; timeMs < durationMs; timeMs += intervalMs) listener(acceleration);
  }
  return { appState, emitSamples, listLocks: () => lockOrientation.mock.calls.flat() };
}

test.each([
  [0, 'LANDSCAPE_RIGHT', TURNED_COUNTERCLOCKWISE],
  [0, 'LANDSCAPE_LEFT', TURNED_CLOCKWISE],
  [90, 'LANDSCAPE_LEFT', TURNED_CLOCKWISE],
  [90, 'PORTRAIT_UP', UPRIGHT],
])(
  'a screen that stays at %i degrees is rotated to %s within a second',
  (degrees, expectedLock, acceleration) => {
    const { emitSamples, listLocks } = createFixture(degrees);
    emitSamples(acceleration, 1000);
    expect(listLocks()).toEqual([expectedLock]);
  },
);

test('a sideways phone that points 30 degrees down rotates the screen', () => {
  const { emitSamples, listLocks } = createFixture(0);
  emitSamples({ x: -0.87, y: 0, z: -0.5 }, 5000);
  expect(listLocks()).toEqual(['LANDSCAPE_RIGHT']);
});

test('a screen that iOS has rotated is not locked', () => {
  const { emitSamples, listLocks } = createFixture(90);
  emitSamples(TURNED_COUNTERCLOCKWISE, 5000);
  expect(listLocks()).toEqual([]);
});

test.each([
  ['nearly flat', { x: 0, y: -0.3, z: -0.95 }],
  ['between two orientations', { x: -0.68, y: -0.73, z: 0 }],
])('a phone that is %s keeps its rotation', (_, acceleration) => {
  const { emitSamples, listLocks } = createFixture(90);
  emitSamples(acceleration, 5000);
  expect(listLocks()).toEqual([]);
});

test('separate short tilts do not rotate the screen', () => {
  const { emitSamples, listLocks } = createFixture(90);
  emitSamples(UPRIGHT, 600);
  emitSamples(TURNED_COUNTERCLOCKWISE, 200);
  emitSamples(UPRIGHT, 600);
  expect(listLocks()).toEqual([]);
});

test('a turn in the background rotates the screen when the app returns', () => {
  const { appState, emitSamples, listLocks } = createFixture(0);
  appState.setState('background');
  emitSamples(TURNED_CLOCKWISE, 5000);
  expect(listLocks()).toEqual([]);
  appState.setState('active');
  emitSamples(TURNED_CLOCKWISE, 1000);
  expect(listLocks()).toEqual(['LANDSCAPE_LEFT']);
});
