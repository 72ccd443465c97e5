import type { ReactNode } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { BrowserSourcesContext } from './context';

/** A silent copy of a source's page. It exists while the source's layer is loaded, and so reloads with it. */
export function SourceTile({ id }: { id: string }): ReactNode {
  const { views, webLayers } = useRequiredContext(BrowserSourcesContext);
  const layer = useStore(webLayers, (layers) => layers[id]);
  return layer?.status === 'loaded' && <views.WebTile page={layer.page} />;
}
