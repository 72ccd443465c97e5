import type { WebLayerState } from '../../stream/web-layers';
import { describeFailure } from './failure-text';
import type { BrowserSource } from './source';

/** `problem` never names the source's address, which is a secret. */
export type SourceHealth = { status: 'ok' | 'loading' } | { status: 'failed'; problem: string };

export function getSourceHealth(
  { content }: BrowserSource,
  layer: WebLayerState | undefined,
  isOffline: boolean,
): SourceHealth {
  if (!content)
    return {
      status: 'failed',
      problem: 'The saved address could not be read. Edit the source and paste it again.',
    };
  if (layer?.failure) return { status: 'failed', problem: describeFailure(layer.failure) };
  if (isOffline)
    return {
      status: 'failed',
      problem: 'Its server is down, so the page may be out of date. It reloads when the server is back.',
    };
  const isLoading = layer?.status === 'loading' || layer?.documentState?.status === 'loading';
  return { status: isLoading ? 'loading' : 'ok' };
}
