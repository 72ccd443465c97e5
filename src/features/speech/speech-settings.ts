import { z } from 'zod';
import { createRangeSchema } from '../../lib/parsing/range-schema';
import type { DocumentDefinition } from '../../lib/storage/stored-document';

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 2;

const deviceTypeSchema = z.enum(['headphones', 'speaker']);

export type DeviceType = z.infer<typeof deviceTypeSchema>;

const speechSettingsSchema = z.object({
  readsNotices: z.boolean(),
  readsPaidEvents: z.boolean(),
  readsChat: z.boolean(),
  allowsSpeaker: z.boolean(),
  /** By `AudioPort.id`. */
  bluetoothTypes: z.record(z.string(), deviceTypeSchema),
  /** Schema 2's answer for all Bluetooth devices. It applies to those without an entry in `bluetoothTypes`. */
  isBluetoothSpeaker: z.boolean(),
  rate: createRangeSchema(MIN_SPEECH_RATE, MAX_SPEECH_RATE),
  /** Null is the system's default voice. */
  voice: z.object({ id: z.string(), name: z.string() }).nullable(),
});

export type SpeechSettings = z.infer<typeof speechSettingsSchema>;

export const SPEECH_SETTINGS_DOCUMENT: DocumentDefinition<SpeechSettings> = {
  name: 'speech',
  schema: speechSettingsSchema,
  defaults: {
    readsNotices: false,
    readsPaidEvents: false,
    readsChat: false,
    allowsSpeaker: false,
    bluetoothTypes: {},
    isBluetoothSpeaker: false,
    rate: 1,
    voice: null,
  },
};
