// Browsers slow a background tab's timers to one a second, but not a worker's.
const WORKER_SOURCE = 'onmessage = ({ data }) => setTimeout(() => postMessage(data.id), data.delayMs);';

const worker = new Worker(URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' })));
const handlersById = new Map<number, () => void>();
let nextId = 0;

worker.onmessage = ({ data: id }) => handlersById.get(id)?.();

/** Ticks at a fixed rate, also in a background tab, and skips missed ticks. Returns a function that stops it. */
export function startTicker(intervalMs: number, onTick: () => void): () => void {
  const id = nextId++;
  let dueAtMs = performance.now();
  handlersById.set(id, () => {
    try {
      onTick();
    } finally {
      const nowMs = performance.now();
      dueAtMs = Math.max(dueAtMs + intervalMs, nowMs);
      worker.postMessage({ id, delayMs: dueAtMs - nowMs });
    }
  });
  worker.postMessage({ id, delayMs: 0 });
  return () => void handlersById.delete(id);
}

/** The one clock of audio and video. */
export function getCaptureTimeUs(): number {
  return Math.round(performance.now() * 1000);
}
