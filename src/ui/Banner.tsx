import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MaxFontScaleContext } from './font-scale';
import { Notice, type NoticeProps } from './Notice';
import { colors, maxFontScales, radii, spacing } from './theme';

/** An outlined notice that stays in view. */
export function Banner({ tone, text }: Pick<NoticeProps, 'tone' | 'text'>): ReactElement {
  return (
    <MaxFontScaleContext value={maxFontScales.compact}>
      <Notice tone={tone} text={text} style={[styles.banner, { borderColor: colors[tone] }]} />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    backgroundColor: colors.scrim,
  },
});
