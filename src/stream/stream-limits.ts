import type { Settings } from './settings';

/** What a platform's ingest accepts. */
export interface StreamLimits {
  supportsHevc: boolean;
  maxVideoKbps: number;
  maxAudioKbps: number;
}

/** The settings that a stream runs with. The stored ones stay as they are, for other destinations. */
export function applyStreamLimits(settings: Settings, limits: StreamLimits | undefined): Settings {
  if (!limits) return settings;
  return {
    ...settings,
    codec: limits.supportsHevc ? settings.codec : 'h264',
    videoBitrateMaxKbps: Math.min(settings.videoBitrateMaxKbps, limits.maxVideoKbps),
    videoBitrateMinKbps: Math.min(settings.videoBitrateMinKbps, limits.maxVideoKbps),
    audioBitrateKbps: Math.min(settings.audioBitrateKbps, limits.maxAudioKbps),
  };
}
