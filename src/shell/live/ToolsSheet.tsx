import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Move from 'lucide-react-native/icons/move';
import { type ReactElement, useState } from 'react';
import { MicrophoneTools } from '../../features/audio/MicrophoneTools';
import { CameraTools } from '../../features/cameras/CameraTools';
import { SettingSwitch } from '../../stream/components/SettingFields';
import { Sheet } from '../../stream/components/Sheet';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Tabs } from '../../ui/Tabs';
import { useRuntime } from '../runtime/use-runtime';
import { RecordButton } from './RecordButton';

const TAB_LABELS = ['General', 'Camera', 'Sound'] as const;

export function ToolsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { microphone } = useRuntime();
  const [tab, setTab] = useState<(typeof TAB_LABELS)[number]>('General');
  return (
    <Sheet
      title="Tools"
      onClose={onClose}
      footer={<Tabs labels={TAB_LABELS} selectedLabel={tab} onSelect={setTab} />}
      contentKey={tab}
    >
      {tab === 'General' && <GeneralTools onClose={onClose} />}
      {tab === 'Camera' && <CameraTools />}
      {tab === 'Sound' && <MicrophoneTools microphone={microphone} />}
    </Sheet>
  );
}

function GeneralTools({ onClose }: { onClose: () => void }): ReactElement {
  const { pocketMode } = useRuntime();

  function openDesigner(): void {
    onClose();
    router.navigate('/pip');
  }

  return (
    <>
      <ButtonRow>
        <Button label="Pocket mode" icon={Lock} onPress={() => pocketMode.setEnabled(true)} />
        <Button label="PiP Designer" icon={Move} onPress={openDesigner} />
        <RecordButton />
      </ButtonRow>
      <SettingSwitch
        name="recordingEnabled"
        label="Record a local copy"
        hint="Starts and stops with each stream"
      />
    </>
  );
}
