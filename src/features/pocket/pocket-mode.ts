import { createStore, type ReadonlyStore } from '../../lib/state/store';

/** A black, touch-locked screen. Unlike the lock screen, it keeps the cameras and web layers running. */
export interface PocketMode extends ReadonlyStore<{ isEnabled: boolean }> {
  setEnabled(isEnabled: boolean): void;
}

export function createPocketMode(): PocketMode {
  const store = createStore(() => ({ isEnabled: false }));
  return {
    ...store,
    setEnabled: (isEnabled) => store.setState({ isEnabled }),
  };
}
