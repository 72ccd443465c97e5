import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { Button } from '../../ui/Button';
import { DeleteButton } from '../../ui/DeleteButton';
import { useIsLargeText } from '../../ui/font-scale';
import { Notice } from '../../ui/Notice';
import { SliderField } from '../../ui/SliderField';
import { SwitchRow } from '../../ui/SwitchRow';
import { colors, radii, spacing } from '../../ui/theme';
import type { BrowserSource } from './browser-sources';
import { BrowserSourcesContext } from './context';
import { getUrlHost } from './source-content';

interface SourceItemProps {
  source: BrowserSource;
  isTop: boolean;
  isBottom: boolean;
}

export function SourceItem({ source, isTop, isBottom }: SourceItemProps): ReactElement {
  const { browserSources, buttons, webLayers, views } = useRequiredContext(BrowserSourcesContext);
  const { id, name, content } = source;
  const layer = useStore(webLayers, (layers) => layers[id]);
  const isLargeText = useIsLargeText();
  const description = content && (content.url ? getUrlHost(content.url) : 'Pasted HTML');

  return (
    <View role="group" aria-label={name} style={styles.item}>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        <View style={styles.tile}>{layer?.status === 'loaded' && <views.WebTile page={layer.page} />}</View>
        <View style={!isLargeText && styles.title}>
          <SwitchRow
            label={name}
            hint={description === name ? undefined : description}
            value={source.enabled}
            onChange={(enabled) => buttons.setOverlay(id, enabled)}
          />
        </View>
      </View>
      {content && layer?.status === 'failed' && (
        <Notice tone="warning" text="This page did not load. Trying again." />
      )}
      {!content && (
        <Notice
          tone="warning"
          text="The saved address could not be read. Edit the source and paste it again."
        />
      )}
      <SliderField
        label="Opacity"
        value={Math.round(source.opacity * 100)}
        min={0}
        max={100}
        formatValue={(percent) => `${percent} %`}
        onCommit={(percent) => browserSources.setOpacity(id, percent / 100)}
      />
      <View style={styles.actions}>
        <Button
          label={`Move ${name} up`}
          icon={ArrowUp}
          layout="icon"
          disabled={isTop}
          onPress={() => browserSources.moveSource(id, 1)}
        />
        <Button
          label={`Move ${name} down`}
          icon={ArrowDown}
          layout="icon"
          disabled={isBottom}
          onPress={() => browserSources.moveSource(id, -1)}
        />
        <Button
          label={`Reload ${name}`}
          icon={RotateCw}
          layout="icon"
          disabled={!layer}
          onPress={() => webLayers.reloadLayer(id)}
        />
        <Button
          label={`Edit ${name}`}
          icon={Pencil}
          layout="icon"
          onPress={() => router.navigate({ pathname: '/browser-source', params: { id } })}
        />
        <DeleteButton
          name={name}
          message="Its address or HTML is removed from this phone."
          onDelete={() => browserSources.deleteSource(id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedHeader: { gap: spacing.sm },
  tile: {
    width: 96,
    height: 54,
    borderRadius: radii.chip,
    overflow: 'hidden',
    backgroundColor: colors.button,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
