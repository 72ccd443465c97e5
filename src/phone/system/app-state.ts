import { reportError } from '../native/recovered-errors';
import { createAsyncSwitch, type Enable } from './async-switch';

/** The part of React Native's `AppState` that the app uses. */
export interface AppStateSource {
  readonly currentState: string | null | undefined;
  addEventListener(type: 'change', listener: () => void): { remove(): void };
}

export type Setter = (isEnabled: boolean) => void;

/** An inactive iOS app, such as one under Control Centre, is still on screen and keeps its cameras. */
export function isAppVisible(appState: AppStateSource): boolean {
  return appState.currentState !== 'background';
}

/**
 * A screen setting that is undone when the app is not active and applied again on its return. Android
 * may have replaced the window by then, and iOS would apply the brightness to other apps meanwhile.
 */
export function createScreenSwitch(appState: AppStateSource, enable: Enable): Setter {
  const setEnabled = createAsyncSwitch(enable);
  let isRequested = false;

  function applySetting(): void {
    // Android rejects the call if the activity is already destroyed, which also discards the setting.
    setEnabled(isRequested && appState.currentState === 'active').catch((error) =>
      reportError('system.screen', error),
    );
  }

  appState.addEventListener('change', applySetting);
  return (isEnabled) => {
    isRequested = isEnabled;
    applySetting();
  };
}
