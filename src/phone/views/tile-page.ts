import { escape as escapeHtml } from 'es-toolkit';
import type { WebLayerConfig } from 'stream-engine';
import type { PlatformName } from '../native/platform';

export type TileSource = { html: string } | { uri: string };

export function isAllowedUrl(url: string): boolean {
  return /^(https?|about|data|blob):/i.test(url);
}

/**
 * On Android, react-native-webview gives the camera and microphone to any secure page that asks,
 * with no prompt and no option to refuse. A page in this frame cannot ask.
 */
function createFrameHtml(url: string): string {
  const style = 'position:fixed;top:0;left:0;width:100%;height:100%;border:0';
  return `<!doctype html><iframe src="${escapeHtml(url)}" sandbox="allow-scripts allow-same-origin" allow="camera 'none'; microphone 'none'" style="${style}"></iframe>`;
}

export function createTileSource(page: WebLayerConfig, platform: PlatformName): TileSource {
  if (page.url === undefined) return { html: page.html ?? '' };
  return platform === 'android' ? { html: createFrameHtml(page.url) } : { uri: page.url };
}

/** Lays the page out at `widthPx`, overriding its own viewport tag. */
export function createViewportScript(widthPx: number, scale: number): string {
  return `{
    const viewport = document.createElement('meta');
    viewport.name = 'viewport';
    viewport.content = 'width=${widthPx}, initial-scale=${scale}, minimum-scale=${scale}, maximum-scale=${scale}';
    document.head.append(viewport);
    document.documentElement.style.webkitTextSizeAdjust = 'none';
  }
  true;`;
}
