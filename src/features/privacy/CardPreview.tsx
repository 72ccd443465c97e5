import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { StreamContext } from '../../stream/components/context';
import { getFrameSize } from '../../stream/frame-size';
import { createGraphicPage } from '../../stream/graphic/graphic';
import { colors, radii } from '../../ui/theme';
import { type CardDesign, createCardGraphic } from './card-design';

const PREVIEW_HEIGHT = 160;
/** Each change reloads the web view, so it waits for a pause in typing. */
const DEBOUNCE_MS = 400;

export function CardPreview({ text, image }: CardDesign): ReactElement {
  const { settings, views } = useRequiredContext(StreamContext);
  const orientation = useStore(settings, (state) => state.orientation);
  const [design, setDesign] = useState({ text, image });
  useEffect(() => {
    const timer = setTimeout(() => setDesign({ text, image }), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, image]);
  const page = useMemo(
    () =>
      createGraphicPage(
        'card-preview',
        createCardGraphic(design),
        getFrameSize({ orientation, resolution: '480p' }),
      ),
    [design, orientation],
  );
  return (
    <View
      accessible
      role="img"
      aria-label="Preview of the card"
      style={[styles.preview, { aspectRatio: page.widthPx / page.heightPx }]}
    >
      <views.WebTile page={page} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: PREVIEW_HEIGHT,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
