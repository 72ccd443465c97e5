import { expect, test, vi } from 'vitest';
import { createAsyncSwitch } from './async-switch';

test('a repeated request enables once', async () => {
  const enable = vi.fn(async () => async () => {});
  const setEnabled = createAsyncSwitch(enable);
  await Promise.all([setEnabled(true), setEnabled(true)]);
  expect(enable).toHaveBeenCalledOnce();
});

test('disabling waits for a pending enable', async () => {
  const events = [];
  let disabling;
  const setEnabled = createAsyncSwitch(async () => {
    disabling = setEnabled(false);
    await new Promise(setImmediate);
    events.push('enabled');
    return async () => events.push('disabled');
  });
  await setEnabled(true);
  await disabling;
  expect(events).toEqual(['enabled', 'disabled']);
});

test('a failed enable is retried by the next request', async () => {
  const enable = vi.fn(async () => async () => {}).mockRejectedValueOnce(new Error('refused'));
  const setEnabled = createAsyncSwitch(enable);
  await expect(setEnabled(true)).rejects.toThrow('refused');
  await setEnabled(true);
  expect(enable).toHaveBeenCalledTimes(2);
});
