import { clamp } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '../../lib/parsing/parse-json';
import type { FrameSize } from '../../stream/frame-size';
import { createPlacement, getDefaultPageSize, placementSchema } from './placement';
import { type SourceContent, sourceContentSchema } from './source-content';
import { type SourceRole, sourceRoleSchema } from './source-role';

export const sourceOptionsSchema = z.object({
  placement: placementSchema,
  /** Clears the page's background and margin, as OBS does. */
  usesDefaultCss: z.boolean(),
  customCss: z.string(),
  /** Shown on the streamer's screen, and never on the stream. */
  isPrivate: z.boolean(),
  hasSound: z.boolean(),
  /** Whether the page was last seen to hide most of what is behind it. */
  isOpaque: z.boolean(),
});

export type SourceOptions = z.infer<typeof sourceOptionsSchema>;

export interface BrowserSource extends SourceOptions {
  id: string;
  name: string;
  /** Alert URLs hold account tokens, so a page is kept in secure storage under this key. Empty for other kinds. */
  contentRef: string;
  /** Undefined while secure storage cannot be read. */
  content: SourceContent | undefined;
  role: SourceRole;
  opacity: number;
  enabled: boolean;
  sortOrder: number;
}

export interface SourceInput extends Partial<SourceOptions> {
  name: string;
  content: SourceContent;
  role?: SourceRole;
  opacity?: number;
  enabled?: boolean;
}

export interface SourceRow
  extends Pick<BrowserSource, 'id' | 'name' | 'contentRef' | 'opacity' | 'sortOrder'> {
  role: string;
  enabled: number;
  /** Null in a row from schema 1. */
  optionsJson: string | null;
  /** A text or an image. Null for a page. */
  contentJson: string | null;
}

export function createDefaultOptions(frame: FrameSize): SourceOptions {
  const placement = createPlacement(getDefaultPageSize(frame), frame);
  return {
    placement,
    usesDefaultCss: true,
    customCss: '',
    isPrivate: false,
    hasSound: true,
    isOpaque: false,
  };
}

export function serializeOptions(source: BrowserSource): string {
  return JSON.stringify(sourceOptionsSchema.parse(source));
}

export function parseContent(json: string | null | undefined): SourceContent | undefined {
  return sourceContentSchema.safeParse(parseJson(json ?? '')).data;
}

function parseOptions({ optionsJson, enabled }: SourceRow, frame: FrameSize): SourceOptions {
  const defaults = createDefaultOptions(frame);
  if (optionsJson !== null)
    return sourceOptionsSchema.catch({ ...defaults, isPrivate: true }).parse(parseJson(optionsJson));
  // Schema 1 laid a page out at the frame's size, and an enabled one may have been covering the cameras.
  const placement = { pageSize: frame, x: 0, y: 0, scale: 1 };
  return { ...defaults, placement, usesDefaultCss: false, isOpaque: enabled === 1 };
}

export function parseRow(row: SourceRow, frame: FrameSize): BrowserSource {
  const { id, name, contentRef, sortOrder } = row;
  return {
    ...parseOptions(row, frame),
    id,
    name,
    contentRef,
    sortOrder,
    content: parseContent(row.contentJson),
    role: sourceRoleSchema.catch('cover').parse(row.role),
    opacity: clamp(row.opacity, 0, 1),
    enabled: row.enabled === 1,
  };
}
