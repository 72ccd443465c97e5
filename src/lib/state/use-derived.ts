import { useSyncExternalStore } from 'react';
import { watchDerived } from './store';

/** Renders again when a store's change alters the computed value. `computeValue` must not create an object. */
export function useDerived<Value>(computeValue: () => Value): Value {
  return useSyncExternalStore((listener) => watchDerived(computeValue, listener), computeValue);
}
