import { escape as escapeHtml } from 'es-toolkit';
import type { WebPage } from '../../services/services';
import type { PlatformName } from '../native/platform';

export type TileSource = { html: string } | { uri: string };

/**
 * On Android, react-native-webview gives the camera and microphone to any secure page that asks, with no
 * prompt and no option to refuse. A page in this frame cannot ask, nor navigate the main frame to one that can.
 */
function createFrameHtml(url: string): string {
  // The frame script cannot run inside this frame, and so would keep it transparent.
  const style = 'position:fixed;top:0;left:0;width:100%;height:100%;border:0;opacity:1!important';
  return `<!doctype html><iframe src="${escapeHtml(url)}" sandbox="allow-scripts allow-same-origin" allow="camera 'none'; microphone 'none'" style="${style}"></iframe>`;
}

/** Unlike `srcdoc`, a data URL never shares the origin of the main frame, so the page cannot remove its sandbox. */
function createDataUrl({ html = '', css = '' }: WebPage): string {
  // Only these characters end or alter a data URL. Encoding the rest could triple its length.
  return `data:text/html;charset=utf-8,${`${html}<style>${css}</style>`.replace(/[%#\t\r\n]/g, encodeURIComponent)}`;
}

export function createTileSource(page: WebPage, platform: PlatformName, isBundled = false): TileSource {
  if (platform === 'android' && !isBundled) return { html: createFrameHtml(page.url ?? createDataUrl(page)) };
  return page.url === undefined ? { html: page.html ?? '' } : { uri: page.url };
}
