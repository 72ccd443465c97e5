import type { WebLayerConfig } from 'stream-engine';
import bundledPage from '../generated/page.json';
import type { ChatLayout } from './chat-layout';
import type { ChatLine } from './chat-line';

/** Everything that the page shows. Each update carries all of it, so a reloaded page needs no history. */
export interface ChatView extends Omit<ChatLayout, 'frame'> {
  lines: ChatLine[];
}

export function createPageConfig(id: string, widthPx: number, heightPx: number): WebLayerConfig {
  return { id, html: bundledPage.html, widthPx, heightPx };
}

/** Chat reaches the page only as this JSON argument, never as markup or code. */
export function createRenderScript({ fontSizePx, position }: ChatLayout, lines: ChatLine[]): string {
  const view: ChatView = { fontSizePx, position, lines };
  return `window.renderChat?.(${JSON.stringify(view)});`;
}
