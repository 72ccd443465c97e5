import { router, useFocusEffect } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useCallback } from 'react';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { useStore } from '../../../lib/state/use-store';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { DeleteButton } from '../../../ui/DeleteButton';
import { Field } from '../../../ui/Field';
import { formatBytes, formatMbps } from '../../../ui/format';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { showSaveError } from '../../../ui/toast';
import { AllowanceField } from '../../links/AllowanceField';
import { formatStreamerUrl } from '../protocol/pairing';
import { MoblinkContext } from './context';
import { DeviceNameField } from './DeviceNameField';
import { RELAY_STATUS_NOTICES } from './relay-status-notices';

export function RelayScreen(): ReactElement {
  const { moblink, isIdleCapturePaused } = useRequiredContext(MoblinkContext);
  const { relay } = moblink;
  const pairing = useStore(relay.pairing);
  const isEnabled = useStore(relay.isEnabled);
  useFocusEffect(
    useCallback(() => {
      isIdleCapturePaused.setState(true);
      return () => isIdleCapturePaused.setState(false);
    }, [isIdleCapturePaused]),
  );
  return (
    <Screen title="Relay">
      {(pairing || isEnabled) && (
        <>
          <StatusSection />
          <DataSection />
        </>
      )}
      <Section title="Streamer">
        {pairing ? (
          <Row label="Paired with" hint={formatStreamerUrl(pairing)}>
            <DeleteButton
              name="Pairing"
              message="This phone stops lending its data to this streamer."
              onDelete={() => relay.deletePairing().catch(showSaveError)}
            />
          </Row>
        ) : (
          <AppText tone="textMuted">
            Put both phones on one Wi-Fi or hotspot. On the streaming phone, turn on Accept relays, or
            Moblin’s Moblink streamer.
          </AppText>
        )}
        <Button
          label="Scan pairing code"
          icon={ScanLine}
          variant={pairing ? undefined : 'primary'}
          onPress={() => router.navigate('/moblink/scan')}
        />
        <Button label="Enter address" icon={Keyboard} onPress={() => router.navigate('/moblink/pair')} />
        <DeviceNameField />
      </Section>
    </Screen>
  );
}

function StatusSection(): ReactElement {
  const { relay, settings } = useRequiredContext(MoblinkContext).moblink;
  const status = useStore(relay.status);
  return (
    <Section note="On Android, you can turn the screen off. On an iPhone, leave this app open.">
      <SwitchRow
        label="Lend mobile data"
        value={status !== 'off'}
        onChange={(isRelayEnabled) => settings.update({ isRelayEnabled })}
      />
      <Notice {...RELAY_STATUS_NOTICES[status]} />
    </Section>
  );
}

function DataSection(): ReactElement {
  const { moblink, dataBudget } = useRequiredContext(MoblinkContext);
  const isForwarding = useStore(moblink.relay.status, (status) => status === 'forwarding');
  const { totalBytes, rateKbps } = useStore(moblink.relay.traffic);
  const monthBytes = useStore(dataBudget.usage, (usage) => usage.monthBytes.cellular ?? 0);
  return (
    <Section title="Mobile data">
      <Field label="Now" valueText={`${formatMbps(isForwarding ? rateKbps : 0)} Mbps`} />
      <Field label="Since the app opened" valueText={formatBytes(totalBytes)} />
      <Field label="This month" valueText={formatBytes(monthBytes)} />
      <AllowanceField linkId="cellular" hint="The relay stops there. This phone’s own streams count too." />
    </Section>
  );
}
