import { noop } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import { vi } from 'vitest';
import { createTestAppState } from './app-state';
import { createTestFileSystem } from './expo-file-system';
import { createTestScreen } from './expo-screen';
import { createTestKeychain } from './react-native-keychain';

function createTestBattery() {
  const emitter = createNanoEvents();
  const powerState = { batteryLevel: -1, batteryState: 0 };
  return {
    BatteryState: { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 },
    getPowerStateAsync: async () => ({ ...powerState }),
    addBatteryLevelListener: (listener) => ({ remove: emitter.on('level', listener) }),
    addBatteryStateListener: (listener) => ({ remove: emitter.on('state', listener) }),
    emitChange: (eventType: 'level' | 'state', changes) => {
      Object.assign(powerState, changes);
      emitter.emit(eventType);
    },
  };
}

function createTestDimensions() {
  const window = { fontScale: 1 };
  const listeners = new Set<() => void>();
  return {
    get: () => window,
    addEventListener: (_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setFontScale: (fontScale) => {
      window.fontScale = fontScale;
      for (const listener of listeners) listener();
    },
  };
}

function createTestReactNative(platform) {
  const settings = {};
  return {
    AppRegistry: { registerHeadlessTask: noop },
    AppState: createTestAppState(),
    Dimensions: createTestDimensions(),
    PermissionsAndroid: { request: vi.fn(async () => 'granted') },
    Platform: { OS: platform, Version: platform === 'android' ? 36 : '26.4' },
    Settings: { get: (key) => settings[key], set: (changes) => Object.assign(settings, changes) },
    Vibration: { vibrate: vi.fn() },
  };
}

/** Nitro throws for an object that only the other platform registers. */
function createTestStreamEngine(platform) {
  const power = {
    setNetworksRequested: noop,
    startService: vi.fn(async () => {}),
    stopService: noop,
    vibrateAsAlarm: vi.fn(),
  };
  const privacy = { excludeAppDataFromBackup: vi.fn(), probeLocalNetworkAccess: async () => true };
  function getHybridObject(object, requiredPlatform) {
    if (platform !== requiredPlatform) throw new Error(`The hybrid object is not registered on ${platform}`);
    return object;
  }
  return {
    power,
    privacy,
    createAndroidPower: () => getHybridObject(power, 'android'),
    createIosPrivacy: () => getHybridObject(privacy, 'ios'),
    getEngine: () => ({ core: {}, device: {}, cameraBridge: {} }),
  };
}

/** Stands in for `phoneLibraries`. Call it inside a test. */
export function createTestLibraries(platform: 'android' | 'ios') {
  return {
    ...createTestScreen(platform),
    platform,
    accelerometer: { setUpdateInterval: noop, addListener: noop },
    battery: createTestBattery(),
    fileSystem: createTestFileSystem(),
    keychain: createTestKeychain(),
    reactNative: createTestReactNative(platform),
    screenOrientation: { addOrientationChangeListener: () => ({ remove: noop }) },
    sharing: { shareAsync: vi.fn(async () => {}) },
    speech: {},
    streamEngine: createTestStreamEngine(platform),
    visionCamera: {
      cameraPermissionStatus: 'not-determined',
      microphonePermissionStatus: 'not-determined',
      createOrientationManager: () => ({ currentOrientation: 'up', startOrientationUpdates: noop }),
    },
    Zeroconf: class {
      on = noop;
    },
  };
}
