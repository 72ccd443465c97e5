import { describeEntry } from '../../src/health/timeline-text';
import type { Runtime } from '../../src/runtime/runtime';
import { launchTestApp } from './app';

export function listTimelineTexts({ timeline }: Runtime) {
  return timeline.getState().entries.map((entry) => describeEntry(entry).text);
}

/** Emits audio levels, so that the timeline of a long test has no entry for a silent microphone. */
export async function launchAppWithAudio() {
  const app = await launchTestApp();
  setInterval(
    () => app.core.emitEvent({ type: 'audioLevel', timeMs: performance.now(), peakDbfs: -20 }),
    1000,
  );
  return app;
}
