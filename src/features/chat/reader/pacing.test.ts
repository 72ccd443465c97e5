import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from '../../../lib/state/store';
import { MAX_ENTRIES_PER_STEP, STEP_INTERVAL_MS, watchPacedEntries } from './pacing';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function watchBurst(entryCount) {
  const history = createStore(() => []);
  const listener = vi.fn();
  const unsubscribe = watchPacedEntries(history, listener);
  history.setState(
    range(entryCount).map((key) => ({ key, post: {} })),
    true,
  );
  return { history, listener, unsubscribe };
}

test('one step adds only a few entries of a burst', () => {
  const { listener } = watchBurst(500);
  vi.advanceTimersByTime(STEP_INTERVAL_MS);
  expect(listener.mock.lastCall[0]).toHaveLength(MAX_ENTRIES_PER_STEP);
});

test.each([1, 10, 500])('a burst of %i entries is complete after a second', (entryCount) => {
  const { history, listener } = watchBurst(entryCount);
  vi.advanceTimersByTime(1000);
  expect(listener.mock.lastCall[0]).toBe(history.getState());
});

test('unsubscribing cancels the next step', () => {
  watchBurst(10).unsubscribe();
  expect(vi.getTimerCount()).toBe(0);
});
