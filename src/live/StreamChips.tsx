import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/use-runtime';
import { STATE_LABELS } from '../stream/messages';
import type { SessionState } from '../stream/session-machine';
import { Chip } from '../ui/Chip';
import { formatDuration, formatMbps } from '../ui/format';
import { colors } from '../ui/theme';

const BADGE_COLORS: Record<SessionState, { color: string; backgroundColor: string }> = {
  idle: { color: colors.text, backgroundColor: colors.key },
  connecting: { color: colors.textOnLight, backgroundColor: colors.text },
  live: { color: colors.white, backgroundColor: colors.onAir },
  reconnecting: { color: colors.textOnLight, backgroundColor: colors.warning },
  error: { color: colors.danger, backgroundColor: colors.background },
};

export function StateBadge(): ReactElement {
  const state = useStore(useRuntime().session.status, (status) => status.state);
  const { color, backgroundColor } = BADGE_COLORS[state];
  const borderColor = state === 'error' ? color : backgroundColor;
  return (
    <Chip name="State" text={STATE_LABELS[state]} color={color} style={{ backgroundColor, borderColor }} />
  );
}

export function ElapsedChip(): ReactElement {
  const startedAtMs = useStore(useRuntime().session.status, (status) => status.startedAtMs);
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    if (startedAtMs === undefined) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [startedAtMs]);
  return <Chip name="Elapsed time" text={formatDuration(nowMs - (startedAtMs ?? nowMs))} />;
}

export function DestinationChip(): ReactElement {
  const name = useStore(useRuntime().broadcast.destinationName);
  return (
    <Chip name="Destination" text={name ?? 'No destination'} icon={ChevronDown} style={styles.destination} />
  );
}

export function BitrateChip(): ReactElement {
  const mbps = useStore(useRuntime().session.stats, (stats) => formatMbps(stats.bitrateKbps));
  return <Chip name="Bitrate" text={`${mbps} Mbps`} />;
}

export function RecordingChip(): ReactNode {
  const isRecording = useStore(useRuntime().recorder, (state) => state.activeFileName !== undefined);
  return isRecording && <Chip name="Recording" text="REC" icon={CircleDot} color={colors.danger} />;
}

const styles = StyleSheet.create({ destination: { maxWidth: 150, flexShrink: 1 } });
