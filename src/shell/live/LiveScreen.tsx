import { useFocusEffect, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PermissionsGate } from '../../features/permissions/PermissionsGate';
import { useStore } from '../../lib/state/use-store';
import { useIsStreaming } from '../../stream/components/use-is-streaming';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { colors } from '../../ui/theme';
import { useIsLandscape } from '../../ui/use-is-landscape';
import { useRuntime } from '../runtime/use-runtime';
import { LandscapeLayout } from './LandscapeLayout';
import { PocketScreen } from './PocketScreen';
import { PortraitLayout } from './PortraitLayout';
import { ToolsSheet } from './ToolsSheet';

export function LiveScreen(): ReactElement {
  const { permissions, pocketMode } = useRuntime();
  const isPocketMode = useStore(pocketMode, (state) => state.isEnabled);
  const isFocused = useIsFocused();
  return (
    <PermissionsGate permissions={permissions}>
      <StatusBar style="light" hidden={isFocused} />
      {isPocketMode ? <PocketScreen /> : <Viewfinder />}
    </PermissionsGate>
  );
}

function Viewfinder(): ReactElement {
  const { buttons, chat, system } = useRuntime();
  const Layout = useIsLandscape() ? LandscapeLayout : PortraitLayout;
  const isStreaming = useIsStreaming();
  const hasChat = useStore(chat.overlay, ({ isAvailable }) => isAvailable);
  const [areButtonsFolded, setButtonsFolded] = useState(false);
  const [isChatOpen, setChatOpen] = useState(false);
  const [areToolsOpen, setToolsOpen] = useState(false);
  const [isConfirmingStop, setConfirmingStop] = useState(false);
  if (isChatOpen && !hasChat) setChatOpen(false);
  if (isConfirmingStop && !isStreaming) setConfirmingStop(false);

  useFocusEffect(
    useCallback(() => {
      if (isChatOpen) return system.interceptBackButton(() => setChatOpen(false));
      // Back would destroy Android's activity, and the camera session with it.
      return isStreaming ? system.interceptBackButton(() => setConfirmingStop(true)) : undefined;
    }, [isChatOpen, isStreaming, system]),
  );

  return (
    <View style={styles.screen}>
      <Layout
        areButtonsFolded={areButtonsFolded}
        onFoldedChange={setButtonsFolded}
        isChatOpen={isChatOpen}
        onChatOpenChange={setChatOpen}
        onOpenTools={() => setToolsOpen(true)}
        onRequestStop={() => setConfirmingStop(true)}
      />
      {areToolsOpen && <ToolsSheet onClose={() => setToolsOpen(false)} />}
      {isConfirmingStop && (
        <ConfirmDialog
          title="Stop the stream?"
          message="Your viewers will lose the picture."
          confirmLabel="Stop stream"
          cancelLabel="Keep streaming"
          onConfirm={buttons.stopStream}
          onClose={() => setConfirmingStop(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.black } });
