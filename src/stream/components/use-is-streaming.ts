import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { StreamContext } from './context';

export function useIsStreaming(): boolean {
  return useStore(useRequiredContext(StreamContext).session.status, (status) => status.isActive);
}
