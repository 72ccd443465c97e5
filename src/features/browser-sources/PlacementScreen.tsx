import { isEqual } from 'es-toolkit';
import { Redirect, useLocalSearchParams } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useEffect, useState } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { AreaHandles } from '../../stream/components/AreaHandles';
import { DesignerLayout } from '../../stream/components/DesignerLayout';
import { getFrameSize } from '../../stream/frame-size';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { FormScreen } from '../../ui/FormScreen';
import { Row } from '../../ui/Row';
import { SliderField } from '../../ui/SliderField';
import { BrowserSourcesContext } from './context';
import { PrivateSources } from './PrivateSources';
import {
  changePlacement,
  createPlacement,
  getPlacementArea,
  MIN_SCALE,
  orientPlacement,
  type Placement,
} from './placement';
import type { BrowserSource } from './source';

export function PlacementScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { browserSources } = useRequiredContext(BrowserSourcesContext);
  const source = useStore(browserSources, (sources) => sources.find((candidate) => candidate.id === id));
  return source ? <PlacementEditor source={source} /> : <Redirect href="/overlays" />;
}

function PlacementEditor({ source }: { source: BrowserSource }): ReactElement {
  const { browserSources, settings } = useRequiredContext(BrowserSourcesContext);
  const { placementDrafts } = browserSources;
  const frame = getFrameSize(useStore(settings));
  const placement = useStore(placementDrafts)[source.id] ?? source.placement;
  const area = getPlacementArea(placement, frame);
  const [isSaved, setSaved] = useState(false);

  useEffect(() => () => placementDrafts.setState({}, true), [placementDrafts]);

  /** Several gesture events may arrive between two renders, so it reads the store. */
  function updateDraft(getChanges: (current: Placement) => Partial<Placement>): void {
    const current = placementDrafts.getState()[source.id] ?? source.placement;
    placementDrafts.setState({ [source.id]: changePlacement(current, getChanges(current), frame) });
  }

  const scaleDraft = (factor: number): void => updateDraft(({ scale }) => ({ scale: scale * factor }));

  function savePlacement(): void {
    browserSources.setOptions(source.id, { placement });
    setSaved(true);
  }

  return (
    <FormScreen
      title="Placement"
      isScrollable={false}
      hasChanges={!isEqual(placement, source.placement)}
      isDone={isSaved}
      onSave={savePlacement}
    >
      <DesignerLayout
        renderHandles={(size) => (
          <>
            <PrivateSources size={size} />
            <AreaHandles
              label={source.name}
              size={size}
              area={area}
              onMove={(deltaX, deltaY) => updateDraft(({ x, y }) => ({ x: x + deltaX, y: y + deltaY }))}
              onCornerDrag={(deltaX, deltaY) =>
                scaleDraft(1 + (deltaX + deltaY) / (area.width + area.height))
              }
              onPinch={scaleDraft}
            />
          </>
        )}
      >
        <Row label={source.name} hint="Drag the source. Pinch to resize." />
        <SliderField
          label="Size"
          value={Math.round(placement.scale * 100)}
          min={MIN_SCALE * 100}
          max={100}
          formatValue={(percent) => `${percent} %`}
          onChange={(percent) => updateDraft(() => ({ scale: percent / 100 }))}
        />
        <ButtonRow>
          <Button
            label="Centre"
            onPress={() => updateDraft(() => ({ x: (1 - area.width) / 2, y: (1 - area.height) / 2 }))}
          />
          <Button
            label="Reset"
            icon={RotateCcw}
            onPress={() =>
              updateDraft((current) => createPlacement(orientPlacement(current, frame).pageSize, frame))
            }
          />
        </ButtonRow>
      </DesignerLayout>
    </FormScreen>
  );
}
