import { useFocusEffect } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { ScannerScreen } from '../../../stream/components/ScannerScreen';
import { useIsStreaming } from '../../../stream/components/use-is-streaming';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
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
    <ScannerScreen title={TITLE} onSwapCameras={dependencies.buttons.swapCameras}>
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
      {parsed && (
        <ImportDialog
          parsed={parsed}
          onImported={returnToList}
          onClose={() => setAnsweredText(scannedText)}
        />
      )}
    </ScannerScreen>
  );
}
