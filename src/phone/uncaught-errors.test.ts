import { expect, test, vi } from 'vitest';
import { watchUncaughtErrors } from './uncaught-errors';

function startWatching() {
  const defaultHandler = vi.fn();
  const errorUtils = { getGlobalHandler: () => defaultHandler, setGlobalHandler: vi.fn() };
  const hermes = { enablePromiseRejectionTracker: vi.fn() };
  const listener = vi.fn();
  watchUncaughtErrors(errorUtils, hermes, listener);
  const [handleError] = errorUtils.setGlobalHandler.mock.lastCall;
  const [{ onUnhandled }] = hermes.enablePromiseRejectionTracker.mock.lastCall;
  return { defaultHandler, handleError, listener, onUnhandled };
}

test('a fatal error is reported with its stack before the default handler ends the app', () => {
  const { defaultHandler, handleError, listener } = startWatching();
  const error = new Error('fatal');
  handleError(error, true);
  expect(listener).toHaveBeenCalledWith('crash', error.stack);
  expect(listener).toHaveBeenCalledBefore(defaultHandler);
});

test('an unhandled rejection is reported and is not fatal', () => {
  const { defaultHandler, listener, onUnhandled } = startWatching();
  onUnhandled(1, 'refused');
  expect(listener).toHaveBeenCalledWith('unhandledRejection', 'refused');
  expect(defaultHandler).toHaveBeenCalledWith('refused', false);
});
