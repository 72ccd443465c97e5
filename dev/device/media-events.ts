import type { CameraFacing, DeviceListener } from 'stream-engine';

/** `busy` means that another tab has the core. */
export type CoreStatus = 'connecting' | 'busy' | 'ready' | 'closed';

/** What the media worker reports to the page. */
export interface MediaEvents {
  coreStatus(status: CoreStatus): void;
  coreEvent(json: string): void;
  cameraFrame(facing: CameraFacing, captureTimeMs: number): void;
  cameraFormat: DeviceListener['onCameraFormat'];
  encoderError: DeviceListener['onEncoderError'];
}

/** Runs in the worker. Events share the channel of Comlink's replies, so the page gets both in order. */
export function postMediaEvent<Name extends keyof MediaEvents>(
  eventName: Name,
  ...parameters: Parameters<MediaEvents[Name]>
): void {
  postMessage({ eventName, parameters });
}
