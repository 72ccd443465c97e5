import type { DiagnosticsService } from '../../services/diagnostics-service';
import type { CheckStep } from './check/check-run';
import type { ErrorLog } from './error-log';

export interface ReportDependencies {
  diagnostics: DiagnosticsService;
  errorLog: ErrorLog;
}

/** The text that the user shares. */
export function formatReport({ diagnostics, errorLog }: ReportDependencies, steps: CheckStep[] = []): string {
  const stepLines = steps.map(({ name, status, detail }) => `${name}: ${status}. ${detail}`);
  const logLines = errorLog.getState().length > 0 ? errorLog.getState() : ['No errors.'];
  // A native crash is logged at launch, before any secret has been read from the keychain.
  const body = errorLog.redactText([...stepLines, '', 'Error log', ...logLines].join('\n'));
  return `${diagnostics.describeDevice()}\n${body}`;
}
