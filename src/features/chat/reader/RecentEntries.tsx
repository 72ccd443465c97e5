import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { getPressedStyle } from '../../../ui/Row';
import { colors, radii, sizes, spacing } from '../../../ui/theme';
import type { HistoryEntry } from '../history/chat-history';
import { EntryRow, type RowOptions } from './EntryRow';
import { MAX_ENTRIES_PER_STEP, STEP_INTERVAL_MS } from './pacing';

/** Enough single-row entries to fill the area below the preview on a large phone. */
const MAX_ENTRY_COUNT = 16;
const MAX_ROWS_PER_ENTRY = 4;

interface RecentEntriesProps {
  /** Newest first. */
  entries: HistoryEntry[];
  rowOptions: RowOptions;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The newest entries from the bottom up. Older ones are clipped at the top. */
export function RecentEntries({ entries, rowOptions, onPress, style }: RecentEntriesProps): ReactElement {
  // Privacy mounts this view, and mounting every row at once would block the thread at that moment.
  const [entryCount, setEntryCount] = useState(0);
  useEffect(() => {
    const timer = setTimeout(
      () => setEntryCount(Math.min(entryCount + MAX_ENTRIES_PER_STEP, MAX_ENTRY_COUNT)),
      STEP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [entryCount]);
  return (
    <Pressable
      role="button"
      aria-label="Chat history"
      onPress={onPress}
      style={(state) => [styles.panel, style, getPressedStyle(state)]}
    >
      {entries.slice(0, entryCount).map((entry) => (
        <EntryRow key={entry.key} entry={entry} maxRowCount={MAX_ROWS_PER_ENTRY} {...rowOptions} />
      ))}
      {entries.length === 0 && <EmptyMessage />}
    </Pressable>
  );
}

export function EmptyMessage(): ReactElement {
  return (
    <AppText variant="caption" tone="textMuted" style={styles.emptyMessage}>
      Chat messages will show here
    </AppText>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'column-reverse',
    padding: spacing.xs,
    borderRadius: radii.button,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  emptyMessage: { margin: 'auto', textAlign: 'center' },
});
