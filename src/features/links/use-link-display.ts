import { getLinkMode } from 'stream-engine';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { useIsStreaming } from '../../stream/components/use-is-streaming';
import { LinksContext } from './context';
import type { Link } from './link';
import { getLinkDisplay, type LinkDisplay } from './link-display';

export function useLinkDisplay(link: Link): LinkDisplay {
  const { session, dataBudget } = useRequiredContext(LinksContext);
  const mode = useStore(dataBudget.plan, ({ modes }) => getLinkMode(modes, link));
  const isStreaming = useIsStreaming();
  const links = useStore(session.stats).links.filter(({ id }) => id === link.id);
  return getLinkDisplay({ links, mode, isAvailable: link.isAvailable, isStreaming });
}
