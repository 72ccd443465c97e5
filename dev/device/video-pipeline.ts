import { noop } from 'es-toolkit';
import type { EncoderConfig, Scene } from 'stream-engine';
import type { CoreConnection } from '../core/core-connection';
import { createCanvasContext, createPixelReader, resizeCanvas } from './canvas';
import { paintScene, type SourceImage } from './paint-scene';
import { convertToLuma } from './pixels';
import { getCaptureTimeUs, startTicker } from './ticker';
import { type CanvasEncoder, startVideoEncoder } from './video-encoder';

const THUMBNAIL_SIZE = { widthPx: 64, heightPx: 36 };
const THUMBNAIL_INTERVAL_MS = 200;

/** The painted frame, which is also the preview. */
export const outputContext = createCanvasContext({ widthPx: 1, heightPx: 1 }, { alpha: false });

export interface VideoPipeline {
  setScene(scene: Scene): void;
  startEncoder(config: EncoderConfig, onError: (message: string) => void): Promise<void>;
  stopEncoder(): void;
  setBitrate(bitrateKbps: number): void;
}

/** At the scene's frame rate, calls `captureFrames`, paints `sources` and encodes the result. */
export function createVideoPipeline(
  core: CoreConnection,
  sources: ReadonlyMap<string, SourceImage>,
  captureFrames: () => void,
): VideoPipeline {
  const readThumbnail = createPixelReader(THUMBNAIL_SIZE);
  let scene: Scene | undefined;
  let encoder: CanvasEncoder | undefined;
  let stopPainting = noop;

  function paintFrame(): void {
    if (!scene) return;
    const captureTimeUs = getCaptureTimeUs();
    captureFrames();
    resizeCanvas(outputContext.canvas, scene);
    paintScene(outputContext, scene, sources);
    encoder?.encodeFrame(outputContext.canvas, captureTimeUs);
  }

  function pushThumbnail(): void {
    const sourceId = scene?.layers[0]?.sourceId;
    const camera = sourceId === 'front' || sourceId === 'back' ? sources.get(sourceId) : undefined;
    if (encoder && camera) core.pushLumaThumbnail(convertToLuma(readThumbnail(camera).data));
  }

  startTicker(THUMBNAIL_INTERVAL_MS, pushThumbnail);
  core.onKeyframeRequest(() => encoder?.requestKeyframe());

  return {
    setScene: (nextScene) => {
      if (nextScene.fps !== scene?.fps) {
        stopPainting();
        stopPainting = startTicker(1000 / nextScene.fps, paintFrame);
      }
      scene = nextScene;
    },
    startEncoder: async (config, onError) => {
      encoder = await startVideoEncoder(config, { onFrame: core.pushVideo, onError });
    },
    stopEncoder: () => {
      encoder?.close();
      encoder = undefined;
    },
    setBitrate: (bitrateKbps) => encoder?.setBitrate(bitrateKbps),
  };
}
