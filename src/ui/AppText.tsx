import { type ReactElement, use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MaxFontScaleContext } from './font-scale';
import { colors, fonts, lineHeights, maxFontScales, type Tone } from './theme';

type Variant = keyof typeof variants;

const VARIANT_METRICS: Record<Variant, { lineHeight?: number; maxFontScale?: number }> = {
  title: { maxFontScale: maxFontScales.medium },
  heading: { lineHeight: lineHeights.heading },
  strong: { lineHeight: lineHeights.body },
  body: { lineHeight: lineHeights.body },
  caption: { lineHeight: lineHeights.caption },
  chip: { maxFontScale: maxFontScales.compact },
  chipCaption: { maxFontScale: maxFontScales.compact },
  smallLabel: { maxFontScale: maxFontScales.compact },
};

interface AppTextProps extends TextProps {
  variant?: Variant;
  tone?: Tone;
}

export function AppText({ variant = 'body', tone = 'text', style, ...props }: AppTextProps): ReactElement {
  const metrics = VARIANT_METRICS[variant];
  const maxFontScale = Math.min(metrics.maxFontScale ?? Infinity, use(MaxFontScaleContext));
  const isScaleLimited = Number.isFinite(maxFontScale);
  return (
    <Text
      maxFontSizeMultiplier={isScaleLimited ? maxFontScale : undefined}
      style={[
        variants[variant],
        // Android scales lineHeight past maxFontSizeMultiplier, so limited text uses the font's own.
        isScaleLimited ? { includeFontPadding: false } : { lineHeight: metrics.lineHeight },
        { color: colors[tone], fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  title: { fontFamily: fonts.bold, fontSize: 22 },
  heading: { fontFamily: fonts.bold, fontSize: 13, letterSpacing: 1.2, textTransform: 'uppercase' },
  strong: { fontFamily: fonts.bold, fontSize: 16 },
  body: { fontFamily: fonts.medium, fontSize: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 14 },
  chip: { fontFamily: fonts.bold, fontSize: 14 },
  chipCaption: { fontFamily: fonts.medium, fontSize: 11 },
  smallLabel: { fontFamily: fonts.bold, fontSize: 12 },
});
