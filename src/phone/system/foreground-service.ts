import { noop, withTimeout } from 'es-toolkit';
import type { AndroidPower } from 'stream-engine/native';
import { colors } from '../../ui/theme';

const START_TIMEOUT_MS = 10_000;
const TASK_NAME = 'BackgroundWork';
const NOTIFICATION = {
  title: 'Streaming, recording or relaying',
  text: 'Tap to return.',
  color: colors.accent,
};

export interface BackgroundWork {
  isCapturing: boolean;
  isRelaying: boolean;
}

export interface ForegroundService {
  /** On a running service, this changes its types. */
  startService(work: BackgroundWork): Promise<void>;
  stopService(): void;
}

interface TaskRegistry {
  registerHeadlessTask(taskName: string, getTask: () => () => Promise<void>): void;
}

/** Android only. Keeps the cameras, the microphone and the links alive with the screen locked. */
export function createForegroundService(power: AndroidPower, taskRegistry: TaskRegistry): ForegroundService {
  // A pending headless task keeps JavaScript timers running while the activity is paused.
  let pendingTask: Promise<void> | undefined;
  let finishTask: () => void = noop;
  taskRegistry.registerHeadlessTask(TASK_NAME, () => async () => pendingTask);

  return {
    startService: async (work) => {
      pendingTask ??= new Promise((resolve) => {
        finishTask = resolve;
      });
      const config = { ...work, ...NOTIFICATION, taskName: TASK_NAME };
      await withTimeout(() => power.startService(config), START_TIMEOUT_MS);
    },
    stopService: () => {
      finishTask();
      pendingTask = undefined;
      power.stopService();
    },
  };
}
