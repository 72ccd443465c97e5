import { type ReactElement, use } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { BlockTouchesContext } from './DoubleTapGuard';
import { MaxFontScaleContext } from './font-scale';
import { Notice, type NoticeProps } from './Notice';
import { getPressedStyle } from './Row';
import { colors, maxFontScales, radii, sizes, spacing } from './theme';

export interface BannerAction {
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
}

interface BannerProps extends Pick<NoticeProps, 'tone' | 'text'> {
  actions?: BannerAction[];
}

/** An outlined notice that stays in view. Only its actions take touches. */
export function Banner({ tone, text, actions = [] }: BannerProps): ReactElement {
  const blockTouches = use(BlockTouchesContext);
  return (
    <MaxFontScaleContext value={maxFontScales.compact}>
      <View style={[styles.banner, { borderColor: colors[tone] }]}>
        <Notice tone={tone} text={text} style={styles.notice} />
        {actions.map(({ label, accessibilityLabel, onPress }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => {
              // The next banner may take this one's position, with an action such as Resume.
              blockTouches();
              onPress();
            }}
            style={(state) => [styles.action, getPressedStyle(state)]}
          >
            <AppText variant="smallLabel">{label}</AppText>
          </Pressable>
        ))}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    maxWidth: '100%',
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.button,
    borderWidth: 1,
    backgroundColor: colors.scrim,
    pointerEvents: 'box-none',
  },
  notice: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.outline,
  },
});
