import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { ScannerScreen } from '../../../stream/components/ScannerScreen';
import { useIsStreaming } from '../../../stream/components/use-is-streaming';
import { Notice, type NoticeProps } from '../../../ui/Notice';
import { goBack } from '../../../ui/navigation';
import { showSaveError } from '../../../ui/toast';
import { watchQrCodesWhileIdle } from '../../destinations/import/qr-scanner';
import { parsePairingCode } from '../protocol/pairing';
import { MoblinkContext } from './context';

export function PairingScanScreen(): ReactElement {
  const dependencies = useRequiredContext(MoblinkContext);
  const { relay } = dependencies.moblink;
  const isStreaming = useIsStreaming();
  const [scannedText, setScannedText] = useState('');
  const pairing = useMemo(() => parsePairingCode(scannedText), [scannedText]);

  useFocusEffect(
    useCallback(
      () => (pairing ? undefined : watchQrCodesWhileIdle(dependencies, setScannedText)),
      [dependencies, pairing],
    ),
  );
  useEffect(() => {
    if (!pairing) return;
    relay.savePairing(pairing).catch(showSaveError);
    goBack();
  }, [relay, pairing]);

  function getNotice(): NoticeProps {
    if (isStreaming) return { tone: 'warning', text: 'Stop the stream to scan a code.' };
    if (scannedText && !pairing) return { tone: 'warning', text: 'This is not a pairing code.' };
    return { tone: 'textMuted', text: 'The streaming phone shows its code under Settings > Spare phones.' };
  }

  return (
    <ScannerScreen title="Scan pairing code" onSwapCameras={dependencies.buttons.swapCameras}>
      <Notice {...getNotice()} />
    </ScannerScreen>
  );
}
