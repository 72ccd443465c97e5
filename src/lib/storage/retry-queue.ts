import { attemptAsync } from 'es-toolkit';
import { getBackoffDelayMs } from '../state/backoff';
import { createSerialQueue } from '../state/serial-queue';
import { createStore, type ReadonlyStore } from '../state/store';

type Task = () => Promise<unknown>;

/** Runs tasks one at a time, and repeats each one that rejects until it succeeds. */
export interface RetryQueue {
  /** True from a failure until every failed task has succeeded. */
  isFailing: ReadonlyStore<boolean>;
  /**
   * Resolves to whether the first attempt succeeded, and never rejects. `task` must be idempotent.
   * It replaces an earlier task with the same `key` that is waiting for a retry.
   */
  runTask(key: string, task: Task): Promise<boolean>;
  /** Repeats the failed tasks without waiting for the backoff delay. */
  retryTasks(): Promise<void>;
}

export function createRetryQueue(): RetryQueue {
  const isFailing = createStore(() => false);
  const failedTasks = new Map<string, Task>();
  const runSerially = createSerialQueue();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  async function attemptTask(key: string, task: Task): Promise<boolean> {
    const [error] = await attemptAsync(task);
    if (error) failedTasks.set(key, task);
    else failedTasks.delete(key);

    if (failedTasks.size === 0) retryCount = 0;
    else retryTimer ??= setTimeout(retryTasks, getBackoffDelayMs(retryCount++));
    isFailing.setState(failedTasks.size > 0);
    return !error;
  }

  function retryTasks(): Promise<void> {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    return runSerially(async () => {
      for (const [key, task] of [...failedTasks]) await attemptTask(key, task);
    });
  }

  return { isFailing, retryTasks, runTask: (key, task) => runSerially(() => attemptTask(key, task)) };
}
