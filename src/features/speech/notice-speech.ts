import type { ReadonlyStore } from '../../lib/state/store';
import { NOTICE_CATALOG, type NoticeCode } from '../../stream/notices/catalog';
import type { Notice } from '../../stream/notices/notice';
import type { Notices } from '../../stream/notices/notices';
import type { OnAir } from '../../stream/on-air';
import type { SpeechQueue } from './speech-queue';

/** A warning that comes and goes, such as a gated microphone's silence, must not be spoken all the time. */
const MIN_WARNING_INTERVAL_MS = 60_000;
/** Viewers must not hear these. An unknown command may be a mistyped `!irl say`. */
const PRIVATE_CODES: NoticeCode[] = ['crewMessage', 'chatCommandInvalid'];
/** `appNotVisible` is for the remote panel, and starts each time that the idle app is left. */
const UNSPOKEN_CODES: NoticeCode[] = ['appNotVisible', 'speechFailed', 'speechOutputUnknown'];

export interface NoticeSpeechDependencies {
  notices: Notices;
  onAir: ReadonlyStore<OnAir>;
}

export function startNoticeSpeech({ notices, onAir }: NoticeSpeechDependencies, queue: SpeechQueue): void {
  const suppressedIds = new Set<string>();
  const isOutage = ({ alert }: Notice): boolean => alert === 'outage';

  /** A condition that has ended is no longer true, but an event still is. */
  function getText({ id, code, startedAtMs, text }: Notice): string | undefined {
    if (NOTICE_CATALOG[code].isEvent) return text;
    return notices.getState().find((notice) => notice.id === id && notice.startedAtMs === startedAtMs)?.text;
  }

  function getRecoveryText(): string | undefined {
    return onAir.getState().isLive && !notices.getState().some(isOutage) ? 'The stream is back.' : undefined;
  }

  notices.events.on('started', (notice) => {
    const { id, code, severity } = notice;
    if (UNSPOKEN_CODES.includes(code) || suppressedIds.has(id)) return;
    if (severity === 'warning' && !NOTICE_CATALOG[code].isEvent) {
      suppressedIds.add(id);
      setTimeout(() => suppressedIds.delete(id), MIN_WARNING_INTERVAL_MS);
    }
    const kind = PRIVATE_CODES.includes(code) ? 'privateNotice' : 'notice';
    queue.addUtterance({ kind, getText: () => getText(notice) });
  });
  notices.events.on('ended', (notice) => {
    if (isOutage(notice) && getRecoveryText())
      queue.addUtterance({ kind: 'notice', getText: getRecoveryText });
  });
}
