import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { ChatContext } from './context';
import type { ChatLayout } from './overlay/chat-layout';
import type { ChatLine } from './overlay/chat-line';
import { createPageConfig, createRenderScript } from './overlay/chat-page';

interface ChatTileProps {
  /** In density-independent pixels of the parent view. */
  layout: ChatLayout;
  lines: ChatLine[];
}

/** The overlay page on the screen, outside the stream. */
export function ChatTile({ layout, lines }: ChatTileProps): ReactElement {
  const { views } = useRequiredContext(ChatContext);
  // One CSS pixel per device pixel, because web views enlarge text under 8 CSS pixels.
  const { scale } = useWindowDimensions();
  const { x, y, width, height } = layout.frame;
  const page = useMemo(
    () => createPageConfig('chat-tile', Math.round(width * scale), Math.round(height * scale)),
    [width, height, scale],
  );
  const [loadedPage, setLoadedPage] = useState<{ runScript: (script: string) => void }>();
  const script = createRenderScript({ ...layout, fontSizePx: layout.fontSizePx * scale }, lines);
  useEffect(() => {
    loadedPage?.runScript(script);
  }, [loadedPage, script]);

  return (
    <View style={[styles.tile, { left: x, top: y, width, height }]}>
      <views.WebTile page={page} onLoad={(runScript) => setLoadedPage({ runScript })} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { position: 'absolute' } });
