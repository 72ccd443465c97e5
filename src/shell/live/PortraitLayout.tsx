import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ChatReader } from '../../features/chat/ChatReader';
import { useStore } from '../../lib/state/use-store';
import { radii, spacing } from '../../ui/theme';
import { useRuntime } from '../runtime/use-runtime';
import { ButtonRows } from './ButtonGroups';
import { LiveNotices } from './LiveNotices';
import { LivePreview } from './LivePreview';
import type { LayoutProps } from './layout-props';
import { StatusRow } from './StatusRow';
import { TopBar } from './TopBar';

/** Notices and chat fill the area below a landscape frame, and lie over a portrait one. */
export function PortraitLayout(props: LayoutProps): ReactElement {
  const { isChatOpen, onChatOpenChange } = props;
  const { chat, settings } = useRuntime();
  const hasChat = useStore(chat.overlay, ({ isAvailable }) => isAvailable);
  const isStreamLandscape = useStore(settings, ({ orientation }) => orientation === 'landscape');
  const isChatBelow = hasChat && isStreamLandscape;
  const stackedPreviewStyle = [styles.stackedPreview, isChatOpen && styles.smallPreview];

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.content}>
        <View style={styles.overPreview}>
          <TopBar />
          <View style={[styles.meter, isChatBelow && styles.floatingMeter]}>
            {!(isChatBelow && isChatOpen) && <StatusRow />}
          </View>
        </View>
        <View style={isStreamLandscape ? stackedPreviewStyle : styles.fullPreview}>
          <LivePreview />
        </View>
        <LiveNotices hasFreeSpace={isStreamLandscape && !hasChat} />
        {hasChat && (
          <View style={styles.chatArea}>
            <ChatReader
              isOpen={isChatOpen}
              onOpenChange={onChatOpenChange}
              closedStyle={isChatBelow ? styles.chatBelowPreview : styles.chatOverPreview}
            />
          </View>
        )}
      </View>
      <ButtonRows {...props} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm, padding: spacing.sm },
  content: { flex: 1, gap: spacing.xs },
  overPreview: { zIndex: 1, pointerEvents: 'box-none' },
  meter: { paddingTop: spacing.xs, pointerEvents: 'box-none' },
  // Over the preview, so that it takes no height from chat. It would cover the small preview.
  floatingMeter: {
    position: 'absolute',
    top: '100%',
    left: spacing.xs,
    right: spacing.xs,
    marginTop: spacing.xs,
  },
  fullPreview: { position: 'absolute', top: 0, bottom: 0, left: -spacing.sm, right: -spacing.sm },
  stackedPreview: {
    width: '100%',
    aspectRatio: 16 / 9,
    flexShrink: 1,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  smallPreview: { aspectRatio: 4 },
  // Banners shrink the preview once chat is down to this height.
  chatArea: { flexGrow: 1, flexBasis: 104, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  chatBelowPreview: { flex: 1 },
  // Leaves the default inset uncovered.
  chatOverPreview: { width: '64%', maxHeight: '40%' },
});
