import type { ReactNode } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { ChoiceField } from '../../ui/ChoiceField';
import { Notice } from '../../ui/Notice';
import { SliderField } from '../../ui/SliderField';
import { SwitchRow } from '../../ui/SwitchRow';
import { CamerasContext } from './context';

/** Phones report digital zoom of 100 times and more, which would leave no travel for the useful range. */
const MAX_SLIDER_ZOOM = 10;

export function CameraTools(): ReactNode {
  const { cameraControls } = useRequiredContext(CamerasContext);
  const { mainCamera, isStalled, lenses, zoomFactor, hasTorch, isTorchOn } = useStore(cameraControls);
  if (!mainCamera) return null;
  return (
    <>
      {hasTorch && <SwitchRow label="Torch" value={isTorchOn} onChange={cameraControls.setTorch} />}
      {lenses.length > 1 && (
        <ChoiceField
          label="Lens"
          choices={lenses.map(({ id, name }) => ({ value: id, label: name }))}
          value={mainCamera.id}
          onChange={(id) => cameraControls.selectLens({ id, facing: mainCamera.facing })}
        />
      )}
      {isStalled && <Notice tone="textMuted" text="Zoom returns with the camera." />}
      {!isStalled && mainCamera.maxZoom > mainCamera.minZoom && (
        <SliderField
          label="Zoom"
          hint="Or pinch the picture. Tap it to focus."
          value={zoomFactor}
          min={mainCamera.minZoom}
          max={Math.min(mainCamera.maxZoom, MAX_SLIDER_ZOOM)}
          step={0.1}
          formatValue={(value) => `${value.toFixed(1)}×`}
          onChange={cameraControls.setZoom}
        />
      )}
    </>
  );
}
