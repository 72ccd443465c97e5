import type { ReactElement } from 'react';
import { MicrophoneTools } from '../../features/audio/MicrophoneTools';
import { CameraSettingsSection } from '../../features/cameras/CameraSettingsSection';
import { ChatSettingsSection } from '../../features/chat/ChatSettingsSection';
import { ChatCommandsSections } from '../../features/chat-commands/ChatCommandsSections';
import { PlatformLimitsNotice } from '../../features/destinations/PlatformLimitsNotice';
import { RemoteSection } from '../../features/remote/RemoteSection';
import { useStore } from '../../lib/state/use-store';
import { SettingNumber, SettingSwitch } from '../../stream/components/SettingFields';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useRuntime } from '../runtime/use-runtime';
import { AudioSection, BitrateSection, VideoSection } from './EncodingSections';

export function EncodingSettingsScreen(): ReactElement {
  const { encoding, microphone } = useRuntime();
  const isEncoding = useStore(encoding.isActive);
  return (
    <Screen title="Video and sound">
      {isEncoding && (
        <Notice
          tone="textMuted"
          text="The video and sound formats are locked while you are live or recording."
        />
      )}
      <PlatformLimitsNotice />
      <VideoSection isLocked={isEncoding} />
      <BitrateSection />
      <Section title="Sound">
        <MicrophoneTools microphone={microphone} />
      </Section>
      <AudioSection isLocked={isEncoding} />
    </Screen>
  );
}

export function CameraSettingsScreen(): ReactElement {
  return (
    <Screen title="Cameras">
      <CameraSettingsSection />
    </Screen>
  );
}

export function HeatSettingsScreen(): ReactElement {
  return (
    <Screen title="Heat and alerts">
      <Section>
        <SettingSwitch
          name="alertsEnabled"
          label="Vibrate"
          hint="Three pulses when the stream drops, one when it returns, two for a warning such as a stopped camera, heat or low battery"
        />
      </Section>
      <Section>
        <SettingSwitch
          name="heatControlEnabled"
          label="Heat control"
          hint="When warm, dims the screen and slows the preview. When hot, also slows overlays, then turns the inset’s camera off."
        />
        <SettingNumber name="tempWarnC" label="Warning temperature" unit="°C" />
        <SettingNumber name="tempCritC" label="Critical temperature" unit="°C" />
      </Section>
    </Screen>
  );
}

export function RemoteSettingsScreen(): ReactElement {
  const { remote } = useRuntime();
  return (
    <Screen title="Remote panel">
      <RemoteSection remote={remote} />
    </Screen>
  );
}

export function ChatSettingsScreen(): ReactElement {
  return (
    <Screen title="Chat">
      <ChatCommandsSections />
      <ChatSettingsSection />
    </Screen>
  );
}
