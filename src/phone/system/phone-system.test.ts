import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestLibraries } from '../../../test/stand-ins/phone-libraries';
import { createPhoneSystem } from './phone-system';

function createFixture(platform) {
  const libraries = createTestLibraries(platform);
  return { ...libraries, system: createPhoneSystem(libraries), listener: vi.fn() };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('an unknown battery level is absent', async () => {
  const { system, listener } = createFixture('ios');
  system.watchBattery(listener);
  await vi.runAllTimersAsync();
  expect(listener).toHaveBeenLastCalledWith({ levelPct: undefined, isCharging: false });
});

test.each(['level', 'state'])('a battery %s event updates the percentage', async (eventType) => {
  const { system, battery, listener } = createFixture('android');
  system.watchBattery(listener);
  battery.emitChange(eventType, { batteryLevel: Math.fround(0.57) });
  await vi.runAllTimersAsync();
  expect(listener).toHaveBeenLastCalledWith({ levelPct: 57, isCharging: false });
});

test.each([
  ['UNPLUGGED', false],
  ['CHARGING', true],
  ['FULL', true],
  // A hot phone stops charging while plugged in, and then needs the low-battery warning.
  ['NOT_CHARGING', false],
])('the battery state %s has isCharging %s', async (stateName, isCharging) => {
  const { system, battery, listener } = createFixture('android');
  system.watchBattery(listener);
  battery.emitChange('state', { batteryState: battery.BatteryState[stateName] });
  await vi.runAllTimersAsync();
  expect(listener).toHaveBeenLastCalledWith({ isCharging });
});

test.each([
  ['inactive', true],
  ['background', false],
])('the app state %s has isVisible %s', async (appState, isVisible) => {
  const { system, reactNative, listener } = createFixture('ios');
  system.watchVisibility(listener);
  reactNative.AppState.setState(appState);
  await vi.runAllTimersAsync();
  expect(listener).toHaveBeenLastCalledWith(isVisible);
});

test('a change of the text size is reported', async () => {
  const { system, reactNative, listener } = createFixture('ios');
  system.watchFontScale(listener);
  reactNative.Dimensions.setFontScale(2);
  await vi.runAllTimersAsync();
  expect(listener).toHaveBeenLastCalledWith(2);
});

test('a stream starts the foreground service on Android', async () => {
  const { system, nitro } = createFixture('android');
  system.setBackgroundStreaming(true);
  await vi.advanceTimersByTimeAsync(0);
  expect(nitro.objects.AndroidPower.startService).toHaveBeenCalledWith(
    expect.objectContaining({ isCapturing: true }),
  );
});

test('Android vibrates as an alarm', () => {
  const { system, nitro } = createFixture('android');
  system.vibrate(1);
  expect(nitro.objects.AndroidPower.vibrateAsAlarm).toHaveBeenCalledWith([0, 400]);
});

test('iOS vibrates through React Native', () => {
  const { system, reactNative } = createFixture('ios');
  system.vibrate(1);
  expect(reactNative.Vibration.vibrate).toHaveBeenCalledWith([0]);
});

test.each([
  ['android', true],
  ['ios', false],
])('binding the process to a network on %s returns %s', (platform, expected) => {
  expect(createFixture(platform).system.bindProcessToNetwork('437197393933')).toBe(expected);
});
