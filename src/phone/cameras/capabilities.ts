import { clamp, sortBy, uniqBy } from 'es-toolkit';
import type { CameraDevice, DeviceType } from 'react-native-vision-camera';
import type { CameraFacing, Stabilization } from 'stream-engine';
import type { CameraCapabilities, CameraInfo, CameraPair } from '../../services/camera-service';
import { FRAME_RATES } from '../../stream/settings';
import type { PlatformName } from '../native/platform';
import { reportError } from '../native/recovered-errors';

/** iOS offers digital zoom beyond 100, which only magnifies noise. */
const MAX_ZOOM = 10;

/** In display order. Types that are absent, such as depth cameras, are not offered. */
const PHYSICAL_LENSES: [DeviceType, string][] = [
  ['wide-angle', 'Wide'],
  ['ultra-wide-angle', 'Ultra wide'],
  ['telephoto', 'Telephoto'],
];

/** Android often hides its lenses behind one logical camera. On iOS such a camera only repeats them. */
const LENSES: Record<PlatformName, [DeviceType, string][]> = {
  ios: PHYSICAL_LENSES,
  android: [['dual', 'Main'], ['triple', 'Main'], ['quad', 'Main'], ['unknown', 'Main'], ...PHYSICAL_LENSES],
};

export interface CameraInventory {
  platform: PlatformName;
  devices: CameraDevice[];
  defaultIds: string[];
  /** Sets of ids, any subset of which can run at the same time. */
  concurrentIdSets: string[][];
  getStabilizationModes(device: CameraDevice): Stabilization[];
}

function listFrameRates(device: CameraDevice, platform: PlatformName): number[] {
  const ranges = device.supportedFPSRanges;
  // Android holds a rate only through a fixed range, whereas iOS can hold any rate inside a range.
  return FRAME_RATES.filter((fps) =>
    ranges.some(({ min, max }) => min <= fps && fps <= max && (platform === 'ios' || min === max)),
  );
}

/** The only EIS mode that Android guarantees for a SurfaceTexture. The other covers only a recorder's surface. */
export function hasPreviewStabilization(device: CameraDevice, platform: PlatformName): boolean {
  return platform === 'android' && device.supportsPreviewStabilizationMode('standard');
}

function listStabilizationModes(inventory: CameraInventory, device: CameraDevice): Stabilization[] {
  try {
    return ['off', ...inventory.getStabilizationModes(device)];
  } catch (error) {
    // CameraX throws for a camera that has no Camera2 characteristics.
    reportError(`getStabilizationModes ${device.id}`, error);
    return ['off'];
  }
}

function listCameras(inventory: CameraInventory, facing: CameraFacing): CameraInfo[] {
  const lenses = LENSES[inventory.platform].flatMap(([type, name]) =>
    inventory.devices
      .filter((device) => device.position === facing && device.type === type)
      .map((device) => ({ device, name })),
  );
  const ordered = sortBy(lenses, [({ device }) => !inventory.defaultIds.includes(device.id)]);

  return ordered.map(({ device, name }, index) => {
    const ordinal = ordered.slice(0, index + 1).filter((lens) => lens.name === name).length;
    return {
      id: device.id,
      facing,
      name: ordinal === 1 ? name : `${name} ${ordinal}`,
      supportedFps: listFrameRates(device, inventory.platform),
      supportedModes: listStabilizationModes(inventory, device),
      isEisUnreliable:
        inventory.platform === 'android' && !hasPreviewStabilization(device, inventory.platform),
      // Android reports 0 for an unknown zoom range.
      minZoom: device.minZoom || 1,
      maxZoom: clamp(device.maxZoom, 1, MAX_ZOOM),
      hasTorch: device.hasTorch,
      supportsFocus: device.supportsFocusMetering,
    };
  });
}

function listPairs(cameras: CameraInfo[], ids: string[]): CameraPair[] {
  const listIds = (facing: CameraFacing): string[] =>
    cameras.filter((camera) => camera.facing === facing && ids.includes(camera.id)).map(({ id }) => id);
  return listIds('back').flatMap((backId) => listIds('front').map((frontId) => ({ frontId, backId })));
}

export function describeCapabilities(inventory: CameraInventory): CameraCapabilities {
  const cameras = [...listCameras(inventory, 'back'), ...listCameras(inventory, 'front')];
  const pairs = inventory.concurrentIdSets.flatMap((ids) => listPairs(cameras, ids));
  return { cameras, concurrentPairs: uniqBy(pairs, ({ frontId, backId }) => `${frontId} ${backId}`) };
}
