import { clamp } from 'es-toolkit';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import type { PreviewSize } from '../../stream/components/PreviewFrame';
import { AppText } from '../../ui/AppText';
import { TapTarget } from '../../ui/TapTarget';
import { colors, radii, sizes, spacing } from '../../ui/theme';
import { ChatContext } from './context';
import { getStreamLayout } from './overlay/chat-layout';

/** The page does not report its lines' heights. This is that of a line with two rows. */
const ESTIMATED_LINE_HEIGHT_EM = 3.3;
const ALIGNMENTS = { left: 'flex-start', bottom: 'center', right: 'flex-end' } as const;

interface OverlayTapTargetProps {
  size: PreviewSize;
  onTap: () => void;
}

/** Lies over the chat lines in the preview. With no line on the stream, it shows a label instead. */
export function OverlayTapTarget({ size, onTap }: OverlayTapTargetProps): ReactElement {
  const { chat } = useRequiredContext(ChatContext);
  const lineCount = useStore(chat.lines, (lines) => lines.length);
  const { inset } = useStore(chat.streamGeometry);
  const { frame, fontSizePx, position } = getStreamLayout(useStore(chat.settings), {
    size: { widthPx: size.width, heightPx: size.height },
    inset,
  });
  const height = clamp(lineCount * ESTIMATED_LINE_HEIGHT_EM * fontSizePx, sizes.touchTarget, frame.height);
  const rect = { left: frame.x, top: frame.y + frame.height - height, width: frame.width, height };
  return (
    <TapTarget label="Chat history" onTap={onTap} style={[rect, { alignItems: ALIGNMENTS[position] }]}>
      {lineCount === 0 && (
        <View style={styles.label}>
          <MessagesSquare color={colors.text} size={sizes.icon} />
          <AppText variant="chip">Chat</AppText>
        </View>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.scrim,
  },
});
