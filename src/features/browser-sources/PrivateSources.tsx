import { sortBy } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { getAreaStyle, type PreviewSize } from '../../stream/components/PreviewFrame';
import { FULL_AREA } from '../../stream/scene';
import { BrowserSourcesContext } from './context';
import { SourceTile } from './SourceTile';

/** The "Only for me" sources, each in its place over a preview of `size`. They take no touches. */
export function PrivateSources({ size }: { size: PreviewSize }): ReactNode {
  const layers = useStore(useRequiredContext(BrowserSourcesContext).webLayers);
  const isFocused = useIsFocused();
  const privateLayers = Object.values(layers).filter(({ isPrivate }) => isPrivate && isFocused);
  return sortBy(privateLayers, ['zIndex']).map(({ page, area = FULL_AREA, opacity }) => (
    <View key={page.id} style={[styles.source, getAreaStyle(area, size), { opacity }]}>
      <SourceTile id={page.id} />
    </View>
  ));
}

const styles = StyleSheet.create({ source: { position: 'absolute', pointerEvents: 'none' } });
