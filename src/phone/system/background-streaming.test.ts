import { expect, test, vi } from 'vitest';
import { createTestAppState } from '../../../test/stand-ins/app-state';
import { createBackgroundStreaming } from './background-streaming';

function createFixture() {
  const dependencies = {
    appState: createTestAppState(),
    setServiceRunning: vi.fn(),
    setNetworksRequested: vi.fn(),
  };
  return { ...dependencies, setStreaming: createBackgroundStreaming(dependencies) };
}

test('an idle app requests the networks only while it is visible', () => {
  const { appState, setStreaming, setNetworksRequested } = createFixture();
  setStreaming(false);
  appState.setState('background');
  appState.setState('active');
  expect(setNetworksRequested.mock.calls.flat()).toEqual([true, false, true]);
});

test('a stream keeps the networks in the background until it stops', () => {
  const { appState, setStreaming, setNetworksRequested } = createFixture();
  setStreaming(true);
  appState.setState('background');
  setStreaming(false);
  expect(setNetworksRequested.mock.calls.flat()).toEqual([true, true, false]);
});

test('the service runs in the background until the stream stops', () => {
  const { appState, setStreaming, setServiceRunning } = createFixture();
  setStreaming(true);
  appState.setState('background');
  expect(setServiceRunning).toHaveBeenLastCalledWith(true);
  setStreaming(false);
  expect(setServiceRunning).toHaveBeenLastCalledWith(false);
});

test('the service does not start until the app is visible', () => {
  const { appState, setStreaming, setServiceRunning } = createFixture();
  appState.setState('background');
  setStreaming(true);
  expect(setServiceRunning).not.toHaveBeenCalledWith(true);
  appState.setState('active');
  expect(setServiceRunning).toHaveBeenLastCalledWith(true);
});
