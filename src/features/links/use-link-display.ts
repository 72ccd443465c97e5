import { getLinkMode } from 'stream-engine';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { useIsStreaming } from '../../stream/components/use-is-streaming';
import type { SessionStats } from '../../stream/session';
import { LinksContext } from './context';
import type { Link } from './link';
import { getLinkDisplay, type LinkDisplay } from './link-display';

/** Renders again only when a stats event changes what is displayed. */
export function useLinkDisplay(link: Link): LinkDisplay {
  const { session, dataBudget } = useRequiredContext(LinksContext);
  const mode = useStore(dataBudget.plan, ({ modes }) => getLinkMode(modes, link));
  const isStreaming = useIsStreaming();

  function getDisplay(stats: SessionStats): LinkDisplay {
    const links = stats.links.filter(({ id }) => id === link.id);
    return getLinkDisplay({ links, mode, isAvailable: link.isAvailable, isStreaming });
  }

  return {
    text: useStore(session.stats, (stats) => getDisplay(stats).text),
    tone: useStore(session.stats, (stats) => getDisplay(stats).tone),
  };
}
