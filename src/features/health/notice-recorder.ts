import type { ReadonlyStore } from '../../lib/state/store';
import type { Clock } from '../../services/services';
import type { Notice } from '../../stream/notices/notice';
import { type NoticeRecord, noticeRecordSchema } from './notice-record';
import type { EntryHandle, Timeline } from './timeline';

interface Dependencies {
  clock: Clock;
  notices: ReadonlyStore<Notice[]>;
  timeline: Timeline;
}

interface OpenNotice {
  record: NoticeRecord;
  entry: EntryHandle;
  startMs: number;
  recordedCauses: Set<Notice['cause']>;
}

/** For one stream. The returned function records the notices that started or ended since its last call. */
export function createNoticeRecorder({ clock, notices, timeline }: Dependencies): () => void {
  const openNotices = new Map<string, OpenNotice>();

  function recordNotice(notice: Notice): void {
    const record = noticeRecordSchema.parse(notice);
    const openNotice = openNotices.get(notice.id);
    if (!openNotice) {
      const entry = timeline.addEntry({ code: 'notice', parameters: record });
      const recordedCauses = new Set([notice.cause]);
      openNotices.set(notice.id, { record, entry, startMs: clock.getTimeMs(), recordedCauses });
    } else if (!openNotice.recordedCauses.has(notice.cause)) {
      openNotice.recordedCauses.add(notice.cause);
      timeline.addEntry({ code: 'causeChanged', parameters: record });
    }
  }

  return () => {
    for (const [id, { record, entry, startMs }] of openNotices) {
      if (notices.getState().some((notice) => notice.id === id)) continue;
      openNotices.delete(id);
      const durationMs = Math.round(clock.getTimeMs() - startMs);
      entry.replaceEvent({ code: 'notice', parameters: { ...record, durationMs } });
    }
    notices.getState().forEach(recordNotice);
  };
}
