import { union } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../state/store';

/** The damaged parts that the user has not acknowledged: names of documents and tables, or `database`. */
export interface DamageLog extends ReadonlyStore<string[]> {
  recordDamage(part: string): void;
  acknowledgeDamage(): void;
}

export function createDamageLog(): DamageLog {
  const store = createStore<string[]>(() => []);
  return {
    ...store,
    recordDamage: (part) => store.setState((parts) => union(parts, [part]), true),
    acknowledgeDamage: () => store.setState([], true),
  };
}
