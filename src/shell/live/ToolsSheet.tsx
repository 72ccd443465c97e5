import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Move from 'lucide-react-native/icons/move';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { MicrophoneTools } from '../../features/audio/MicrophoneTools';
import { CameraTools } from '../../features/cameras/CameraTools';
import { SettingSwitch } from '../../stream/components/SettingFields';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Dialog } from '../../ui/Dialog';
import { Divider } from '../../ui/Section';
import { useRuntime } from '../runtime/use-runtime';
import { RecordButton } from './RecordButton';

export function ToolsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { microphone, pocketMode } = useRuntime();

  function openDesigner(): void {
    onClose();
    router.navigate('/pip');
  }

  return (
    <Dialog
      isSheet
      title="Tools"
      onClose={onClose}
      action={<Button label="Close" icon={X} layout="icon" onPress={onClose} />}
    >
      <ButtonRow>
        <Button label="Pocket mode" icon={Lock} onPress={() => pocketMode.setEnabled(true)} />
        <Button label="PiP Designer" icon={Move} onPress={openDesigner} />
        <RecordButton />
      </ButtonRow>
      <CameraTools />
      <Divider />
      <MicrophoneTools microphone={microphone} />
      <Divider />
      <SettingSwitch
        name="recordingEnabled"
        label="Record a local copy"
        hint="Starts and stops with each stream"
      />
    </Dialog>
  );
}
