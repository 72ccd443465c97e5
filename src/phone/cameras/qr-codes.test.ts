import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { pollQrCodes } from './qr-codes';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('scanning continues after an empty frame and after a failure', async () => {
  const readQrCode = vi
    .fn(async () => 'srt://relay.example:9000')
    .mockResolvedValueOnce(undefined)
    .mockRejectedValueOnce(new Error('no frame'));
  const listener = vi.fn();
  pollQrCodes(readQrCode, listener);
  await vi.advanceTimersByTimeAsync(500);
  expect(listener.mock.calls).toEqual([['srt://relay.example:9000']]);
});

test('a scan that finishes after unsubscribing is not reported', async () => {
  const listener = vi.fn();
  const unsubscribe = pollQrCodes(async () => 'text', listener);
  unsubscribe();
  await vi.runAllTimersAsync();
  expect(listener).not.toHaveBeenCalled();
});
