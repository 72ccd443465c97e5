import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { START_FAILURES } from '../features/diagnostics/start-failure';
import { AppText } from '../ui/AppText';
import { ErrorScreen } from '../ui/ErrorScreen';

/** Replaces `<App>` if the native objects cannot be created. There is no error log yet, so it shows the error. */
export function ServicesFailureScreen({ error }: { error: unknown }): ReactElement {
  useEffect(() => void hideSplashScreen(), []);
  return (
    <ErrorScreen
      title={START_FAILURES.engine.title}
      message="Restart the phone. If this stays, send us the text below."
    >
      <AppText variant="caption" tone="textMuted" selectable>
        {String(error)}
      </AppText>
    </ErrorScreen>
  );
}
