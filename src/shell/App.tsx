import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Services } from '../services/services';
import { ErrorScreen } from '../ui/ErrorScreen';
import { colors } from '../ui/theme';
import { FeatureProviders } from './FeatureProviders';
import type { Runtime } from './runtime/runtime';
import { startRuntime } from './runtime/start-runtime';

const routes = require.context('../app');

interface AppProps {
  services: Services;
  onReady?: (runtime: Runtime) => void;
}

export function App({ services, onReady }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts({ SpaceGrotesk_500Medium, SpaceGrotesk_700Bold });
  const [runtime, setRuntime] = useState<Runtime>();
  const [startError, setStartError] = useState<Error>();

  useEffect(() => {
    startRuntime(services).then(setRuntime, (error: Error) => {
      setStartError(error);
      hideSplashScreen();
    });
  }, [services]);
  useEffect(() => {
    if (runtime) onReady?.(runtime);
  }, [runtime, onReady]);
  // Swiping the app away on Android unmounts it while the stream or recording goes on, so the camera must be hidden.
  useEffect(
    () => () => {
      if (runtime?.encoding.isActive.getState()) runtime.privacy.setEnabled(true, 'appClosed');
    },
    [runtime],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      {startError && (
        <ErrorScreen
          title="Your saved data could not be opened"
          message={`Nothing was changed. Free some storage or update the app, then restart it. (${startError.message})`}
        />
      )}
      {runtime && (areFontsLoaded || fontError) && (
        <FeatureProviders runtime={runtime}>
          <ExpoRoot context={routes} />
        </FeatureProviders>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
