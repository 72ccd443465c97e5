import type { DeviceLayer, MediaConfig, Scene } from 'stream-engine';
import type { ReadonlyStore } from '../lib/state/store';
import { getAudioFormat } from './audio-format';
import type { Environment } from './environment';
import { canCapture, type PermissionStatuses } from './permissions';
import type { Settings } from './settings';
import { applyStreamLimits, type StreamLimits } from './stream-limits';

export type CaptureRefusal = 'permissionsMissing' | 'appNotVisible' | 'phoneCheckRunning';
export type RecordingRefusal = CaptureRefusal | 'encoderFailed';

/** What an output needs in order to start the media. */
export interface MediaSources {
  device: DeviceLayer;
  environment: ReadonlyStore<Environment>;
  isPhoneCheckRunning: ReadonlyStore<boolean>;
  permissions: ReadonlyStore<PermissionStatuses>;
  scene: ReadonlyStore<Scene>;
  settings: ReadonlyStore<Settings>;
}

export function getCaptureRefusal({
  permissions,
  environment,
  isPhoneCheckRunning,
}: MediaSources): CaptureRefusal | undefined {
  if (!canCapture(permissions.getState())) return 'permissionsMissing';
  if (isPhoneCheckRunning.getState()) return 'phoneCheckRunning';
  return environment.getState().isVisible ? undefined : 'appNotVisible';
}

export function getMediaConfig(
  { device, scene, settings }: MediaSources,
  limits?: StreamLimits,
): MediaConfig {
  const current = applyStreamLimits(settings.getState(), limits);
  const { widthPx, heightPx, fps } = scene.getState();
  return {
    videoCodec: current.codec === 'hevc' && device.isHevcSupported() ? 'hevc' : 'h264',
    video: { widthPx, heightPx, fps },
    audio: { ...getAudioFormat(current), bitrateKbps: current.audioBitrateKbps },
    bitrateKbps: current.videoBitrateMaxKbps,
  };
}
