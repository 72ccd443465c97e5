import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createForegroundService } from './foreground-service';

const CAPTURE = { isCapturing: true, isRelaying: false };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createFixture() {
  const tasks = {};
  const onTaskFinish = vi.fn();
  const runTask = ({ taskName }) => void tasks[taskName]().then(onTaskFinish);
  const power = { startService: vi.fn(async (config) => runTask(config)), stopService: vi.fn() };
  const registerHeadlessTask = (taskName, getTask) => {
    tasks[taskName] = getTask();
  };
  return { power, onTaskFinish, runTask, service: createForegroundService(power, { registerHeadlessTask }) };
}

test('the headless task is pending until the service stops', async () => {
  const { service, onTaskFinish } = createFixture();
  await service.startService(CAPTURE);
  await vi.runAllTimersAsync();
  expect(onTaskFinish).not.toHaveBeenCalled();
  service.stopService();
  await vi.runAllTimersAsync();
  expect(onTaskFinish).toHaveBeenCalledOnce();
});

test('a task that starts after the stop finishes at once', async () => {
  const { service, power, onTaskFinish, runTask } = createFixture();
  power.startService.mockResolvedValue(undefined);
  await service.startService(CAPTURE);
  service.stopService();
  runTask(power.startService.mock.lastCall[0]);
  await vi.advanceTimersByTimeAsync(0);
  expect(onTaskFinish).toHaveBeenCalledOnce();
});

test('a start that Android never answers rejects', async () => {
  const { service, power } = createFixture();
  power.startService.mockReturnValue(new Promise(() => {}));
  await expect(Promise.all([service.startService(CAPTURE), vi.runAllTimersAsync()])).rejects.toThrow(
    'timed out',
  );
});
