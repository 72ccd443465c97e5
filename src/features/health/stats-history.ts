import { createStore, type ReadonlyStore } from '../../lib/state/store';
import type { Session, SessionStats } from '../../stream/session';

/** One sample a second. */
export const HISTORY_SAMPLE_COUNT = 120;

/** The last two minutes of the current or the last stream, oldest first. */
export function createStatsHistory(session: Session): ReadonlyStore<SessionStats[]> {
  const store = createStore<SessionStats[]>(() => []);
  session.stats.subscribe((sample) => {
    if (sample.links.length === 0 && store.getState().length === 0) return;
    store.setState([...store.getState(), sample].slice(-HISTORY_SAMPLE_COUNT), true);
  });
  session.status.subscribe(({ state }) => {
    if (state === 'connecting') store.setState([], true);
  });
  return store;
}
