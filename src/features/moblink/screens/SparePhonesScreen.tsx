import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { useStore } from '../../../lib/state/use-store';
import { AppText } from '../../../ui/AppText';
import { LinkRow } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { showSaveError } from '../../../ui/toast';
import { MoblinkContext } from './context';
import { PairingSection } from './PairingSection';
import { RelaysSection } from './RelaysSection';

export function SparePhonesScreen(): ReactElement {
  const { settings, streamer } = useRequiredContext(MoblinkContext).moblink;
  const isEnabled = useStore(settings, ({ isServerEnabled }) => isServerEnabled);
  return (
    <Screen title="Spare phones">
      <AppText tone="textMuted">
        A relay is a spare phone on the same Wi-Fi or hotspot. Its mobile data becomes one more link.
      </AppText>
      <Section>
        <SwitchRow
          label="Accept relays"
          hint="They can run this app, Moblin or Moblink"
          value={isEnabled}
          onChange={(value) => streamer.setEnabled(value).catch(showSaveError)}
        />
        <LinkRow
          label="Use this phone as a relay"
          hint="Lend its mobile data to a streamer"
          onPress={() => router.navigate('/moblink/relay')}
        />
      </Section>
      {isEnabled && (
        <>
          <RelaysSection />
          <PairingSection />
        </>
      )}
    </Screen>
  );
}
