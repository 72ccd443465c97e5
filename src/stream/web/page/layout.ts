import type { FrameScriptOptions } from '../protocol';

/** Adds rules that apply before the first paint, whatever the page's content security policy. */
export function adoptStyles(css: string): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(css);
  document.adoptedStyleSheets = [...document.adoptedStyleSheets, sheet];
}

function appendViewport({ layoutWidthPx, pixelRatio }: FrameScriptOptions): void {
  const scale = pixelRatio / window.devicePixelRatio;
  const viewport = document.createElement('meta');
  viewport.name = 'viewport';
  viewport.content = `width=${layoutWidthPx}, initial-scale=${scale}, minimum-scale=${scale}, maximum-scale=${scale}`;
  (document.head ?? document.documentElement).append(viewport);
}

/** Chromium runs the frame script before the root element exists. */
function runWithRootElement(task: () => void): void {
  if (document.documentElement) {
    task();
    return;
  }
  new MutationObserver((_records, observer) => {
    if (!document.documentElement) return;
    observer.disconnect();
    task();
  }).observe(document, { childList: true });
}

/** Lays the main frame out at its page size, and adds the source's CSS after the page's own. */
export function applyLayout(options: FrameScriptOptions): void {
  function overridePageLayout(): void {
    appendViewport(options);
    const style = document.createElement('style');
    style.textContent = options.css;
    document.documentElement.append(style);
  }

  adoptStyles('html { -webkit-text-size-adjust: none; }');
  // The first tag sizes the page for its own scripts. The second overrides the page's own tag.
  runWithRootElement(() => appendViewport(options));
  if (document.readyState === 'loading') document.addEventListener('DOMContentLoaded', overridePageLayout);
  else overridePageLayout();
}

/** Tracking pixels and helper frames are this size or smaller. */
const MAX_INVISIBLE_SIZE_PX = 4;

export function isVisible(element: Element): boolean {
  const { left, top, right, bottom } = element.getBoundingClientRect();
  const widthPx = Math.min(right, window.innerWidth) - Math.max(left, 0);
  const heightPx = Math.min(bottom, window.innerHeight) - Math.max(top, 0);
  const borderPx = 2 * element.clientLeft;
  return (
    Math.min(widthPx, heightPx) - borderPx > MAX_INVISIBLE_SIZE_PX &&
    getComputedStyle(element).visibility === 'visible'
  );
}
