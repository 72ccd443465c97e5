import { isEqual, partition } from 'es-toolkit';
import type { CameraFacing, CameraFormat, LayerRect, RgbColor, Scene, SceneLayer } from 'stream-engine';
import type { Point } from '../services/camera-service';
import type { FrameSize } from './frame-size';

/** The opaque image layer that replaces the inset's camera while that is paused. */
export const INSET_COVER_ID = 'inset-cover';

const REFERENCE_SHORT_EDGE_PX = 1080;
const REFERENCE_BORDER_WIDTH_PX = 6;
const BORDER_COLOR: RgbColor = { red: 1, green: 1, blue: 1 };
const BACKGROUND_COLOR: RgbColor = { red: 0, green: 0, blue: 0 };

export interface SceneCamera {
  facing: CameraFacing;
  format: CameraFormat;
}

/** `x`, `y`, `w` and `h` are fractions of the frame. */
export interface SceneInset {
  x: number;
  y: number;
  w: number;
  h: number;
  /** Pixels of a 1080p frame. */
  cornerRadius: number;
  border: boolean;
}

export type SceneOverlay = Pick<
  Scene['layers'][number],
  'sourceId' | 'frame' | 'opacity' | 'isHiddenWhenFrozen'
>;

export interface SceneInputs {
  size: FrameSize;
  fps: number;
  /** Without the main camera, the inset keeps its place on the background. */
  cameras: [main?: SceneCamera, inset?: SceneCamera];
  inset: SceneInset;
  /** Draws `INSET_COVER_ID` in place of the inset's camera. */
  isInsetCovered?: boolean;
  displayRotationDegrees: number;
  mirrorFrontCamera: boolean;
  /** Bottom first. */
  overlays: SceneOverlay[];
}

export const FULL_AREA: LayerRect = { x: 0, y: 0, width: 1, height: 1 };

const PLAIN_LAYER: Omit<SceneLayer, 'sourceId' | 'frame'> = {
  crop: FULL_AREA,
  rotationDegrees: 0,
  isMirrored: false,
  cornerRadiusPx: 0,
  borderWidthPx: 0,
  borderColor: BORDER_COLOR,
  opacity: 1,
};

export function getFullFrame({ widthPx, heightPx }: FrameSize): LayerRect {
  return { x: 0, y: 0, width: widthPx, height: heightPx };
}

/** `area` is in fractions of the frame. */
export function convertAreaToPixels(area: LayerRect, { widthPx, heightPx }: FrameSize): LayerRect {
  return {
    x: Math.floor(area.x * widthPx),
    y: Math.floor(area.y * heightPx),
    width: Math.round(area.width * widthPx),
    height: Math.round(area.height * heightPx),
  };
}

export function createScene(inputs: SceneInputs): Scene {
  const { size, fps, cameras, overlays } = inputs;
  const [mainCamera, insetCamera] = cameras;
  const layers: SceneLayer[] = [];
  if (mainCamera) layers.push(createCameraLayer(mainCamera, getFullFrame(size), inputs));
  const insetShape = getInsetShape(inputs);
  if (inputs.isInsetCovered) layers.push({ ...PLAIN_LAYER, sourceId: INSET_COVER_ID, ...insetShape });
  else if (insetCamera)
    layers.push({ ...createCameraLayer(insetCamera, insetShape.frame, inputs), ...insetShape });
  layers.push(...overlays.map((overlay) => ({ ...PLAIN_LAYER, ...overlay })));
  return { ...size, fps, backgroundColor: BACKGROUND_COLOR, layers };
}

function getInsetShape({
  inset,
  size,
}: SceneInputs): Pick<SceneLayer, 'frame' | 'cornerRadiusPx' | 'borderWidthPx'> {
  const frame = convertAreaToPixels({ x: inset.x, y: inset.y, width: inset.w, height: inset.h }, size);
  const scale = Math.min(size.widthPx, size.heightPx) / REFERENCE_SHORT_EDGE_PX;
  return {
    frame,
    cornerRadiusPx: Math.min(inset.cornerRadius * scale, frame.width / 2, frame.height / 2),
    borderWidthPx: inset.border ? Math.round(REFERENCE_BORDER_WIDTH_PX * scale) : 0,
  };
}

function createCameraLayer(
  { facing, format }: SceneCamera,
  frame: LayerRect,
  inputs: SceneInputs,
): SceneLayer {
  // The front camera faces the other way, so rotating the phone rotates its frame the other way.
  const displayDegrees =
    facing === 'front' ? inputs.displayRotationDegrees : 360 - inputs.displayRotationDegrees;
  const rotationDegrees = (format.rotationDegrees + displayDegrees) % 360;
  const cropAspectRatio =
    rotationDegrees % 180 === 0 ? frame.width / frame.height : frame.height / frame.width;
  return {
    ...PLAIN_LAYER,
    sourceId: facing,
    frame,
    crop: getCenteredCrop(format.widthPx / format.heightPx, cropAspectRatio),
    rotationDegrees,
    isMirrored: facing === 'front' && inputs.mirrorFrontCamera,
  };
}

/** The largest centred part of a source that has `cropAspectRatio`, so the source is never stretched. */
function getCenteredCrop(sourceAspectRatio: number, cropAspectRatio: number): LayerRect {
  const width = Math.min(1, cropAspectRatio / sourceAspectRatio);
  const height = Math.min(1, sourceAspectRatio / cropAspectRatio);
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

/** Maps a point in fractions of the layer's frame to fractions of its source's buffer. */
export function mapPointToSource({ crop, rotationDegrees, isMirrored }: SceneLayer, point: Point): Point {
  let [x, y] = [isMirrored ? 1 - point.x : point.x, point.y];
  for (let undoneDegrees = 0; undoneDegrees < rotationDegrees; undoneDegrees += 90) [x, y] = [y, 1 - x];
  return { x: crop.x + x * crop.width, y: crop.y + y * crop.height };
}

export function findCameraLayers(scene: Scene): { mainLayer?: SceneLayer; insetLayer?: SceneLayer } {
  const [[mainLayer], [insetLayer]] = partition(scene.layers.filter(isCameraLayer), ({ frame }) =>
    isEqual(frame, getFullFrame(scene)),
  );
  return { mainLayer, insetLayer };
}

export function isCameraLayer({ sourceId }: SceneLayer): boolean {
  return sourceId === 'front' || sourceId === 'back';
}
