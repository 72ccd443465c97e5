import type { WebLayerConfig, WebLayerPolicy, WebLayerStatus } from 'stream-engine';

/** The first message of a web layer's socket. */
export interface OpenRequest {
  config: WebLayerConfig;
  policy: WebLayerPolicy;
}

export type PageRequest = { script: string } | { fps: number };

/** Frames are sent between these, as binary PNG with premultiplied alpha. */
export type PageEvent = { text: string } | { status: WebLayerStatus; httpStatus: number };
