import { type ReactElement, useDeferredValue } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { MaxFontScaleContext } from '../../ui/font-scale';
import { maxFontScales } from '../../ui/theme';
import { ChatContext } from './context';
import { HistoryList } from './reader/HistoryList';
import { RecentEntries } from './reader/RecentEntries';

interface ChatReaderProps {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  closedStyle?: StyleProp<ViewStyle>;
}

/** Unfiltered chat for the streamer alone: the newest entries or, when open, the scrollable history. */
export function ChatReader({ isOpen, onOpenChange, closedStyle }: ChatReaderProps): ReactElement {
  const { chat, views } = useRequiredContext(ChatContext);
  // A deferred render yields to taps, so a raid does not delay Mute or Privacy.
  const entries = [...useDeferredValue(useStore(chat.history))].reverse();
  const filter = useStore(chat.filter);
  const fontSize = useStore(chat.settings, (settings) => settings.fontSize);
  const rowOptions = { views, filter, fontSize };
  return (
    <MaxFontScaleContext value={maxFontScales.medium}>
      {isOpen ? (
        <HistoryList entries={entries} rowOptions={rowOptions} onClose={() => onOpenChange(false)} />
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
