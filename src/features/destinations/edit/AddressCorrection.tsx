import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { TextField } from '../../../ui/TextField';
import { addScheme, convertListenerToCaller, findListenerHost } from '../address/corrections';
import { ERROR_MESSAGES } from '../address/messages';
import { parseAddress } from '../address/parse-address';

interface CorrectionProps {
  text: string;
  onCorrect: (text: string) => void;
}

/** Asks for what an unusable address lacks: its scheme, or the computer that listens. */
export function AddressCorrection({ text, onCorrect }: CorrectionProps): ReactNode {
  const result = parseAddress(text);
  if (!('error' in result)) return null;

  if (result.error === 'missing-scheme' && !('error' in parseAddress(addScheme(text, 'srt')))) {
    return (
      <ButtonRow>
        <Button label="Use srtla://" onPress={() => onCorrect(addScheme(text, 'srtla'))} />
        <Button label="Use srt://" onPress={() => onCorrect(addScheme(text, 'srt'))} />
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
