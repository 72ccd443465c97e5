import { createContext } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

/** For the shell's screens, which join several features. A feature reads its own context. */
export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext);
}
