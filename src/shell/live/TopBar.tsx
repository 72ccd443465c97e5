import { type Href, router } from 'expo-router';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ObsChip } from '../../features/obs/ObsChip';
import { useFontScale } from '../../ui/font-scale';
import { getPressedStyle } from '../../ui/Row';
import { colors, maxFontScales, radii, sizes, spacing } from '../../ui/theme';
import { useIsLandscape } from '../../ui/use-is-landscape';
import { BatteryChip, HeatChip } from './DeviceChips';
import { LinkChip } from './LinkChip';
import { LiveMicrophoneMeter } from './StatusRow';
import { BitrateChip, DestinationChip, StateBadge } from './StreamChips';
import { useHasLinkGrid, useShownLinks } from './use-shown-links';

/** At font scale 1. The readings wrap to a second row before the widest badge can hide the destination. */
const STATE_CELL_MIN_WIDTH = 210;
/** At font scale 1. The small phone has four columns in portrait and seven in landscape, or five beside OBS. */
const GRID_CELL_MIN_WIDTH = 66;

/** Each chip subscribes to its own text, so a stats event renders only the chips that change. */
export const TopBar = memo(function TopBar(): ReactElement {
  const isLandscape = useIsLandscape();
  const fontScale = Math.min(useFontScale(), maxFontScales.compact);
  const links = useShownLinks();
  const isGrid = useHasLinkGrid();
  const cellStyle = isGrid && [
    styles.gridCell,
    { width: GRID_CELL_MIN_WIDTH * fontScale, minWidth: isLandscape ? '14%' : '25%' } as const,
  ];
  const deviceChips = (
    <>
      <HeatChip />
      <BatteryChip />
    </>
  );
  const statePanel = (
    <View style={[styles.panel, styles.shrinking, isGrid && styles.fullWidth]}>
      <StateBadge />
      <ChipLink href="/destinations" hint="Opens the destinations" style={styles.shrinking}>
        <DestinationChip />
      </ChipLink>
      {isGrid && deviceChips}
    </View>
  );
  const linksPanel = (
    <View style={[styles.panel, styles.wrapping, isGrid && styles.fullWidth]}>
      <ChipLink
        href="/health"
        hint="Opens the stream health graphs"
        style={[styles.shrinking, styles.wrapping, isGrid && styles.fullWidth]}
      >
        <BitrateChip style={cellStyle} />
        {links.map((link) => (
          <LinkChip key={link.id} link={link} style={cellStyle} />
        ))}
      </ChipLink>
      {!isGrid && deviceChips}
    </View>
  );

  // The grid takes a second row, so a third for the status row would reach the middle of the preview.
  if (isLandscape && isGrid) {
    return (
      <View style={styles.bar}>
        <View style={styles.row}>
          <View style={styles.filling}>{statePanel}</View>
          <LiveMicrophoneMeter />
        </View>
        <View style={styles.row}>
          <View style={styles.filling}>{linksPanel}</View>
          <ObsChip />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.bar, isLandscape && styles.landscapeBar]}>
      <View
        style={isLandscape && [styles.landscapeStateCell, { flexBasis: STATE_CELL_MIN_WIDTH * fontScale }]}
      >
        {statePanel}
      </View>
      {linksPanel}
    </View>
  );
});

interface ChipLinkProps extends PropsWithChildren {
  href: Href;
  hint: string;
  style?: StyleProp<ViewStyle>;
}

function ChipLink({ href, hint, style, children }: ChipLinkProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityHint={hint}
      onPress={() => router.navigate(href)}
      style={(state) => [styles.link, style, getPressedStyle(state)]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: spacing.xs },
  landscapeBar: { flexDirection: 'row', flexWrap: 'wrap' },
  landscapeStateCell: { flexGrow: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  panel: {
    flexDirection: 'row',
    paddingRight: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.scrim,
  },
  wrapping: { flexWrap: 'wrap', alignContent: 'stretch' },
  link: { minHeight: sizes.touchTarget, flexGrow: 3, flexDirection: 'row' },
  fullWidth: { width: '100%' },
  gridCell: { flexGrow: 0, paddingVertical: spacing.xs },
  filling: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
