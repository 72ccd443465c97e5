import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { DraftGuard } from './DraftGuard';
import { MaxFontScaleContext } from './font-scale';
import { goBack } from './navigation';
import { colors, maxFontScales, sizes, spacing } from './theme';

/** Keeps a field's error line visible above the keyboard. */
const KEYBOARD_OFFSET = 64;

/** Banners that every screen shows under its header. */
export const ScreenBannersContext = createContext<ReactNode>(null);

export interface ScreenProps extends PropsWithChildren {
  title: string;
  /** The main action. It sits in the header, where the keyboard cannot cover it. */
  action?: ReactNode;
  /** Shown under the header, so that it is visible at any scroll position. */
  error?: string;
  /** False if the child is a list that scrolls itself. Give it `contentStyle`. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function Screen({
  title,
  action,
  error,
  isScrollable = true,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const banners = use(ScreenBannersContext);
  return (
    <SafeAreaView style={styles.screen}>
      <MaxFontScaleContext value={maxFontScales.compact}>
        <View style={styles.header}>
          <Button label="Back" icon={ArrowLeft} layout="icon" onPress={goBack} />
          <AppText variant="title" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {action}
        </View>
      </MaxFontScaleContext>
      <View style={[styles.content, styles.banners]}>
        {banners}
        {error !== undefined && <Banner tone="danger" text={error} />}
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          <DraftGuard>{children}</DraftGuard>
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  banners: { gap: spacing.xs, paddingVertical: 0 },
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
});

export const contentStyle = styles.content;
