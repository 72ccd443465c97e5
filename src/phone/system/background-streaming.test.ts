import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestAppState } from '../../../test/stand-ins/app-state';
import { createBackgroundStreaming } from './background-streaming';

const CAPTURE = { isCapturing: true, isRelaying: false };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const flushPromises = () => vi.advanceTimersByTimeAsync(0);

function createFixture() {
  const dependencies = {
    appState: createTestAppState(),
    service: { startService: vi.fn(async () => {}), stopService: vi.fn() },
    setNetworksRequested: vi.fn(),
  };
  const system = createBackgroundStreaming(dependencies);
  const failureStates = [];
  system.watchBackgroundFailure((hasFailed) => failureStates.push(hasFailed));
  return {
    ...dependencies,
    failureStates,
    setStreaming: system.setBackgroundStreaming,
    setRelaying: system.setBackgroundRelaying,
  };
}

test('an idle app requests the networks only while it is visible', () => {
  const { appState, setStreaming, setNetworksRequested } = createFixture();
  setStreaming(false);
  appState.setState('background');
  appState.setState('active');
  expect(setNetworksRequested.mock.calls.flat()).toEqual([true, false, true]);
});

test.each(['setStreaming', 'setRelaying'])(
  '%s keeps the networks in the background until it stops',
  (setter) => {
    const { appState, [setter]: setEnabled, setNetworksRequested } = createFixture();
    setEnabled(true);
    appState.setState('background');
    setEnabled(false);
    expect(setNetworksRequested.mock.calls.flat()).toEqual([true, true, false]);
  },
);

test('the service runs in the background until the stream stops', async () => {
  const { appState, setStreaming, service } = createFixture();
  setStreaming(true);
  await flushPromises();
  appState.setState('background');
  await flushPromises();
  expect(service.startService.mock.calls).toEqual([[CAPTURE]]);
  expect(service.stopService).not.toHaveBeenCalled();
  setStreaming(false);
  await flushPromises();
  expect(service.stopService).toHaveBeenCalled();
});

test('the service does not start until the app is visible', async () => {
  const { appState, setStreaming, service } = createFixture();
  appState.setState('background');
  setStreaming(true);
  await flushPromises();
  expect(service.startService).not.toHaveBeenCalled();
  appState.setState('active');
  await flushPromises();
  expect(service.startService.mock.calls).toEqual([[CAPTURE]]);
});

test('a stream adds its types to the service of a relay without stopping it', async () => {
  const { setRelaying, setStreaming, service } = createFixture();
  setRelaying(true);
  await flushPromises();
  setStreaming(true);
  await flushPromises();
  expect(service.startService.mock.calls.flat()).toEqual([
    { isCapturing: false, isRelaying: true },
    { isCapturing: true, isRelaying: true },
  ]);
  expect(service.stopService).not.toHaveBeenCalled();
});

test('a failed start is reported until a retry succeeds', async () => {
  const { setStreaming, service, failureStates } = createFixture();
  service.startService.mockRejectedValueOnce(new Error('not allowed'));
  setStreaming(true);
  await flushPromises();
  expect(failureStates).toEqual([false, true]);
  await vi.advanceTimersByTimeAsync(1000);
  expect(failureStates).toEqual([false, true, false]);
});

test('a failing start is retried after 1, 2 and 4 s', async () => {
  const { setStreaming, service } = createFixture();
  service.startService.mockRejectedValue(new Error('not allowed'));
  setStreaming(true);
  await vi.advanceTimersByTimeAsync(7000);
  expect(service.startService).toHaveBeenCalledTimes(4);
});

test('the end of the stream ends the failure and its retries', async () => {
  const { setStreaming, service, failureStates } = createFixture();
  service.startService.mockRejectedValue(new Error('not allowed'));
  setStreaming(true);
  await flushPromises();
  setStreaming(false);
  await vi.runAllTimersAsync();
  expect(failureStates).toEqual([false, true, false]);
  expect(service.startService).toHaveBeenCalledOnce();
});
