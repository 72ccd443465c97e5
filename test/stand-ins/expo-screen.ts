/** expo-brightness and expo-keep-awake. `screen.window` belongs to Android's current activity. */
export function createTestScreen(platform: 'android' | 'ios') {
  const screen = { systemBrightness: 0.8, window: {} };
  const tags = new Set();
  return {
    screen,
    brightness: {
      getBrightnessAsync: async () => screen.window.brightness ?? screen.systemBrightness,
      setBrightnessAsync: async (brightness) => {
        if (platform === 'android') screen.window.brightness = brightness;
        else screen.systemBrightness = brightness;
      },
      restoreSystemBrightnessAsync: async () => {
        screen.window.brightness = undefined;
      },
    },
    keepAwake: {
      activateKeepAwakeAsync: async (tag) => {
        if (tags.size === 0) screen.window.isKeptAwake = true;
        tags.add(tag);
      },
      deactivateKeepAwake: async (tag) => {
        if (tags.delete(tag) && tags.size === 0) screen.window.isKeptAwake = false;
      },
    },
  };
}
