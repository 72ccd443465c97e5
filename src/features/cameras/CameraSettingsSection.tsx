import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Stabilization } from 'stream-engine';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import type { CameraInfo } from '../../services/camera-service';
import { SettingSwitch } from '../../stream/components/SettingFields';
import { AppText } from '../../ui/AppText';
import { ChoiceField } from '../../ui/ChoiceField';
import { Field } from '../../ui/Field';
import { LinkRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { resolveStabilization } from './camera-plan';
import { CamerasContext } from './context';

const MODE_LABELS: Record<Stabilization, string> = { off: 'Off', ois: 'OIS', eis: 'EIS' };

export function CameraSettingsSection(): ReactElement {
  const cameras = useStore(
    useRequiredContext(CamerasContext).cameraManager.capabilities,
    (capabilities) => capabilities.cameras,
  );

  function getLabel({ facing, name }: CameraInfo): string {
    const hasOtherLenses = cameras.filter((camera) => camera.facing === facing).length > 1;
    return `${facing === 'front' ? 'Front' : 'Back'} stabilization${hasOtherLenses ? ` (${name})` : ''}`;
  }

  return (
    <Section note="OIS steadies the lens. EIS crops the picture a little and smooths walking.">
      <LinkRow
        label="PiP Designer"
        hint="Position, size and shape of the inset"
        onPress={() => router.navigate('/pip')}
      />
      <SettingSwitch
        name="mirrorFrontCamera"
        label="Mirror the front camera"
        hint="Viewers see it mirrored too"
      />
      {cameras.map((camera) => (
        <StabilizationField key={camera.id} camera={camera} label={getLabel(camera)} />
      ))}
    </Section>
  );
}

function StabilizationField({ camera, label }: { camera: CameraInfo; label: string }): ReactElement {
  const { cameraManager } = useRequiredContext(CamerasContext);
  const config = useStore(cameraManager.config);
  if (camera.supportedModes.every((mode) => mode === 'off')) {
    return (
      <Field label={label}>
        <AppText tone="textMuted">Not supported</AppText>
      </Field>
    );
  }
  return (
    <ChoiceField
      label={label}
      choices={camera.supportedModes.map((mode) => ({ value: mode, label: MODE_LABELS[mode] }))}
      value={resolveStabilization(camera, config)}
      onChange={(mode) =>
        cameraManager.config.update({
          stabilizationModes: { ...config.stabilizationModes, [camera.id]: mode },
        })
      }
    />
  );
}
