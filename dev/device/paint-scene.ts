import type { RgbColor, Scene, SceneLayer } from 'stream-engine';
import { type CanvasContext, createCanvasContext, resizeCanvas } from './canvas';

export type SourceImage = OffscreenCanvas | ImageBitmap;

const maskContext = createCanvasContext({ widthPx: 1, heightPx: 1 });

/** Paints one frame. A layer whose `sourceId` is not in `sources` is skipped. */
export function paintScene(
  context: CanvasContext,
  scene: Scene,
  sources: ReadonlyMap<string, SourceImage>,
): void {
  context.fillStyle = formatColor(scene.backgroundColor);
  context.fillRect(0, 0, scene.widthPx, scene.heightPx);
  for (const layer of scene.layers) {
    const source = sources.get(layer.sourceId);
    if (!source) continue;
    context.save();
    context.globalAlpha = layer.opacity;
    if (layer.cornerRadiusPx > 0 || layer.borderWidthPx > 0) paintMaskedSource(context, layer, source);
    else paintSource(context, layer, source);
    if (layer.borderWidthPx > 0) paintBorder(context, layer);
    context.restore();
  }
}

/** Uses a filled outline as a mask, because Chromium does not antialias `clip` on an OffscreenCanvas. */
function paintMaskedSource(context: CanvasContext, layer: SceneLayer, source: SourceImage): void {
  const { frame, borderWidthPx } = layer;
  const left = Math.floor(frame.x);
  const top = Math.floor(frame.y);
  resizeCanvas(maskContext.canvas, {
    widthPx: Math.ceil(frame.x + frame.width) - left,
    heightPx: Math.ceil(frame.y + frame.height) - top,
  });
  maskContext.reset();
  maskContext.translate(-left, -top);
  // The source extends under an opaque border, so that no seam shows between two antialiased edges.
  traceOutline(maskContext, layer, layer.opacity < 1 ? borderWidthPx : borderWidthPx / 2);
  maskContext.fill();
  maskContext.globalCompositeOperation = 'source-in';
  paintSource(maskContext, layer, source);
  context.drawImage(maskContext.canvas, left, top);
}

function paintSource(context: CanvasContext, layer: SceneLayer, source: SourceImage): void {
  const { crop, frame, rotationDegrees } = layer;
  context.save();
  context.translate(frame.x + frame.width / 2, frame.y + frame.height / 2);
  if (layer.isMirrored) context.scale(-1, 1);
  context.rotate((rotationDegrees * Math.PI) / 180);
  const isTransposed = rotationDegrees % 180 !== 0;
  const widthPx = isTransposed ? frame.height : frame.width;
  const heightPx = isTransposed ? frame.width : frame.height;
  context.drawImage(
    source,
    crop.x * source.width,
    crop.y * source.height,
    crop.width * source.width,
    crop.height * source.height,
    -widthPx / 2,
    -heightPx / 2,
    widthPx,
    heightPx,
  );
  context.restore();
}

function paintBorder(context: CanvasContext, layer: SceneLayer): void {
  context.beginPath();
  traceOutline(context, layer, 0);
  traceOutline(context, layer, layer.borderWidthPx);
  context.fillStyle = formatColor(layer.borderColor);
  context.fill('evenodd');
}

function traceOutline(context: CanvasContext, { frame, cornerRadiusPx }: SceneLayer, insetPx: number): void {
  context.roundRect(
    frame.x + insetPx,
    frame.y + insetPx,
    frame.width - 2 * insetPx,
    frame.height - 2 * insetPx,
    Math.max(0, cornerRadiusPx - insetPx),
  );
}

function formatColor({ red, green, blue }: RgbColor): string {
  return `rgb(${red * 255} ${green * 255} ${blue * 255})`;
}
