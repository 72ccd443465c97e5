import { z } from 'zod';
import { createIntegerRangeSchema, createRangeSchema } from '../lib/parsing/range-schema';
import type { DocumentDefinition } from '../lib/storage/stored-document';

export const RESOLUTIONS = ['1080p', '720p', '480p'] as const;
export const FRAME_RATES = [24, 25, 30, 60] as const;
export const MAX_AUDIO_GAIN_DB = 24;
export const MAX_AUDIO_DELAY_MS = 2000;

const videoBitrateSchema = createIntegerRangeSchema(500, 20_000, 'kbps');
const temperatureSchema = createRangeSchema(20, 70, '°C');

const settingsSchema = z
  .object({
    activeDestinationId: z.string().nullable(),
    resolution: z.enum(RESOLUTIONS),
    orientation: z.enum(['landscape', 'portrait']),
    fps: z.literal(FRAME_RATES),
    codec: z.enum(['h264', 'hevc']),
    mirrorFrontCamera: z.boolean(),
    videoBitrateMaxKbps: videoBitrateSchema,
    videoBitrateMinKbps: videoBitrateSchema,
    adaptive: z.boolean(),
    fastRecovery: z.boolean(),
    audioBitrateKbps: createIntegerRangeSchema(64, 320, 'kbps'),
    sampleRateHz: z.literal([44_100, 48_000]),
    stereo: z.boolean(),
    /** The name is kept so that a missing input can be named. Null is the default input. */
    microphone: z.object({ id: z.string(), name: z.string() }).nullable(),
    audioGainDb: createIntegerRangeSchema(-MAX_AUDIO_GAIN_DB, MAX_AUDIO_GAIN_DB, 'dB'),
    /** Positive plays the audio later. */
    audioDelayMs: createIntegerRangeSchema(-MAX_AUDIO_DELAY_MS, MAX_AUDIO_DELAY_MS, 'ms'),
    tempWarnC: temperatureSchema,
    tempCritC: temperatureSchema,
    heatControlEnabled: z.boolean(),
    alertsEnabled: z.boolean(),
    recordingEnabled: z.boolean(),
    remoteEnabled: z.boolean(),
    remoteApprovedAddress: z.string().nullable(),
    remotePort: createIntegerRangeSchema(1024, 65_535),
    remotePinRef: z.string().nullable(),
  })
  .refine(
    (settings) => settings.videoBitrateMinKbps < settings.videoBitrateMaxKbps,
    'The minimum bitrate must be below the maximum',
  )
  .refine(
    (settings) => settings.tempWarnC < settings.tempCritC,
    'The warning temperature must be below the critical one',
  );

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_DOCUMENT: DocumentDefinition<Settings> = {
  name: 'settings',
  schema: settingsSchema,
  defaults: {
    activeDestinationId: null,
    resolution: '1080p',
    orientation: 'landscape',
    fps: 30,
    codec: 'h264',
    mirrorFrontCamera: false,
    videoBitrateMaxKbps: 6000,
    videoBitrateMinKbps: 500,
    adaptive: true,
    fastRecovery: false,
    audioBitrateKbps: 128,
    sampleRateHz: 48_000,
    stereo: false,
    microphone: null,
    audioGainDb: 0,
    audioDelayMs: 0,
    tempWarnC: 40,
    tempCritC: 45,
    heatControlEnabled: true,
    alertsEnabled: true,
    recordingEnabled: false,
    remoteEnabled: false,
    remoteApprovedAddress: null,
    remotePort: 8420,
    remotePinRef: null,
  },
};
