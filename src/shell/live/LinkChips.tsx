import type { ReactNode } from 'react';
import { getLinkMode } from 'stream-engine';
import { isLinkPresent, type Link } from '../../features/links/link';
import { getLinkDisplay } from '../../features/links/link-display';
import { useStore } from '../../lib/state/use-store';
import { useIsStreaming } from '../../stream/components/use-is-streaming';
import { useRuntime } from '../runtime/use-runtime';
import { Chip } from './Chip';

export function LinkChips(): ReactNode {
  const links = useStore(useRuntime().links);
  return links.filter(isLinkPresent).map((link) => <LinkChip key={link.id} link={link} />);
}

function LinkChip({ link }: { link: Link }): ReactNode {
  const { session, dataBudget } = useRuntime();
  const mode = useStore(dataBudget.plan, ({ modes }) => getLinkMode(modes, link));
  const isStreaming = useIsStreaming();
  const links = useStore(session.stats).links.filter(({ id }) => id === link.id);
  const { text, tone } = getLinkDisplay({ links, mode, isAvailable: link.isAvailable, isStreaming });
  return <Chip caption={link.name} text={text} tone={tone} />;
}
