import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { StartFailureScreen } from '../features/diagnostics/StartFailureScreen';
import type { Services } from '../services/services';
import { colors } from '../ui/theme';
import { FeatureProviders } from './FeatureProviders';
import { FontScaleProvider } from './FontScaleProvider';
import type { Runtime } from './runtime/runtime';
import { type StartResult, startRuntime } from './runtime/start-runtime';

const routes = require.context('../app');

interface AppProps {
  services: Services;
  onReady?: (runtime: Runtime) => void;
}

export function App({ services, onReady }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts({ SpaceGrotesk_500Medium, SpaceGrotesk_700Bold });
  const [{ runtime, failure }, setStartResult] = useState<StartResult>({});

  useEffect(() => {
    void startRuntime(services).then((result) => {
      setStartResult(result);
      if (result.failure) hideSplashScreen();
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
      <FontScaleProvider system={services.system}>
        {failure && <StartFailureScreen failure={failure} services={services} />}
        {runtime && (areFontsLoaded || fontError) && (
          <FeatureProviders runtime={runtime}>
            <ExpoRoot context={routes} />
          </FeatureProviders>
        )}
      </FontScaleProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
