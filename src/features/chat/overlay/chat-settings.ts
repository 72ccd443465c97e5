import { z } from 'zod';
import type { DocumentDefinition } from '../../../lib/storage/stored-document';

export const STYLE_RANGES = {
  /** Pixels of a 480p frame, scaled with the resolution. */
  fontSize: { min: 12, max: 32 },
  widthPct: { min: 20, max: 60 },
  maxLines: { min: 3, max: 20 },
} as const;

const { fontSize, widthPct, maxLines } = STYLE_RANGES;

const chatSettingsSchema = z.object({
  fontSize: z.int().min(fontSize.min).max(fontSize.max),
  widthPct: z.int().min(widthPct.min).max(widthPct.max),
  maxLines: z.int().min(maxLines.min).max(maxLines.max),
  position: z.enum(['left', 'bottom', 'right']),
  /** False shows chat on the streamer's screen only. */
  isOnStream: z.boolean(),
  connectsAtLaunch: z.boolean(),
});

export type ChatSettings = z.infer<typeof chatSettingsSchema>;
export type ChatStyle = Pick<ChatSettings, 'fontSize' | 'widthPct' | 'maxLines' | 'position'>;

export const CHAT_SETTINGS_DOCUMENT: DocumentDefinition<ChatSettings> = {
  name: 'chatSettings',
  schema: chatSettingsSchema,
  defaults: {
    fontSize: 15,
    widthPct: 38,
    maxLines: 8,
    position: 'left',
    isOnStream: true,
    connectsAtLaunch: true,
  },
  // Chat that the streamer kept private must not go on air because its setting was damaged.
  fallbacks: { isOnStream: false },
};
