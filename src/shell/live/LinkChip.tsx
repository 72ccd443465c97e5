import type { ReactNode } from 'react';
import type { LinkType } from 'stream-engine';
import { useStore } from '../../lib/state/use-store';
import { useIsStreaming } from '../../stream/components/use-is-streaming';
import { LINK_LABELS } from '../../stream/messages';
import { useRuntime } from '../runtime/use-runtime';
import { Chip } from './Chip';
import { getLinkDisplay } from './link-display';

export function LinkChip({ type }: { type: LinkType }): ReactNode {
  const { session, environment, dataBudget } = useRuntime();
  const mode = useStore(dataBudget.plan, (plan) => plan.modes[type]);
  const isAvailable = useStore(environment, ({ networks }) =>
    networks.some((network) => network.type === type),
  );
  const isStreaming = useIsStreaming();
  const { links } = useStore(session.stats);
  const { text, tone } = getLinkDisplay({
    links: links.filter((link) => link.type === type),
    mode,
    isAvailable,
    isStreaming,
  });
  if (type === 'ethernet' && !isAvailable) return null;
  return <Chip caption={LINK_LABELS[type]} text={text} tone={tone} />;
}
