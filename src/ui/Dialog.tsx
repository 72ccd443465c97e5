import { type PropsWithChildren, type ReactElement, type ReactNode, use, useLayoutEffect } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { BlockTouchesContext } from './DoubleTapGuard';
import { MaxFontScaleContext } from './font-scale';
import { HintedScrollView } from './HintedScrollView';
import { TouchBlocker } from './TouchBlocker';
import { colors, maxFontScales, radii, spacing } from './theme';
import { useIsLandscape } from './use-is-landscape';

export interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Beside the title. */
  action?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** A sheet sits at the thumb's corner and leaves part of the preview in view. */
  isSheet?: boolean;
  /** A new value scrolls the content back to its start. */
  contentKey?: string;
}

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  onClose,
  action,
  footer,
  isSheet,
  contentKey,
  children,
}: DialogProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  const sheetStyle = useIsLandscape() ? styles.sideSheet : styles.bottomSheet;
  const blockTouches = use(BlockTouchesContext);
  useLayoutEffect(() => () => blockTouches(), [blockTouches]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, isSheet ? styles.sheetBackdrop : styles.dialogBackdrop, insetStyle]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.frame, isSheet && sheetStyle]}>
          <View style={[styles.panel, isSheet && styles.sheetPanel]}>
            <View style={[styles.header, isSheet && styles.sheetHeader]}>
              <AppText variant="title" role="heading" numberOfLines={3} style={styles.title}>
                {title}
              </AppText>
              {action}
            </View>
            <HintedScrollView
              key={contentKey}
              contentContainerStyle={[styles.content, footer !== undefined && styles.contentAboveFooter]}
            >
              <MaxFontScaleContext value={isSheet ? maxFontScales.medium : Infinity}>
                {children}
              </MaxFontScaleContext>
            </HintedScrollView>
            {footer && (
              <MaxFontScaleContext value={maxFontScales.medium}>
                <View style={!isSheet && styles.footer}>{footer}</View>
              </MaxFontScaleContext>
            )}
          </View>
        </View>
      </View>
      <TouchBlocker />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  dialogBackdrop: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  sheetBackdrop: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  frame: { width: '100%', maxWidth: 440, flexShrink: 1, padding: spacing.sm },
  // At full height, it leaves no button in view that a tap would not reach.
  sideSheet: { maxWidth: 380, height: '100%' },
  bottomSheet: { maxHeight: '54%' },
  panel: {
    flexShrink: 1,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // A rounder corner would show the corner of the button under it.
  sheetPanel: { flexGrow: 1, borderRadius: radii.button },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  sheetHeader: { paddingTop: spacing.sm },
  title: { flex: 1 },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
  contentAboveFooter: { paddingBottom: spacing.sm },
});
