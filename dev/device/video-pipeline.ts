import { noop } from 'es-toolkit';
import type { CameraFacing, EncoderConfig, Scene } from 'stream-engine';
import type { CoreConnection } from '../core/core-connection';
import type { Cameras } from './cameras/cameras';
import { createCanvasContext, createPixelReader, getCanvasContext, resizeCanvas } from './canvas';
import { paintScene, type SourceImage } from './paint-scene';
import { convertToLuma } from './pixels';
import { getCaptureTimeUs, startTicker } from './ticker';
import { type CanvasEncoder, type StampFrame, startVideoEncoder } from './video-encoder';

const THUMBNAIL_SIZE = { widthPx: 64, heightPx: 36 };
const OPAQUE_CANVAS = { alpha: false };

export interface VideoPipeline {
  controls: {
    setScene(scene: Scene): void;
    /** Replaces a web layer's frame. Without `bitmap`, removes it. */
    setLayerFrame(id: string, bitmap?: ImageBitmap): void;
    setPreviewCanvas(canvas: OffscreenCanvas): void;
    setPreviewFrameInterval(frameInterval: number): void;
    setVideoBitrate(bitrateKbps: number): void;
  };
  startEncoder(config: EncoderConfig, onError: (message: string) => void): Promise<void>;
  stopEncoder(): void;
}

function getMainCamera({ layers }: Scene): CameraFacing | undefined {
  const sourceId = layers[0]?.sourceId;
  return sourceId === 'front' || sourceId === 'back' ? sourceId : undefined;
}

/** Paints and encodes `sources` for each frame of the main camera, and each still frame of the core's clock. */
export function createVideoPipeline(
  core: CoreConnection,
  sources: Map<string, SourceImage>,
  cameras: Cameras,
): VideoPipeline {
  const readThumbnail = createPixelReader(THUMBNAIL_SIZE);
  // A frame is painted and encoded on the preview's canvas, or on the hidden one if the preview skips it.
  const hiddenContext = createCanvasContext({ widthPx: 1, heightPx: 1 }, OPAQUE_CANVAS);
  let previewContext = hiddenContext;
  let scene: Scene | undefined;
  let encoder: CanvasEncoder | undefined;
  let stopPainting = noop;
  let previewFrameInterval = 1;
  let frameCount = 0;

  function paintFrame(nowUs: number, stampFrame: StampFrame): void {
    if (!scene) return;
    const context = frameCount++ % previewFrameInterval === 0 ? previewContext : hiddenContext;
    resizeCanvas(context.canvas, scene);
    paintScene(context, scene, sources);
    encoder?.encodeFrame(context.canvas, nowUs, stampFrame);
  }

  async function pushThumbnailIfDue(facing: CameraFacing): Promise<void> {
    const image = sources.get(facing);
    if (image && (await core.claimThumbnail()))
      core.pushLumaThumbnail(convertToLuma(readThumbnail(image).data));
  }

  async function produceFrame(): Promise<void> {
    const nowUs = getCaptureTimeUs();
    const facing = scene && getMainCamera(scene);
    const frame = cameras.captureFrames(nowUs / 1000).findLast(({ camera }) => camera.facing === facing);
    if (!facing) {
      paintFrame(nowUs, () => core.stampStillFrame(false, nowUs));
    } else if (frame) {
      paintFrame(nowUs, () => core.stampCameraFrame(frame.captureTimeMs * 1000, nowUs));
      if (encoder) await pushThumbnailIfDue(facing);
    } else {
      const timeUs = await core.stampStillFrame(true, nowUs);
      if (timeUs !== null) paintFrame(nowUs, async () => timeUs);
    }
  }

  core.onKeyframeRequest(() => encoder?.requestKeyframe());
  core.onBitrateRequest((bitrateKbps) => encoder?.setBitrate(bitrateKbps));

  return {
    controls: {
      setScene: (nextScene) => {
        if (nextScene.fps !== scene?.fps) {
          stopPainting();
          stopPainting = startTicker(1000 / nextScene.fps, produceFrame);
        }
        scene = nextScene;
      },
      setLayerFrame: (id, bitmap) => {
        const previous = sources.get(id);
        if (previous instanceof ImageBitmap) previous.close();
        if (bitmap) sources.set(id, bitmap);
        else sources.delete(id);
      },
      setPreviewCanvas: (canvas) => {
        previewContext = getCanvasContext(canvas, OPAQUE_CANVAS);
      },
      setPreviewFrameInterval: (frameInterval) => {
        previewFrameInterval = frameInterval;
      },
      setVideoBitrate: (bitrateKbps) => encoder?.setBitrate(bitrateKbps),
    },
    startEncoder: async (config, onError) => {
      encoder = await startVideoEncoder(config, { onFrame: core.pushVideo, onError });
    },
    stopEncoder: () => {
      encoder?.close();
      encoder = undefined;
    },
  };
}
