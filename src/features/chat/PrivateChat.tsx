import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { ChatTile } from './ChatTile';
import { ChatContext } from './context';
import { getPrivateLayout } from './overlay/chat-layout';

/** Chat for the streamer alone, while it is off the stream. It fills its parent and takes no touches. */
export function PrivateChat(): ReactNode {
  const { chat, privacy } = useRequiredContext(ChatContext);
  const isPrivacyEnabled = useStore(privacy, (state) => state.isEnabled);
  const { isAvailable, isShown } = useStore(chat.overlay);
  return isAvailable && (!isShown || isPrivacyEnabled) && <PrivateChatArea />;
}

function PrivateChatArea(): ReactElement {
  const { chat } = useRequiredContext(ChatContext);
  const style = useStore(chat.settings);
  const lines = useStore(chat.lines);
  const [area, setArea] = useState<LayoutRectangle>();
  return (
    <View
      role="log"
      aria-label="Chat"
      style={styles.area}
      onLayout={(event) => setArea(event.nativeEvent.layout)}
    >
      {area && area.width > 0 && <ChatTile layout={getPrivateLayout(style, area)} lines={lines} />}
    </View>
  );
}

const styles = StyleSheet.create({ area: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
