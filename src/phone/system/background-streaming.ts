import { isEqual } from 'es-toolkit';
import { getBackoffDelayMs } from '../../lib/state/backoff';
import { createSerialQueue } from '../../lib/state/serial-queue';
import { createStore, watchDerived } from '../../lib/state/store';
import type { SystemService } from '../../services/services';
import { reportError } from '../native/recovered-errors';
import { type AppStateSource, isAppVisible } from './app-state';
import type { BackgroundWork, ForegroundService } from './foreground-service';

const NO_WORK: BackgroundWork = { isCapturing: false, isRelaying: false };

interface Dependencies {
  appState: AppStateSource;
  service: ForegroundService;
  setNetworksRequested(isRequested: boolean): void;
}

export type BackgroundStreaming = Pick<
  SystemService,
  'setBackgroundStreaming' | 'setBackgroundRelaying' | 'watchBackgroundFailure'
>;

/** Android only. Holds what a stream needs with the screen locked, and nothing while idle in the background. */
export function createBackgroundStreaming({
  appState,
  service,
  setNetworksRequested,
}: Dependencies): BackgroundStreaming {
  const runSerially = createSerialQueue();
  const failureCount = createStore(() => 0);
  let requestedWork = NO_WORK;
  let runningWork = NO_WORK;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function updateService(): Promise<void> {
    const work = requestedWork;
    if (isEqual(work, NO_WORK)) {
      service.stopService();
    } else if (!isEqual(work, runningWork)) {
      // Android refuses a start from the background, so it waits for the app.
      if (!isAppVisible(appState)) return;
      await service.startService(work);
    }
    runningWork = work;
    failureCount.setState(0);
  }

  function scheduleRetry(error: unknown): void {
    reportError('foregroundService.startService', error);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => requestWork({}), getBackoffDelayMs(failureCount.getState()));
    failureCount.setState((count) => count + 1);
  }

  function requestWork(changes: Partial<BackgroundWork>): void {
    requestedWork = { ...requestedWork, ...changes };
    // The link chips and the connection test need cellular before a stream starts.
    setNetworksRequested(!isEqual(requestedWork, NO_WORK) || isAppVisible(appState));
    runSerially(updateService).catch(scheduleRetry);
  }

  appState.addEventListener('change', () => requestWork({}));
  return {
    setBackgroundStreaming: (isCapturing) => requestWork({ isCapturing }),
    setBackgroundRelaying: (isRelaying) => requestWork({ isRelaying }),
    watchBackgroundFailure: (listener) => watchDerived(() => failureCount.getState() > 0, listener),
  };
}
