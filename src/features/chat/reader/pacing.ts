import { takeRightWhile } from 'es-toolkit';
import type { Unsubscribe } from 'nanoevents';
import type { ReadonlyStore } from '../../../lib/state/store';
import { type HistoryEntry, MAX_ENTRY_COUNT } from '../history/chat-history';

/** Twelve rows a second are more than anyone reads. */
export const STEP_INTERVAL_MS = 250;
export const MAX_ENTRIES_PER_STEP = 3;
/** About a screen. Older entries of a backlog are added once the rest of it has been. */
const MAX_BACKLOG_COUNT = 12;

/** Both lists are oldest first. Returns `entries` itself if that is at most one step ahead. */
function advanceEntries(shownEntries: HistoryEntry[], entries: HistoryEntry[]): HistoryEntry[] {
  const shownPosts = new Set(shownEntries.map(({ post }) => post));
  const backlog = takeRightWhile(entries, ({ post }) => !shownPosts.has(post)).slice(-MAX_BACKLOG_COUNT);
  if (backlog.length <= MAX_ENTRIES_PER_STEP) return entries;
  return [...shownEntries, ...backlog.slice(0, MAX_ENTRIES_PER_STEP)].slice(-MAX_ENTRY_COUNT);
}

/**
 * Calls `listener` with the history now, and then follows it a few entries at a time.
 * Mounting a screen of new rows at once blocks the thread for several frames.
 */
export function watchPacedEntries(
  history: ReadonlyStore<HistoryEntry[]>,
  listener: (entries: HistoryEntry[]) => void,
): Unsubscribe {
  let shownEntries = history.getState();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleStep(): void {
    timer ??= setTimeout(runStep, STEP_INTERVAL_MS);
  }

  function runStep(): void {
    timer = undefined;
    shownEntries = advanceEntries(shownEntries, history.getState());
    if (shownEntries !== history.getState()) scheduleStep();
    listener(shownEntries);
  }

  listener(shownEntries);
  const unsubscribe = history.subscribe(scheduleStep);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
