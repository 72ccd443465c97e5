import { computed, type ReadonlySignal, signal } from '@preact/signals-core';
import { isEqual, noop } from 'es-toolkit';
import type { Unsubscribe } from 'nanoevents';

export interface ReadonlyStore<State> {
  /** A derived value that calls this depends on the store. */
  getState(): State;
  /** The listeners of one change run in no defined order, before the outermost `setState` returns. */
  subscribe(listener: (state: State, previous: State) => void): Unsubscribe;
}

type Update<State, Result> = Result | ((state: State) => Result);

export interface Store<State> extends ReadonlyStore<State> {
  /** Merges an object into the state. Any other value replaces it. */
  setState(update: Update<State, State | Partial<State>>): void;
  /** Replaces the state. An array needs this form. */
  setState(update: Update<State, State>, shouldReplace: true): void;
}

function wrapSignal<State>(state: ReadonlySignal<State>): ReadonlyStore<State> {
  return {
    getState: () => state.value,
    subscribe: (listener) => {
      let latest = state.peek();
      return state.subscribe((current) => {
        const previous = latest;
        latest = current;
        // A signal also calls a new subscriber with the unchanged value.
        if (!Object.is(current, previous)) listener(current, previous);
      });
    },
  };
}

/** Keeps the previous value's identity while the result is deeply equal, so that nothing is notified. */
function createComputedSignal<Value>(computeValue: (previous?: Value) => Value): ReadonlySignal<Value> {
  let value: Value;
  return computed(() => {
    const nextValue = computeValue(value);
    if (!isEqual(nextValue, value)) value = nextValue;
    return value;
  });
}

export function createStore<State>(createInitialState: () => State): Store<State> {
  const state = signal(createInitialState());
  return {
    ...wrapSignal(state),
    setState: (update: unknown, shouldReplace = false) => {
      const current = state.peek();
      const next = typeof update === 'function' ? update(current) : update;
      if (Object.is(next, current)) return;
      const shouldMerge = !shouldReplace && typeof next === 'object' && next !== null;
      state.value = shouldMerge ? { ...current, ...next } : next;
    },
  };
}

/** Depends on the stores that `computeState` reads. `computeState` must not write to a store. */
export function createDerivedStore<State>(computeState: (previous?: State) => State): ReadonlyStore<State> {
  const state = createComputedSignal(computeState);
  // Without a subscriber a signal is computed only when read, and `previous` would skip states.
  state.subscribe(noop);
  return wrapSignal(state);
}

/** Calls `listener` with the computed value now, and again whenever a store's change alters it. */
export function watchDerived<Value>(
  computeValue: () => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  const store = wrapSignal(createComputedSignal(computeValue));
  const unsubscribe = store.subscribe((value) => listener(value));
  listener(store.getState());
  return unsubscribe;
}
