import { type ReactElement, useMemo } from 'react';
import { listFrameRates } from '../../features/cameras/camera-plan';
import { useStore } from '../../lib/state/use-store';
import { SettingChoice, SettingNumber, SettingSwitch } from '../../stream/components/SettingFields';
import { RESOLUTIONS } from '../../stream/settings';
import { Section } from '../../ui/Section';
import { useRuntime } from '../runtime/use-runtime';
import { getFrameRateHint } from './frame-rate-hint';

const ORIENTATIONS = [
  { value: 'landscape', label: 'Landscape' },
  { value: 'portrait', label: 'Portrait' },
] as const;
const H264 = { value: 'h264', label: 'H.264' } as const;
const H265 = { value: 'hevc', label: 'H.265' } as const;
const SAMPLE_RATES = [
  { value: 44_100, label: '44.1 kHz' },
  { value: 48_000, label: '48 kHz' },
] as const;

export function VideoSection({ isLocked }: { isLocked: boolean }): ReactElement {
  const { cameraManager, device } = useRuntime();
  const { cameras, fps } = useStore(cameraManager.selection);
  const capabilities = useStore(cameraManager.capabilities);
  const isHevcSupported = useMemo(() => device.isHevcSupported(), [device]);
  return (
    <Section title="Video">
      <SettingChoice
        name="resolution"
        label="Resolution"
        choices={RESOLUTIONS.map((value) => ({ value, label: value }))}
        disabled={isLocked}
      />
      <SettingChoice name="orientation" label="Orientation" choices={ORIENTATIONS} disabled={isLocked} />
      <SettingChoice
        name="fps"
        label="Frames per second"
        hint={getFrameRateHint(capabilities.cameras, cameras)}
        choices={listFrameRates(cameras).map((value) => ({ value, label: String(value) }))}
        effectiveValue={fps}
        disabled={isLocked}
      />
      <SettingChoice
        name="codec"
        label="Codec"
        hint={
          isHevcSupported ? 'H.265 looks better at low bitrates, but not every server takes it.' : undefined
        }
        choices={isHevcSupported ? [H264, H265] : [H264]}
        effectiveValue={isHevcSupported ? undefined : 'h264'}
        disabled={isLocked}
      />
    </Section>
  );
}

export function BitrateSection(): ReactElement {
  const isAdaptive = useStore(useRuntime().settings, (settings) => settings.adaptive);
  return (
    <Section title="Video bitrate">
      <SettingSwitch
        name="adaptive"
        label="Adaptive bitrate"
        hint="Follows the links, and saves data on still scenes"
      />
      <SettingSwitch
        name="fastRecovery"
        label="Fast recovery"
        hint="Returns to full quality at once after a dip. On shaky links the picture may break more often."
        disabled={!isAdaptive}
      />
      <SettingNumber name="videoBitrateMaxKbps" label="Maximum bitrate" unit="kbps" />
      <SettingNumber name="videoBitrateMinKbps" label="Minimum bitrate" unit="kbps" />
    </Section>
  );
}

export function AudioSection({ isLocked }: { isLocked: boolean }): ReactElement {
  return (
    <Section title="Sound format">
      <SettingNumber name="audioBitrateKbps" label="Audio bitrate" unit="kbps" disabled={isLocked} />
      <SettingChoice name="sampleRateHz" label="Sample rate" choices={SAMPLE_RATES} disabled={isLocked} />
      <SettingSwitch name="stereo" label="Stereo" disabled={isLocked} />
    </Section>
  );
}
