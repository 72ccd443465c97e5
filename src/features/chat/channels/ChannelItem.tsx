import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../../lib/state/use-store';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { DeleteButton } from '../../../ui/DeleteButton';
import { useIsLargeText } from '../../../ui/font-scale';
import { Notice, type NoticeProps } from '../../../ui/Notice';
import { SwitchRow } from '../../../ui/SwitchRow';
import { spacing } from '../../../ui/theme';
import type { ConnectionStatus } from '../connection/chat-source';
import { PLATFORM_NAMES } from '../events/chat-events';
import type { Channel } from './channel';
import type { Channels } from './channels';

const STATUS_NOTICES: Record<ConnectionStatus | 'disconnected', NoticeProps & { advice?: string }> = {
  disconnected: { tone: 'textMuted', text: 'Not connected' },
  connecting: { tone: 'textMuted', text: 'Connecting…' },
  connected: { tone: 'good', text: 'Connected' },
  offline: {
    tone: 'warning',
    text: 'Chat offline',
    advice: 'It comes back by itself when it can be reached.',
  },
  'not-found': {
    tone: 'danger',
    text: 'No such channel',
    advice: 'Check the spelling. The channel may have been renamed or suspended.',
  },
  blocked: {
    tone: 'warning',
    text: 'Blocked by Kick',
    advice:
      'Kick refused to look the channel up from this network. Edit the channel and enter its chatroom ID.',
  },
};

export function ChannelItem({ channel, channels }: { channel: Channel; channels: Channels }): ReactElement {
  const { id, name, platform, enabled } = channel;
  const status = useStore(channels.statuses, (statuses) => statuses[id] ?? 'disconnected');
  const isLargeText = useIsLargeText();
  const { advice, ...notice } = STATUS_NOTICES[status];
  const fullName = `${name} on ${PLATFORM_NAMES[platform]}`;

  return (
    <View role="group" aria-label={fullName} style={styles.item}>
      <SwitchRow
        label={name}
        accessibilityLabel={fullName}
        hint={PLATFORM_NAMES[platform]}
        value={enabled}
        onChange={(isEnabled) => channels.setEnabled(id, isEnabled)}
      />
      <View style={[styles.statusRow, isLargeText && styles.wrappingRow]}>
        <Notice {...notice} style={isLargeText ? styles.fullWidthStatus : styles.status} />
        <Button
          label={`Edit ${fullName}`}
          icon={Pencil}
          layout="icon"
          onPress={() => router.navigate({ pathname: '/chat-channel', params: { id } })}
        />
        <DeleteButton
          name={fullName}
          message="Its chat is no longer shown."
          onDelete={() => channels.deleteChannel(id)}
        />
      </View>
      {advice !== undefined && (
        <AppText variant="caption" tone="textMuted">
          {advice}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap' },
  status: { flex: 1 },
  fullWidthStatus: { width: '100%' },
});
