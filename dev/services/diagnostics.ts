import type { DiagnosticsService } from '../../src/services/diagnostics-service';

const STORAGE_KEY = 'errorLog';

export const diagnostics: DiagnosticsService = {
  readLog: () => localStorage.getItem(STORAGE_KEY) ?? '',
  appendLog: (text) => diagnostics.replaceLog(diagnostics.readLog() + text),
  replaceLog: (text) => localStorage.setItem(STORAGE_KEY, text),
  watchErrors: (listener) => {
    window.addEventListener('error', ({ error, message }) => listener('uncaught', error ?? message));
    window.addEventListener('unhandledrejection', ({ reason }) => listener('unhandledRejection', reason));
  },
  describeDevice: () => 'IRL Streaming, dev page',
};
