/** Above the 500 ms that Windows and macOS allow a double click. Android allows a double tap 300 ms. */
export const DOUBLE_TAP_INTERVAL_MS = 600;

/** For a button whose first tap turns it into its opposite. */
export interface DoubleTapDetector {
  /** Returns whether this tap came within `DOUBLE_TAP_INTERVAL_MS` of the previous one. */
  recordTap(): boolean;
}

export function createDoubleTapDetector(): DoubleTapDetector {
  let lastTapAtMs = Number.NEGATIVE_INFINITY;
  return {
    recordTap: () => {
      const previousTapAtMs = lastTapAtMs;
      lastTapAtMs = performance.now();
      return lastTapAtMs - previousTapAtMs < DOUBLE_TAP_INTERVAL_MS;
    },
  };
}
