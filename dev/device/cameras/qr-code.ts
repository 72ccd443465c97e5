import { memoize } from 'es-toolkit';
import jsQR from 'jsqr';
import { encode } from 'uqr';
import { type CanvasContext, createPixelReader } from '../canvas';

const encodeModules = memoize((text: string) => encode(text, { border: 4 }).data);
const readPixels = createPixelReader({ widthPx: 1280, heightPx: 720 });

export function drawQrCode(context: CanvasContext, text: string): void {
  const { width, height } = context.canvas;
  const rows = encodeModules(text);
  const modulePx = Math.floor((height * 0.8) / rows.length);
  const left = Math.floor((width - modulePx * rows.length) / 2);
  const top = Math.floor((height - modulePx * rows.length) / 2);
  for (const [rowIndex, row] of rows.entries()) {
    for (const [columnIndex, isDark] of row.entries()) {
      context.fillStyle = isDark ? '#000000' : '#ffffff';
      context.fillRect(left + columnIndex * modulePx, top + rowIndex * modulePx, modulePx, modulePx);
    }
  }
}

export function readQrCode(image: CanvasImageSource): string | undefined {
  const { data, width, height } = readPixels(image);
  return jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data;
}
