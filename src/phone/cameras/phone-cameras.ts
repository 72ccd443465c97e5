import { clamp, compact, noop } from 'es-toolkit';
import type { CameraController, CameraFactory, CameraSessionConnection } from 'react-native-vision-camera';
import type { CameraFacing, DeviceLayer } from 'stream-engine';
import type { CameraBridge } from 'stream-engine/native';
import type { CameraCapabilities, CameraRequest, CameraService } from '../../services/camera-service';
import type { SystemService } from '../../services/services';
import type { PlatformName } from '../native/platform';
import { reportError } from '../native/recovered-errors';
import { type RunningSession, startSession } from './camera-session';
import { describeCapabilities, hasPreviewStabilization } from './capabilities';
import { type CaptureFormat, listCaptureFormats, listConstraints } from './capture-formats';
import { pollQrCodes } from './qr-codes';

interface Dependencies {
  platform: PlatformName;
  visionCamera: CameraFactory;
  bridge: CameraBridge;
  device: Pick<DeviceLayer, 'getCameraFrameCount'>;
  system: Pick<SystemService, 'watchVisibility'>;
}

async function waitUntilVisible({ system }: Dependencies): Promise<void> {
  let unsubscribe = noop;
  await new Promise<void>((resolve) => {
    unsubscribe = system.watchVisibility((isVisible) => {
      if (isVisible) resolve();
    });
  });
  unsubscribe();
}

async function readCapabilities({
  platform,
  visionCamera,
  bridge,
}: Dependencies): Promise<CameraCapabilities> {
  const factory = await visionCamera.createDeviceFactory();
  const combinations = visionCamera.supportsMultiCamSessions
    ? factory.supportedMultiCamDeviceCombinations
    : [];
  return describeCapabilities({
    platform,
    devices: factory.cameraDevices,
    defaultIds: compact([factory.getDefaultCamera('back')?.id, factory.getDefaultCamera('front')?.id]),
    concurrentIdSets: combinations.map((devices) => devices.map(({ id }) => id)),
    getStabilizationModes: (camera) => bridge.getStabilizationModes(camera),
  });
}

async function openCameras(
  { platform, visionCamera, bridge, device }: Dependencies,
  cameras: CameraRequest['cameras'],
  format: CaptureFormat,
  minDeliveringCount: number,
): Promise<RunningSession> {
  const factory = await visionCamera.createDeviceFactory();
  const { widthPx, heightPx, fps } = format;
  const connections = cameras.map(({ id, facing, stabilization }): CameraSessionConnection => {
    const input = factory.getCameraForId(id);
    if (!input) throw new Error(`No camera has id "${id}"`);
    const output = bridge.createCameraOutput({
      facing,
      widthPx,
      heightPx,
      fps,
      stabilization,
      usesPreviewStabilization: stabilization === 'eis' && hasPreviewStabilization(input, platform),
    });
    return {
      input,
      outputs: [{ output, mirrorMode: 'off' }],
      constraints: listConstraints(format, output, platform),
    };
  });
  return startSession(visionCamera, connections, {
    getFrameCounts: () => cameras.map(({ facing }) => device.getCameraFrameCount(facing)),
    minDeliveringCount,
  });
}

export function createPhoneCameras(dependencies: Dependencies): CameraService {
  const { platform, visionCamera, bridge } = dependencies;
  let running: { session: RunningSession; facings: CameraFacing[] } | undefined;

  const getController = (facing: CameraFacing): CameraController | undefined =>
    running?.session.controllers[running.facings.indexOf(facing)];

  const close = async (): Promise<void> => {
    const session = running?.session;
    running = undefined;
    await session?.stop();
  };

  return {
    getCapabilities: () => readCapabilities(dependencies),
    open: async (request) => {
      // iOS gives no camera to an app in the background, where each retry would only build another session.
      if (platform === 'ios') await waitUntilVisible(dependencies);
      await close();
      let lastError: unknown;
      const formats = listCaptureFormats(request, platform);
      for (const format of formats) {
        // With no format left to try, one camera's picture is better than none.
        const minDeliveringCount = format === formats.at(-1) ? 1 : request.cameras.length;
        try {
          const session = await openCameras(dependencies, request.cameras, format, minDeliveringCount);
          running = { session, facings: request.cameras.map(({ facing }) => facing) };
          return;
        } catch (error) {
          reportError(`cameras.open ${JSON.stringify(format)}`, error);
          lastError = error;
        }
      }
      throw lastError;
    },
    close,
    // Zoom and focus reject when a newer request replaces them, as happens throughout every gesture.
    setZoom: async (facing, zoomFactor) => {
      const controller = getController(facing);
      await controller?.setZoom(clamp(zoomFactor, controller.minZoom, controller.maxZoom)).catch(noop);
    },
    focusAt: async (facing, { x, y }) => {
      const point = visionCamera.createNormalizedMeteringPoint(x, y);
      await getController(facing)?.focusTo(point, { responsiveness: 'steady' }).catch(noop);
    },
    setTorch: async (facing, isOn) => {
      const controller = getController(facing);
      if (controller?.device.hasTorch) await controller.setTorchMode(isOn ? 'on' : 'off');
    },
    watchQrCodes: (listener) =>
      pollQrCodes((widthPx, heightPx) => bridge.readQrCode(widthPx, heightPx), listener),
  };
}
