import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from '../../lib/state/use-store';
import { STATE_LABELS } from '../../stream/messages';
import type { SessionState } from '../../stream/session-machine';
import { AppText } from '../../ui/AppText';
import { formatDuration, formatMbps } from '../../ui/format';
import { colors, radii, spacing } from '../../ui/theme';
import { useRuntime } from '../runtime/use-runtime';
import { Chip } from './Chip';

const BADGE_COLORS: Record<SessionState, { color: string; backgroundColor: string }> = {
  idle: { color: colors.text, backgroundColor: colors.button },
  connecting: { color: colors.textOnLight, backgroundColor: colors.text },
  live: { color: colors.white, backgroundColor: colors.onAir },
  reconnecting: { color: colors.textOnLight, backgroundColor: colors.warning },
  error: { color: colors.danger, backgroundColor: colors.background },
};

export function StateBadge(): ReactElement {
  const { session, recorder } = useRuntime();
  const state = useStore(session.status, (status) => status.state);
  const isRecording = useStore(recorder, ({ activeFileName }) => activeFileName !== undefined);
  const hasStarted = useStore(session.status, ({ startedAtMs }) => startedAtMs !== undefined);
  const { color, backgroundColor } = BADGE_COLORS[state];
  const isOnlyRecording = isRecording && !hasStarted;
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor, borderColor: state === 'error' || isOnlyRecording ? color : backgroundColor },
      ]}
    >
      <AppText
        variant="chip"
        aria-label={`State: ${STATE_LABELS[state]}`}
        aria-live="polite"
        style={{ color }}
      >
        {STATE_LABELS[state]}
      </AppText>
      <View style={styles.badgeRow}>
        {isOnlyRecording ? (
          <ElapsedTime label="Recorded time" color={color} isRunning getElapsedMs={recorder.getElapsedMs} />
        ) : (
          <ElapsedTime
            label="Elapsed time"
            color={color}
            isRunning={hasStarted}
            getElapsedMs={session.getElapsedMs}
          />
        )}
        {isRecording && (
          <AppText
            variant="chipCaption"
            aria-label="Recording"
            style={{ color: state === 'idle' ? colors.danger : color }}
          >
            REC
          </AppText>
        )}
      </View>
    </View>
  );
}

interface ElapsedTimeProps {
  label: string;
  color: string;
  isRunning: boolean;
  getElapsedMs: () => number;
}

function ElapsedTime({ label, color, isRunning, getElapsedMs }: ElapsedTimeProps): ReactElement {
  const [elapsedMs, setElapsedMs] = useState(getElapsedMs);
  useEffect(() => {
    setElapsedMs(getElapsedMs());
    if (!isRunning) return undefined;
    const timer = setInterval(() => setElapsedMs(getElapsedMs()), 1000);
    return () => clearInterval(timer);
  }, [getElapsedMs, isRunning]);
  const text = formatDuration(elapsedMs);
  return (
    <AppText variant="smallLabel" aria-label={`${label}: ${text}`} style={{ color }}>
      {text}
    </AppText>
  );
}

export function DestinationChip(): ReactElement {
  const name = useStore(useRuntime().broadcast.destinationName);
  return <Chip caption="Destination" text={name ?? 'None'} icon={ChevronDown} style={styles.destination} />;
}

export function BitrateChip({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const mbps = useStore(useRuntime().session.stats, (stats) => formatMbps(stats.bitrateKbps));
  return <Chip caption="Mbps" text={mbps} accessibilityLabel={`Bitrate: ${mbps} Mbps`} style={style} />;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 68,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2,
  },
  badgeRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  destination: { flexShrink: 1 },
});
