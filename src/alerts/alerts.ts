import type { HeatStatus } from '../heat/heat';
import type { AppContext } from '../runtime/app-context';
import type { BatteryStatus } from '../services';
import { type ReadonlyStore, watchDerived } from '../state/store';

const LOW_BATTERY_PCT = 15;
const WARNING_INTERVAL_MS = 5 * 60_000;

/** Distinct counts, so that each can be recognised in a pocket. */
const PULSE_COUNTS = { streamReturned: 1, deviceWarning: 2, streamDropped: 3 } as const;

export function isBatteryLow({ levelPct, isCharging }: BatteryStatus): boolean {
  return levelPct !== undefined && levelPct <= LOW_BATTERY_PCT && !isCharging;
}

export function startAlerts(context: AppContext, heat: ReadonlyStore<HeatStatus>): void {
  const { session, settings, environment, system, showToast } = context;

  function vibrate(pulseCount: number): void {
    if (settings.getState().alertsEnabled) system.vibrate(pulseCount);
  }

  /** Warns while the condition holds, at most once per `WARNING_INTERVAL_MS`. */
  function warnWhile(store: ReadonlyStore<unknown>, isConditionMet: () => boolean, message: string): void {
    let isSuppressed = false;
    function checkCondition(): void {
      if (isSuppressed || !isConditionMet()) return;
      isSuppressed = true;
      showToast(message);
      vibrate(PULSE_COUNTS.deviceWarning);
      setTimeout(() => {
        isSuppressed = false;
        checkCondition();
      }, WARNING_INTERVAL_MS);
    }
    watchDerived([store], isConditionMet, checkCondition);
  }

  warnWhile(
    heat,
    () => heat.getState().severity === 'critical',
    'The phone is too hot. Move it into the shade.',
  );
  warnWhile(
    environment,
    () => isBatteryLow(environment.getState().battery),
    'The battery is low. Plug in a charger.',
  );

  session.status.subscribe(({ state }, previous) => {
    if (state === previous.state) return;
    if (previous.state === 'live' && state !== 'idle') vibrate(PULSE_COUNTS.streamDropped);
    if (state === 'live' && previous.state !== 'connecting') vibrate(PULSE_COUNTS.streamReturned);
  });
}
