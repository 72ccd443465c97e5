import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MaxFontScaleContext } from '../../ui/font-scale';
import { maxFontScales, spacing } from '../../ui/theme';
import { useIsLandscape } from '../../ui/use-is-landscape';
import { PreviewFrame, type PreviewSize } from './PreviewFrame';

interface DesignerLayoutProps extends PropsWithChildren {
  renderHandles: (size: PreviewSize) => ReactNode;
}

/** The preview with handles over it, and the children as scrolling controls beside or below it. */
export function DesignerLayout({ renderHandles, children }: DesignerLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <View style={[styles.body, isLandscape && styles.landscapeBody]}>
      <PreviewFrame>{renderHandles}</PreviewFrame>
      <View style={isLandscape ? styles.sidePanel : styles.body}>
        <MaxFontScaleContext value={maxFontScales.medium}>
          <ScrollView contentContainerStyle={styles.controls}>{children}</ScrollView>
        </MaxFontScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  sidePanel: { width: 260 },
  controls: { gap: spacing.md, padding: spacing.lg },
});
