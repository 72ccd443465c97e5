// Stands in for a phone's native threads: it captures, paints, encodes and holds the connection to the core,
// so no frame or sample passes through the page's thread.

import { expose } from 'comlink';
import type { EncoderConfig } from 'stream-engine';
import { createSerialQueue } from '../../src/lib/state/serial-queue';
import { createStore } from '../../src/lib/state/store';
import { DEFAULT_ENVIRONMENT, type Environment } from '../environment/environment';
import { createAudioPipeline } from './audio/audio-pipeline';
import { createCameras } from './cameras/cameras';
import { createCoreSocket } from './core-socket';
import { postMediaEvent } from './media-events';
import type { SourceImage } from './paint-scene';
import { createVideoPipeline } from './video-pipeline';

const environment = createStore(() => DEFAULT_ENVIRONMENT);
const sources = new Map<string, SourceImage>();
const core = createCoreSocket();
const cameras = createCameras(environment, sources);
const video = createVideoPipeline(core, sources, cameras);
const audio = createAudioPipeline(core, environment);
const runSerially = createSerialQueue();
const reportEncoderError = (message: string): void => postMediaEvent('encoderError', message);

const mediaApi = {
  ...cameras.controls,
  ...video.controls,
  ...audio.controls,
  connectCore: core.connect,
  sendCommand: core.sendCommand,
  getTimeOriginMs: (): number => performance.timeOrigin,
  setEnvironment: (state: Environment): void => environment.setState(state),
  startEncoders: (config: EncoderConfig): Promise<void> =>
    runSerially(async () => {
      await video.startEncoder(config, reportEncoderError);
      await audio.startEncoder(config, reportEncoderError);
    }),
  stopEncoders: (): Promise<void> =>
    runSerially(async () => {
      video.stopEncoder();
      audio.stopEncoder();
    }),
};

export type MediaApi = typeof mediaApi;

expose(mediaApi);
