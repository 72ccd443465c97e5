import type { Scene, SceneLayer } from 'stream-engine';

function createSource(widthPx: number, heightPx: number, getPixel: (x: number, y: number) => number[]) {
  const rgba = Array.from({ length: widthPx * heightPx }, (_, index) =>
    getPixel(index % widthPx, Math.floor(index / widthPx)),
  ).flat();
  return { widthPx, heightPx, rgba };
}

/** RGBA with straight alpha. Each gradient changes under every rotation, mirroring and crop. */
export const SOURCES = {
  back: createSource(192, 108, (x, y) => [x, 2 * y, 40, 255]),
  front: createSource(128, 96, (x, y) => [200, 255 - x, 2 * y, 255]),
  page: createSource(160, 90, (x, y) => [255, y < 45 ? 0 : 255, 0, [0, 64, 128, 255][Math.floor(x / 40)]]),
};

function createLayer(sourceId: string, overrides: Partial<SceneLayer> = {}): SceneLayer {
  return {
    sourceId,
    crop: { x: 0, y: 0, width: 1, height: 1 },
    rotationDegrees: 0,
    isMirrored: false,
    frame: { x: 0, y: 0, width: 160, height: 90 },
    cornerRadiusPx: 0,
    borderWidthPx: 0,
    borderColor: { red: 1, green: 1, blue: 1 },
    opacity: 1,
    ...overrides,
  };
}

function createScene(...layers: SceneLayer[]): Scene {
  return { widthPx: 160, heightPx: 90, fps: 30, backgroundColor: { red: 0, green: 0.2, blue: 0.4 }, layers };
}

function createPipScene(overrides: Partial<SceneLayer>) {
  const frame = { x: 88, y: 10, width: 64, height: 48 };
  return createScene(createLayer('back'), createLayer('front', { frame, ...overrides }));
}

const crop = { x: 0.25, y: 0.125, width: 0.5, height: 0.625 };

export const SCENES: Record<string, Scene> = {
  'one camera': createScene(createLayer('back')),
  'a source without a frame': createScene(createLayer('missing')),
  'a crop': createPipScene({ crop }),
  'a crop rotated by 90 degrees': createPipScene({ crop, rotationDegrees: 90 }),
  'a crop rotated by 180 degrees': createPipScene({ crop, rotationDegrees: 180 }),
  'a mirrored crop': createPipScene({ crop, isMirrored: true }),
  'a mirrored crop rotated by 270 degrees': createPipScene({ crop, rotationDegrees: 270, isMirrored: true }),
  'a square border': createPipScene({ borderWidthPx: 3 }),
  'rounded corners': createPipScene({ cornerRadiusPx: 16 }),
  'a radius larger than the inset': createPipScene({ cornerRadiusPx: 100 }),
  'a rounded border': createPipScene({ cornerRadiusPx: 16, borderWidthPx: 3 }),
  'a translucent inset with a border': createPipScene({ cornerRadiusPx: 16, borderWidthPx: 3, opacity: 0.5 }),
  'a transparent page': createScene(createLayer('back'), createLayer('page')),
  'a transparent page at 60 % opacity': createScene(
    createLayer('back'),
    createLayer('page', { opacity: 0.6 }),
  ),
};
