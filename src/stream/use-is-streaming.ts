import { useStore } from 'zustand';
import { useRuntime } from '../shell/runtime/use-runtime';

export function useIsStreaming(): boolean {
  return useStore(useRuntime().session.status, (status) => status.isActive);
}
