import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { useStore } from '../../../lib/state/use-store';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { DraftTextField } from '../../../ui/DraftTextField';
import { Notice } from '../../../ui/Notice';
import { NumberField } from '../../../ui/NumberField';
import { QrCode } from '../../../ui/QrCode';
import { Section } from '../../../ui/Section';
import { spacing } from '../../../ui/theme';
import { showSaveError } from '../../../ui/toast';
import { DEFAULT_PORT, formatPairingCode, formatStreamerUrl } from '../protocol/pairing';
import { findPasswordError } from '../protocol/password';
import type { ListenerStatus } from '../streamer/listener';
import { MoblinkContext } from './context';
import { DeviceNameField } from './DeviceNameField';

const PROBLEM_MESSAGES = {
  noPassword: 'The saved password could not be read. Unlock the phone. If this stays, enter a new one.',
  noLocalNetwork: 'Turn on this phone’s hotspot, or join the relay’s hotspot or a Wi-Fi network.',
  portInUse: 'Another app is using this port. Choose a different one.',
  socketError: 'Relays cannot join on this network. Still trying.',
};

export function PairingSection(): ReactElement {
  const { settings, streamer } = useRequiredContext(MoblinkContext).moblink;
  const password = useStore(streamer.password);
  const port = useStore(settings, ({ serverPort }) => serverPort);
  return (
    <Section
      title="Pairing"
      note="In this app, scan the code. In Moblin or Moblink, enter the password, and the address if it is not found."
    >
      {password ? (
        <Addresses password={password} />
      ) : (
        <Notice tone="warning" text={PROBLEM_MESSAGES.noPassword} />
      )}
      <DraftTextField
        label="Password"
        hint="Changing it disconnects every relay."
        isSecret
        value={password ?? ''}
        findError={(text) => findPasswordError(trimPastedText(text))}
        onCommit={(text) => streamer.password.saveSecret(trimPastedText(text)).catch(showSaveError)}
      />
      <DeviceNameField />
      <NumberField
        label="Port"
        value={port}
        findError={(value) => settings.findError({ serverPort: value ?? DEFAULT_PORT })}
        onCommit={(value) => settings.update({ serverPort: value ?? DEFAULT_PORT })}
      />
    </Section>
  );
}

function Addresses({ password }: { password: string }): ReactNode {
  const listeners = useStore(useRequiredContext(MoblinkContext).moblink.streamer.listeners);
  if (listeners.length === 0) return <Notice tone="warning" text={PROBLEM_MESSAGES.noLocalNetwork} />;
  return listeners.map((listener) => (
    <Address key={listener.address} listener={listener} password={password} />
  ));
}

function Address({ listener, password }: { listener: ListenerStatus; password: string }): ReactNode {
  // The code holds the password, so it is hidden at first.
  const [isCodeShown, setCodeShown] = useState(false);
  if (listener.state === 'starting') return null;
  if (listener.state !== 'listening')
    return <Notice tone="warning" text={PROBLEM_MESSAGES[listener.state]} />;
  return (
    <View style={styles.address}>
      <AppText variant="address" selectable>
        {formatStreamerUrl(listener)}
      </AppText>
      {isCodeShown && <QrCode text={formatPairingCode({ ...listener, password })} label="Pairing code" />}
      <Button
        label={isCodeShown ? 'Hide pairing code' : 'Show pairing code'}
        icon={QrCodeIcon}
        style={styles.button}
        onPress={() => setCodeShown(!isCodeShown)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  address: { alignItems: 'center', gap: spacing.sm },
  button: { alignSelf: 'stretch' },
});
