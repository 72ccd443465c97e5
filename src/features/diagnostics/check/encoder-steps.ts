import type {
  CoreClient,
  DeviceEvents,
  MediaConfig,
  MediaMeasuredEvent,
  StreamVideoCodec,
} from 'stream-engine';
import type { DeviceEncoders } from '../../../stream/device-encoders';
import type { Encoding } from '../../../stream/encoding';
import { getMediaConfig, type MediaSources } from '../../../stream/media-config';
import { MIN_FRAME_RATE_RATIO } from './camera-steps';
import type { CheckRun, StepResult } from './check-run';

const CODEC_NAMES: Record<StreamVideoCodec, string> = { h264: 'H.264', hevc: 'H.265' };
const HIGH_BITRATE_KBPS = 6000;
const LOW_BITRATE_KBPS = 1500;
/** A keyframe more or less in one measurement moves it by up to half. */
const MAX_LOW_BITRATE_KBPS = LOW_BITRATE_KBPS * 1.75;
/** Rate control needs about a second after a start or a change. */
const SETTLING_DURATION_MS = 1000;
/** One keyframe interval. */
const MEASUREMENT_DURATION_MS = 2000;
const MEASUREMENT_TIMEOUT_MS = 4000;
/** Frames arrive in bursts, so a short measurement finds only a wrong unit or rate. */
const MAX_RATE_ERROR = 0.3;
const SAMPLES_PER_AAC_FRAME = 1024;

export interface EncoderStepDependencies extends MediaSources {
  core: CoreClient;
  deviceEvents: DeviceEvents;
  encoders: DeviceEncoders;
  encoding: Encoding;
}

function getVideoKbps({ video, elapsedMs }: MediaMeasuredEvent): number {
  return Math.round((video.byteCount * 8) / elapsedMs);
}

function evaluateTracks(measurement: MediaMeasuredEvent, config: MediaConfig): StepResult {
  const { video, audio, elapsedMs } = measurement;
  const isRealTime = (durationMs: number): boolean => Math.abs(durationMs / elapsedMs - 1) <= MAX_RATE_ERROR;
  const audioDurationMs =
    (audio.frameCount * SAMPLES_PER_AAC_FRAME * 1000) / (config.audio?.sampleRateHz ?? 1);
  const fps = Math.round((video.frameCount * 1000) / elapsedMs);
  const expectedFps = config.video?.fps ?? 0;

  if (video.frameCount === 0) return { status: 'failed', detail: 'It gives no picture.' };
  if (audio.frameCount === 0) return { status: 'failed', detail: 'It gives no sound.' };
  if (!isRealTime(video.timestampSpanMs) || !isRealTime(audio.timestampSpanMs)) {
    const spans = `${video.timestampSpanMs} ms of picture and ${audio.timestampSpanMs} ms of sound`;
    return { status: 'failed', detail: `Its timestamps count ${spans} in ${elapsedMs} ms.` };
  }
  if (!isRealTime(audioDurationMs))
    return { status: 'failed', detail: 'The sound has the wrong sample rate.' };
  if (fps < expectedFps * MIN_FRAME_RATE_RATIO)
    return { status: 'warning', detail: `Only ${fps} of ${expectedFps} fps. Try a lower resolution.` };
  return { status: 'passed', detail: `${fps} fps, with sound.` };
}

function evaluateBitrate(highKbps: number, lowKbps: number): StepResult {
  const rates = `Asked for ${HIGH_BITRATE_KBPS}, then ${LOW_BITRATE_KBPS} kbps, it gave ${highKbps}, then ${lowKbps}.`;
  if (lowKbps > MAX_LOW_BITRATE_KBPS) return { status: 'failed', detail: `It does not follow. ${rates}` };
  if (highKbps > MAX_LOW_BITRATE_KBPS) return { status: 'passed', detail: rates };
  return {
    status: 'skipped',
    detail: 'The picture was too still to tell. Turn Privacy off, and move the phone.',
  };
}

async function measureMedia(core: CoreClient, run: CheckRun): Promise<MediaMeasuredEvent | undefined> {
  await run.waitForDuration(SETTLING_DURATION_MS);
  let measurement: MediaMeasuredEvent | undefined;
  const unsubscribe = core.on('mediaMeasured', (event) => {
    measurement = event;
  });
  core.startOutput({ kind: 'meter', durationMs: MEASUREMENT_DURATION_MS });
  await run.waitUntil(() => measurement !== undefined, MEASUREMENT_TIMEOUT_MS).finally(unsubscribe);
  return measurement;
}

async function checkCodec(
  dependencies: EncoderStepDependencies,
  run: CheckRun,
  videoCodec: StreamVideoCodec,
): Promise<void> {
  const { core, deviceEvents, encoders } = dependencies;
  const config = { ...getMediaConfig(dependencies), videoCodec, bitrateKbps: HIGH_BITRATE_KBPS };
  let encoderError: string | undefined;
  let highKbps = 0;
  const unsubscribe = deviceEvents.on('onEncoderError', (message) => {
    encoderError = message;
  });

  async function measureEncoders(): Promise<MediaMeasuredEvent> {
    const measurement = await measureMedia(core, run);
    if (encoderError || !measurement) throw new Error(encoderError ?? 'It gives no picture and no sound.');
    return measurement;
  }

  await run.runStep(`${CODEC_NAMES[videoCodec]} encoder`, async () => {
    // Without a lease, no output but the meter gets the frames: the panel's picture follows the leases.
    core.startMedia(config);
    await run.waitForCall(encoders.start(config));
    const measurement = await measureEncoders();
    highKbps = getVideoKbps(measurement);
    return evaluateTracks(measurement, config);
  });
  if (highKbps > 0) {
    await run.runStep(`${CODEC_NAMES[videoCodec]} bitrate`, async () => {
      encoders.setBitrate(LOW_BITRATE_KBPS);
      return evaluateBitrate(highKbps, getVideoKbps(await measureEncoders()));
    });
  }
  unsubscribe();
  // A stream that was already starting when the check began has aborted it, and owns the encoders.
  if (dependencies.encoding.isActive.getState()) return;
  encoders.stop();
  core.stopMedia();
}

/** Runs the current scene and the microphone through each encoder into the core. */
export async function checkEncoders(dependencies: EncoderStepDependencies, run: CheckRun): Promise<void> {
  await checkCodec(dependencies, run, 'h264');
  if (dependencies.device.isHevcSupported()) await checkCodec(dependencies, run, 'hevc');
  else await run.runStep('H.265 encoder', () => ({ status: 'skipped', detail: 'This phone has none.' }));
}
