import { expect, test, vi } from 'vitest';
import { createDerivedStore, createStore, watchDerived } from './store';

test('setState merges an object into the state', () => {
  const store = createStore(() => ({ width: 1, height: 2 }));
  store.setState({ width: 3 });
  expect(store.getState()).toEqual({ width: 3, height: 2 });
});

test('setState with shouldReplace discards the previous state', () => {
  const store = createStore(() => [1, 2]);
  store.setState((values) => values.slice(1), true);
  expect(store.getState()).toEqual([2]);
});

test('a listener gets each new state with the previous one', () => {
  const store = createStore(() => 1);
  const listener = vi.fn();
  store.subscribe(listener);
  for (const value of [2, 2, 3]) store.setState(value);
  expect(listener.mock.calls).toEqual([
    [2, 1],
    [3, 2],
  ]);
});

test('a derived store follows a store that it first reads later', () => {
  const isEnabled = createStore(() => false);
  const count = createStore(() => 1);
  const derived = createDerivedStore(() => (isEnabled.getState() ? count.getState() : 0));
  isEnabled.setState(true);
  count.setState(2);
  expect(derived.getState()).toBe(2);
});

test('a derived store is current in a listener that subscribed before it was created', () => {
  const count = createStore(() => 1);
  const values = [];
  count.subscribe(() => values.push(doubled.getState()));
  const doubled = createDerivedStore(() => count.getState() * 2);
  count.setState(2);
  expect(values).toEqual([4]);
});

test('a derived store computes every state while nothing reads it', () => {
  const count = createStore(() => 1);
  const maximum = createDerivedStore((previous = 0) => Math.max(previous, count.getState()));
  for (const value of [5, 2]) count.setState(value);
  expect(maximum.getState()).toBe(5);
});

test('a watcher never gets a mix of old and new inputs', () => {
  const count = createStore(() => 1);
  const doubled = createDerivedStore(() => count.getState() * 2);
  const tripled = createDerivedStore(() => count.getState() * 3);
  const listener = vi.fn();
  watchDerived(() => doubled.getState() + tripled.getState(), listener);
  count.setState(2);
  expect(listener.mock.calls).toEqual([[5], [10]]);
});

test('a watcher is not called for a deeply equal value', () => {
  const size = createStore(() => ({ width: 1, height: 2 }));
  const listener = vi.fn();
  watchDerived(() => [size.getState().width], listener);
  size.setState({ height: 3 });
  expect(listener).toHaveBeenCalledOnce();
});

test('a store that only the listener reads is not a dependency', () => {
  const count = createStore(() => 1);
  const other = createStore(() => 1);
  const listener = vi.fn(() => other.getState());
  count.subscribe(listener);
  count.setState(2);
  other.setState(2);
  expect(listener).toHaveBeenCalledOnce();
});

test('a write in a listener reaches its own listeners before the outermost setState returns', () => {
  const source = createStore(() => 1);
  const copy = createStore(() => 1);
  const listener = vi.fn();
  source.subscribe((value) => copy.setState(value));
  copy.subscribe(listener);
  source.setState(2);
  expect(listener.mock.calls).toEqual([[2, 1]]);
});

test('a listener that throws does not stop the others', () => {
  const store = createStore(() => 1);
  const listener = vi.fn();
  store.subscribe(() => {
    throw new Error('listener failed');
  });
  store.subscribe(listener);
  expect(() => store.setState(2)).toThrow('listener failed');
  expect(listener).toHaveBeenCalledOnce();
});
