import { type ReactElement, use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MaxFontScaleContext, useFontScale } from './font-scale';
import { colors, fonts, lineHeights, maxFontScales, type Tone } from './theme';

type Variant = keyof typeof variants;

const VARIANT_METRICS: Record<Variant, { lineHeight?: number; maxFontScale?: number }> = {
  title: { maxFontScale: maxFontScales.medium },
  heading: { lineHeight: lineHeights.heading },
  strong: { lineHeight: lineHeights.body },
  body: { lineHeight: lineHeights.body },
  caption: { lineHeight: lineHeights.caption },
  // Any larger, and a line break would fall inside the port.
  address: { maxFontScale: maxFontScales.compact },
  chip: { maxFontScale: maxFontScales.compact },
  chipCaption: { maxFontScale: maxFontScales.compact },
  smallLabel: { maxFontScale: maxFontScales.compact },
  iconLabel: { maxFontScale: maxFontScales.iconLabel },
};

interface AppTextProps extends TextProps {
  variant?: Variant;
  tone?: Tone;
}

export function AppText({ variant = 'body', tone = 'text', style, ...props }: AppTextProps): ReactElement {
  const metrics = VARIANT_METRICS[variant];
  const maxFontScale = Math.min(metrics.maxFontScale ?? Infinity, use(MaxFontScaleContext));
  const fontScale = Math.min(useFontScale(), maxFontScale);
  const fontSize = StyleSheet.flatten(style)?.fontSize ?? variants[variant].fontSize;
  // Text with a limit is short of space, so it uses the font's own, tighter line height.
  const lineHeight = Number.isFinite(maxFontScale) ? undefined : metrics.lineHeight;
  return (
    <Text
      allowFontScaling={false}
      style={[
        variants[variant],
        lineHeight === undefined ? { includeFontPadding: false } : { lineHeight: lineHeight * fontScale },
        { color: colors[tone], fontVariant: ['tabular-nums'] },
        style,
        { fontSize: fontSize * fontScale },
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
  address: { fontFamily: fonts.bold, fontSize: 16 },
  chip: { fontFamily: fonts.bold, fontSize: 14 },
  chipCaption: { fontFamily: fonts.medium, fontSize: 11 },
  smallLabel: { fontFamily: fonts.bold, fontSize: 12 },
  iconLabel: { fontFamily: fonts.bold, fontSize: 12 },
});
