import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../../test/stand-ins/app';
import { watchQrCodesWhileIdle } from './qr-scanner';

async function launchWithScanner() {
  const app = await launchTestApp();
  const stopScanning = vi.fn();
  const watchQrCodes = vi.spyOn(app.cameras, 'watchQrCodes').mockReturnValue(stopScanning);
  return { ...app, stopScanning, watchQrCodes };
}

test('scanning stops when a stream starts', async () => {
  const { runtime, goLive, stopScanning } = await launchWithScanner();
  watchQrCodesWhileIdle(runtime, vi.fn());
  await goLive();
  expect(stopScanning).toHaveBeenCalledOnce();
});

test('scanning starts only once the stream has stopped', async () => {
  const { runtime, goLive, watchQrCodes } = await launchWithScanner();
  await goLive();
  watchQrCodesWhileIdle(runtime, vi.fn());
  expect(watchQrCodes).not.toHaveBeenCalled();

  runtime.broadcast.stopStream();

  expect(watchQrCodes).toHaveBeenCalledOnce();
});

test('scanning does not resume after unsubscribing', async () => {
  const { runtime, goLive, watchQrCodes, stopScanning } = await launchWithScanner();
  watchQrCodesWhileIdle(runtime, vi.fn())();
  await goLive();
  runtime.broadcast.stopStream();
  expect(stopScanning).toHaveBeenCalledOnce();
  expect(watchQrCodes).toHaveBeenCalledOnce();
});
