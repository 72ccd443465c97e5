import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import type { WebTileProps } from '../../src/services/services';
import { CanvasView } from './CanvasView';
import { openWebPage } from './web-page';

/** Rendered by the backend, like a layer: many pages that a web view shows refuse to load in an iframe. */
export function WebTile({ page, onLoad }: WebTileProps): ReactElement | undefined {
  const { id, url, html, widthPx, heightPx } = page;
  const [canvas, setCanvas] = useState<HTMLCanvasElement>();
  const handleLoad = useEffectEvent((runScript: (script: string) => void) => onLoad?.(runScript));

  useEffect(() => {
    const webPage = openWebPage({ id, url, html, widthPx, heightPx }, (status) => {
      if (status === 'loaded') handleLoad(webPage.runScript);
    });
    setCanvas(webPage.canvas);
    return webPage.close;
  }, [id, url, html, widthPx, heightPx]);

  return canvas && <CanvasView canvas={canvas} testId="web-tile" />;
}
