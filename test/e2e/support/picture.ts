import type { CameraFacing, LayerRect } from 'stream-engine';

/** Each channel is from 0 to 255. */
export interface Color {
  red: number;
  green: number;
  blue: number;
}

/** Points and rectangles are in fractions of the picture, from its top left corner. */
export interface Picture {
  widthPx: number;
  heightPx: number;
  /** Three bytes a pixel, row by row. */
  rgb: Buffer;
  getColor(x: number, y: number): Color;
  countPixels(isMatch: (color: Color) => boolean, rect?: LayerRect): number;
}

const WHOLE_PICTURE = { x: 0, y: 0, width: 1, height: 1 };
const DOMINANCE_MARGIN = 40;

export function createPicture(rgb: Buffer, widthPx: number, heightPx: number): Picture {
  const toColumn = (x: number) => Math.round(x * (widthPx - 1));
  const toRow = (y: number) => Math.round(y * (heightPx - 1));

  function readPixel(column: number, row: number): Color {
    const value = rgb.readUIntBE((row * widthPx + column) * 3, 3);
    return { red: value >> 16, green: (value >> 8) & 255, blue: value & 255 };
  }

  return {
    widthPx,
    heightPx,
    rgb,
    getColor: (x, y) => readPixel(toColumn(x), toRow(y)),
    countPixels: (isMatch, { x, y, width, height } = WHOLE_PICTURE) => {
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

/** The test scene that a colour belongs to: the back camera's is blue and the front camera's is red. */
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

/** Whether more than 1 % of the samples differ by more than compression would explain. */
export function hasMoved(first: Picture, second: Picture): boolean {
  const changedCount = first.rgb.reduce(
    (count, sample, index) => count + Number(Math.abs(sample - (second.rgb[index] ?? 0)) > 32),
    0,
  );
  return changedCount > first.rgb.length / 100;
}
