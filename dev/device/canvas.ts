export type CanvasContext = OffscreenCanvasRenderingContext2D;

export interface CanvasSize {
  widthPx: number;
  heightPx: number;
}

export function getCanvasContext(
  canvas: OffscreenCanvas,
  settings?: CanvasRenderingContext2DSettings,
): CanvasContext {
  const context = canvas.getContext('2d', settings);
  if (!context) throw new Error('The browser gave no 2D canvas context');
  return context;
}

export function createCanvasContext(
  { widthPx, heightPx }: CanvasSize,
  settings?: CanvasRenderingContext2DSettings,
): CanvasContext {
  return getCanvasContext(new OffscreenCanvas(widthPx, heightPx), settings);
}

/** Assigning a size clears the canvas, so an equal size is left alone. */
export function resizeCanvas(canvas: OffscreenCanvas, { widthPx, heightPx }: CanvasSize): void {
  if (canvas.width !== widthPx) canvas.width = widthPx;
  if (canvas.height !== heightPx) canvas.height = heightPx;
}

/** Returns a function that scales an image to `size` and reads its pixels. */
export function createPixelReader(size: CanvasSize): (image: CanvasImageSource) => ImageData {
  const context = createCanvasContext(size, { willReadFrequently: true });
  context.globalCompositeOperation = 'copy';
  // Averages the source's pixels when shrinking. The default samples only four of them.
  context.imageSmoothingQuality = 'medium';
  return (image) => {
    context.drawImage(image, 0, 0, size.widthPx, size.heightPx);
    return context.getImageData(0, 0, size.widthPx, size.heightPx);
  };
}
