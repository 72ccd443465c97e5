import { identity } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import type { ReadonlyStore } from './store';

/** Renders again when the state, or the selected value, changes. `selectValue` must not create an object. */
export function useStore<State>(store: ReadonlyStore<State>): State;
export function useStore<State, Value>(
  store: ReadonlyStore<State>,
  selectValue: (state: State) => Value,
): Value;
export function useStore<State>(
  store: ReadonlyStore<State>,
  selectValue: (state: State) => unknown = identity,
): unknown {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}
