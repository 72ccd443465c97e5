import { type AppStateSource, isAppVisible, reapplyOnAppStateChange, type Setter } from './app-state';

interface Dependencies {
  appState: AppStateSource;
  setServiceRunning: Setter;
  setNetworksRequested: Setter;
}

/** Android only. Holds what a stream needs with the screen locked, and nothing while idle in the background. */
export function createBackgroundStreaming({
  appState,
  setServiceRunning,
  setNetworksRequested,
}: Dependencies): Setter {
  return reapplyOnAppStateChange(appState, (isStreaming) => {
    const isVisible = isAppVisible(appState);
    // The link chips and the connection test need cellular before a stream starts.
    setNetworksRequested(isStreaming || isVisible);
    // Starting a camera service from the background throws a SecurityException, so it waits for the app.
    if (!isStreaming || isVisible) setServiceRunning(isStreaming);
  });
}
