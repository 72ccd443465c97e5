import type { DocumentState } from '../protocol';
import { adoptStyles } from './layout';

/** How long a parsed document waits for its images and fonts. */
const RESOURCE_TIMEOUT_MS = 3000;
const MIN_ERROR_STATUS = 400;

type LoadStatus = Pick<DocumentState, 'status' | 'httpStatus'>;

/** 0 in WebKit, where the device layer cancels an error response instead. */
function getHttpStatus(): number {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return navigation?.responseStatus ?? 0;
}

/** Returns a function that gives the status of this document alone. An error page is never painted. */
export function trackLoadStatus(onChange: () => void): () => LoadStatus {
  const httpStatus = getHttpStatus();
  const isHttpError = httpStatus >= MIN_ERROR_STATUS;
  if (isHttpError || location.protocol === 'chrome-error:') {
    adoptStyles(':root { display: none !important; }');
    return () => ({ status: 'failed', httpStatus: isHttpError ? httpStatus : 0 });
  }
  // A frame's initial empty document says nothing about the one that is being fetched.
  if (location.href === 'about:blank' && window.parent !== window)
    return () => ({ status: 'loading', httpStatus: 0 });

  let status: LoadStatus['status'] = 'loading';
  let resourceTimer: number | undefined;

  function setStatus(nextStatus: LoadStatus['status']): void {
    window.clearTimeout(resourceTimer);
    status = nextStatus;
    onChange();
  }

  function waitForResources(): void {
    window.clearTimeout(resourceTimer);
    const timeoutMs = document.readyState === 'complete' ? 0 : RESOURCE_TIMEOUT_MS;
    resourceTimer = window.setTimeout(() => setStatus('ready'), timeoutMs);
  }

  // A document that reuses its frame's initial window may be tracked only after its events.
  if (window.parent !== window && document.readyState !== 'loading') waitForResources();
  document.addEventListener('DOMContentLoaded', waitForResources);
  // The timer lets the page's own load listeners run first.
  window.addEventListener('load', waitForResources);
  window.addEventListener('beforeunload', () => setStatus('loading'));
  window.addEventListener('pagehide', () => setStatus('loading'));
  return () => ({ status, httpStatus: 0 });
}
