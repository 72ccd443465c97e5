import type { DiagnosticsService } from '../../src/services/diagnostics-service';

export function createTestDiagnostics(): DiagnosticsService {
  let fileText = '';
  return {
    readLog: () => fileText,
    appendLog: (text) => {
      fileText += text;
    },
    replaceLog: (text) => {
      fileText = text;
    },
    watchErrors: () => {},
    describeDevice: () => 'Test phone',
  };
}
