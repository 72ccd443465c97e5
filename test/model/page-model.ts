import type { WebLayerConfig } from 'stream-engine';
import { reportDocumentState } from '../stand-ins/web-page';
import type { TestDevice } from './device-model';
import type { Environment } from './environment';

export const COVER_HTML = '<body style="background: black">';
const LOAD_DURATION_MS = 500;

type PageKind = 'card' | 'cover' | 'transparent';

interface Page {
  kind: PageKind;
  /** Undefined once the load has succeeded or failed. */
  loadEndsAtMs?: number;
  isLoaded: boolean;
  /** From a rate above 0 until the next frame. */
  isFrameRequested: boolean;
  /** The painter keeps the last frame through failures and reloads. */
  hasFrame: boolean;
}

function getPageKind({ html }: WebLayerConfig): PageKind {
  if (html?.includes('Be right back')) return 'card';
  return html?.includes(COVER_HTML) ? 'cover' : 'transparent';
}

/** Web layers. They take time to load, do not load while the screen is locked, and the cover can fail. */
export function createPageModel(environment: Environment, { device, deviceState }: TestDevice) {
  const pages = new Map<string, Page>();

  function renderPage(page: Page, id: string) {
    const isFailing = page.kind === 'cover' && environment.sourcePage === 'failing';
    if (page.loadEndsAtMs <= environment.nowMs && environment.screen === 'unlocked') {
      page.loadEndsAtMs = undefined;
      page.isLoaded = !isFailing;
      if (isFailing) deviceState.listener.onWebLayerStatus(id, 'failed', 0);
      else reportDocumentState({ device, deviceState }, id, { isOpaque: page.kind !== 'transparent' });
    } else if (page.isLoaded && isFailing) {
      page.isLoaded = false;
      deviceState.listener.onWebLayerStatus(id, 'crashed', 0);
    }
    if (page.isLoaded && page.isFrameRequested && environment.screen === 'unlocked') {
      page.isFrameRequested = false;
      page.hasFrame = true;
      deviceState.listener.onWebLayerStatus(id, 'loaded', 0);
    }
  }

  device.openWebLayer.mockImplementation((config) => {
    pages.set(config.id, {
      kind: getPageKind(config),
      loadEndsAtMs: environment.nowMs + LOAD_DURATION_MS,
      isLoaded: false,
      isFrameRequested: false,
      hasFrame: pages.get(config.id)?.hasFrame ?? false,
    });
  });
  device.setWebLayerRate.mockImplementation((id, fps) => {
    pages.get(id).isFrameRequested = fps > 0;
  });
  device.closeWebLayer.mockImplementation((id) => void pages.delete(id));

  return {
    renderPages: () => pages.forEach(renderPage),
    /** Undefined if the page has no frame. */
    getFrame: (id: string) => (pages.get(id)?.hasFrame ? pages.get(id).kind : undefined),
  };
}
