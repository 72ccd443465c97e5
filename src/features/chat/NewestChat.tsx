import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { ChatContext } from './context';
import { EntryRow } from './reader/EntryRow';
import { EmptyMessage } from './reader/RecentEntries';

const MAX_ENTRY_COUNT = 8;
const MAX_ROWS_PER_ENTRY = 3;
const FONT_SIZE = 16;

/** The newest entries from the bottom up. It takes no touches. */
export function NewestChat({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { chat, views } = useRequiredContext(ChatContext);
  const entries = useStore(chat.history).slice(-MAX_ENTRY_COUNT).reverse();
  const rowOptions = { views, filter: useStore(chat.filter), fontSize: FONT_SIZE };
  return (
    <View role="list" aria-label="Newest chat" style={[styles.list, style]}>
      {entries.map((entry) => (
        <EntryRow key={entry.key} entry={entry} maxRowCount={MAX_ROWS_PER_ENTRY} {...rowOptions} />
      ))}
      {entries.length === 0 && <EmptyMessage />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'column-reverse', overflow: 'hidden', pointerEvents: 'none' },
});
