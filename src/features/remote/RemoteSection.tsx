import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { StreamContext } from '../../stream/components/context';
import { SettingNumber } from '../../stream/components/SettingFields';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { QrCode } from '../../ui/QrCode';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { spacing } from '../../ui/theme';
import { showSaveError } from '../../ui/toast';
import { findBlockedPortError } from './blocked-ports';
import type { ListenerProblem } from './listener';
import { PinField } from './PinField';
import type { Remote } from './remote';

const PROBLEM_MESSAGES: Record<ListenerProblem, string> = {
  noPin: 'The saved PIN could not be read. Unlock the phone. If this stays, enter a new one.',
  noLanAddress: 'Join Wi-Fi or plug in Ethernet. The panel is never served over mobile data.',
  portInUse: 'Another app is using this port. Choose a different one.',
  socketError: 'The panel could not start on this network. Still trying.',
};

export function RemoteSection({ remote }: { remote: Remote }): ReactElement {
  const { settings } = useRequiredContext(StreamContext);
  const isEnabled = useStore(settings, (state) => state.remoteEnabled);
  return (
    <Section
      title="From a laptop"
      note={
        isEnabled
          ? 'The screen stays on while this is on. The panel is not encrypted, so use a network you trust.'
          : undefined
      }
    >
      <SwitchRow
        label="Remote control"
        hint="Run the stream from a browser on the same network"
        value={isEnabled}
        onChange={(value) => remote.setEnabled(value).catch(showSaveError)}
      />
      {isEnabled && (
        <>
          <PanelStatus remote={remote} />
          <PinField pin={remote.pin} />
          <SettingNumber name="remotePort" label="Port" findExtraError={findBlockedPortError} />
        </>
      )}
    </Section>
  );
}

function PanelStatus({ remote }: { remote: Remote }): ReactNode {
  const status = useStore(remote.status);
  const operatorCount = useStore(remote.operatorCount);
  if (status.state === 'failed') return <Notice tone="warning" text={PROBLEM_MESSAGES[status.problem]} />;
  if (status.state === 'awaitingApproval') {
    return (
      <>
        <Notice
          tone="warning"
          text={`The panel is paused, because the phone has a new address, ${status.address}.`}
        />
        <Button label="Use this network" onPress={remote.approveAddress} />
      </>
    );
  }
  if (status.state !== 'listening') return null;
  return (
    <View style={styles.address}>
      <QrCode text={status.url} label="QR code of the panel’s address" />
      <AppText variant="address" selectable style={styles.url}>
        {status.url}
      </AppText>
      <Notice
        tone={operatorCount > 0 ? 'good' : 'textMuted'}
        text={`${operatorCount || 'No'} ${operatorCount === 1 ? 'operator' : 'operators'} connected`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  address: { alignItems: 'center', gap: spacing.sm },
  url: { alignSelf: 'stretch', textAlign: 'center' },
});
