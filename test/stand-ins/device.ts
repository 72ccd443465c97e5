import type { CameraFacing, DeviceLayer, DeviceListener, Scene } from 'stream-engine';
import { vi } from 'vitest';
import type {
  CameraCapabilities,
  CameraInfo,
  CameraRequest,
  CameraService,
} from '../../src/services/camera-service';

const CAMERA: Omit<CameraInfo, 'id' | 'facing' | 'name'> = {
  supportedFps: [24, 30],
  supportedModes: ['off'],
  minZoom: 1,
  maxZoom: 4,
  hasTorch: false,
  supportsFocus: true,
};

export const DUAL_CAMERA_PHONE: CameraCapabilities = {
  cameras: [
    {
      ...CAMERA,
      id: 'wide',
      facing: 'back',
      name: 'Wide',
      supportedFps: [24, 30, 60],
      supportedModes: ['off', 'ois', 'eis'],
      hasTorch: true,
    },
    { ...CAMERA, id: 'ultra', facing: 'back', name: 'Ultra wide' },
    { ...CAMERA, id: 'selfie', facing: 'front', name: 'Front' },
  ],
  concurrentPairs: [{ frontId: 'selfie', backId: 'wide' }],
};

/** A device layer and cameras that record their calls. Open cameras deliver frames unless stalled. */
export function createTestDevice(capabilities: CameraCapabilities) {
  const state = {
    listener: undefined as unknown as DeviceListener,
    scene: undefined as unknown as Scene,
    isMuted: false,
    cameraRequest: undefined as CameraRequest | undefined,
    stalledFacings: [] as string[],
    /** The time from capturing a frame to delivering it, as in a stabilizer. */
    cameraDelayMs: 0,
  };
  const frameCounts = { front: 0, back: 0 };
  const captureTimesMs = { front: 0, back: 0 };
  let openedAtMs = 0;

  /** Frames arrive when they are asked about, so a long test runs no timer for each frame. */
  function deliverFrame(facing: CameraFacing) {
    const captureTimeMs = performance.now() - state.cameraDelayMs;
    const isOpen = state.cameraRequest?.cameras.some((camera) => camera.facing === facing);
    if (!isOpen || state.stalledFacings.includes(facing) || captureTimeMs < openedAtMs) return;
    captureTimesMs[facing] = captureTimeMs;
    if (frameCounts[facing]++ === 0) {
      state.listener?.onCameraFormat(facing, { widthPx: 1920, heightPx: 1080, rotationDegrees: 0 });
    }
  }

  const device = {
    setListener: (listener) => {
      state.listener = listener;
      listener.onMicrophones([{ id: 'built-in', name: 'Built-in', kind: 'builtIn' }]);
    },
    setScene: (scene) => {
      state.scene = scene;
    },
    setMuted: (isMuted) => {
      state.isMuted = isMuted;
    },
    getCameraFrameCount: (facing) => {
      deliverFrame(facing);
      return frameCounts[facing];
    },
    getCaptureClockMs: () => performance.now(),
    getCameraCaptureTimeMs: (facing) => {
      deliverFrame(facing);
      return captureTimesMs[facing];
    },
    isHevcSupported: vi.fn(() => true),
    startEncoders: vi.fn<DeviceLayer['startEncoders']>(async () => {}),
    stopEncoders: vi.fn(),
    setVideoBitrate: vi.fn(),
    setPreviewFrameInterval: vi.fn(),
    startMicrophone: vi.fn<DeviceLayer['startMicrophone']>(async () => {}),
    stopMicrophone: vi.fn(),
    openWebLayer: vi.fn<DeviceLayer['openWebLayer']>(),
    setWebLayerRate: vi.fn<DeviceLayer['setWebLayerRate']>(),
    closeWebLayer: vi.fn(),
    runWebLayerScript: vi.fn<DeviceLayer['runWebLayerScript']>(),
  } satisfies DeviceLayer;

  const cameras = {
    getCapabilities: async () => capabilities,
    open: vi.fn(async (request: CameraRequest) => {
      state.cameraRequest = request;
      openedAtMs = performance.now();
    }),
    close: async () => {
      state.cameraRequest = undefined;
    },
    setZoom: vi.fn(async () => {}),
    focusAt: vi.fn(async () => {}),
    setTorch: vi.fn(async () => {}),
    watchQrCodes: () => () => {},
  } satisfies CameraService;

  return { device, cameras, deviceState: state };
}
