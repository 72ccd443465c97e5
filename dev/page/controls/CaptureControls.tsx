import { capitalize, xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useStore } from '../../../src/lib/state/use-store';
import { environmentStore, updateEnvironment } from '../../environment/environment-store';
import { LOCAL_DESTINATION } from '../../environment/local-receiver';
import { Button, ChoiceRow, ControlGroup, ControlRow, FlagButton } from './inputs';

/** Fits a QR code at three bytes a character. */
const MAX_QR_CODE_LENGTH = 900;

export function CaptureControls(): ReactElement {
  const { cameraSource, stalledCameras, qrCodeText } = useStore(environmentStore);
  const [qrCodeDraft, setQrCodeDraft] = useState(qrCodeText || `${LOCAL_DESTINATION.url}?streamid=demo`);

  return (
    <ControlGroup title="Cameras and sound">
      <ChoiceRow
        label="Picture"
        optionLabels={{ computer: 'Webcam', testScenes: 'Street', still: 'Still', busy: 'Busy' }}
        value={cameraSource}
        onChange={(source) => updateEnvironment({ cameraSource: source })}
      />
      <ControlRow label="Stop silently">
        {(['back', 'front'] as const).map((facing) => (
          <Button
            key={facing}
            label={`${capitalize(facing)} camera`}
            isLatched={stalledCameras.includes(facing)}
            onPress={() => updateEnvironment({ stalledCameras: xor(stalledCameras, [facing]) })}
          />
        ))}
      </ControlRow>
      <ControlRow label="Stabilizer">
        <FlagButton label="Deliver 1.6 s late" flag="areCamerasDelayed" />
      </ControlRow>
      <ControlRow label="QR code">
        <input
          type="text"
          aria-label="QR code text"
          maxLength={MAX_QR_CODE_LENGTH}
          value={qrCodeDraft}
          onChange={({ target }) => setQrCodeDraft(target.value)}
        />
        <Button
          label="Show"
          isLatched={qrCodeText !== ''}
          onPress={() => updateEnvironment({ qrCodeText: qrCodeText ? '' : qrCodeDraft })}
        />
      </ControlRow>
      <ControlRow label="Microphones">
        <FlagButton label="Earbuds" flag="isHeadsetConnected" />
        <FlagButton label="Silent" flag="isMicrophoneSilent" />
        <FlagButton label="In use" flag="isMicrophoneTaken" />
      </ControlRow>
    </ControlGroup>
  );
}
