import type { CameraFacing } from 'stream-engine';
import type { Point } from '../../../src/services/camera-service';
import type { Environment } from '../../environment/environment';
import type { CanvasContext } from '../canvas';
import { drawNoise } from './noise';
import { drawQrCode } from './qr-code';
import { drawTestScene, SCENE_HEIGHT, SCENE_WIDTH } from './test-scene';

export interface OpenCamera {
  facing: CameraFacing;
  context: CanvasContext;
  lensMagnification: number;
  zoomFactor: number;
  isTorchOn: boolean;
  focusPoint?: Point;
  /** Copies of the camera share this object, because a webcam's earlier frames are closed. */
  webcam: { latestFrame?: VideoFrame };
}

/** The state of a camera and of the environment when a frame was captured. */
export interface CameraFrame {
  camera: OpenCamera;
  environment: Environment;
  captureTimeMs: number;
}

/** Draws the frame into its camera's canvas. */
export function drawCameraFrame({ camera, environment, captureTimeMs }: CameraFrame): void {
  const { cameraSource, qrCodeText } = environment;
  const { context } = camera;
  const { width, height } = context.canvas;
  drawSubject(camera, cameraSource === 'still' ? 0 : captureTimeMs);

  if (cameraSource === 'still') drawNoise(context, 1, 0.1);
  if (cameraSource === 'busy') {
    // The coarse grain registers as motion in a thumbnail, and the fine grain costs bits.
    drawNoise(context, Math.round(width / 24), 0.3);
    drawNoise(context, 1, 0.1);
  }
  if (camera.isTorchOn) {
    context.fillStyle = 'rgb(255 255 255 / 30%)';
    context.fillRect(0, 0, width, height);
  }
  if (camera.focusPoint) {
    const sizePx = height / 30;
    context.fillStyle = '#00ff00';
    context.fillRect(
      camera.focusPoint.x * width - sizePx / 2,
      camera.focusPoint.y * height - sizePx / 2,
      sizePx,
      sizePx,
    );
  }
  if (qrCodeText) drawQrCode(context, qrCodeText);
}

function drawSubject(
  { context, facing, lensMagnification, zoomFactor, webcam }: OpenCamera,
  timeMs: number,
): void {
  const { width, height } = context.canvas;
  const video = webcam.latestFrame;
  const subjectWidth = video?.displayWidth ?? SCENE_WIDTH;
  const subjectHeight = video?.displayHeight ?? SCENE_HEIGHT;
  const scale = Math.max(width / subjectWidth, height / subjectHeight) * lensMagnification * zoomFactor;
  if (video) context.clearRect(0, 0, width, height);
  context.translate(width / 2, height / 2);
  context.scale(scale, scale);
  context.translate(-subjectWidth / 2, -subjectHeight / 2);
  if (video) context.drawImage(video, 0, 0);
  else drawTestScene(context, facing, timeMs);
  context.resetTransform();
}
