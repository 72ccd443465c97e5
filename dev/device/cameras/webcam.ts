import type { CameraFacing } from 'stream-engine';
import type { CameraRequest } from '../../../src/services/camera-service';

const DEVICE_INDEXES: Record<CameraFacing, number> = { back: 0, front: 1 };

/** Chromium has this on a window, while TypeScript declares it only for workers. */
declare const MediaStreamTrackProcessor: new (init: {
  track: MediaStreamTrack | undefined;
}) => { readable: ReadableStream<VideoFrame> };

async function findDevice(facing: CameraFacing): Promise<MediaDeviceInfo | undefined> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter(({ kind }) => kind === 'videoinput')[DEVICE_INDEXES[facing]];
}

function stopTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function openStream(facing: CameraFacing, request: CameraRequest): Promise<MediaStream> {
  // A browser lists its cameras' ids only after the user has allowed one.
  if (!(await findDevice('back'))?.deviceId)
    stopTracks(await navigator.mediaDevices.getUserMedia({ video: true }));
  const device = await findDevice(facing);
  if (!device) throw new Error(`The computer has no camera for facing "${facing}"`);
  return navigator.mediaDevices.getUserMedia({
    video: {
      deviceId: { exact: device.deviceId },
      width: request.widthPx,
      height: request.heightPx,
      frameRate: request.fps,
    },
  });
}

/**
 * Opens the computer's first camera as the back camera, or its second as the front camera.
 * The frames end when `signal` aborts.
 */
export async function openWebcam(
  facing: CameraFacing,
  request: CameraRequest,
  signal: AbortSignal,
): Promise<ReadableStream<VideoFrame>> {
  const stream = await openStream(facing, request);
  if (signal.aborted) stopTracks(stream);
  signal.throwIfAborted();
  signal.addEventListener('abort', () => stopTracks(stream));
  return new MediaStreamTrackProcessor({ track: stream.getVideoTracks()[0] }).readable;
}
