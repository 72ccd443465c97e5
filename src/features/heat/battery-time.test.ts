import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { formatTimeLeft } from './battery-time';

/** The battery starts at 80 %, and reports one of `levelsPct` after each interval. */
async function drainBattery(levelsPct, { intervalMinutes = 2, isCharging = false } = {}) {
  const app = await launchTestApp();
  app.setBattery({ levelPct: 80, isCharging });
  for (const levelPct of levelsPct) {
    await vi.advanceTimersByTimeAsync(intervalMinutes * 60_000);
    app.setBattery({ levelPct, isCharging });
  }
  return { ...app, getMinutesLeft: app.runtime.batteryMinutesLeft.getState };
}

test('one drop gives no estimate', async () => {
  expect((await drainBattery([79])).getMinutesLeft()).toBeUndefined();
});

test('the estimate follows the time between drops', async () => {
  expect((await drainBattery([79, 78, 77])).getMinutesLeft()).toBe(154);
});

test('readings in steps of 5 % give an estimate', async () => {
  expect((await drainBattery([75, 70], { intervalMinutes: 5 })).getMinutesLeft()).toBe(70);
});

test('a battery that drains on a weak charger has an estimate', async () => {
  expect((await drainBattery([79, 78], { isCharging: true })).getMinutesLeft()).toBe(156);
});

test('connecting a charger discards the estimate', async () => {
  const { setBattery, getMinutesLeft } = await drainBattery([79, 78]);
  setBattery({ levelPct: 78, isCharging: true });
  expect(getMinutesLeft()).toBeUndefined();
});

test('the estimate expires when the level stops dropping', async () => {
  const { getMinutesLeft } = await drainBattery([79, 78]);
  await vi.advanceTimersByTimeAsync(6 * 60_000);
  expect(getMinutesLeft()).toBeUndefined();
});

test.each([
  [45, '45 min'],
  [154, '2h 34m'],
])('%i minutes read as %s', (minutes, expected) => {
  expect(formatTimeLeft(minutes)).toBe(expected);
});
