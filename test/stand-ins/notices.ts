import type { Runtime } from '../../src/shell/runtime/runtime';
import type { createTestCore } from './core';

export function listNoticeCodes({ notices }: Runtime) {
  return notices.getState().map(({ code }) => code);
}

export function listNoticeTexts({ notices }: Runtime) {
  return notices.getState().map(({ text }) => text);
}

/** Reports an audible microphone, so that a long test gets no `microphoneSilent`. Returns a stop function. */
export function startAudioLevels(core: ReturnType<typeof createTestCore>) {
  const timer = setInterval(() => core.emitEvent({ type: 'audioLevel', timeMs: 0, peakDbfs: -20 }), 1000);
  return () => clearInterval(timer);
}
