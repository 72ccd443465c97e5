import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PrivateChat } from '../../features/chat/PrivateChat';
import { PermissionsGate } from '../../features/permissions/PermissionsGate';
import { useStore } from '../../lib/state/use-store';
import { PreviewFrame } from '../../stream/components/PreviewFrame';
import { colors, sizes, spacing } from '../../ui/theme';
import { useIsLandscape } from '../../ui/use-is-landscape';
import { useRuntime } from '../runtime/use-runtime';
import { PrimaryButtons, SecondaryButtons } from './LiveButtons';
import { LiveNotices } from './LiveNotices';
import { PocketScreen } from './PocketScreen';
import { PreviewGestures } from './PreviewGestures';
import { ToolsSheet } from './ToolsSheet';
import { TopBar } from './TopBar';

/** In portrait the preview ends above the two rows of buttons, which would hide the inset of a portrait stream. */
const BUTTON_ROWS_HEIGHT = 2 * sizes.stackedButtonHeight + 3 * spacing.sm;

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
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const [areToolsOpen, setToolsOpen] = useState(false);

  return (
    <View style={styles.screen}>
      <View style={[styles.preview, !isLandscape && { marginBottom: BUTTON_ROWS_HEIGHT + insets.bottom }]}>
        <PreviewFrame>{(size) => <PreviewGestures size={size} />}</PreviewFrame>
      </View>
      <View style={[styles.controls, insets, isLandscape && styles.landscapeControls]}>
        <View style={styles.status}>
          <PrivateChat />
          <TopBar />
          <LiveNotices />
        </View>
        <SecondaryButtons isVertical={isLandscape} onOpenTools={() => setToolsOpen(true)} />
        <PrimaryButtons isVertical={isLandscape} />
      </View>
      {areToolsOpen && <ToolsSheet onClose={() => setToolsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  preview: { flex: 1 },
  controls: { position: 'absolute', gap: spacing.sm, padding: spacing.sm, pointerEvents: 'box-none' },
  landscapeControls: { flexDirection: 'row' },
  status: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
});
