import { createNanoEvents } from 'nanoevents';

/** React Native's `AppState`, with a setter. */
export function createTestAppState() {
  const emitter = createNanoEvents();
  const appState = {
    currentState: 'active',
    addEventListener: (type: 'change', listener: () => void) => ({ remove: emitter.on(type, listener) }),
    setState: (state: 'active' | 'inactive' | 'background') => {
      appState.currentState = state;
      emitter.emit('change');
    },
  };
  return appState;
}
