import { DarkTheme, type ErrorBoundaryProps, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { NoticeList } from '../features/alerts/NoticeList';
import { DiagnosticsContext } from '../features/diagnostics/context';
import { useRequiredContext } from '../lib/state/use-required-context';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { ErrorScreen } from '../ui/ErrorScreen';
import { ScreenBannersContext } from '../ui/Screen';

export const unstable_settings = { anchor: 'index' };

// The full-screen Back gesture of iOS 26 would take drags from sliders and the PiP inset.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function RootLayout(): ReactElement {
  return (
    <ThemeProvider value={DarkTheme}>
      <KeyboardProvider>
        <StatusBar style="light" />
        <ScreenBannersContext value={<NoticeList maxCount={1} />}>
          <DoubleTapGuard>
            <Stack screenOptions={SCREEN_OPTIONS} />
          </DoubleTapGuard>
        </ScreenBannersContext>
      </KeyboardProvider>
    </ThemeProvider>
  );
}

/** An uncaught render error would end the process, and the stream with it. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { errorLog } = useRequiredContext(DiagnosticsContext);
  useEffect(() => errorLog.logError('screen', error.stack ?? error), [errorLog, error]);
  return (
    <ErrorScreen title="This screen stopped working" message="If you were live, you still are.">
      <Button label="Try again" variant="primary" onPress={retry} />
    </ErrorScreen>
  );
}
