import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Notice, type NoticeProps } from './Notice';
import { colors, radii, spacing } from './theme';

/** An outlined notice that stays in view. */
export function Banner({ tone, text }: Pick<NoticeProps, 'tone' | 'text'>): ReactElement {
  return <Notice tone={tone} text={text} style={[styles.banner, { borderColor: colors[tone] }]} />;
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
