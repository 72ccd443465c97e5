import { isEqual } from 'es-toolkit';
import type { Unsubscribe } from 'nanoevents';
import { reportError } from '../native/recovered-errors';

/**
 * Reports `readValue()` at once and after each trigger, whenever it differs from the last report.
 * A failed or undefined reading is skipped: Android cannot read its display without an activity.
 */
export function watchReading<Value>(
  readValue: () => Promise<Value | undefined>,
  subscribe: (trigger: () => void) => { remove(): void }[],
  listener: (value: Value) => void,
): Unsubscribe {
  let lastValue: Value | undefined;
  let latestReadIndex = 0;

  const refreshValue = async (): Promise<void> => {
    const readIndex = ++latestReadIndex;
    const value = await readValue().catch((error) => reportError('system.reading', error));
    if (readIndex !== latestReadIndex || value === undefined || isEqual(value, lastValue)) return;
    lastValue = value;
    listener(value);
  };

  const subscriptions = subscribe(() => void refreshValue());
  void refreshValue();
  return () => {
    latestReadIndex++;
    for (const subscription of subscriptions) subscription.remove();
  };
}
