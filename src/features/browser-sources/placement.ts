import { clamp, isEqual } from 'es-toolkit';
import type { LayerRect } from 'stream-engine';
import { z } from 'zod';
import type { FrameSize } from '../../stream/frame-size';

export const MIN_SCALE = 0.05;
/** Widgets are made for a canvas with this long edge. */
const CANVAS_LONG_EDGE_PX = 1920;
const CANVAS_SHORT_EDGE_PX = 1080;
/** 854 x 480 is not exactly 16:9. */
const ASPECT_RATIO_TOLERANCE = 0.005;
/** A viewport tag cannot scale below 0.1 on iOS, where a point has up to 3 pixels, nor above 5 on Android. */
const MIN_PIXEL_RATIO = 0.35;
const MAX_PIXEL_RATIO = 4;

export const placementSchema = z.object({
  /** In CSS pixels. */
  pageSize: z.object({ widthPx: z.int().positive(), heightPx: z.int().positive() }),
  /** The top left corner, in fractions of the frame. */
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  /** A fraction of the largest size at which the page fits the frame. */
  scale: z.number().min(MIN_SCALE).max(1),
});

export type Placement = z.infer<typeof placementSchema>;

const transposeSize = ({ widthPx, heightPx }: FrameSize): FrameSize => ({
  widthPx: heightPx,
  heightPx: widthPx,
});

/** The page's aspect ratio divided by the frame's. */
function getRelativeAspectRatio(page: FrameSize, frame: FrameSize): number {
  const ratio = (page.widthPx / page.heightPx) * (frame.heightPx / frame.widthPx);
  return Math.abs(ratio - 1) < ASPECT_RATIO_TOLERANCE ? 1 : ratio;
}

export function getDefaultPageSize(frame: FrameSize): FrameSize {
  const size = { widthPx: CANVAS_LONG_EDGE_PX, heightPx: CANVAS_SHORT_EDGE_PX };
  return frame.widthPx > frame.heightPx ? size : transposeSize(size);
}

/** Top left, at the size that the page has on the usual canvas. */
export function createPlacement(pageSize: FrameSize, frame: FrameSize): Placement {
  const canvas = getDefaultPageSize(frame);
  const scale = Math.max(pageSize.widthPx / canvas.widthPx, pageSize.heightPx / canvas.heightPx);
  return { pageSize, x: 0, y: 0, scale: clamp(scale, MIN_SCALE, 1) };
}

/** A page that filled the frame still fills it after a change of orientation, as it may cover a camera. */
export function orientPlacement(placement: Placement, frame: FrameSize): Placement {
  const pageSize = transposeSize(placement.pageSize);
  const filledOtherOrientation = placement.scale === 1 && getRelativeAspectRatio(pageSize, frame) === 1;
  return filledOtherOrientation ? { ...placement, pageSize } : placement;
}

/** In fractions of the frame, and inside it. The page is never stretched. */
export function getPlacementArea(placement: Placement, frame: FrameSize): LayerRect {
  const { pageSize, x, y, scale } = orientPlacement(placement, frame);
  const ratio = getRelativeAspectRatio(pageSize, frame);
  const [width, height] = [scale * Math.min(1, ratio), scale * Math.min(1, 1 / ratio)];
  return { x: clamp(x, 0, 1 - width), y: clamp(y, 0, 1 - height), width, height };
}

/** The page is rendered with as many pixels as it has in the frame. */
export function getRenderSize(placement: Placement, frame: FrameSize): FrameSize & { layoutWidthPx: number } {
  const { widthPx, heightPx } = orientPlacement(placement, frame).pageSize;
  const paintedWidthPx = getPlacementArea(placement, frame).width * frame.widthPx;
  const pixelRatio = clamp(paintedWidthPx / widthPx, MIN_PIXEL_RATIO, MAX_PIXEL_RATIO);
  const scaleLength = (lengthPx: number): number => Math.max(1, Math.round(lengthPx * pixelRatio));
  return { widthPx: scaleLength(widthPx), heightPx: scaleLength(heightPx), layoutWidthPx: widthPx };
}

/** Applies `changes`, limited so that the page stays inside the frame. */
export function changePlacement(
  placement: Placement,
  changes: Partial<Placement>,
  frame: FrameSize,
): Placement {
  const changed = { ...orientPlacement(placement, frame), ...changes };
  const scale = clamp(changed.scale, MIN_SCALE, 1);
  const { x, y } = getPlacementArea({ ...changed, scale }, frame);
  return { ...changed, x, y, scale };
}

/** A page of the same shape keeps its area. Any other keeps only its corner. */
export function replacePageSize(placement: Placement, pageSize: FrameSize, frame: FrameSize): Placement {
  const previousSize = orientPlacement(placement, frame).pageSize;
  if (isEqual(pageSize, previousSize) || isEqual(pageSize, placement.pageSize)) return placement;
  const { scale } =
    getRelativeAspectRatio(pageSize, previousSize) === 1 ? placement : createPlacement(pageSize, frame);
  return changePlacement(placement, { pageSize, scale }, frame);
}
