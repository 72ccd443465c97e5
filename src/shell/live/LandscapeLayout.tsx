import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChatReader } from '../../features/chat/ChatReader';
import { useStore } from '../../lib/state/use-store';
import { sizes, spacing } from '../../ui/theme';
import { useRuntime } from '../runtime/use-runtime';
import { ButtonColumns, FoldedButtonColumn } from './ButtonGroups';
import { getFoldedCorner } from './button-placement';
import { GoLiveButton } from './GoLiveButton';
import { LiveNotices } from './LiveNotices';
import { LivePreview } from './LivePreview';
import type { LayoutProps } from './layout-props';
import { StatusRow } from './StatusRow';
import { TopBar } from './TopBar';
import { useHasLinkGrid } from './use-shown-links';

const GO_LIVE_WIDTH = 112;
const OPEN_CHAT_WIDTH = 320;

/**
 * The preview fills the screen, and the controls lie over its edges.
 * Privacy renders it again to move chat, which is why the bars and the buttons are memoized.
 */
export function LandscapeLayout(props: LayoutProps): ReactElement {
  const { areButtonsFolded, isChatOpen, onChatOpenChange, onRequestStop } = props;
  const { chat, privacy, settings } = useRuntime();
  const safeAreaInsets = useSafeAreaInsets();
  const hasLinkGrid = useHasLinkGrid();
  const { isAvailable: hasChat, isShown } = useStore(chat.overlay);
  const isPrivate = useStore(privacy, (state) => state.isEnabled);
  const overlayPosition = useStore(chat.settings, (settings) => settings.position);
  const { inset } = useStore(chat.streamGeometry);
  const isStreamLandscape = useStore(settings, ({ orientation }) => orientation === 'landscape');

  // A portrait frame is too small here for its chat to be read.
  const usesOverlay = hasChat && isShown && isStreamLandscape;
  const isChatInPreview = usesOverlay && !isPrivate;
  const showsReader = hasChat && (isChatOpen || !isChatInPreview);
  // Independent of Privacy, so that its button stays in place when it is tapped.
  const chatPosition = usesOverlay ? overlayPosition : 'left';
  const { isLeft, isTop } = getFoldedCorner(chatPosition, inset);
  const foldedButtons = areButtonsFolded && <FoldedButtonColumn isTop={isTop} {...props} />;

  function getGoLivePlacement(): ViewStyle {
    if (!isStreamLandscape) return { right: 0 };
    if (isChatInPreview && chatPosition === 'bottom') return { left: 0 };
    return { left: '50%', marginLeft: -GO_LIVE_WIDTH / 2 };
  }

  return (
    <>
      <LivePreview onChatTap={isChatInPreview && !isChatOpen ? () => onChatOpenChange(true) : undefined} />
      <View style={[styles.controls, safeAreaInsets]}>
        <View style={styles.column}>
          <TopBar />
          <View style={styles.row}>
            {isLeft && foldedButtons}
            <View style={styles.column}>
              <View style={styles.statusArea}>
                {!hasLinkGrid && <StatusRow />}
                <View style={styles.notices}>
                  <LiveNotices />
                </View>
              </View>
              {showsReader && (
                <View
                  style={[
                    styles.chatArea,
                    !isStreamLandscape && styles.narrowChatArea,
                    isChatOpen && styles.openChatArea,
                  ]}
                >
                  <ChatReader isOpen={isChatOpen} onOpenChange={onChatOpenChange} />
                </View>
              )}
            </View>
          </View>
        </View>
        <View style={styles.buttons}>
          {!areButtonsFolded && <ButtonColumns {...props} />}
          {!isLeft && foldedButtons}
        </View>
        {!areButtonsFolded && !isChatOpen && (
          <View style={[styles.goLive, getGoLivePlacement()]}>
            <GoLiveButton onRequestStop={onRequestStop} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    gap: spacing.sm,
    margin: spacing.sm,
    pointerEvents: 'box-none',
  },
  column: { flex: 1, gap: spacing.xs, pointerEvents: 'box-none' },
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  // Notices sit beside the status row if there is room, to stay off the middle of the preview.
  statusArea: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  notices: { flexGrow: 1, flexBasis: 300, alignItems: 'flex-start', pointerEvents: 'box-none' },
  // As wide when folded, so the top bar neither moves nor covers an inset at the top right.
  buttons: {
    minWidth: 2 * sizes.stackedButtonWidth + spacing.sm,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Ends left of the centered Go Live button.
  chatArea: { flex: 1, width: '52%', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // Ends left of a portrait frame.
  narrowChatArea: { width: '42%' },
  openChatArea: { width: OPEN_CHAT_WIDTH },
  goLive: { position: 'absolute', bottom: 0, width: GO_LIVE_WIDTH },
});
