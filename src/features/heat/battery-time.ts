import { createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { BatteryStatus, Clock } from '../../services/services';

const MS_PER_MINUTE = 60_000;
/** The drain is averaged over this much charge, which is two steps of an iPhone's 5 % readings. */
const WINDOW_PCT = 10;
const MIN_MEASURED_DURATION_MS = MS_PER_MINUTE;
/** With no drop for this many of the measured intervals, a charger has caught up with the drain. */
const STALE_INTERVAL_COUNT = 3;

interface LevelDrop {
  levelPct: number;
  timeMs: number;
}

interface Dependencies {
  clock: Clock;
  environment: ReadonlyStore<{ battery: BatteryStatus }>;
}

/**
 * Minutes until the battery is empty, also on a charger that cannot keep up. Undefined until the level has
 * dropped twice, because only a drop tells when the battery was exactly at a level.
 */
export function createBatteryMinutesLeft({
  clock,
  environment,
}: Dependencies): ReadonlyStore<number | undefined> {
  const minutesLeft = createStore<number | undefined>(() => undefined);
  let previous = environment.getState().battery;
  let drops: LevelDrop[] = [];
  let staleTimer: ReturnType<typeof setTimeout> | undefined;

  function resetEstimate(): void {
    clearTimeout(staleTimer);
    drops = [];
    minutesLeft.setState(undefined);
  }

  function recordDrop(latest: LevelDrop): void {
    drops = [...drops.filter(({ levelPct }) => levelPct <= latest.levelPct + WINDOW_PCT), latest];
    const [oldest = latest] = drops;
    const durationMs = latest.timeMs - oldest.timeMs;
    if (durationMs < MIN_MEASURED_DURATION_MS) {
      minutesLeft.setState(undefined);
      return;
    }
    const msPerPct = durationMs / (oldest.levelPct - latest.levelPct);
    minutesLeft.setState(Math.round((latest.levelPct * msPerPct) / MS_PER_MINUTE));
    clearTimeout(staleTimer);
    staleTimer = setTimeout(resetEstimate, (STALE_INTERVAL_COUNT * durationMs) / (drops.length - 1));
  }

  watchDerived(
    () => environment.getState().battery,
    (battery) => {
      const { levelPct, isCharging } = battery;
      const hasDropped = levelPct !== undefined && levelPct < (previous.levelPct ?? 0);
      if (hasDropped && isCharging === previous.isCharging)
        recordDrop({ levelPct, timeMs: clock.getTimeMs() });
      else resetEstimate();
      previous = battery;
    },
  );
  return minutesLeft;
}

/** Short enough for a chip's caption. */
export function formatTimeLeft(minutes: number): string {
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)}h ${minutes % 60}m`;
}
