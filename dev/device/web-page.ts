import type { WebLayerConfig, WebLayerStatus } from 'stream-engine';
import { createSerialQueue } from '../../src/lib/state/serial-queue';
import { openBackendSocket } from '../backend-client';
import { environmentStore, watchEnvironment } from '../environment/environment-store';
import { createCanvasContext } from './canvas';
import { unpremultiplyAlpha } from './pixels';

export interface WebPage {
  /** The page's latest frame. */
  canvas: HTMLCanvasElement;
  runScript(script: string): void;
  close(): void;
}

/** Opens a page in the backend's headless browser. As on a phone, it does not render while the screen is locked. */
export function openWebPage(config: WebLayerConfig, onStatus: (status: WebLayerStatus) => void): WebPage {
  const context = createCanvasContext(config, { willReadFrequently: true });
  context.globalCompositeOperation = 'copy';
  const socket = openBackendSocket('web-layer');
  const runSerially = createSerialQueue();
  let latestPng: ArrayBuffer | undefined;
  let hasFrame = false;

  async function drawFrame(png: ArrayBuffer): Promise<void> {
    if (png !== latestPng || environmentStore.getState().isScreenLocked) return;
    const bitmap = await createImageBitmap(new Blob([png]));
    context.drawImage(bitmap, 0, 0, config.widthPx, config.heightPx);
    bitmap.close();
    const pixels = context.getImageData(0, 0, config.widthPx, config.heightPx);
    unpremultiplyAlpha(pixels.data);
    context.putImageData(pixels, 0, 0);
    if (!hasFrame && socket.readyState === WebSocket.OPEN) onStatus('loaded');
    hasFrame = true;
  }

  function drawLatestFrame(): void {
    const png = latestPng;
    if (png) void runSerially(() => drawFrame(png));
  }

  const unwatchLock = watchEnvironment(({ isScreenLocked }) => isScreenLocked, drawLatestFrame);
  socket.onopen = () => socket.send(JSON.stringify(config));
  socket.onclose = () => onStatus('crashed');
  socket.onmessage = ({ data }: MessageEvent<WebLayerStatus | ArrayBuffer>) => {
    if (typeof data === 'string') return onStatus(data);
    latestPng = data;
    drawLatestFrame();
  };

  return {
    canvas: context.canvas,
    runScript: (script) => {
      if (socket.readyState === WebSocket.OPEN) socket.send(script);
    },
    close: () => {
      unwatchLock();
      socket.onclose = null;
      socket.close();
    },
  };
}
