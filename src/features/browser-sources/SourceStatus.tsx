import type { ReactNode } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { Notice } from '../../ui/Notice';
import { BrowserSourcesContext } from './context';
import { describeFailure } from './failure-text';
import type { BrowserSource } from './source';

/** Renders nothing while the source works. */
export function SourceStatus({ source: { id, content } }: { source: BrowserSource }): ReactNode {
  const { offlineSourceIds, webLayers } = useRequiredContext(BrowserSourcesContext);
  const layer = useStore(webLayers, (layers) => layers[id]);
  const isOffline = useStore(offlineSourceIds, (ids) => ids.includes(id));
  if (!content)
    return (
      <Notice
        tone="warning"
        text="The saved address could not be read. Edit the source and paste it again."
      />
    );
  if (layer?.failure) return <Notice tone="warning" text={describeFailure(layer.failure)} />;
  if (isOffline)
    return (
      <Notice
        tone="warning"
        text="Its server is down, so the page may be out of date. It reloads when the server is back."
      />
    );
  const isLoading = layer?.status === 'loading' || layer?.documentState?.status === 'loading';
  return isLoading && <Notice tone="textMuted" text="Loading" />;
}
