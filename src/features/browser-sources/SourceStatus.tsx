import type { ReactNode } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { Notice } from '../../ui/Notice';
import { BrowserSourcesContext } from './context';
import type { BrowserSource } from './source';
import { getSourceHealth } from './source-health';

/** Renders nothing while the source works. */
export function SourceStatus({ source }: { source: BrowserSource }): ReactNode {
  const { offlineSourceIds, webLayers } = useRequiredContext(BrowserSourcesContext);
  const layer = useStore(webLayers, (layers) => layers[source.id]);
  const isOffline = useStore(offlineSourceIds, (ids) => ids.includes(source.id));
  const health = getSourceHealth(source, layer, isOffline);
  if (health.status === 'failed') return <Notice tone="warning" text={health.problem} />;
  return health.status === 'loading' && <Notice tone="textMuted" text="Loading" />;
}
