import { compact, differenceBy, isEqual, sortBy, uniqBy } from 'es-toolkit';
import { createNanoEvents, type Emitter } from 'nanoevents';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../../lib/state/store';
import type { OnAir } from '../on-air';
import { NOTICE_CATALOG } from './catalog';
import { NOTICE_SEVERITIES, type Notice, type NoticeCondition, type NoticeSource } from './notice';
import { describeViewers, getNoticeSummary } from './notice-text';

interface NoticeEvents {
  started: (notice: Notice) => void;
  /** The notice has `endedAtMs`. Within one change, these come before `started`. */
  ended: (notice: Notice) => void;
}

/** All that the streamer should know now, most severe first. */
export interface Notices extends ReadonlyStore<Notice[]> {
  events: Emitter<NoticeEvents>;
  addSource(source: NoticeSource): void;
  /** Calls the `onAction` of the current notice with this id. */
  runAction(id: string): void;
}

function getNoticeId({ code, linkType, name }: NoticeCondition): string {
  return compact([code, linkType, name]).join(':');
}

export function createNotices(onAir: ReadonlyStore<OnAir>): Notices {
  const store = createStore<Notice[]>(() => []);
  const events = createNanoEvents<NoticeEvents>();
  const sources: NoticeSource[] = [];

  function listConditions(): NoticeCondition[] {
    const conditions = uniqBy(compact(sources.flatMap((source) => source.listConditions())), getNoticeId);
    return sortBy(conditions, [({ code }) => NOTICE_SEVERITIES.indexOf(NOTICE_CATALOG[code].severity)]);
  }

  function createNotice({ onAction: _, ...condition }: NoticeCondition): Notice {
    const { severity, affects, advice, action, alert } = NOTICE_CATALOG[condition.code];
    const id = getNoticeId(condition);
    const sentences = [getNoticeSummary(condition), describeViewers(onAir.getState(), affects), advice];
    const startedAtMs = store.getState().find((notice) => notice.id === id)?.startedAtMs ?? Date.now();
    return { ...condition, id, severity, action, alert, text: compact(sentences).join(' '), startedAtMs };
  }

  function updateNotices(): void {
    const previous = store.getState();
    const current = listConditions().map(createNotice);
    if (isEqual(current, previous)) return;
    store.setState(current, true);
    for (const notice of differenceBy(previous, current, getNoticeId))
      events.emit('ended', { ...notice, endedAtMs: Date.now() });
    for (const notice of differenceBy(current, previous, getNoticeId)) events.emit('started', notice);
  }

  onAir.subscribe(updateNotices);

  return {
    ...store,
    events,
    addSource: (source) => {
      sources.push(source);
      for (const sourceStore of source.stores) sourceStore.subscribe(updateNotices);
      updateNotices();
    },
    runAction: (id) =>
      listConditions()
        .find((condition) => getNoticeId(condition) === id)
        ?.onAction?.(),
  };
}
