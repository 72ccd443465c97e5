import { Mutex } from 'es-toolkit';

export type Disable = () => Promise<void>;
export type Enable = () => Promise<Disable>;

/**
 * Returns a setter that runs one transition at a time and ends in the latest requested state.
 * After a transition rejects, the switch counts as off, so the next request enables it again.
 */
export function createAsyncSwitch(enable: Enable): (isEnabled: boolean) => Promise<void> {
  const mutex = new Mutex();
  let isRequested = false;
  let disable: Disable | undefined;

  return async (isEnabled) => {
    isRequested = isEnabled;
    await mutex.acquire();
    try {
      if (isRequested) {
        disable ??= await enable();
      } else {
        const pendingDisable = disable;
        disable = undefined;
        await pendingDisable?.();
      }
    } finally {
      mutex.release();
    }
  };
}
