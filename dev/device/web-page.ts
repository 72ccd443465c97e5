import type { WebLayerStatus } from 'stream-engine';
import { createSerialQueue } from '../../src/lib/state/serial-queue';
import { openBackendSocket } from '../backend-client';
import { environmentStore, watchEnvironment } from '../environment/environment-store';
import type { OpenRequest, PageEvent, PageRequest } from '../web-layer-protocol';
import { createCanvasContext } from './canvas';
import { unpremultiplyAlpha } from './pixels';

export interface PageListener {
  /** The listener owns the bitmap. The first frame precedes the status `loaded`. */
  onFrame(bitmap: ImageBitmap): void;
  onStatus(status: WebLayerStatus, httpStatus: number): void;
  onMessage(text: string): void;
}

export interface OpenPage {
  setRate(fps: number): void;
  runScript(script: string): void;
  close(): void;
}

/** Opens a page in the backend's headless browser. As on a phone, it does not render while the screen is locked. */
export function openWebPage(request: OpenRequest, { onFrame, onStatus, onMessage }: PageListener): OpenPage {
  const { widthPx, heightPx } = request.config;
  const context = createCanvasContext(request.config, { willReadFrequently: true });
  context.globalCompositeOperation = 'copy';
  const socket = openBackendSocket('web-layer');
  const runSerially = createSerialQueue();
  let latestPng: ArrayBuffer | undefined;
  let isRunning = false;
  let hasFrame = false;

  async function drawFrame(png: ArrayBuffer): Promise<void> {
    if (png !== latestPng || environmentStore.getState().isScreenLocked) return;
    const bitmap = await createImageBitmap(new Blob([png]));
    context.drawImage(bitmap, 0, 0, widthPx, heightPx);
    bitmap.close();
    const pixels = context.getImageData(0, 0, widthPx, heightPx);
    unpremultiplyAlpha(pixels.data);
    const frame = await createImageBitmap(pixels);
    if (!isRunning) return frame.close();
    onFrame(frame);
    if (hasFrame) return;
    hasFrame = true;
    onStatus('loaded', 0);
  }

  function drawLatestFrame(): void {
    const png = latestPng;
    if (png) void runSerially(() => drawFrame(png));
  }

  function sendRequest(pageRequest: PageRequest): void {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(pageRequest));
  }

  function handleEvent(event: PageEvent): void {
    if ('text' in event) onMessage(event.text);
    else onStatus(event.status, event.httpStatus);
  }

  const unwatchLock = watchEnvironment(({ isScreenLocked }) => isScreenLocked, drawLatestFrame);
  socket.onopen = () => socket.send(JSON.stringify(request));
  socket.onclose = () => onStatus('crashed', 0);
  socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
    if (typeof data === 'string') return handleEvent(JSON.parse(data));
    if (!isRunning) return;
    latestPng = data;
    drawLatestFrame();
  };

  return {
    setRate: (fps) => {
      isRunning = fps > 0;
      hasFrame &&= isRunning;
      sendRequest({ fps });
    },
    runScript: (script) => sendRequest({ script }),
    close: () => {
      isRunning = false;
      unwatchLock();
      socket.onclose = null;
      socket.close();
    },
  };
}
