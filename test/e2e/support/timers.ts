import type { PhoneDriver } from './phone-driver';

/** From now on, the app's timeouts of a minute or more take a second for each minute. Media clocks stay real. */
export function shortenLongTimers(phone: PhoneDriver) {
  return phone.getFrame().evaluate(() => {
    const setRealTimeout = window.setTimeout.bind(window);
    window.setTimeout = ((handler: () => void, delayMs = 0, ...parameters: unknown[]) =>
      setRealTimeout(
        handler,
        delayMs >= 60_000 ? delayMs / 60 : delayMs,
        ...parameters,
      )) as typeof window.setTimeout;
  });
}
