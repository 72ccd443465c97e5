import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fonts, type Tone } from './theme';

/** Chips and buttons share the screen with the picture, so they grow less with the system's text size. */
const COMPACT_MAX_FONT_SCALE = 1.25;

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
}

export function AppText({ variant = 'body', tone = 'text', style, ...props }: AppTextProps): ReactElement {
  const isCompact = variant === 'chip' || variant === 'chipCaption' || variant === 'smallLabel';
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : undefined}
      style={[variants[variant], { color: colors[tone], fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 18 },
  chipCaption: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
  smallLabel: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
});
