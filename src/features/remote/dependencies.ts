import type { Runtime } from '../../shell/runtime/runtime';

export type RemoteDependencies = Omit<Runtime, 'remote'>;
