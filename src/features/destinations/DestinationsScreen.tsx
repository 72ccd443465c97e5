import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { useIsStreaming } from '../../stream/components/use-is-streaming';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { contentStyle, Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { MAX_DESTINATION_COUNT } from './address/limits';
import { DESTINATION_LIMIT_MESSAGE } from './address/messages';
import { DestinationsContext } from './context';
import { DestinationRow } from './DestinationRow';
import type { Destination } from './destination-rows';
import { NextStreamNotice } from './NextStreamNotice';

function openNewDestination(): void {
  router.navigate('/destinations/edit');
}

function renderRow({ item }: { item: Destination }): ReactElement {
  return <DestinationRow destination={item} />;
}

export function DestinationsScreen(): ReactElement {
  const { destinations } = useRequiredContext(DestinationsContext);
  const list = useStore(destinations);
  const hasActive = useStore(destinations.active, (active) => active !== undefined);
  const isStreaming = useIsStreaming();
  const isFull = list.length >= MAX_DESTINATION_COUNT;
  const scanButton = (
    <Button
      label="Scan QR code"
      icon={ScanQrCode}
      disabled={isStreaming || isFull}
      onPress={() => router.navigate('/destinations/import')}
    />
  );

  if (list.length === 0) {
    return (
      <Screen title="Destinations">
        {isStreaming && <NextStreamNotice />}
        <EmptyState
          icon={RadioTower}
          title="No destinations yet"
          message="Add your Twitch, Kick or YouTube stream key, or the address of your relay or OBS at home."
        >
          <View style={styles.emptyActions}>
            <ButtonRow>
              <Button label="Add" icon={Plus} variant="primary" onPress={openNewDestination} />
              {scanButton}
            </ButtonRow>
          </View>
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title="Destinations"
      isScrollable={false}
      action={<Button label="Add" variant="primary" disabled={isFull} onPress={openNewDestination} />}
    >
      <FlatList
        data={list}
        renderItem={renderRow}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponent={
          <View style={styles.list}>
            {isStreaming && <NextStreamNotice />}
            {!hasActive && (
              <Notice tone="warning" text="No destination is chosen. Tap the one to stream to." />
            )}
            {isFull && <Notice tone="textMuted" text={DESTINATION_LIMIT_MESSAGE} />}
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <AppText variant="caption" tone="textMuted">
              Tap to choose. Swipe left to delete.
            </AppText>
            {scanButton}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  footer: { gap: spacing.xl },
  emptyActions: { maxWidth: '100%' },
});
