import { z } from 'zod';

/**
 * Decides what is painted while a source's page cannot render.
 * - `overlay`: its last frame.
 * - `alert`: the scene without it.
 * - `cover`: its last frame, and no camera while it has none.
 */
export const sourceRoleSchema = z.enum(['overlay', 'alert', 'cover']);

export type SourceRole = z.infer<typeof sourceRoleSchema>;
