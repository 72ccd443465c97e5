import { noop } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import { vi } from 'vitest';
import nitroConfig from '../../modules/stream-engine/nitro.json';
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
    Image: vi.fn(),
    PermissionsAndroid: { request: vi.fn(async () => 'granted') },
    PixelRatio: { get: () => 3 },
    Platform: { OS: platform, Version: platform === 'android' ? 36 : '26.4' },
    Settings: { get: (key) => settings[key], set: (changes) => Object.assign(settings, changes) },
    Vibration: { vibrate: vi.fn() },
    View: vi.fn(({ children }) => children),
  };
}

function createNativeObjects() {
  return {
    AndroidMedia: {
      setAudioTiming: vi.fn(),
      listAacEncoderNames: () => ['c2.android.aac.encoder'],
      listVideoEncoders: () => [{ name: 'c2.vendor.avc.encoder', isHardwareAccelerated: true }],
    },
    AndroidPower: {
      setNetworksRequested: noop,
      bindProcessToNetwork: vi.fn(() => true),
      startService: vi.fn(async () => {}),
      stopService: noop,
      vibrateAsAlarm: vi.fn(),
    },
    CameraBridge: { createPreviewRenderer: () => ({}) },
    Core: { attach: noop, setMuted: vi.fn() },
    IosPrivacy: { excludeAppDataFromBackup: vi.fn(), probeLocalNetworkAccess: async () => true },
    Phone: {
      getCaptureClockMs: vi.fn(),
      setScene: vi.fn(),
      setVideoBitrate: noop,
      setWebLayerRate: vi.fn(),
      startEncoders: vi.fn(async () => {}),
      stopEncoders: noop,
    },
  };
}

/** Nitro throws for an object that only the other platform registers. */
function createTestNitro(platform) {
  const objects = createNativeObjects();
  function createHybridObject(name) {
    const platforms = nitroConfig.autolinking[name];
    if (!platforms.all && !platforms[platform]) throw new Error(`${name} is not registered on ${platform}`);
    return objects[name];
  }
  return { objects, createHybridObject };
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
    NativeFrameRendererView: vi.fn(),
    nitro: createTestNitro(platform),
    reactNative: createTestReactNative(platform),
    screenOrientation: { addOrientationChangeListener: () => ({ remove: noop }) },
    sharing: { shareAsync: vi.fn(async () => {}) },
    speech: {},
    visionCamera: {
      cameraPermissionStatus: 'not-determined',
      microphonePermissionStatus: 'not-determined',
      createOrientationManager: () => ({ currentOrientation: 'up', startOrientationUpdates: noop }),
    },
    WebView: vi.fn(),
    Zeroconf: class {
      on = noop;
    },
  };
}
