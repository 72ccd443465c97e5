import { isEqual } from 'es-toolkit';
import type { Unsubscribe } from 'nanoevents';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../../src/lib/state/serial-queue';
import { requestBackend } from '../backend-client';
import { DEFAULT_WORLD, WORLD_STORAGE_KEY, type World } from './world';

/** The browser owns the world's state and keeps it across reloads. The backend gets a copy. */
export const worldStore = createStore<World>()(persist(() => DEFAULT_WORLD, { name: WORLD_STORAGE_KEY }));

// The page and the phone's iframe each run this module, and share the state through local storage.
window.addEventListener('storage', ({ key }) => key === WORLD_STORAGE_KEY && worldStore.persist.rehydrate());

const runSerially = createSerialQueue();

/** The backend applies the changes first, so that a network works by the time the app hears of it. */
export function updateWorld(changes: Partial<World>): Promise<void> {
  return runSerially(async () => {
    await requestBackend('PUT', 'world', { body: { ...worldStore.getState(), ...changes } });
    worldStore.setState(changes);
  });
}

/** Calls the listener with the selected value now, and on each change of it. */
export function watchWorld<Value>(
  selectValue: (world: World) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  listener(selectValue(worldStore.getState()));
  return worldStore.subscribe((world, previous) => {
    if (!isEqual(selectValue(world), selectValue(previous))) listener(selectValue(world));
  });
}
