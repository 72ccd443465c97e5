import { delay } from 'es-toolkit';
import type { CameraFacing, CameraFormat, DeviceEvents, DeviceLayer } from 'stream-engine';
import { getBackoffDelayMs } from '../../lib/state/backoff';
import { createDerivedStore, createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { StoredDocument } from '../../lib/storage/stored-document';
import type { CameraCapabilities, CameraRequest, CameraService } from '../../services/camera-service';
import type { CaptureStatus } from '../../stream/capture-status';
import type { Encoding } from '../../stream/encoding';
import { getFrameSize } from '../../stream/frame-size';
import type { PermissionStatuses } from '../../stream/permissions';
import { canCapture } from '../../stream/permissions';
import type { Settings } from '../../stream/settings';
import { type CameraCapture, createCameraCapture } from './camera-capture';
import {
  type CameraConfig,
  type CameraSelection,
  resolveFrameRate,
  resolveStabilization,
  selectCameras,
} from './camera-plan';
import { type CameraRoles, createCameraRoles } from './camera-roles';
import type { FrameDelivery } from './frame-monitor';
import type { PipLayout } from './pip-layout';

export interface CameraManager {
  config: StoredDocument<CameraConfig>;
  capabilities: ReadonlyStore<CameraCapabilities>;
  /** True while the system fails to list its cameras. */
  isListingFailed: ReadonlyStore<boolean>;
  selection: ReadonlyStore<CameraSelection>;
  capture: CameraCapture;
  delivery: ReadonlyStore<FrameDelivery>;
  roles: ReadonlyStore<CameraRoles>;
  formats: ReadonlyStore<Partial<Record<CameraFacing, CameraFormat>>>;
  setPipEnabled(enabled: boolean): 'pipUnsupported' | undefined;
}

interface Dependencies {
  cameras: CameraService;
  device: DeviceLayer;
  deviceEvents: DeviceEvents;
  permissions: ReadonlyStore<PermissionStatuses>;
  encoding: Encoding;
  settings: ReadonlyStore<Settings>;
  config: StoredDocument<CameraConfig>;
  pipLayout: StoredDocument<PipLayout>;
  captureStatus: ReadonlyStore<CaptureStatus>;
  isInsetPaused: ReadonlyStore<boolean>;
}

/** Decides which cameras run, from the settings and what the device supports. */
export function createCameraManager(dependencies: Dependencies): CameraManager {
  const {
    cameras: service,
    config,
    pipLayout,
    captureStatus,
    permissions,
    settings,
    encoding,
  } = dependencies;
  const capabilities = createStore<CameraCapabilities>(() => ({ cameras: [], concurrentPairs: [] }));
  const isListingFailed = createStore(() => false);
  const formats = createStore<Partial<Record<CameraFacing, CameraFormat>>>(() => ({}));
  const capture = createCameraCapture(service, dependencies.device);
  /** The rate that the running encoder was configured for. A lens change must not exceed it. */
  let encoderFps: number | undefined;

  const selection = createDerivedStore(() => {
    const cameras = selectCameras(capabilities.getState(), config.getState(), pipLayout.getState());
    const lockedFps = encoding.isActive.getState() ? encoderFps : undefined;
    const mainCamera = cameras.find(({ facing }) => facing === pipLayout.getState().mainCamera) ?? cameras[0];
    return {
      cameras,
      openCameras: cameras.filter(
        (camera) => camera === mainCamera || !dependencies.isInsetPaused.getState(),
      ),
      mainCamera,
      fps: resolveFrameRate(cameras, lockedFps ?? settings.getState().fps),
      isPipSupported: capabilities.getState().concurrentPairs.length > 0,
      isPipActive: cameras.length > 1,
    };
  });

  function createRequest(): CameraRequest | undefined {
    const { openCameras, fps } = selection.getState();
    const { isEnabled, isInterrupted } = captureStatus.getState();
    if (!isEnabled || isInterrupted || openCameras.length === 0) return undefined;
    return {
      ...getFrameSize({ resolution: settings.getState().resolution, orientation: 'landscape' }),
      fps,
      cameras: openCameras.map((camera) => ({
        id: camera.id,
        facing: camera.facing,
        stabilization: resolveStabilization(camera, config.getState()),
      })),
    };
  }

  async function loadCapabilities(retryCount = 0): Promise<void> {
    if (!canCapture(permissions.getState())) return;
    try {
      capabilities.setState(await service.getCapabilities());
      isListingFailed.setState(false);
    } catch {
      isListingFailed.setState(true);
      await delay(getBackoffDelayMs(retryCount));
      void loadCapabilities(retryCount + 1);
    }
  }

  dependencies.deviceEvents.on('onCameraFormat', (facing, format) => formats.setState({ [facing]: format }));
  watchDerived(
    () => canCapture(permissions.getState()),
    () => void loadCapabilities(),
  );
  watchDerived(createRequest, capture.setRequest);
  watchDerived(
    () => encoding.isActive.getState(),
    (isActive) => {
      encoderFps = isActive ? selection.getState().fps : undefined;
    },
  );

  return {
    config,
    capabilities,
    isListingFailed,
    selection,
    capture,
    delivery: capture.delivery,
    roles: createCameraRoles(selection, capture),
    formats,
    setPipEnabled: (enabled) => {
      if (enabled && !selection.getState().isPipSupported) return 'pipUnsupported';
      void pipLayout.update({ enabled });
      return undefined;
    },
  };
}
