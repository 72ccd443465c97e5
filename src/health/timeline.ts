import { throttle } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../state/store';
import { type DocumentDefinition, type DocumentDependencies, loadDocument } from '../storage/stored-document';
import { formatDuration } from '../ui/format';

export const MAX_TIMELINE_ENTRIES = 5000;
const SAVE_INTERVAL_MS = 10_000;

const entrySchema = z.object({
  offsetMs: z.number(),
  severity: z.enum(['good', 'warning', 'danger']),
  /** Built only from the app's own words and numbers, so it holds no address or key. */
  text: z.string(),
});
const timelineSchema = z.object({
  startedAtMs: z.number(),
  entries: z.array(entrySchema),
  /** The oldest entries, removed beyond `MAX_TIMELINE_ENTRIES`. */
  omittedCount: z.number(),
});

export type TimelineEntry = z.infer<typeof entrySchema>;
export type TimelineState = z.infer<typeof timelineSchema>;

const TIMELINE_DOCUMENT: DocumentDefinition<TimelineState> = {
  name: 'timeline',
  schema: timelineSchema,
  defaults: { startedAtMs: 0, entries: [], omittedCount: 0 },
};

/** What happened during the current or the last stream. It survives a restart. */
export interface Timeline extends ReadonlyStore<TimelineState> {
  startTimeline(): void;
  addEntry(severity: TimelineEntry['severity'], text: string): TimelineEntry;
  replaceText(entry: TimelineEntry, text: string): TimelineEntry;
  saveTimeline(): void;
}

export async function loadTimeline(dependencies: DocumentDependencies): Promise<Timeline> {
  const document = await loadDocument(dependencies, TIMELINE_DOCUMENT);
  const store = createStore(document.getState);
  const saveThrottled = throttle(() => void document.update(store.getState()), SAVE_INTERVAL_MS);
  store.subscribe(saveThrottled);

  return {
    ...store,
    saveTimeline: saveThrottled.flush,
    startTimeline: () => store.setState({ ...TIMELINE_DOCUMENT.defaults, startedAtMs: Date.now() }),
    addEntry: (severity, text) => {
      const { startedAtMs, entries, omittedCount } = store.getState();
      const entry = { offsetMs: Date.now() - startedAtMs, severity, text };
      store.setState({
        entries: [...entries, entry].slice(-MAX_TIMELINE_ENTRIES),
        omittedCount: omittedCount + Number(entries.length >= MAX_TIMELINE_ENTRIES),
      });
      return entry;
    },
    replaceText: (entry, text) => {
      const replacement = { ...entry, text };
      store.setState(({ entries }) => ({
        entries: entries.map((other) => (other === entry ? replacement : other)),
      }));
      return replacement;
    },
  };
}

export function formatTimeline({ startedAtMs, entries, omittedCount }: TimelineState): string {
  return [
    `IRL Streaming timeline, started ${new Date(startedAtMs).toISOString()}`,
    ...(omittedCount > 0 ? [`${omittedCount} earlier entries are left out.`] : []),
    ...entries.map(({ offsetMs, text }) => `${formatDuration(offsetMs)}  ${text}`),
  ].join('\n');
}
