import { compact } from 'es-toolkit';
import { router, useIsFocused, usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { StreamContext } from '../../stream/components/context';
import { Sheet } from '../../stream/components/Sheet';
import type { NoticeCode } from '../../stream/notices/catalog';
import { NOTICE_TONES } from '../../stream/notices/definition';
import type { Notice } from '../../stream/notices/notice';
import { Banner, type BannerAction } from '../../ui/Banner';
import { spacing } from '../../ui/theme';

interface NoticeListProps {
  maxCount: number;
  /** Notices that the screen already shows in another form. */
  omittedCodes?: NoticeCode[];
}

/** The first `maxCount` notices as banners. The last one has a button that opens the whole list. */
export function NoticeList({ maxCount, omittedCodes = [] }: NoticeListProps): ReactNode {
  const { notices } = useRequiredContext(StreamContext);
  const pathname = usePathname();
  const isRedundant = ({ code, severity, action }: Notice): boolean =>
    omittedCodes.includes(code) || (severity === 'info' && action?.route === pathname);
  const currentNotices = useStore(notices).filter((notice) => !isRedundant(notice));
  const isFocused = useIsFocused();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const hiddenCount = currentNotices.length - maxCount;

  function createAction({ id, action }: Notice): BannerAction | undefined {
    if (!action || action.route === pathname) return undefined;
    const { label, route } = action;
    return {
      label,
      accessibilityLabel: route && `Open ${label}`,
      onPress: () => {
        setSheetOpen(false);
        if (route) router.navigate(route);
        else notices.runAction(id);
      },
    };
  }

  function renderBanner(notice: Notice, extraAction?: BannerAction | false): ReactNode {
    const dismissAction = notice.isDismissible && {
      label: 'Dismiss',
      onPress: () => notices.dismissNotice(notice.id),
    };
    const actions = compact([createAction(notice), dismissAction, extraAction]);
    return (
      <Banner key={notice.id} tone={NOTICE_TONES[notice.severity]} text={notice.text} actions={actions} />
    );
  }

  // A screen lower in the stack would have the screen reader announce each notice again.
  if (!isFocused) return null;
  const openSheet = hiddenCount > 0 && {
    label: `+${hiddenCount}`,
    accessibilityLabel: `Show all ${currentNotices.length} notices`,
    onPress: () => setSheetOpen(true),
  };
  const closeSheet = (): void => setSheetOpen(false);
  return (
    <>
      {currentNotices
        .slice(0, maxCount)
        .map((notice, index) => renderBanner(notice, index === maxCount - 1 && openSheet))}
      {isSheetOpen && (
        <Sheet title="Notices" onClose={closeSheet}>
          <View style={styles.sheetList}>
            {currentNotices.map((notice) => renderBanner(notice))}
            {currentNotices.length === 0 && <Banner tone="good" text="Nothing needs your attention." />}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ sheetList: { gap: spacing.sm } });
