import { useStore } from 'zustand';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { StreamContext } from './context';

export function useIsStreaming(): boolean {
  return useStore(useRequiredContext(StreamContext).session.status, (status) => status.isActive);
}
