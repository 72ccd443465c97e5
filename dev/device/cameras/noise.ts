import { once, randomInt } from 'es-toolkit';
import { type CanvasContext, createCanvasContext } from '../canvas';

const TILE_SIZE_PX = 512;

const getNoiseTile = once((): OffscreenCanvas => {
  const context = createCanvasContext({ widthPx: TILE_SIZE_PX, heightPx: TILE_SIZE_PX });
  const pixels = context.createImageData(TILE_SIZE_PX, TILE_SIZE_PX);
  for (let offset = 0; offset < pixels.data.length; offset += 4) {
    pixels.data.fill(randomInt(256), offset, offset + 3);
    pixels.data[offset + 3] = 255;
  }
  context.putImageData(pixels, 0, 0);
  return context.canvas;
});

/** Blends grey noise over the whole canvas. Each call shifts it at random, so an encoder cannot predict it. */
export function drawNoise(context: CanvasContext, grainPx: number, opacity: number): void {
  const tilePx = TILE_SIZE_PX * grainPx;
  const left = -randomInt(tilePx);
  context.save();
  context.globalAlpha = opacity;
  context.imageSmoothingEnabled = false;
  for (let y = -randomInt(tilePx); y < context.canvas.height; y += tilePx) {
    for (let x = left; x < context.canvas.width; x += tilePx) {
      context.drawImage(getNoiseTile(), x, y, tilePx, tilePx);
    }
  }
  context.restore();
}
