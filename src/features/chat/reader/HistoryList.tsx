import ArrowDown from 'lucide-react-native/icons/arrow-down';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, type NativeScrollEvent, StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { colors, radii, spacing } from '../../../ui/theme';
import type { HistoryEntry } from '../history/chat-history';
import { EntryRow, type RowOptions } from './EntryRow';
import { EmptyMessage } from './RecentEntries';

const PAUSE_SCROLL_OFFSET = 24;
/** In list heights. Rows off screen are only of use while the list is scrolled. */
const WINDOW_SIZES = { following: 2, paused: 7 };

interface HistoryListProps {
  /** Newest first. */
  entries: HistoryEntry[];
  /** The whole history, newest first. During a raid `entries` has gaps. */
  getSnapshot: () => HistoryEntry[];
  rowOptions: RowOptions;
  onClose: () => void;
}

/** Follows new entries. Scrolled up, it shows a snapshot, so no row moves or expires while it is read. */
export function HistoryList({ entries, getSnapshot, rowOptions, onClose }: HistoryListProps): ReactElement {
  const list = useRef<FlatList<HistoryEntry>>(null);
  const [snapshot, setSnapshot] = useState<HistoryEntry[]>();
  const listedEntries = snapshot ?? entries;

  function handleScroll({ contentOffset }: NativeScrollEvent): void {
    setSnapshot(contentOffset.y > PAUSE_SCROLL_OFFSET ? (snapshot ?? getSnapshot()) : undefined);
  }

  return (
    <View role="region" aria-label="Chat history" style={styles.panel}>
      <View style={styles.header}>
        <AppText variant="heading" tone="textMuted" role="heading" style={styles.title}>
          {snapshot ? 'Paused' : 'Chat'}
        </AppText>
        {snapshot && (
          <Button
            label="Newest"
            icon={ArrowDown}
            variant="latched"
            onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        )}
        <Button label="Close chat" icon={X} layout="icon" onPress={onClose} />
      </View>
      {listedEntries.length === 0 ? (
        <EmptyMessage />
      ) : (
        <FlatList
          ref={list}
          inverted
          data={listedEntries}
          keyExtractor={({ key }) => String(key)}
          renderItem={({ item }) => <EntryRow entry={item} {...rowOptions} />}
          windowSize={snapshot ? WINDOW_SIZES.paused : WINDOW_SIZES.following}
          onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.divider,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, marginLeft: spacing.sm },
});
