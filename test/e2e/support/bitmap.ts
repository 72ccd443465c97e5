import { clamp, range } from 'es-toolkit';
import type { CameraFacing, LayerRect } from 'stream-engine';

/** Each channel is from 0 to 255. */
export interface Color {
  red: number;
  green: number;
  blue: number;
}

/** Points and rectangles are in fractions of the bitmap, from its top left corner. */
export interface Bitmap {
  widthPx: number;
  heightPx: number;
  getColor(x: number, y: number): Color;
  countPixels(isMatch: (color: Color) => boolean, rect?: LayerRect): number;
}

const FULL_RECT = { x: 0, y: 0, width: 1, height: 1 };
const DOMINANCE_MARGIN = 40;

export function createRgbaBitmap(rgba: Buffer, widthPx: number, heightPx: number): Bitmap {
  return createBitmap(widthPx, heightPx, (column, row) => {
    const [red = 0, green = 0, blue = 0] = rgba.subarray((row * widthPx + column) * 4);
    return { red, green, blue };
  });
}

/** `getPlanes` returns planar YUV 4:2:0, in BT.601 with limited range. Only the pixels that are read are converted. */
export function createYuvBitmap(getPlanes: () => Buffer, widthPx: number, heightPx: number): Bitmap {
  const lumaBytes = widthPx * heightPx;
  const toChannel = (value: number) => clamp(Math.round(value), 0, 255);
  return createBitmap(widthPx, heightPx, (column, row) => {
    const planes = getPlanes();
    const chromaOffset = lumaBytes + (row >> 1) * (widthPx / 2) + (column >> 1);
    const luma = 1.164 * (planes.readUInt8(row * widthPx + column) - 16);
    const cb = planes.readUInt8(chromaOffset) - 128;
    const cr = planes.readUInt8(chromaOffset + lumaBytes / 4) - 128;
    return {
      red: toChannel(luma + 1.596 * cr),
      green: toChannel(luma - 0.392 * cb - 0.813 * cr),
      blue: toChannel(luma + 2.017 * cb),
    };
  });
}

function createBitmap(
  widthPx: number,
  heightPx: number,
  readPixel: (column: number, row: number) => Color,
): Bitmap {
  const toColumn = (x: number) => Math.round(x * (widthPx - 1));
  const toRow = (y: number) => Math.round(y * (heightPx - 1));

  return {
    widthPx,
    heightPx,
    getColor: (x, y) => readPixel(toColumn(x), toRow(y)),
    countPixels: (isMatch, { x, y, width, height } = FULL_RECT) => {
      let pixelCount = 0;
      for (let row = toRow(y); row <= toRow(y + height); row++) {
        for (let column = toColumn(x); column <= toColumn(x + width); column++) {
          if (isMatch(readPixel(column, row))) pixelCount++;
        }
      }
      return pixelCount;
    },
  };
}

/** The test scene that a color belongs to: the back camera's is blue and the front camera's is red. */
export function identifyCamera({ red, green, blue }: Color): CameraFacing | undefined {
  if (blue > Math.max(red, green) + DOMINANCE_MARGIN) return 'back';
  if (red > Math.max(green, blue) + DOMINANCE_MARGIN) return 'front';
  return undefined;
}

/** The default tolerance covers compression and the conversion to YUV and back. */
export function isCloseColor(actual: Color, expected: Color, tolerance = 24): boolean {
  return (['red', 'green', 'blue'] as const).every(
    (channel) => Math.abs(actual[channel] - expected[channel]) <= tolerance,
  );
}

/** Whether over 1 % of a grid of points differ by more than compression would explain. */
export function hasMoved(first: Bitmap, second: Bitmap): boolean {
  const steps = range(51).map((index) => index / 50);
  const changes = steps.flatMap((x) =>
    steps.map((y) => !isCloseColor(first.getColor(x, y), second.getColor(x, y))),
  );
  return changes.filter(Boolean).length > changes.length / 100;
}
