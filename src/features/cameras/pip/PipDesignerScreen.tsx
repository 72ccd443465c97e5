import { isEqual } from 'es-toolkit';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { useStore } from '../../../lib/state/use-store';
import { REFUSAL_MESSAGES } from '../../../stream/commands/refusal-messages';
import { AreaHandles } from '../../../stream/components/AreaHandles';
import { DesignerLayout } from '../../../stream/components/DesignerLayout';
import { Button } from '../../../ui/Button';
import { FormScreen } from '../../../ui/FormScreen';
import { SliderField } from '../../../ui/SliderField';
import { SwitchRow } from '../../../ui/SwitchRow';
import { spacing } from '../../../ui/theme';
import { CamerasContext } from '../context';
import {
  DEFAULT_INSET_DESIGN,
  dragInsetCorner,
  type InsetDesign,
  type InsetRect,
  MAX_CORNER_RADIUS,
  MAX_INSET_SIZE,
  MIN_INSET_SIZE,
  moveInset,
  moveInsetToCorner,
  type PipLayout,
  resizeInset,
  snapInset,
} from '../pip-layout';

const CORNERS = [
  { label: 'Top left', icon: ArrowUpLeft, isLeft: true, isTop: true },
  { label: 'Top right', icon: ArrowUpRight, isLeft: false, isTop: true },
  { label: 'Bottom left', icon: ArrowDownLeft, isLeft: true, isTop: false },
  { label: 'Bottom right', icon: ArrowDownRight, isLeft: false, isTop: false },
];

export function PipDesignerScreen(): ReactElement {
  const { pipLayout } = useRequiredContext(CamerasContext);
  const design = useStore(pipLayout);
  const savedDesign = useStore(pipLayout.saved);
  const [isSaved, setSaved] = useState(false);

  useEffect(() => () => pipLayout.discardDraft(), [pipLayout]);

  const updateRect = (getRect: (current: InsetRect) => InsetRect): void =>
    pipLayout.updateDraft(getRect(pipLayout.getState()));

  return (
    <FormScreen
      title="PiP Designer"
      isScrollable={false}
      hasChanges={!isEqual(design, savedDesign)}
      isDone={isSaved}
      onSave={() => pipLayout.saveDraft().then(setSaved)}
    >
      <DesignerLayout
        renderHandles={(size) => (
          <AreaHandles
            label="Inset"
            size={size}
            area={{ x: design.x, y: design.y, width: design.w, height: design.h }}
            onMove={(deltaX, deltaY) => updateRect((rect) => moveInset(rect, deltaX, deltaY))}
            onCornerDrag={(deltaX, deltaY) => updateRect((rect) => dragInsetCorner(rect, deltaX, deltaY))}
            onDragEnd={() => design.snapsToCorners && updateRect(snapInset)}
            onPinch={(scaleFactor) => updateRect((rect) => resizeInset(rect, rect.w * scaleFactor))}
          />
        )}
      >
        <DesignControls design={design} onChange={pipLayout.updateDraft} />
      </DesignerLayout>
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
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  corners: { flexDirection: 'row', gap: spacing.sm },
  corner: { flexGrow: 1 },
});
