import { z } from 'zod';

export const KICK_ID = /^[1-9]\d{0,15}$/;

const kickIdSchema = z.string().regex(KICK_ID);
export const kickIdsSchema = z.object({
  chatroomId: kickIdSchema,
  channelId: kickIdSchema.optional(),
  userId: kickIdSchema.optional(),
});

/** A look-up gives all three. The user can type only `chatroomId`. */
export type KickIds = z.infer<typeof kickIdsSchema>;
