import type { WebLayerConfig } from 'stream-engine';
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
      page.hasFrame ||= page.isLoaded;
      deviceState.listener.onWebLayerStatus(id, isFailing ? 'failed' : 'loaded');
    } else if (page.isLoaded && isFailing) {
      page.isLoaded = false;
      deviceState.listener.onWebLayerStatus(id, 'crashed');
    }
  }

  device.openWebLayer.mockImplementation((config) => {
    pages.set(config.id, {
      kind: getPageKind(config),
      loadEndsAtMs: environment.nowMs + LOAD_DURATION_MS,
      isLoaded: false,
      hasFrame: pages.get(config.id)?.hasFrame ?? false,
    });
  });
  device.closeWebLayer.mockImplementation((id) => void pages.delete(id));

  return {
    renderPages: () => pages.forEach(renderPage),
    /** Undefined if the page has no frame. */
    getFrame: (id: string) => (pages.get(id)?.hasFrame ? pages.get(id).kind : undefined),
  };
}
