import { isEqual } from 'es-toolkit';
import { createStore, type ReadonlyStore } from '../../../lib/state/store';
import type { Clock } from '../../../services/services';
import type { PostFilter } from '../filters/post-filter';
import type { HistoryEntry } from '../history/chat-history';
import { type ChatLine, createChatLine } from './chat-line';
import type { ChatSettings } from './chat-settings';

/** The duration of the opacity transition in `page/style.css`. */
export const FADE_DURATION_MS = 500;

interface Dependencies {
  clock: Clock;
  history: ReadonlyStore<HistoryEntry[]>;
  filter: ReadonlyStore<PostFilter>;
  settings: ReadonlyStore<ChatSettings>;
}

/** The lines that viewers see, oldest first: the newest `maxLines` that are neither hidden nor faded. */
export function createOverlayLines({
  clock,
  history,
  filter,
  settings,
}: Dependencies): ReadonlyStore<ChatLine[]> {
  const store = createStore<ChatLine[]>(() => []);
  let fadeTimer: ReturnType<typeof setTimeout> | undefined;

  function getFadeStartMs({ receivedAtMs }: HistoryEntry): number {
    const { fadeAfterSeconds } = settings.getState();
    return fadeAfterSeconds === 0 ? Infinity : receivedAtMs + fadeAfterSeconds * 1000;
  }

  function listVisibleEntries(nowMs: number): HistoryEntry[] {
    const isHidden = filter.getState();
    const entries: HistoryEntry[] = [];
    for (const entry of [...history.getState()].reverse()) {
      const hasFaded = nowMs >= getFadeStartMs(entry) + FADE_DURATION_MS;
      if (hasFaded || entries.length === settings.getState().maxLines) break;
      if (!isHidden(entry.post)) entries.unshift(entry);
    }
    return entries;
  }

  function getLine({ key, post, origin }: HistoryEntry): ChatLine {
    return store.getState().find((line) => line.key === key) ?? createChatLine(key, post, origin);
  }

  function updateLines(): void {
    const nowMs = clock.getTimeMs();
    const entries = listVisibleEntries(nowMs);

    const changeTimesMs = entries
      .map(getFadeStartMs)
      .map((startMs) => (nowMs < startMs ? startMs : startMs + FADE_DURATION_MS));
    const nextChangeMs = Math.min(...changeTimesMs);
    clearTimeout(fadeTimer);
    if (Number.isFinite(nextChangeMs)) fadeTimer = setTimeout(updateLines, nextChangeMs - nowMs);

    const lines = entries.map((entry) => ({ ...getLine(entry), isFading: nowMs >= getFadeStartMs(entry) }));
    if (!isEqual(lines, store.getState())) store.setState(lines, true);
  }

  history.subscribe(updateLines);
  filter.subscribe(updateLines);
  settings.subscribe(updateLines);
  return store;
}
