import type { Runtime } from '../runtime/runtime';

export type RemoteDependencies = Omit<Runtime, 'remote'>;
