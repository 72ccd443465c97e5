import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** Calls the listener with the computed value now, and again whenever a store's change alters it. */
export function watchDerived<Value>(
  stores: ReadonlyStore<unknown>[],
  computeValue: () => Value,
  listener: (value: Value) => void,
): void {
  let value = computeValue();
  for (const store of stores) {
    store.subscribe(() => {
      const nextValue = computeValue();
      if (isEqual(nextValue, value)) return;
      value = nextValue;
      listener(value);
    });
  }
  listener(value);
}

export function createDerivedStore<State>(
  stores: ReadonlyStore<unknown>[],
  computeState: () => State,
): ReadonlyStore<State> {
  const store = createStore(computeState);
  watchDerived(stores, computeState, (state) => store.setState(state, true));
  return store;
}
