import { expect, test } from 'vitest';
import { createTestScreen } from '../../../test/stand-ins/expo-screen';
import { createScreenBrightness, keepScreenAwake } from './screen';

async function dimAndRestore(platform) {
  const { screen, brightness } = createTestScreen(platform);
  const control = createScreenBrightness({ platform, brightness });
  const originalBrightness = await control.getBrightness();
  await control.setBrightness(0.1);
  await control.restoreBrightness(originalBrightness);
  return { screen, control, originalBrightness };
}

test('iOS returns to the original brightness', async () => {
  const { screen, originalBrightness } = await dimAndRestore('ios');
  expect(screen.systemBrightness).toBe(originalBrightness);
});

test("Android follows the system's brightness again", async () => {
  const { screen, control } = await dimAndRestore('android');
  screen.systemBrightness = 0.4;
  expect(await control.getBrightness()).toBe(0.4);
});

test('the returned function lets the screen turn off again', async () => {
  const libraries = createTestScreen('android');
  const disable = await keepScreenAwake(libraries);
  await disable();
  expect(libraries.screen.window.isKeptAwake).toBe(false);
});

test("a new activity's window is kept awake although the previous one never released the tag", async () => {
  const libraries = createTestScreen('android');
  await keepScreenAwake(libraries);
  libraries.screen.window = {};
  await keepScreenAwake(libraries);
  expect(libraries.screen.window.isKeptAwake).toBe(true);
});
