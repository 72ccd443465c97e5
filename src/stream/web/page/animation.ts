import { isVisible } from './layout';

const IDLE_TIMEOUT_MS = 2000;
/** Their pixels can change with no change to the document. */
const SELF_DRAWING_SELECTOR = 'img, canvas, video, svg, marquee, object, embed';
const ANIMATED_IMAGE_URL = /\.(gif|webp|apng)\b/i;

function hasAnimatedBackground(): boolean {
  const resources = performance.getEntriesByType('resource') as PerformanceResourceTiming[];
  return resources.some(
    ({ initiatorType, name }) => initiatorType === 'css' && ANIMATED_IMAGE_URL.test(name),
  );
}

/** Returns a function that tells whether the document's picture may be changing. */
export function trackAnimation(onStart: () => void): () => boolean {
  let mutatedAtMs = 0;
  const hasRecentMutation = (): boolean => performance.now() - mutatedAtMs < IDLE_TIMEOUT_MS;

  new MutationObserver(() => {
    const wasIdle = !hasRecentMutation();
    mutatedAtMs = performance.now();
    if (wasIdle) onStart();
  }).observe(document, { subtree: true, childList: true, attributes: true, characterData: true });

  return () =>
    hasRecentMutation() ||
    document.getAnimations().some(({ playState }) => playState === 'running') ||
    [...document.querySelectorAll(SELF_DRAWING_SELECTOR)].some(isVisible) ||
    hasAnimatedBackground();
}
