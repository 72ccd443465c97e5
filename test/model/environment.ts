import type { CameraFacing } from 'stream-engine';

/** One frame of video and audio is painted, encoded and sent per step. */
export const STEP_MS = 100;
export const FACINGS: CameraFacing[] = ['front', 'back'];

/** The values of each condition outside the app. The first one is the healthy value. */
export const CONDITION_VALUES = {
  frontCamera: ['working', 'late', 'dead'],
  backCamera: ['working', 'late', 'dead'],
  microphone: ['working', 'dead'],
  videoEncoder: ['working', 'stalled'],
  audioEncoder: ['working', 'stalled'],
  call: ['ended', 'active'],
  screen: ['unlocked', 'locked'],
  network: ['working', 'airplaneMode', 'dropsEverything', 'dropsData', 'closesAfterHandshake'],
  sourcePage: ['working', 'failing'],
  disk: ['free', 'full'],
  keychain: ['unlocked', 'locked'],
} as const;

export type ConditionName = keyof typeof CONDITION_VALUES;
export type Conditions = { -readonly [Name in ConditionName]: (typeof CONDITION_VALUES)[Name][number] };
export type Platform = 'android' | 'ios';

/** What outlasts the app's process. */
export interface Environment extends Conditions {
  platform: Platform;
  /** The true time. Restarts and changes of the wall clock do not affect it. */
  nowMs: number;
  /** When a condition last changed or a suspension ended. The app cannot know of either sooner. */
  changedAtMs: number;
}

export function createEnvironment(platform: Platform): Environment {
  const conditions = Object.entries(CONDITION_VALUES).map(([name, [healthyValue]]) => [name, healthyValue]);
  return { ...Object.fromEntries(conditions), platform, nowMs: 0, changedAtMs: 0 };
}
