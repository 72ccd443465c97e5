import { compact, differenceBy, sortBy, uniqBy } from 'es-toolkit';
import { createNanoEvents, type Emitter } from 'nanoevents';
import { createDerivedStore, createStore, type ReadonlyStore } from '../../lib/state/store';
import type { OnAir } from '../on-air';
import { NOTICE_CATALOG } from './catalog';
import { NOTICE_SEVERITIES } from './definition';
import type { Notice, NoticeCondition, NoticeSource } from './notice';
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
  /** Calls the `onDismiss` of the current notice with this id. */
  dismissNotice(id: string): void;
}

function getNoticeId({ code, linkType, name, message }: NoticeCondition): string {
  return compact([code, linkType, name, message]).join(':');
}

export function createNotices(onAir: ReadonlyStore<OnAir>): Notices {
  const events = createNanoEvents<NoticeEvents>();
  const sources = createStore<NoticeSource[]>(() => []);

  function listConditions(): NoticeCondition[] {
    const reported = sources.getState().flatMap((source) => source.listConditions());
    const conditions = uniqBy(compact(reported), getNoticeId);
    return sortBy(conditions, [({ code }) => NOTICE_SEVERITIES.indexOf(NOTICE_CATALOG[code].severity)]);
  }

  function findCondition(id: string): NoticeCondition | undefined {
    return listConditions().find((condition) => getNoticeId(condition) === id);
  }

  function createNotice(
    { onAction: _, onDismiss, ...condition }: NoticeCondition,
    previous: Notice[],
  ): Notice {
    const { severity, affects, advice, action, alert } = NOTICE_CATALOG[condition.code];
    const id = getNoticeId(condition);
    const sentences = [getNoticeSummary(condition), describeViewers(onAir.getState(), affects), advice];
    const startedAtMs = previous.find((notice) => notice.id === id)?.startedAtMs ?? Date.now();
    const text = compact(sentences).join(' ');
    return { ...condition, id, severity, action, alert, text, startedAtMs, isDismissible: onDismiss && true };
  }

  const store = createDerivedStore<Notice[]>((previous = []) =>
    listConditions().map((condition) => createNotice(condition, previous)),
  );
  store.subscribe((current, previous) => {
    for (const notice of differenceBy(previous, current, getNoticeId))
      events.emit('ended', { ...notice, endedAtMs: Date.now() });
    for (const notice of differenceBy(current, previous, getNoticeId)) events.emit('started', notice);
  });

  return {
    ...store,
    events,
    addSource: (source) => sources.setState((current) => [...current, source], true),
    runAction: (id) => findCondition(id)?.onAction?.(),
    dismissNotice: (id) => findCondition(id)?.onDismiss?.(),
  };
}
