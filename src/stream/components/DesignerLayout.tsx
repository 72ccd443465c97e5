import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { MaxFontScaleContext } from '../../ui/font-scale';
import { HintedScrollView } from '../../ui/HintedScrollView';
import { maxFontScales, spacing } from '../../ui/theme';
import { useIsLandscape } from '../../ui/use-is-landscape';
import { StreamContext } from './context';
import { PreviewFrame, type PreviewSize } from './PreviewFrame';

interface DesignerLayoutProps extends PropsWithChildren {
  renderHandles: (size: PreviewSize) => ReactNode;
}

/** The preview with handles over it, and the children as scrolling controls beside or below it. */
export function DesignerLayout({ renderHandles, children }: DesignerLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { settings } = useRequiredContext(StreamContext);
  const isStreamLandscape = useStore(settings, ({ orientation }) => orientation === 'landscape');
  return (
    <View style={[styles.body, isLandscape && styles.landscapeBody]}>
      <View
        style={[
          styles.preview,
          isStreamLandscape && !isLandscape ? styles.widePreview : styles.body,
          isLandscape && styles.sidePreview,
        ]}
      >
        <PreviewFrame>{renderHandles}</PreviewFrame>
      </View>
      <View style={isLandscape ? styles.sidePanel : styles.body}>
        <MaxFontScaleContext value={maxFontScales.medium}>
          <HintedScrollView contentContainerStyle={styles.controls}>{children}</HintedScrollView>
        </MaxFontScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  // At the screen's edge, a drag on a handle would start the system's Back gesture.
  preview: { marginHorizontal: spacing.lg },
  widePreview: { aspectRatio: 16 / 9 },
  sidePreview: { marginRight: 0 },
  sidePanel: { width: 260 },
  controls: { gap: spacing.md, padding: spacing.lg },
});
