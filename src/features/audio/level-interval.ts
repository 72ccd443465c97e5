import { createStore, watchDerived } from '../../lib/state/store';
import type { SupervisorDependencies } from './capture-supervisor';

export const METER_INTERVAL_MS = 100;
/** Enough for the silence warning and the capture supervisor. */
export const IDLE_INTERVAL_MS = 500;

/** Call it while a level meter is mounted. Returns the function that removes the meter. */
export type AddMeter = (location: 'phone' | 'panel') => () => void;

/** Each level event wakes JavaScript, so the core sends frequent ones only while they are needed. */
export function controlLevelInterval({ core, captureStatus, environment }: SupervisorDependencies): AddMeter {
  const meterCounts = { phone: createStore(() => 0), panel: createStore(() => 0) };

  function getIntervalMs(): number {
    const isMeterShown =
      meterCounts.panel.getState() > 0 ||
      (meterCounts.phone.getState() > 0 && environment.getState().isVisible);
    // The end of an interruption may show only in a count of audible levels.
    return isMeterShown || captureStatus.getState().isInterrupted ? METER_INTERVAL_MS : IDLE_INTERVAL_MS;
  }

  watchDerived(getIntervalMs, (intervalMs) => core.send({ type: 'setAudioLevelInterval', intervalMs }));

  return (location) => {
    meterCounts[location].setState((count) => count + 1);
    return () => meterCounts[location].setState((count) => count - 1);
  };
}
