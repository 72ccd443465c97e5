import { DarkTheme, type ErrorBoundaryProps, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { NoticeList } from '../features/alerts/NoticeList';
import { Button } from '../ui/Button';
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
          <Stack screenOptions={SCREEN_OPTIONS} />
        </ScreenBannersContext>
      </KeyboardProvider>
    </ThemeProvider>
  );
}

/** An uncaught render error would end the process, and the stream with it. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ErrorScreen title="This screen stopped working" message="If you were live, you still are.">
      <Button label="Try again" variant="primary" onPress={retry} />
    </ErrorScreen>
  );
}
