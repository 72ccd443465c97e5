import { once } from 'es-toolkit';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import type { WebTileProps } from '../../src/services/services';
import { createLayerPolicy, parsePageReport } from '../../src/stream/web/web-page';
import { MAX_WEB_LAYER_FPS } from '../../src/stream/web-layer-playback';
import { CanvasView } from './CanvasView';
import { openWebPage } from './web-page';

function drawFrame(canvas: HTMLCanvasElement, bitmap: ImageBitmap): void {
  const context = canvas.getContext('2d');
  context?.reset();
  context?.drawImage(bitmap, 0, 0);
  bitmap.close();
}

/** Rendered by the backend, like a layer: many pages that a web view shows refuse to load in an iframe. */
export function WebTile({ page, onLoad }: WebTileProps): ReactElement | undefined {
  const { id, url, html, widthPx, heightPx, layoutWidthPx, css } = page;
  const [canvas, setCanvas] = useState<HTMLCanvasElement>();
  const handleLoad = useEffectEvent((runScript: (script: string) => void) => onLoad?.(runScript));

  useEffect(() => {
    const config = { id, url, html, widthPx, heightPx };
    const tileCanvas = Object.assign(document.createElement('canvas'), { width: widthPx, height: heightPx });
    const startFrames = once((): void => openPage.setRate(MAX_WEB_LAYER_FPS));
    const openPage = openWebPage(
      { config, policy: createLayerPolicy({ ...config, layoutWidthPx, css }, 0) },
      {
        onFrame: (bitmap) => drawFrame(tileCanvas, bitmap),
        onStatus: (status) => status === 'loaded' && handleLoad(openPage.runScript),
        onMessage: (text) => {
          const report = parsePageReport(text);
          if (report && 'state' in report && report.state.status === 'ready') startFrames();
        },
      },
    );
    tileCanvas.style.objectFit = 'contain';
    setCanvas(tileCanvas);
    return openPage.close;
  }, [id, url, html, widthPx, heightPx, layoutWidthPx, css]);

  return canvas && <CanvasView canvas={canvas} testId="web-tile" />;
}
