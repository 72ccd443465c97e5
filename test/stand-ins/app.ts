import { randomBytes, randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import type { DestinationInput } from '../../src/features/destinations/destinations';
import { createErrorLog } from '../../src/features/diagnostics/error-log';
import { createStore } from '../../src/lib/state/store';
import type { CameraCapabilities } from '../../src/services/camera-service';
import type { BatteryStatus, NetworkService, SystemService } from '../../src/services/services';
import { loadRuntime } from '../../src/shell/runtime/runtime';
import type { PermissionStatuses } from '../../src/stream/permissions';
import { createTestClock } from './clock';
import { createTestCore } from './core';
import { createTestDevice, DUAL_CAMERA_PHONE } from './device';
import { createTestDiagnostics } from './diagnostics';
import { createTestMarkerFiles } from './marker-files';
import { createTestSecrets } from './secrets';
import { createTestSql } from './sql';

export const TEST_UTTERANCE_DURATION_MS = 1000;

export const TEST_DESTINATION: DestinationInput = {
  kind: 'srt',
  name: 'Relay',
  url: 'srtla://relay.example.com:5000',
  latencyMs: 2000,
  bonding: true,
  keyLengthBytes: null,
  passphrase: 'secret-passphrase',
  streamId: 'secret-stream-id',
};

export async function createTestStorage() {
  return { sql: await createTestSql(), secrets: createTestSecrets(), markerFiles: createTestMarkerFiles() };
}

interface TestAppOptions {
  /** Pass an earlier app's storage to restart it. */
  storage?: Awaited<ReturnType<typeof createTestStorage>>;
  /** Stand-ins that the test has prepared before the launch. */
  core?: ReturnType<typeof createTestCore>;
  testDevice?: ReturnType<typeof createTestDevice>;
  capabilities?: CameraCapabilities;
  permissions?: Partial<PermissionStatuses>;
  network?: Partial<NetworkService>;
  freeBytes?: number;
}

function createWatchedValue<Value>(initialValue: Value) {
  const store = createStore(() => initialValue);
  return {
    setValue: (value: Value) => store.setState(value, true),
    watchValue: (listener: (value: Value) => void) => {
      listener(store.getState());
      return store.subscribe((value) => listener(value));
    },
  };
}

/** Node's `AbortSignal.timeout` ignores the virtual clock. */
function createTimeoutSignal(timeoutMs: number) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), timeoutMs);
  return controller.signal;
}

/** The real runtime on stand-in services and a virtual clock. */
export async function launchTestApp(options: TestAppOptions = {}) {
  const storage = options.storage ?? (await createTestStorage());
  if (!vi.isFakeTimers()) vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  vi.spyOn(AbortSignal, 'timeout').mockImplementation(createTimeoutSignal);

  const core = options.core ?? createTestCore();
  const { device, cameras, deviceState } =
    options.testDevice ?? createTestDevice(options.capabilities ?? DUAL_CAMERA_PHONE);
  const clock = createTestClock();
  const battery = createWatchedValue<BatteryStatus>({ levelPct: 80, isCharging: false });
  const visibility = createWatchedValue(true);
  const backgroundFailure = createWatchedValue(false);
  const system = {
    watchBattery: battery.watchValue,
    watchVisibility: visibility.watchValue,
    watchDisplayRotation: createWatchedValue(0).watchValue,
    watchFontScale: createWatchedValue(1).watchValue,
    interceptBackButton: () => () => {},
    setKeepAwake: vi.fn(),
    setBrightnessLimit: vi.fn(),
    setBackgroundStreaming: vi.fn(),
    setBackgroundRelaying: vi.fn(),
    watchBackgroundFailure: backgroundFailure.watchValue,
    bindProcessToNetwork: vi.fn((_networkId?: string) => false),
    vibrate: vi.fn(),
    shareText: vi.fn(async () => {}),
  } satisfies SystemService;
  const showToast = vi.fn();
  const speechEngine = {
    listVoices: async () => [],
    speakText: vi.fn(
      (_text: string) => new Promise<void>((resolve) => setTimeout(resolve, TEST_UTTERANCE_DURATION_MS)),
    ),
    stopSpeaking: vi.fn(),
  };
  const discovery = { setAdvertisement: vi.fn(), watchStreamers: () => () => {} };
  const diagnostics = createTestDiagnostics();

  const runtime = await loadRuntime({
    ...storage,
    clock,
    core,
    device,
    cameras,
    diagnostics,
    errorLog: createErrorLog({ clock, diagnostics }),
    openMemoryDatabase: createTestSql,
    discovery,
    speechEngine,
    system,
    showToast,
    createUuid: randomUUID,
    getRandomBytes: randomBytes,
    permissions: {
      getStatus: async (permission) => options.permissions?.[permission] ?? 'granted',
      request: async () => 'granted',
      requestNotifications: async () => {},
      openSettings: () => {},
    },
    backupFiles: { shareFile: vi.fn(async () => {}), pickFile: async () => undefined },
    recordingFiles: {
      resolvePath: async (fileName) => `/recordings/${fileName}`,
      getFreeBytes: async () => options.freeBytes ?? 64e9,
      listFiles: async () => [],
      readFirstBytes: async () => new Uint8Array(),
      shareFile: async () => {},
      deleteFile: async () => {},
    },
    network: {
      fetch: async () => new Response(),
      openWebSocket: (url) => {
        throw new Error(`options.network.openWebSocket is needed for ${url}`);
      },
      ...options.network,
    },
    views: { Preview: () => null, RemoteImage: () => null, WebTile: () => null },
  });
  await vi.advanceTimersByTimeAsync(100);

  async function goLive() {
    if (!runtime.destinations.active.getState()) await runtime.destinations.saveDestination(TEST_DESTINATION);
    await runtime.broadcast.startStream();
    core.emitEvent({ type: 'connected', latencyMs: TEST_DESTINATION.latencyMs });
  }

  return {
    runtime,
    storage,
    core,
    device,
    deviceState,
    cameras,
    discovery,
    speechEngine,
    system,
    showToast,
    goLive,
    suspend: clock.suspend,
    setBattery: battery.setValue,
    setBackgroundFailure: backgroundFailure.setValue,
    setVisible: visibility.setValue,
    getLayerIds: () => deviceState.scene.layers.map(({ sourceId }) => sourceId),
  };
}
