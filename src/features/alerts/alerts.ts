import type { ReadonlyStore } from '../../lib/state/store';
import type { SystemService } from '../../services/services';
import type { Encoding } from '../../stream/encoding';
import type { Notice } from '../../stream/notices/notice';
import type { Notices } from '../../stream/notices/notices';
import type { Session } from '../../stream/session';
import type { Settings } from '../../stream/settings';

const REPEAT_INTERVAL_MS = 5 * 60_000;
/** A notice that comes and goes, such as a gated microphone's silence, must not vibrate all the time. */
const MIN_ALERT_INTERVAL_MS = 60_000;

/** Distinct counts, so that each can be recognised in a pocket. */
const PULSE_COUNTS = { recovery: 1, warning: 2, outage: 3 } as const;

function hasOutage(notices: Notice[]): boolean {
  return notices.some(({ alert }) => alert === 'outage');
}

interface Dependencies {
  encoding: Encoding;
  session: Session;
  settings: ReadonlyStore<Settings>;
  system: SystemService;
  showToast(message: string): void;
}

/** Renders each notice's `alert` as vibrations and toasts. */
export function startAlerts(
  { encoding, session, settings, system, showToast }: Dependencies,
  notices: Notices,
): void {
  const suppressedIds = new Set<string>();

  function vibrate(pulseCount: number): void {
    if (settings.getState().alertsEnabled) system.vibrate(pulseCount);
  }

  function raiseWarning({ id, alert, text }: Notice): void {
    if (suppressedIds.has(id)) return;
    const isRepeating = alert === 'repeating';
    suppressedIds.add(id);
    if (isRepeating) showToast(text);
    vibrate(PULSE_COUNTS.warning);
    setTimeout(
      () => {
        suppressedIds.delete(id);
        const current = notices.getState().find((notice) => notice.id === id);
        if (current && isRepeating) raiseWarning(current);
      },
      isRepeating ? REPEAT_INTERVAL_MS : MIN_ALERT_INTERVAL_MS,
    );
  }

  notices.events.on('started', (notice) => {
    const isActive = encoding.isActive.getState();
    if (notice.alert === 'toast') showToast(notice.text);
    if (notice.alert === 'message') vibrate(PULSE_COUNTS.warning);
    if (notice.alert === 'repeating' || (notice.alert === 'once' && isActive)) raiseWarning(notice);
  });
  notices.subscribe((current, previous) => {
    if (hasOutage(current) === hasOutage(previous)) return;
    if (hasOutage(current)) vibrate(PULSE_COUNTS.outage);
    else if (session.status.getState().state === 'live') vibrate(PULSE_COUNTS.recovery);
  });
}
