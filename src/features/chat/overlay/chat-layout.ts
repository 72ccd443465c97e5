import { clamp } from 'es-toolkit';
import type { LayerRect } from 'stream-engine';
import type { FrameSize } from '../../../stream/frame-size';
import type { InsetRect } from '../../cameras/pip-layout';
import { type ChatStyle, STYLE_RANGES } from './chat-settings';

const REFERENCE_SHORT_EDGE_PX = 480;
const REFERENCE_MARGIN_PX = 12;
/** In the middle of the frame, chat stays below the subject's face. */
const BOTTOM_POSITION_HEIGHT_FRACTION = 0.5;
/** The share of the spare width that lies left of the box. */
const LEFT_SPACE_FRACTIONS = { left: 0, bottom: 0.5, right: 1 };
/** Rather than become narrower than this beside the inset, the bottom box moves sideways. */
const MIN_NARROWED_WIDTH_FRACTION = 1 / 3;

export interface ChatLayout {
  /** The box that lines fill from the bottom up. */
  frame: LayerRect;
  fontSizePx: number;
  position: ChatStyle['position'];
}

/** What the box is laid out in: the stream's frame, and its inset while picture-in-picture is on. */
export interface StreamGeometry {
  size: FrameSize;
  inset: InsetRect | undefined;
}

type Column = Pick<LayerRect, 'x' | 'width'>;

function roundRect({ x, y, width, height }: LayerRect): LayerRect {
  return { x: Math.floor(x), y: Math.floor(y), width: Math.round(width), height: Math.round(height) };
}

/** The top and bottom of the tallest part of a column that the inset leaves free. */
function findFreeSpan({ size, inset }: StreamGeometry, { x, width }: Column): [number, number] {
  const { widthPx, heightPx } = size;
  if (!inset || x >= (inset.x + inset.w) * widthPx || x + width <= inset.x * widthPx) return [0, heightPx];
  const insetTop = inset.y * heightPx;
  const insetBottom = (inset.y + inset.h) * heightPx;
  return insetTop > heightPx - insetBottom ? [0, insetTop] : [insetBottom, heightPx];
}

/** Narrows a column whose bottom the inset blocks, unless neither side of the inset has room for chat. */
function fitBesideInset(geometry: StreamGeometry, column: Column, margin: number): Column {
  const { size, inset } = geometry;
  const [, bottom] = findFreeSpan(geometry, column);
  if (!inset || bottom === size.heightPx) return column;

  const isLeftWider = inset.x + inset.w / 2 >= 0.5;
  const left = (isLeftWider ? 0 : inset.x + inset.w) * size.widthPx + margin;
  const right = (isLeftWider ? inset.x : 1) * size.widthPx - margin;
  if (right - left < (size.widthPx * STYLE_RANGES.widthPct.min) / 100) return column;

  const uncoveredWidth = Math.min(right, column.x + column.width) - Math.max(left, column.x);
  const minWidth = Math.min(column.width, right - left, size.widthPx * MIN_NARROWED_WIDTH_FRACTION);
  const width = Math.max(uncoveredWidth, minWidth);
  return { x: clamp(column.x, left, right - width), width };
}

/** In pixels of the stream. The box never covers the inset. */
export function getStreamLayout(
  { fontSize, widthPct, position }: ChatStyle,
  geometry: StreamGeometry,
): ChatLayout {
  const { widthPx, heightPx } = geometry.size;
  const scale = Math.min(widthPx, heightPx) / REFERENCE_SHORT_EDGE_PX;
  const margin = REFERENCE_MARGIN_PX * scale;
  const width = (widthPx * widthPct) / 100;
  const x = margin + (widthPx - 2 * margin - width) * LEFT_SPACE_FRACTIONS[position];
  const column = position === 'bottom' ? fitBesideInset(geometry, { x, width }, margin) : { x, width };
  const [top, bottom] = findFreeSpan(geometry, column);
  const maxHeight = position === 'bottom' ? heightPx * BOTTOM_POSITION_HEIGHT_FRACTION : heightPx;
  const height = Math.min(maxHeight, bottom - top - 2 * margin);
  return {
    frame: roundRect({ ...column, y: bottom - margin - height, height }),
    fontSizePx: fontSize * scale,
    position,
  };
}
