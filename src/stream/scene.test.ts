import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_INSET_DESIGN, moveInset, resizeInset } from '../features/cameras/pip-layout';
import { getFrameSize } from './frame-size';
import { createScene, mapPointToSource } from './scene';

const BACK = { facing: 'back', format: { widthPx: 1920, heightPx: 1080, rotationDegrees: 90 } };
const FRONT = { facing: 'front', format: { widthPx: 1440, heightPx: 1080, rotationDegrees: 270 } };
const INPUTS = {
  size: { widthPx: 1920, heightPx: 1080 },
  fps: 30,
  cameras: [BACK, FRONT],
  inset: DEFAULT_INSET_DESIGN,
  displayRotationDegrees: 90,
  mirrorFrontCamera: false,
  overlays: [],
};

test.each([
  [0, [90, 270]],
  [90, [0, 0]],
  [270, [180, 180]],
])(
  'with the display rotated by %i, the back and front layers rotate by %j',
  (displayRotationDegrees, expected) => {
    const { layers } = createScene({ ...INPUTS, displayRotationDegrees });
    expect(layers.map((layer) => layer.rotationDegrees)).toEqual(expected);
  },
);

test('mirroring applies to the front camera alone', () => {
  const { layers } = createScene({ ...INPUTS, mirrorFrontCamera: true });
  expect(layers.map((layer) => layer.isMirrored)).toEqual([false, true]);
});

test('the corner radius and border scale with the resolution', () => {
  const { layers } = createScene({ ...INPUTS, size: { widthPx: 1280, heightPx: 720 } });
  expect(layers[1]).toMatchObject({ cornerRadiusPx: 16, borderWidthPx: 4 });
});

const fraction = fc.double({ min: -2, max: 2, noNaN: true });
const anyScene = fc
  .record({
    resolution: fc.constantFrom('1080p', '720p', '480p'),
    orientation: fc.constantFrom('landscape', 'portrait'),
    displayRotationDegrees: fc.constantFrom(0, 90, 180, 270),
    gesture: fc.tuple(fraction, fraction, fraction),
  })
  .map(({ gesture: [size, deltaX, deltaY], displayRotationDegrees, ...settings }) => {
    const inset = {
      ...DEFAULT_INSET_DESIGN,
      ...moveInset(resizeInset(DEFAULT_INSET_DESIGN, size), deltaX, deltaY),
    };
    return createScene({ ...INPUTS, size: getFrameSize(settings), inset, displayRotationDegrees });
  });

test('the inset stays inside the frame', () => {
  const property = fc.property(anyScene, ({ widthPx, heightPx, layers: [, { frame }] }) => {
    expect(Math.min(frame.x, frame.y)).toBeGreaterThanOrEqual(0);
    expect(frame.x + frame.width).toBeLessThanOrEqual(widthPx);
    expect(frame.y + frame.height).toBeLessThanOrEqual(heightPx);
  });
  fc.assert(property, { seed: 1 });
});

test('no camera layer is stretched', () => {
  const property = fc.property(anyScene, ({ layers }) => {
    for (const [index, { crop, frame, rotationDegrees }] of layers.entries()) {
      const { widthPx, heightPx } = INPUTS.cameras[index].format;
      const cropAspectRatio = (crop.width * widthPx) / (crop.height * heightPx);
      expect(rotationDegrees % 180 ? 1 / cropAspectRatio : cropAspectRatio).toBeCloseTo(
        frame.width / frame.height,
      );
    }
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [0, false, { x: 0, y: 0.25 }],
  [90, false, { x: 0, y: 0.75 }],
  [180, false, { x: 1, y: 0.75 }],
  [270, false, { x: 1, y: 0.25 }],
  [0, true, { x: 1, y: 0.25 }],
])(
  'the top left of a layer rotated by %i, mirrored %s, maps to %j',
  (rotationDegrees, isMirrored, expected) => {
    const layer = { crop: { x: 0, y: 0.25, width: 1, height: 0.5 }, rotationDegrees, isMirrored };
    expect(mapPointToSource(layer, { x: 0, y: 0 })).toEqual(expected);
  },
);
