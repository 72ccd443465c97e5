import { useFocusEffect } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import Scan from 'lucide-react-native/icons/scan';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { PreviewFrame } from '../../../stream/components/PreviewFrame';
import { useIsStreaming } from '../../../stream/components/use-is-streaming';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { MaxFontScaleContext } from '../../../ui/font-scale';
import { Notice } from '../../../ui/Notice';
import { contentStyle, Screen } from '../../../ui/Screen';
import { colors, maxFontScales, spacing } from '../../../ui/theme';
import { ERROR_MESSAGES } from '../address/messages';
import { parseAddress } from '../address/parse-address';
import { DestinationsContext } from '../context';
import { returnToList } from '../navigation';
import { ImportDialog } from './ImportDialog';
import { watchQrCodesWhileIdle } from './qr-scanner';

const TITLE = 'Scan QR code';

export function ImportScreen(): ReactElement {
  const isStreaming = useIsStreaming();
  if (!isStreaming) return <Scanner />;
  return (
    <Screen title={TITLE}>
      <EmptyState icon={Radio} title="You are live" message="Stop the stream to import a destination." />
    </Screen>
  );
}

function Scanner(): ReactElement {
  const dependencies = useRequiredContext(DestinationsContext);
  const [scannedText, setScannedText] = useState<string>();
  // A code stays in view after its dialog closes, and must not open it again.
  const [answeredText, setAnsweredText] = useState<string>();
  const result = useMemo(
    () => (scannedText && scannedText !== answeredText ? parseAddress(scannedText) : undefined),
    [scannedText, answeredText],
  );
  const parsed = result && !('error' in result) ? result : undefined;

  // Paused during the question, so that another code cannot replace the one the user is reading.
  useFocusEffect(
    useCallback(
      () => (parsed ? undefined : watchQrCodesWhileIdle(dependencies, setScannedText)),
      [dependencies, parsed],
    ),
  );

  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      action={
        <Button
          label="Swap cameras"
          icon={SwitchCamera}
          layout="icon"
          onPress={dependencies.buttons.swapCameras}
        />
      }
    >
      <PreviewFrame>
        {({ width, height }) => (
          <View style={styles.viewfinder}>
            <Scan color={colors.white} size={Math.min(width, height) * 0.9} strokeWidth={0.4} />
          </View>
        )}
      </PreviewFrame>
      <MaxFontScaleContext value={maxFontScales.compact}>
        <View style={[contentStyle, styles.footer]}>
          {result && 'error' in result ? (
            <Notice tone="warning" text={`This code cannot be used. ${ERROR_MESSAGES[result.error]}`} />
          ) : (
            <Notice
              tone="textMuted"
              text="Point the camera at a code with an address, a stream key, or a Moblin or Larix link."
            />
          )}
          {scannedText !== undefined && scannedText === answeredText && (
            <Button label="Review the last code" onPress={() => setAnsweredText(undefined)} />
          )}
        </View>
      </MaxFontScaleContext>
      {parsed && (
        <ImportDialog
          parsed={parsed}
          onImported={returnToList}
          onClose={() => setAnsweredText(scannedText)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  footer: { gap: spacing.md },
});
