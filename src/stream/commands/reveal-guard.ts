import { createStore, type ReadonlyStore } from '../../lib/state/store';
import { createDoubleTapDetector, DOUBLE_TAP_INTERVAL_MS } from '../../ui/double-tap';

/** A timer that fires later than this was suspended with the app, so its tap no longer applies. */
const REVEAL_TIMEOUT_MS = 5000;

/**
 * The rule of a button that hides a camera or a microphone. A tap hides at once. It reveals only if no
 * other tap comes within `DOUBLE_TAP_INTERVAL_MS` before or after it, so neither tap of a double tap does.
 */
export interface RevealGuard {
  isRevealPending: ReadonlyStore<boolean>;
  handleTap(isHidden: boolean, setHidden: (isHidden: boolean) => void): void;
  /** A change from any other source counts as a tap, because it may have turned the button into its opposite. */
  recordChange(): void;
}

export function createRevealGuard(): RevealGuard {
  const taps = createDoubleTapDetector();
  const isRevealPending = createStore(() => false);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelReveal(): void {
    clearTimeout(timer);
    isRevealPending.setState(false);
  }

  function scheduleReveal(reveal: () => void): void {
    // `performance.now` stops while a phone sleeps. A jump of `Date` can only drop the tap.
    const tappedAtMs = Date.now();
    isRevealPending.setState(true);
    timer = setTimeout(() => {
      if (Math.abs(Date.now() - tappedAtMs) < REVEAL_TIMEOUT_MS) reveal();
      isRevealPending.setState(false);
    }, DOUBLE_TAP_INTERVAL_MS);
  }

  return {
    isRevealPending,
    handleTap: (isHidden, setHidden) => {
      const isRepeat = taps.recordTap() || isRevealPending.getState();
      cancelReveal();
      if (isHidden && !isRepeat) scheduleReveal(() => setHidden(false));
      else setHidden(true);
    },
    recordChange: () => {
      taps.recordTap();
      cancelReveal();
    },
  };
}
