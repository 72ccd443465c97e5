import { describeEntry } from '../../src/features/health/timeline-text';
import type { Runtime } from '../../src/shell/runtime/runtime';
import { launchTestApp } from './app';
import { startAudioLevels } from './notices';

export function listTimelineTexts({ timeline }: Runtime) {
  return timeline.getState().entries.map((entry) => describeEntry(entry).text);
}

/** Emits audio levels, so that the timeline of a long test has no entry for a silent microphone. */
export async function launchAppWithAudio() {
  const app = await launchTestApp();
  startAudioLevels(app.core);
  return app;
}
