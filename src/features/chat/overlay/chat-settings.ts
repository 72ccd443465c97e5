import { z } from 'zod';
import type { DocumentDefinition } from '../../../lib/storage/stored-document';
import { DEFAULT_FILTER_RULES, filterRulesSchema } from '../filters/filter-rules';

export const STYLE_RANGES = {
  /** Pixels of a 480p frame, scaled with the resolution. */
  fontSize: { min: 12, max: 32 },
  widthPct: { min: 20, max: 60 },
  maxLines: { min: 3, max: 20 },
  fadeAfterSeconds: { min: 0, max: 120, step: 5 },
} as const;

const { fontSize, widthPct, maxLines, fadeAfterSeconds } = STYLE_RANGES;

const chatSettingsSchema = filterRulesSchema.extend({
  fontSize: z.int().min(fontSize.min).max(fontSize.max),
  widthPct: z.int().min(widthPct.min).max(widthPct.max),
  maxLines: z.int().min(maxLines.min).max(maxLines.max),
  position: z.enum(['left', 'bottom', 'right']),
  /** 0 keeps a line until newer ones replace it. */
  fadeAfterSeconds: z.int().min(fadeAfterSeconds.min).max(fadeAfterSeconds.max),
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
    ...DEFAULT_FILTER_RULES,
    fontSize: 15,
    widthPct: 38,
    maxLines: 8,
    position: 'left',
    fadeAfterSeconds: 0,
    isOnStream: true,
    connectsAtLaunch: true,
  },
  // Chat that the streamer kept private must not go on air because its setting was damaged.
  fallbacks: { isOnStream: false },
};
