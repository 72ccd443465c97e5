import { Mutex } from 'es-toolkit';

type Disable = () => Promise<void>;

/**
 * Returns a setter that runs one transition at a time and ends in the latest requested state.
 * If `enable` rejects, the switch stays off and the next request tries again.
 */
export function createAsyncSwitch(enable: () => Promise<Disable>): (isEnabled: boolean) => Promise<void> {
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
        await disable?.();
        disable = undefined;
      }
    } finally {
      mutex.release();
    }
  };
}
