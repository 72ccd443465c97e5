import { range } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { colors, radii } from '../../ui/theme';
import type { InsetRect } from '../cameras/pip-layout';
import { ChatTile } from './ChatTile';
import { getStreamLayout, type StreamGeometry } from './overlay/chat-layout';
import { createChatLine } from './overlay/chat-line';
import { type ChatStyle, STYLE_RANGES } from './overlay/chat-settings';

/** Leaves room for a slider under the preview on a phone held sideways. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.4;
const EXAMPLE_TEXTS = [
  'This is how chat looks',
  'Hello! 👋',
  'A longer message wraps at the width that you choose',
];
const EXAMPLE_LINES = range(STYLE_RANGES.maxLines.max).map((index) => {
  const text = EXAMPLE_TEXTS[index % EXAMPLE_TEXTS.length] ?? '';
  return createChatLine(
    index,
    { type: 'message', author: `Viewer${index + 1}`, color: null, text, emotes: [], badges: [] },
    { platform: index % 2 === 0 ? 'twitch' : 'kick' },
  );
});

interface StylePreviewProps {
  chatStyle: ChatStyle;
  geometry: StreamGeometry;
}

/** The stream's frame at a small scale with example lines, so the style can be set while chat is quiet. */
export function StylePreview({ chatStyle, geometry: { size, inset } }: StylePreviewProps): ReactElement {
  const [availableWidth, setAvailableWidth] = useState(0);
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const scale = Math.min(availableWidth / size.widthPx, maxHeight / size.heightPx);
  const [width, height] = [size.widthPx * scale, size.heightPx * scale];
  return (
    <View
      accessible
      role="img"
      aria-label="Preview of chat on the stream"
      style={styles.container}
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <View style={[styles.frame, { width, height }]}>
        {inset && <InsetOutline inset={inset} />}
        {scale > 0 && (
          <ChatTile
            layout={getStreamLayout(chatStyle, { size: { widthPx: width, heightPx: height }, inset })}
            lines={EXAMPLE_LINES.slice(0, chatStyle.maxLines)}
          />
        )}
      </View>
    </View>
  );
}

function InsetOutline({ inset: { x, y, w, h } }: { inset: InsetRect }): ReactElement {
  return (
    <View
      style={[
        styles.inset,
        { left: `${x * 100}%`, top: `${y * 100}%`, width: `${w * 100}%`, height: `${h * 100}%` },
      ]}
    >
      <AppText variant="smallLabel" tone="textMuted">
        PiP
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  frame: { borderRadius: radii.chip, overflow: 'hidden', backgroundColor: colors.outline },
  inset: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip / 2,
    backgroundColor: colors.button,
  },
});
