/** Sensor noise and exposure shifts score below the first; a slow pan or a small moving object above the second. */
const STILL_SCORE = 0.07;
const MOVING_SCORE = 0.12;
/** The climb back is slow, so a pause in the action must not count as a still scene. */
const STILL_DELAY_MS = 3000;

export interface StillSceneDetector {
  addScore(score: number, timeMs: number): void;
  isStill(): boolean;
}

export function createStillSceneDetector(): StillSceneDetector {
  let isStill = false;
  let lowSinceMs: number | undefined;

  return {
    addScore: (score, timeMs) => {
      const isLow = isStill ? score <= MOVING_SCORE : score < STILL_SCORE;
      lowSinceMs = isLow ? (lowSinceMs ?? timeMs) : undefined;
      isStill = lowSinceMs !== undefined && timeMs - lowSinceMs >= STILL_DELAY_MS;
    },
    isStill: () => isStill,
  };
}
