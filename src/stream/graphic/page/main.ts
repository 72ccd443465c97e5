import type { LayerRect } from 'stream-engine';
import type { FrameSize } from '../../frame-size';
import { convertAreaToPixels } from '../../scene';
import { sendReport } from '../../web/page/app-channel';
import type { Graphic } from '../graphic';
import { drawText } from './text';

const JPEG_QUALITY = 0.9;

const graphic: Graphic & FrameSize = JSON.parse(document.getElementById('graphic')?.textContent ?? '');
const image = new Image();

function drawImage(context: CanvasRenderingContext2D, rect: LayerRect): void {
  const scale = Math.min(rect.width / image.width, rect.height / image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  context.drawImage(
    image,
    rect.x + (rect.width - width) / 2,
    rect.y + (rect.height - height) / 2,
    width,
    height,
  );
}

function drawGraphic(context: CanvasRenderingContext2D): void {
  const { widthPx, heightPx, backgroundColor = 'transparent', text } = graphic;
  // The fallback text gives the canvas the direction of a right-to-left language.
  Object.assign(context.canvas, { width: widthPx, height: heightPx, dir: 'auto', textContent: text?.value });
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, widthPx, heightPx);
  context.imageSmoothingQuality = 'high';
  if (graphic.image && image.width > 0) drawImage(context, convertAreaToPixels(graphic.image.area, graphic));
  if (text) drawText(context, text.value, text.color, convertAreaToPixels(text.area, graphic));
  if (!graphic.imageKey) return;
  const [, imageBase64 = ''] = context.canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',');
  sendReport({ imageKey: graphic.imageKey, imageBase64 });
}

if (graphic.image) image.src = graphic.image.dataUrl;
// The load event waits for the image.
window.addEventListener('load', () => {
  const context = document.querySelector('canvas')?.getContext('2d');
  if (context) drawGraphic(context);
});
