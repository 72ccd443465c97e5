import type { StreamFeatures } from '../runtime/stream-features';
import type { ReadonlyStore } from '../state/store';

export interface RemoteDependencies extends StreamFeatures {
  chat: {
    overlay: ReadonlyStore<{ isAvailable: boolean; isShown: boolean }>;
    setOverlayShown(isShown: boolean): void;
  };
}
