import type { Unsubscribe } from 'nanoevents';
import { createSerialQueue } from '../../src/lib/state/serial-queue';
import { createStore, watchDerived } from '../../src/lib/state/store';
import { requestBackend } from '../backend-client';
import { DEFAULT_ENVIRONMENT, ENVIRONMENT_STORAGE_KEY, type Environment } from './environment';

function readEnvironment(): Environment {
  return { ...DEFAULT_ENVIRONMENT, ...JSON.parse(localStorage.getItem(ENVIRONMENT_STORAGE_KEY) ?? '{}') };
}

/** The browser owns the environment's state and keeps it across reloads. The backend gets a copy. */
export const environmentStore = createStore(readEnvironment);

// The page and the phone's iframe each run this module, and share the state through local storage.
window.addEventListener('storage', ({ key }) => {
  if (key === ENVIRONMENT_STORAGE_KEY) environmentStore.setState(readEnvironment());
});

const runSerially = createSerialQueue();

/** The backend applies the changes first, so that a network works by the time the app hears of it. */
export function updateEnvironment(changes: Partial<Environment>): Promise<void> {
  return runSerially(async () => {
    await requestBackend('PUT', 'environment', { body: { ...environmentStore.getState(), ...changes } });
    environmentStore.setState(changes);
    localStorage.setItem(ENVIRONMENT_STORAGE_KEY, JSON.stringify(environmentStore.getState()));
  });
}

/** Calls the listener with the selected value now, and on each change of it. */
export function watchEnvironment<Value>(
  selectValue: (environment: Environment) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  return watchDerived(() => selectValue(environmentStore.getState()), listener);
}
