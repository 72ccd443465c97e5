import { attempt, compact } from 'es-toolkit';
import { createStore, type ReadonlyStore } from '../../lib/state/store';
import type { DiagnosticsService } from '../../services/diagnostics-service';
import type { Clock } from '../../services/services';
import { createRedactor, type Redactor } from './redaction';

export const MAX_LINE_COUNT = 300;
export const MAX_MESSAGE_LENGTH = 2000;
/** Dropping many lines at once makes a rewrite of the file rare. */
const TRIMMED_LINE_COUNT = 200;
/** Above the longest retry delay, so that an error that every retry causes counts as one series. */
const REPEAT_WINDOW_MS = 60_000;

/** One line for each error, oldest first, across launches. */
export interface ErrorLog extends ReadonlyStore<string[]>, Redactor {
  /** Never throws. An error that keeps repeating is logged the 1st, 10th, 100th … time. */
  logError(source: string, error: unknown): void;
}

interface Dependencies {
  clock: Clock;
  diagnostics: DiagnosticsService;
}

export function createErrorLog({ clock, diagnostics }: Dependencies): ErrorLog {
  const redactor = createRedactor();
  const repeats = new Map<string, { count: number; lastTimeMs: number }>();
  const [, storedText] = attempt(() => diagnostics.readLog());
  let lines = compact((storedText ?? '').split('\n')).slice(-MAX_LINE_COUNT);
  const store = createStore(() => lines);

  function countOccurrence(message: string): number {
    const nowMs = clock.getTimeMs();
    for (const [key, { lastTimeMs }] of repeats) {
      if (nowMs - lastTimeMs > REPEAT_WINDOW_MS || repeats.size > MAX_LINE_COUNT) repeats.delete(key);
    }
    const count = (repeats.get(message)?.count ?? 0) + 1;
    repeats.set(message, { count, lastTimeMs: nowMs });
    return count;
  }

  function appendLine(line: string): void {
    const isFull = lines.length >= MAX_LINE_COUNT;
    lines = [...(isFull ? lines.slice(-TRIMMED_LINE_COUNT) : lines), line];
    // On a full disk, the lines in memory can still be shared. The line break ends a line that a crash cut.
    attempt(() => (isFull ? diagnostics.replaceLog(lines.join('\n')) : diagnostics.appendLog(`\n${line}`)));
    // A service may fail during a render or inside a derived store, where no store may change.
    queueMicrotask(() => store.setState(lines, true));
  }

  return {
    ...store,
    ...redactor,
    logError: (source, error) => {
      const text = redactor.redactText(String(error)).replace(/\s+/g, ' ').slice(0, MAX_MESSAGE_LENGTH);
      const message = `${source}: ${text}`;
      const count = countOccurrence(message);
      if (!/^10*$/.test(String(count))) return;
      appendLine(`${new Date().toISOString()} ${message}${count > 1 ? ` (${count} times)` : ''}`);
    },
  };
}
