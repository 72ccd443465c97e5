import type { Unsubscribe } from 'nanoevents';

const SCAN_INTERVAL_MS = 250;
/** Resolves a dense code at arm's length, and decodes faster than the full frame. */
const SCAN_SIZE = { widthPx: 1280, heightPx: 720 };

/** Waits between scans, not on a fixed schedule, so that scans never pile up on a slow phone. */
export function pollQrCodes(
  readQrCode: (widthPx: number, heightPx: number) => Promise<string | undefined>,
  listener: (text: string) => void,
): Unsubscribe {
  let isWatching = true;
  const scanFrame = async (): Promise<void> => {
    if (!isWatching) return;
    // A scan fails while the cameras are being reopened. The next one succeeds.
    const text = await readQrCode(SCAN_SIZE.widthPx, SCAN_SIZE.heightPx).catch(() => undefined);
    setTimeout(scanFrame, SCAN_INTERVAL_MS);
    if (text && isWatching) listener(text);
  };
  void scanFrame();
  return () => {
    isWatching = false;
  };
}
