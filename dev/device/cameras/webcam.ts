import { noop } from 'es-toolkit';
import type { CameraFacing } from 'stream-engine';
import type { CameraRequest } from '../../../src/services/camera-service';

const DEVICE_INDEXES: Record<CameraFacing, number> = { back: 0, front: 1 };

export interface Webcam {
  /** Undefined until the camera delivers, and for good if it is missing or the browser denies it. */
  getFrame(): HTMLVideoElement | undefined;
  close(): void;
}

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

/** Opens the computer's first camera as the back camera, or its second as the front camera. */
export function openWebcam(facing: CameraFacing, request: CameraRequest): Webcam {
  const video = document.createElement('video');
  video.muted = true;
  const opening = openStream(facing, request);
  opening
    .then((stream) => {
      video.srcObject = stream;
      return video.play();
    })
    .catch(noop);
  return {
    getFrame: () => (video.readyState >= HTMLMediaElement.HAVE_CURRENT_DATA ? video : undefined),
    close: () => void opening.then(stopTracks, noop),
  };
}
