import type { PageReport } from '../protocol';

interface Channel {
  postMessage(text: string): void;
}

declare global {
  interface Window {
    webLayer?: Channel;
    webkit?: { messageHandlers?: { webLayer?: Channel } };
  }
}

/** Whether this is a layer on iOS, whose frames are snapshots. */
export function isSnapshotLayer(): boolean {
  return window.webkit?.messageHandlers?.webLayer !== undefined;
}

/** Does nothing in a tile, which has no channel. */
export function sendReport(report: PageReport): void {
  (window.webkit?.messageHandlers?.webLayer ?? window.webLayer)?.postMessage(JSON.stringify(report));
}
