import Scan from 'lucide-react-native/icons/scan';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { MaxFontScaleContext } from '../../ui/font-scale';
import { contentStyle, Screen } from '../../ui/Screen';
import { colors, maxFontScales, spacing } from '../../ui/theme';
import { PreviewFrame } from './PreviewFrame';

interface ScannerScreenProps extends PropsWithChildren {
  title: string;
  onSwapCameras: () => void;
}

/** A viewfinder for QR codes, with `children` below it. */
export function ScannerScreen({ title, onSwapCameras, children }: ScannerScreenProps): ReactElement {
  return (
    <Screen
      title={title}
      isScrollable={false}
      action={<Button label="Swap cameras" icon={SwitchCamera} layout="icon" onPress={onSwapCameras} />}
    >
      <PreviewFrame>
        {({ width, height }) => (
          <View style={styles.viewfinder}>
            <Scan color={colors.white} size={Math.min(width, height) * 0.9} strokeWidth={0.4} />
          </View>
        )}
      </PreviewFrame>
      <MaxFontScaleContext value={maxFontScales.compact}>
        <View style={[contentStyle, styles.footer]}>{children}</View>
      </MaxFontScaleContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  footer: { gap: spacing.md },
});
