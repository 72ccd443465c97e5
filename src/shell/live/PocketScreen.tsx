import { noop } from 'es-toolkit';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { NewestChat } from '../../features/chat/NewestChat';
import { UnlockSlider } from '../../features/pocket/UnlockSlider';
import { useStore } from '../../lib/state/use-store';
import { NOTICE_TONES } from '../../stream/notices/definition';
import { Banner } from '../../ui/Banner';
import { MaxFontScaleContext } from '../../ui/font-scale';
import { colors, maxFontScales, sizes, spacing } from '../../ui/theme';
import { useIsLandscape } from '../../ui/use-is-landscape';
import { useRuntime } from '../runtime/use-runtime';
import { Chip } from './Chip';
import { BatteryChip, HeatChip } from './DeviceChips';
import { LinkChip } from './LinkChip';
import { BitrateChip, StateBadge } from './StreamChips';
import { useShownLinks } from './use-shown-links';

/** Cloth touches the screen, so the slider is its only control, and notices have no actions. */
export function PocketScreen(): ReactElement {
  const { chat, notices, pocketMode, system } = useRuntime();
  const currentNotices = useStore(notices);
  const hasChat = useStore(chat.overlay, ({ isAvailable }) => isAvailable);
  const isLandscape = useIsLandscape();
  useEffect(() => system.interceptBackButton(noop), [system]);
  const newestChat = hasChat && <NewestChat style={[styles.chat, styles.dimmed]} />;

  return (
    <MaxFontScaleContext value={maxFontScales.compact}>
      <SafeAreaView style={styles.screen}>
        <View style={styles.column}>
          <ScrollView style={styles.status} contentContainerStyle={styles.statusContent}>
            <Readings />
            {currentNotices.map(({ id, severity, text }) => (
              <Banner key={id} tone={NOTICE_TONES[severity]} text={text} />
            ))}
          </ScrollView>
          {!isLandscape && newestChat}
          <UnlockSlider onUnlock={() => pocketMode.setEnabled(false)} />
        </View>
        {isLandscape && newestChat}
      </SafeAreaView>
    </MaxFontScaleContext>
  );
}

function Readings(): ReactElement {
  const { isMuted, isCardShown } = useStore(useRuntime().privacy);
  const links = useShownLinks();
  return (
    <>
      <View style={styles.stateRow}>
        <StateBadge />
        <View style={[styles.chips, styles.dimmed]}>
          <SwitchChip caption="Mute" isOn={isMuted} />
          <SwitchChip caption="Privacy" isOn={isCardShown} />
          <HeatChip />
          <BatteryChip />
        </View>
      </View>
      <View style={[styles.links, styles.dimmed]}>
        <BitrateChip style={styles.linkCell} />
        {links.map((link) => (
          <LinkChip key={link.id} link={link} style={styles.linkCell} />
        ))}
      </View>
    </>
  );
}

function SwitchChip({ caption, isOn }: { caption: string; isOn: boolean }): ReactElement {
  return <Chip caption={caption} text={isOn ? 'On' : 'Off'} tone={isOn ? 'warning' : 'text'} />;
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.black,
  },
  column: { flex: 4, maxWidth: sizes.contentMaxWidth, justifyContent: 'space-between', gap: spacing.md },
  // Many notices must not push chat or the slider off the screen.
  status: { flexGrow: 0 },
  statusContent: { gap: spacing.sm },
  stateRow: { minHeight: sizes.touchTarget, flexDirection: 'row' },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  linkCell: { width: '25%', flexGrow: 0 },
  chat: { flex: 3, minHeight: 120 },
  // Muted text keeps a contrast above 4.5 on black.
  dimmed: { opacity: 0.75 },
});
