import { once } from 'es-toolkit';
import { createNativeEngine } from 'stream-engine/native';

/** Not created on import, where a failure would end the app before it could show the cause. */
export const getEngine = once(createNativeEngine);
