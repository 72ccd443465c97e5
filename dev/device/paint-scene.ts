import type { RgbColor, Scene, SceneLayer } from 'stream-engine';

export type PaintContext = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;
export type SourceImage = HTMLCanvasElement | OffscreenCanvas | ImageBitmap;

/** Paints one frame. A layer whose `sourceId` is not in `sources` is skipped. */
export function paintScene(
  context: PaintContext,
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
    paintSource(context, layer, source);
    if (layer.borderWidthPx > 0) paintBorder(context, layer);
    context.restore();
  }
}

function paintSource(context: PaintContext, layer: SceneLayer, source: SourceImage): void {
  const { crop, frame, rotationDegrees, borderWidthPx } = layer;
  context.save();
  if (layer.cornerRadiusPx > 0 || borderWidthPx > 0) {
    context.beginPath();
    // The source extends under an opaque border, so that no seam shows between two antialiased edges.
    traceOutline(context, layer, layer.opacity < 1 ? borderWidthPx : borderWidthPx / 2);
    context.clip();
  }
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

function paintBorder(context: PaintContext, layer: SceneLayer): void {
  context.beginPath();
  traceOutline(context, layer, 0);
  traceOutline(context, layer, layer.borderWidthPx);
  context.fillStyle = formatColor(layer.borderColor);
  context.fill('evenodd');
}

function traceOutline(context: PaintContext, { frame, cornerRadiusPx }: SceneLayer, insetPx: number): void {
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
