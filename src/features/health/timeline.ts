import { throttle } from 'es-toolkit';
import { createStore, type ReadonlyStore } from '../../lib/state/store';
import { type DocumentDependencies, loadDocument } from '../../lib/storage/stored-document';
import type { Clock } from '../../services/services';
import { type EventEntry, TIMELINE_DOCUMENT, type TimelineState } from './timeline-document';
import type { TimelineEvent } from './timeline-events';

export const MAX_TIMELINE_ENTRIES = 5000;
/** A crash loses at most this much of the timeline. */
const SAVE_INTERVAL_MS = 10_000;

export interface EntryHandle {
  /** The entry keeps its time and its index. */
  replaceEvent(event: TimelineEvent): void;
}

/** What happened during the current or the last stream. It survives a restart. */
export interface Timeline extends ReadonlyStore<TimelineState> {
  startTimeline(): void;
  /** Records nothing between `endTimeline` and `startTimeline`. */
  addEntry(event: TimelineEvent): EntryHandle;
  /** Writes pending changes without waiting for `SAVE_INTERVAL_MS`. */
  saveTimeline(): void;
  endTimeline(): void;
}

/** The time of a crash is unknown, so its entry takes that of the last one. */
function endInterruptedTimeline(state: TimelineState): TimelineState {
  if (!state.isActive) return state;
  const { offsetMs = 0, unixTimeMs = state.startedAtMs }: Partial<EventEntry> = state.entries.at(-1) ?? {};
  const entry: EventEntry = { offsetMs, unixTimeMs, code: 'appClosed', parameters: {} };
  return { ...state, entries: [...state.entries, entry], isActive: false };
}

export async function loadTimeline(dependencies: DocumentDependencies & { clock: Clock }): Promise<Timeline> {
  const { clock } = dependencies;
  const document = await loadDocument(dependencies, TIMELINE_DOCUMENT);
  const store = createStore(() => endInterruptedTimeline(document.getState()));
  const saveThrottled = throttle(() => void document.update(store.getState()), SAVE_INTERVAL_MS);
  store.subscribe(saveThrottled);
  let startMs = 0;

  function addEntry(event: TimelineEvent): EntryHandle {
    const times = { offsetMs: Math.round(clock.getTimeMs() - startMs), unixTimeMs: Date.now() };
    let entry: EventEntry = { ...times, ...event };
    if (store.getState().isActive) {
      store.setState(({ entries, omittedCount }) => ({
        entries: [...entries, entry].slice(-MAX_TIMELINE_ENTRIES),
        omittedCount: omittedCount + Number(entries.length >= MAX_TIMELINE_ENTRIES),
      }));
    }
    return {
      replaceEvent: (replacement) => {
        const previous = entry;
        entry = { ...times, ...replacement };
        store.setState(({ entries }) => ({
          entries: entries.map((other) => (other === previous ? entry : other)),
        }));
      },
    };
  }

  return {
    ...store,
    addEntry,
    saveTimeline: saveThrottled.flush,
    startTimeline: () => {
      startMs = clock.getTimeMs();
      store.setState({ ...TIMELINE_DOCUMENT.defaults, startedAtMs: Date.now(), isActive: true });
      saveThrottled.flush();
    },
    endTimeline: () => {
      store.setState({ isActive: false });
      saveThrottled.flush();
    },
  };
}
