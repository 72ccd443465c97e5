import { transfer } from 'comlink';
import type { ReactElement } from 'react';
import { CanvasView } from './CanvasView';
import { mediaWorker } from './media-client';

const canvas = document.createElement('canvas');
const offscreenCanvas = canvas.transferControlToOffscreen();
void mediaWorker.setPreviewCanvas(transfer(offscreenCanvas, [offscreenCanvas]));

export function Preview(): ReactElement {
  return <CanvasView canvas={canvas} testId="preview" />;
}
