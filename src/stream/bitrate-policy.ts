import { clamp } from 'es-toolkit';
import type { CoreEventOfType } from 'stream-engine';

export const POLICY_EVENT_TYPES = ['capacity', 'motion', 'connected', 'disconnected'] as const;
export type PolicyEvent = CoreEventOfType<(typeof POLICY_EVENT_TYPES)[number]>;

export interface BitrateSettings {
  minKbps: number;
  maxKbps: number;
  isAdaptive: boolean;
}

export type BitrateReason = 'capacityRose' | 'capacityFell' | 'stillScene' | 'settingsChanged';

export interface BitrateDecision {
  bitrateKbps: number;
  reason: BitrateReason;
}

/** Chooses the video bitrate of one stream. Its methods return a decision only when the bitrate changes. */
export interface BitratePolicy {
  getBitrateKbps(): number;
  handleEvent(event: PolicyEvent): BitrateDecision | undefined;
  updateSettings(settings: BitrateSettings): BitrateDecision | undefined;
}

const CAPACITY_SHARE = 0.8;
const MAX_RISE_PER_S = 1.1;

export function createBitratePolicy(initialSettings: BitrateSettings, audioKbps: number): BitratePolicy {
  let settings = initialSettings;
  let bitrateKbps = settings.maxKbps;
  let previousTimeMs: number | undefined;

  function setBitrate(targetKbps: number, reason: BitrateReason): BitrateDecision | undefined {
    const { minKbps, maxKbps, isAdaptive } = settings;
    const nextKbps = isAdaptive ? Math.floor(clamp(targetKbps, minKbps, maxKbps)) : maxKbps;
    if (nextKbps === bitrateKbps) return undefined;
    bitrateKbps = nextKbps;
    return { bitrateKbps, reason };
  }

  return {
    getBitrateKbps: () => bitrateKbps,
    handleEvent: (event) => {
      if (event.type !== 'capacity') return undefined;
      const elapsedS = Math.min(1, (event.timeMs - (previousTimeMs ?? event.timeMs)) / 1000);
      previousTimeMs = event.timeMs;
      const targetKbps = event.capacityKbps * CAPACITY_SHARE - audioKbps;
      if (targetKbps < bitrateKbps) return setBitrate(targetKbps, 'capacityFell');
      return setBitrate(Math.min(targetKbps, bitrateKbps * MAX_RISE_PER_S ** elapsedS), 'capacityRose');
    },
    updateSettings: (nextSettings) => {
      settings = nextSettings;
      return setBitrate(bitrateKbps, 'settingsChanged');
    },
  };
}
