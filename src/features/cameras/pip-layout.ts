import { clamp } from 'es-toolkit';
import { z } from 'zod';
import type { DocumentDefinition } from '../../lib/storage/stored-document';

export const MIN_INSET_SIZE = 0.12;
export const MAX_INSET_SIZE = 0.6;
/** Corner radii are pixels of a 1080p frame, scaled with the resolution. */
export const MAX_CORNER_RADIUS = 120;
const CORNER_MARGIN = 0.03;
const SNAP_DISTANCE = 0.12;
/** Absorbs floating-point error in `x + w`. */
const EDGE_TOLERANCE = 1e-9;

const positionSchema = z.number().min(0).max(1);
const sizeSchema = z.number().min(MIN_INSET_SIZE).max(MAX_INSET_SIZE);

const pipLayoutSchema = z
  .object({
    enabled: z.boolean(),
    mainCamera: z.enum(['front', 'back']),
    x: positionSchema,
    y: positionSchema,
    w: sizeSchema,
    h: sizeSchema,
    cornerRadius: z.int().min(0).max(MAX_CORNER_RADIUS),
    border: z.boolean(),
    snapsToCorners: z.boolean(),
  })
  .refine(({ x, y, w, h }) => Math.max(x + w, y + h) <= 1 + EDGE_TOLERANCE);

export type PipLayout = z.infer<typeof pipLayoutSchema>;
/** Fractions of the frame. Equal `w` and `h` give the inset the frame's aspect ratio. */
export type InsetRect = Pick<PipLayout, 'x' | 'y' | 'w' | 'h'>;
/** The inset's geometry and style, which the designer's Reset restores. */
export type InsetDesign = Omit<PipLayout, 'enabled' | 'mainCamera'>;

export const DEFAULT_INSET_DESIGN: InsetDesign = {
  x: 0.69,
  y: 0.69,
  w: 0.28,
  h: 0.28,
  cornerRadius: 24,
  border: true,
  snapsToCorners: true,
};

export const PIP_LAYOUT_DOCUMENT: DocumentDefinition<PipLayout> = {
  name: 'pipLayout',
  schema: pipLayoutSchema,
  defaults: { enabled: true, mainCamera: 'back', ...DEFAULT_INSET_DESIGN },
};

export function moveInset({ x, y, w, h }: InsetRect, deltaX: number, deltaY: number): InsetRect {
  return { x: clamp(x + deltaX, 0, 1 - w), y: clamp(y + deltaY, 0, 1 - h), w, h };
}

/** The fixed point of a resize along one axis: 0 at the near margin, 0.5 in the middle, 1 at the far margin. */
function getResizeAnchor(position: number, size: number): number {
  return clamp((position - CORNER_MARGIN) / (1 - 2 * CORNER_MARGIN - size), 0, 1);
}

/** Keeps the inset's alignment: one in a corner stays in it, and a centred one stays centred. */
export function resizeInset({ x, y, w, h }: InsetRect, requestedSize: number): InsetRect {
  const size = clamp(requestedSize, MIN_INSET_SIZE, MAX_INSET_SIZE);
  const deltaX = (w - size) * getResizeAnchor(x, w);
  const deltaY = (h - size) * getResizeAnchor(y, h);
  return moveInset({ x, y, w: size, h: size }, deltaX, deltaY);
}

/** Drags the bottom right corner. The top left stays, unless the inset would leave the frame. */
export function dragInsetCorner(rect: InsetRect, deltaX: number, deltaY: number): InsetRect {
  const { w, h } = resizeInset(rect, rect.w + (deltaX + deltaY) / 2);
  return moveInset({ ...rect, w, h }, 0, 0);
}

export interface Corner {
  isLeft: boolean;
  isTop: boolean;
}

export function moveInsetToCorner({ w, h }: InsetRect, { isLeft, isTop }: Corner): InsetRect {
  return {
    x: isLeft ? CORNER_MARGIN : 1 - CORNER_MARGIN - w,
    y: isTop ? CORNER_MARGIN : 1 - CORNER_MARGIN - h,
    w,
    h,
  };
}

/** Moves an inset that is near a corner into it, and leaves any other where it is. */
export function snapInset(rect: InsetRect): InsetRect {
  const snapped = moveInsetToCorner(rect, {
    isLeft: rect.x + rect.w / 2 < 0.5,
    isTop: rect.y + rect.h / 2 < 0.5,
  });
  const distance = Math.max(Math.abs(snapped.x - rect.x), Math.abs(snapped.y - rect.y));
  return distance <= SNAP_DISTANCE ? snapped : rect;
}
