import { isEqual } from 'es-toolkit';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { useStore } from '../../../lib/state/use-store';
import { REFUSAL_MESSAGES } from '../../../stream/commands/refusal-messages';
import { PreviewFrame } from '../../../stream/components/PreviewFrame';
import { Button } from '../../../ui/Button';
import { FormScreen } from '../../../ui/FormScreen';
import { MaxFontScaleContext } from '../../../ui/font-scale';
import { SliderField } from '../../../ui/SliderField';
import { SwitchRow } from '../../../ui/SwitchRow';
import { maxFontScales, spacing } from '../../../ui/theme';
import { useIsLandscape } from '../../../ui/use-is-landscape';
import { CamerasContext } from '../context';
import {
  DEFAULT_INSET_DESIGN,
  type InsetDesign,
  MAX_CORNER_RADIUS,
  MAX_INSET_SIZE,
  MIN_INSET_SIZE,
  moveInsetToCorner,
  type PipLayout,
  resizeInset,
} from '../pip-layout';
import { InsetHandles } from './InsetHandles';

const CORNERS = [
  { label: 'Top left', icon: ArrowUpLeft, isLeft: true, isTop: true },
  { label: 'Top right', icon: ArrowUpRight, isLeft: false, isTop: true },
  { label: 'Bottom left', icon: ArrowDownLeft, isLeft: true, isTop: false },
  { label: 'Bottom right', icon: ArrowDownRight, isLeft: false, isTop: false },
];

export function PipDesignerScreen(): ReactElement {
  const { pipLayout } = useRequiredContext(CamerasContext);
  const isLandscape = useIsLandscape();
  const design = useStore(pipLayout);
  const savedDesign = useStore(pipLayout.saved);
  const [isSaved, setSaved] = useState(false);

  useEffect(() => () => pipLayout.discardDraft(), [pipLayout]);

  return (
    <FormScreen
      title="PiP Designer"
      isScrollable={false}
      hasChanges={!isEqual(design, savedDesign)}
      isDone={isSaved}
      onSave={() => pipLayout.saveDraft().then(setSaved)}
    >
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <PreviewFrame>
          {(size) => (
            <InsetHandles
              size={size}
              design={design}
              onChange={(getRect) => pipLayout.updateDraft(getRect(pipLayout.getState()))}
            />
          )}
        </PreviewFrame>
        <View style={isLandscape ? styles.sidePanel : styles.body}>
          <MaxFontScaleContext value={maxFontScales.medium}>
            <DesignControls design={design} onChange={pipLayout.updateDraft} />
          </MaxFontScaleContext>
        </View>
      </View>
    </FormScreen>
  );
}

interface DesignControlsProps {
  design: InsetDesign;
  onChange: (changes: Partial<PipLayout>) => void;
}

function DesignControls({ design, onChange }: DesignControlsProps): ReactElement {
  const { cameraManager } = useRequiredContext(CamerasContext);
  const { isPipSupported, isPipActive } = useStore(cameraManager.selection);
  return (
    <ScrollView contentContainerStyle={styles.controls}>
      <SwitchRow
        label="Picture-in-picture"
        hint={isPipSupported ? 'Drag the inset. Pinch to resize.' : REFUSAL_MESSAGES.pipUnsupported}
        value={isPipActive}
        disabled={!isPipSupported}
        onChange={(enabled) => onChange({ enabled })}
      />
      <View style={styles.corners}>
        {CORNERS.map(({ label, icon, ...corner }) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            layout="icon"
            style={styles.corner}
            onPress={() => onChange(moveInsetToCorner(design, corner))}
          />
        ))}
      </View>
      <SliderField
        label="Size"
        value={Math.round(design.w * 100)}
        min={MIN_INSET_SIZE * 100}
        max={MAX_INSET_SIZE * 100}
        formatValue={(percent) => `${percent} %`}
        onChange={(percent) => onChange(resizeInset(design, percent / 100))}
      />
      <SliderField
        label="Corner radius"
        value={design.cornerRadius}
        min={0}
        max={MAX_CORNER_RADIUS}
        onChange={(cornerRadius) => onChange({ cornerRadius })}
      />
      <SwitchRow label="Border" value={design.border} onChange={(border) => onChange({ border })} />
      <SwitchRow
        label="Snap to corners"
        value={design.snapsToCorners}
        onChange={(snapsToCorners) => onChange({ snapsToCorners })}
      />
      <Button label="Reset" icon={RotateCcw} onPress={() => onChange(DEFAULT_INSET_DESIGN)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  sidePanel: { width: 260 },
  controls: { gap: spacing.md, padding: spacing.lg },
  corners: { flexDirection: 'row', gap: spacing.sm },
  corner: { flexGrow: 1 },
});
