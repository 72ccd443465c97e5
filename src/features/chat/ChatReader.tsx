import { type ReactElement, useEffect, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { MaxFontScaleContext } from '../../ui/font-scale';
import { maxFontScales } from '../../ui/theme';
import { ChatContext } from './context';
import { HistoryList } from './reader/HistoryList';
import { watchPacedEntries } from './reader/pacing';
import { RecentEntries } from './reader/RecentEntries';

interface ChatReaderProps {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  closedStyle?: StyleProp<ViewStyle>;
}

/** Unfiltered chat for the streamer alone: the newest entries or, when open, the scrollable history. */
export function ChatReader({ isOpen, onOpenChange, closedStyle }: ChatReaderProps): ReactElement {
  const { chat, views } = useRequiredContext(ChatContext);
  const [pacedEntries, setPacedEntries] = useState(chat.history.getState);
  useEffect(() => watchPacedEntries(chat.history, setPacedEntries), [chat]);
  const entries = [...pacedEntries].reverse();
  const filter = useStore(chat.filter);
  const fontSize = useStore(chat.settings, (settings) => settings.fontSize);
  const rowOptions = { views, filter, fontSize };
  return (
    <MaxFontScaleContext value={maxFontScales.medium}>
      {isOpen ? (
        <HistoryList
          entries={entries}
          getSnapshot={() => [...chat.history.getState()].reverse()}
          rowOptions={rowOptions}
          onClose={() => onOpenChange(false)}
        />
      ) : (
        <RecentEntries
          entries={entries}
          rowOptions={rowOptions}
          onPress={() => onOpenChange(true)}
          style={closedStyle}
        />
      )}
    </MaxFontScaleContext>
  );
}
