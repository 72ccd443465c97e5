import { isEqual } from 'es-toolkit';
import type { Unsubscribe } from 'nanoevents';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../../src/lib/state/serial-queue';
import { requestBackend } from '../backend-client';
import { DEFAULT_ENVIRONMENT, ENVIRONMENT_STORAGE_KEY, type Environment } from './environment';

/** The browser owns the environment's state and keeps it across reloads. The backend gets a copy. */
export const environmentStore = createStore<Environment>()(
  persist(() => DEFAULT_ENVIRONMENT, { name: ENVIRONMENT_STORAGE_KEY }),
);

// The page and the phone's iframe each run this module, and share the state through local storage.
window.addEventListener(
  'storage',
  ({ key }) => key === ENVIRONMENT_STORAGE_KEY && environmentStore.persist.rehydrate(),
);

const runSerially = createSerialQueue();

/** The backend applies the changes first, so that a network works by the time the app hears of it. */
export function updateEnvironment(changes: Partial<Environment>): Promise<void> {
  return runSerially(async () => {
    await requestBackend('PUT', 'environment', { body: { ...environmentStore.getState(), ...changes } });
    environmentStore.setState(changes);
  });
}

/** Calls the listener with the selected value now, and on each change of it. */
export function watchEnvironment<Value>(
  selectValue: (environment: Environment) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  listener(selectValue(environmentStore.getState()));
  return environmentStore.subscribe((environment, previous) => {
    if (!isEqual(selectValue(environment), selectValue(previous))) listener(selectValue(environment));
  });
}
