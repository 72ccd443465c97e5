import { createNativeEngine } from 'stream-engine/native';

export const engine = createNativeEngine();
