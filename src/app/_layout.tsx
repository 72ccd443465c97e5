import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactElement {
  return (
    <ThemeProvider value={DarkTheme}>
      <KeyboardProvider>
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false }} />
      </KeyboardProvider>
    </ThemeProvider>
  );
}
