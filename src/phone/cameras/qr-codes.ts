import type { Unsubscribe } from 'nanoevents';

const SCAN_INTERVAL_MS = 250;

/** Waits between scans, not on a fixed schedule, so that scans never pile up on a slow phone. */
export function pollQrCodes(
  readQrCode: () => Promise<string | undefined>,
  listener: (text: string) => void,
): Unsubscribe {
  let isWatching = true;
  const scanFrame = async (): Promise<void> => {
    if (!isWatching) return;
    // A scan fails while the cameras are being reopened. The next one succeeds.
    const text = await readQrCode().catch(() => undefined);
    setTimeout(scanFrame, SCAN_INTERVAL_MS);
    if (text && isWatching) listener(text);
  };
  void scanFrame();
  return () => {
    isWatching = false;
  };
}
