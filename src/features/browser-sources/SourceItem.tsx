import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { Button } from '../../ui/Button';
import { DeleteButton } from '../../ui/DeleteButton';
import { useIsLargeText } from '../../ui/font-scale';
import { LinkRow } from '../../ui/Row';
import { SliderField } from '../../ui/SliderField';
import { SwitchRow } from '../../ui/SwitchRow';
import { colors, radii, spacing } from '../../ui/theme';
import { BrowserSourcesContext } from './context';
import { isCover } from './covers';
import { SourceStatus } from './SourceStatus';
import { SourceTile } from './SourceTile';
import type { BrowserSource } from './source';
import { getSourceKind } from './source-content';
import { getUrlHost } from './source-url';

interface SourceItemProps {
  source: BrowserSource;
  isTop: boolean;
  isBottom: boolean;
}

function describeSource({ name, content, isPrivate }: BrowserSource): string | undefined {
  if (isPrivate) return 'Only for me';
  if (content?.html) return 'Pasted HTML';
  const host = content?.url && getUrlHost(content.url);
  return host === name ? undefined : host;
}

export function SourceItem({ source, isTop, isBottom }: SourceItemProps): ReactElement {
  const { browserSources, buttons, webLayers } = useRequiredContext(BrowserSourcesContext);
  const { id, name, content, enabled } = source;
  const isLargeText = useIsLargeText();

  return (
    <View role="group" aria-label={name} style={styles.item}>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        <View style={styles.tile}>
          <SourceTile id={id} />
        </View>
        <View style={!isLargeText && styles.title}>
          <SwitchRow
            label={name}
            hint={describeSource(source)}
            value={enabled}
            onChange={() => buttons.toggleOverlay({ id, enabled, isCover: isCover(source) })}
          />
        </View>
      </View>
      <SourceStatus source={source} />
      {getSourceKind(content) === 'page' && (
        <SwitchRow
          label="Sound"
          accessibilityLabel={`Sound of ${name}`}
          value={source.hasSound}
          onChange={(hasSound) => browserSources.setOptions(id, { hasSound })}
        />
      )}
      <LinkRow
        label="Position and size"
        onPress={() => router.navigate({ pathname: '/source-placement', params: { id } })}
      />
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
          disabled={!enabled}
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
