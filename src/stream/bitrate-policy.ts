import { clamp } from 'es-toolkit';
import type { CapacityEvent, CoreEventOfType } from 'stream-engine';
import { createStillSceneDetector } from './bitrate-still-scene';

export const POLICY_EVENT_TYPES = ['capacity', 'motion'] as const;
export type PolicyEvent = CapacityEvent | CoreEventOfType<'motion'>;

export interface BitrateSettings {
  minKbps: number;
  maxKbps: number;
  isAdaptive: boolean;
  /** Lifts the limit of 10 % a second on rises, while there is no backlog. */
  hasFastRecovery?: boolean;
}

export type BitrateReason =
  | 'capacityRose'
  | 'capacityFell'
  /** Data is waiting for the links, and must drain before it is too late to play. */
  | 'backlog'
  | 'stillScene'
  | 'settingsChanged';

export interface BitrateDecision {
  bitrateKbps: number;
  reason: BitrateReason;
}

/**
 * Applies the user's range, the still-scene cap and the rise limit to the core's `bitrateLimitKbps`. Its methods
 * return a decision only when the bitrate changes.
 */
export interface BitratePolicy {
  getBitrateKbps(): number;
  /** Rises are timed by `nowMs`, because events that queued while JavaScript was blocked arrive together. */
  handleEvent(event: PolicyEvent, nowMs: number): BitrateDecision | undefined;
  updateSettings(settings: BitrateSettings): BitrateDecision | undefined;
}

const STILL_SCENE_SHARE_OF_MAX = 0.6;
const MAX_RISE_FACTOR = 1.1;
const RISE_WINDOW_MS = 1000;
/** A smaller rise is not worth reconfiguring the encoder. */
const MIN_RISE_FACTOR = 1.02;

export function createBitratePolicy(initialSettings: BitrateSettings): BitratePolicy {
  const stillScene = createStillSceneDetector();
  let settings = initialSettings;
  // The first measurement follows the handshake closely and a fall is immediate, whereas a climb is slow.
  let bitrateKbps = settings.maxKbps;
  let capacity: CapacityEvent | undefined;
  let recentRises: { timeMs: number; fromKbps: number }[] = [];

  function getTarget(): BitrateDecision {
    const networkKbps = capacity?.bitrateLimitKbps ?? Number.POSITIVE_INFINITY;
    const stillSceneKbps = settings.maxKbps * STILL_SCENE_SHARE_OF_MAX;
    if (stillScene.isStill() && stillSceneKbps < networkKbps) {
      return { bitrateKbps: stillSceneKbps, reason: 'stillScene' };
    }
    return { bitrateKbps: networkKbps, reason: capacity?.isBacklogged ? 'backlog' : 'capacityFell' };
  }

  function setBitrate(targetKbps: number, reason: BitrateReason): BitrateDecision | undefined {
    const { minKbps, maxKbps, isAdaptive } = settings;
    const nextKbps = isAdaptive ? Math.floor(clamp(targetKbps, minKbps, maxKbps)) : maxKbps;
    if (nextKbps === bitrateKbps) return undefined;
    bitrateKbps = nextKbps;
    return { bitrateKbps, reason };
  }

  /** Without fast recovery, stays within 10 % of the lowest bitrate of the last second. */
  function raiseBitrate(targetKbps: number, timeMs: number): BitrateDecision | undefined {
    recentRises = recentRises.filter((rise) => rise.timeMs > timeMs - RISE_WINDOW_MS);
    const lowestKbps = Math.min(bitrateKbps, ...recentRises.map((rise) => rise.fromKbps));
    const isImmediate = settings.hasFastRecovery && !capacity?.isBacklogged;
    const nextKbps = isImmediate ? targetKbps : Math.min(targetKbps, lowestKbps * MAX_RISE_FACTOR);
    if (nextKbps < Math.min(bitrateKbps * MIN_RISE_FACTOR, settings.maxKbps)) return undefined;

    recentRises.push({ timeMs, fromKbps: bitrateKbps });
    return setBitrate(nextKbps, 'capacityRose');
  }

  function handleEvent(event: PolicyEvent, nowMs: number): BitrateDecision | undefined {
    if (event.type === 'motion') stillScene.addScore(event.score, event.timeMs);
    else capacity = event;

    const target = getTarget();
    if (target.bitrateKbps < bitrateKbps) return setBitrate(target.bitrateKbps, target.reason);
    if (event.type === 'motion') return undefined;
    if (!event.isAfterOutage) return raiseBitrate(target.bitrateKbps, nowMs);

    recentRises = [];
    return setBitrate(target.bitrateKbps, 'capacityRose');
  }

  function updateSettings(nextSettings: BitrateSettings): BitrateDecision | undefined {
    settings = nextSettings;
    return setBitrate(Math.min(getTarget().bitrateKbps, bitrateKbps), 'settingsChanged');
  }

  return { getBitrateKbps: () => bitrateKbps, handleEvent, updateSettings };
}
