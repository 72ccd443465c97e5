import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { TextField } from '../../../ui/TextField';
import { addScheme, convertListenerToCaller, findListenerHost } from '../address/corrections';
import { ERROR_MESSAGES } from '../address/messages';
import { parseAddress } from '../address/parse-address';
import type { DestinationKind } from '../address/platforms';

const SRT_PROTOCOLS = ['srtla', 'srt'] as const;
const RTMP_PROTOCOLS = ['rtmps', 'rtmp'] as const;

interface CorrectionProps {
  text: string;
  onCorrect: (text: string) => void;
}

/** Asks for what an unusable address lacks: its scheme, or the computer that listens. */
export function AddressCorrection({
  kind,
  text,
  onCorrect,
}: CorrectionProps & { kind: DestinationKind }): ReactNode {
  const result = parseAddress(text);
  if (!('error' in result)) return null;

  const protocols = kind === 'srt' ? SRT_PROTOCOLS : RTMP_PROTOCOLS;
  if (result.error === 'missing-scheme' && !('error' in parseAddress(addScheme(text, protocols[0])))) {
    return (
      <ButtonRow>
        {protocols.map((protocol) => (
          <Button
            key={protocol}
            label={`Use ${protocol}://`}
            onPress={() => onCorrect(addScheme(text, protocol))}
          />
        ))}
      </ButtonRow>
    );
  }
  const listenerHost = result.error === 'listener-address' ? findListenerHost(text) : undefined;
  return (
    listenerHost !== undefined && (
      <ListenerCorrection text={text} defaultHost={listenerHost} onCorrect={onCorrect} />
    )
  );
}

function ListenerCorrection({
  text,
  defaultHost,
  onCorrect,
}: CorrectionProps & { defaultHost: string }): ReactElement {
  const [host, setHost] = useState(defaultHost);
  const [error, setError] = useState<string>();

  function applyHost(): void {
    const callerUrl = convertListenerToCaller(text, host);
    if (callerUrl === undefined) setError(ERROR_MESSAGES['bad-host']);
    else onCorrect(callerUrl);
  }

  return (
    <>
      <TextField
        label="Computer’s address"
        hint="Its public IP address or host name, without the port. On the same Wi-Fi, its local address works."
        inputMode="url"
        value={host}
        error={error}
        onChangeText={setHost}
        onSubmitEditing={applyHost}
      />
      <Button label="Send to this computer" onPress={applyHost} />
    </>
  );
}
