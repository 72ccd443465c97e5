import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CameraSettingsSection } from '../../features/cameras/CameraSettingsSection';
import { ChatSettingsSection } from '../../features/chat/ChatSettingsSection';
import { PlatformLimitsNotice } from '../../features/destinations/PlatformLimitsNotice';
import { RemoteSection } from '../../features/remote/RemoteSection';
import { useStore } from '../../lib/state/use-store';
import { SettingNumber, SettingSwitch } from '../../stream/components/SettingFields';
import { Notice } from '../../ui/Notice';
import { LinkRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useRuntime } from '../runtime/use-runtime';
import { AudioSection, BitrateSection, VideoSection } from './EncodingSections';

export function SettingsScreen(): ReactElement {
  const { encoding, remote } = useRuntime();
  const isEncoding = useStore(encoding.isActive);
  return (
    <Screen title="Settings">
      {isEncoding && (
        <Notice
          tone="textMuted"
          text="The video and sound formats are locked while you are live or recording."
        />
      )}
      <Section>
        <LinkRow
          label="Destinations"
          hint="Where the stream goes"
          onPress={() => router.navigate('/destinations')}
        />
        <LinkRow
          label="Links and data"
          hint="Backup links, usage and allowances"
          onPress={() => router.navigate('/data-budget')}
        />
        <LinkRow
          label="Spare phones"
          hint="Bond through other phones with Moblink"
          onPress={() => router.navigate('/moblink')}
        />
        <LinkRow
          label="Speech"
          hint="Hear chat and notices in your headphones"
          onPress={() => router.navigate('/speech')}
        />
        <LinkRow
          label="Recordings"
          hint="Videos saved on this phone"
          onPress={() => router.navigate('/recordings')}
        />
      </Section>
      <PlatformLimitsNotice />
      <BitrateSection />
      <VideoSection isLocked={isEncoding} />
      <AudioSection isLocked={isEncoding} />
      <CameraSettingsSection />
      <Section title="Heat and alerts">
        <SettingNumber name="tempWarnC" label="Warning temperature" unit="°C" />
        <SettingNumber name="tempCritC" label="Critical temperature" unit="°C" />
        <SettingSwitch
          name="heatControlEnabled"
          label="Heat control"
          hint="When warm, dims the screen and slows the preview. When hot, also slows overlays, then turns the inset’s camera off."
        />
        <SettingSwitch
          name="alertsEnabled"
          label="Vibrate"
          hint="Three pulses when the stream drops, one when it returns, two for a warning such as a stopped camera, heat or low battery"
        />
      </Section>
      <RemoteSection remote={remote} />
      <ChatSettingsSection />
      <Section>
        <LinkRow
          label="Backup"
          hint="Move everything to another phone"
          onPress={() => router.navigate('/backup')}
        />
        <LinkRow
          label="Check this phone"
          hint="Test it before a stream, and share the error log"
          onPress={() => router.navigate('/phone-check')}
        />
        <LinkRow label="Open-source licences" onPress={() => router.navigate('/licenses')} />
        <LinkRow label="Privacy policy" onPress={() => router.navigate('/privacy-policy')} />
      </Section>
    </Screen>
  );
}
