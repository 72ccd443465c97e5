import { isLinkPresent, type Link } from '../../features/links/link';
import { useStore } from '../../lib/state/use-store';
import { useIsStreaming } from '../../stream/components/use-is-streaming';
import { useRuntime } from '../runtime/use-runtime';

/** The links that have a chip. A relay that disconnects during a stream keeps its chip until the stream ends. */
export function useShownLinks(): Link[] {
  const { links, dataBudget } = useRuntime();
  const isStreaming = useIsStreaming();
  // It matters only once a relay has disconnected, which changes `links`, so it needs no subscription.
  const usedLinkIds = Object.keys(dataBudget.usage.getState().streamBytes);
  return useStore(links).filter(
    (link) => isLinkPresent(link) || (link.type === 'relay' && isStreaming && usedLinkIds.includes(link.id)),
  );
}

const MAX_INLINE_LINK_COUNT = 3;

/** Many links, or relays with their long names, get a grid of their own in the top bar. */
export function useHasLinkGrid(): boolean {
  const links = useShownLinks();
  return links.length > MAX_INLINE_LINK_COUNT || links.some(({ type }) => type === 'relay');
}
