import { type Href, router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getPressedStyle } from '../ui/Row';
import { sizes, spacing } from '../ui/theme';
import { BatteryChip, HeatChip } from './DeviceChips';
import { LinkChip } from './LinkChip';
import { BitrateChip, DestinationChip, ElapsedChip, RecordingChip, StateBadge } from './StreamChips';

/** Each chip subscribes to its own text, so a stats event renders only the chips that change. */
export function TopBar(): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.group}>
        <StateBadge />
        <ElapsedChip />
        <RecordingChip />
        <ChipLink href="/destinations" hint="Opens the destinations">
          <DestinationChip />
        </ChipLink>
      </View>
      <View style={[styles.group, styles.wrappingGroup]}>
        <ChipLink href="/health" hint="Opens the stream health graphs">
          <BitrateChip />
          <LinkChip type="wifi" />
          <LinkChip type="cellular" />
          <LinkChip type="ethernet" />
        </ChipLink>
        <View style={styles.group}>
          <HeatChip />
          <BatteryChip />
        </View>
      </View>
    </View>
  );
}

function ChipLink({ href, hint, children }: PropsWithChildren<{ href: Href; hint: string }>): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityHint={hint}
      onPress={() => router.navigate(href)}
      style={(state) => [styles.link, getPressedStyle(state)]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    marginTop: -spacing.sm,
    pointerEvents: 'box-none',
  },
  group: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs },
  wrappingGroup: { flexWrap: 'wrap' },
  link: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
