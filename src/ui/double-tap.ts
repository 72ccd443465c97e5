/** Above the 500 ms that Windows and macOS allow a double click. Android allows a double tap 300 ms. */
export const DOUBLE_TAP_INTERVAL_MS = 600;
/** Android's double-tap timeout, and about the length of a screen transition. */
export const TOUCH_BLOCK_DURATION_MS = 300;

/** For a button whose first tap turns it into its opposite. */
export interface DoubleTapDetector {
  /** Whether a tap now would come within `DOUBLE_TAP_INTERVAL_MS` of the last recorded one. */
  isRepeatTap(): boolean;
  /** Returns whether this tap is a repeat. */
  recordTap(): boolean;
}

export function createDoubleTapDetector(): DoubleTapDetector {
  let lastTapAtMs = Number.NEGATIVE_INFINITY;
  const isRepeatTap = (): boolean => performance.now() - lastTapAtMs < DOUBLE_TAP_INTERVAL_MS;
  return {
    isRepeatTap,
    recordTap: () => {
      const isRepeat = isRepeatTap();
      lastTapAtMs = performance.now();
      return isRepeat;
    },
  };
}
