// For the media worker. Browsers slow a background tab's timers to one a second, but not a worker's.

/** Ticks at a fixed rate, and skips missed ticks. Returns a function that stops it. */
export function startTicker(intervalMs: number, onTick: () => void): () => void {
  let dueAtMs = performance.now();
  let timer = setTimeout(runTick);

  function runTick(): void {
    const nowMs = performance.now();
    dueAtMs = Math.max(dueAtMs + intervalMs, nowMs);
    timer = setTimeout(runTick, dueAtMs - nowMs);
    onTick();
  }

  return () => clearTimeout(timer);
}

/** The one clock of audio and video. */
export function getCaptureTimeUs(): number {
  return Math.round(performance.now() * 1000);
}
