import { z } from 'zod';
import { graphicTextSchema, pickedImageSchema } from '../../stream/graphic/graphic';
import { getUrlHost, parseSourceUrl } from './source-url';

export const MAX_HTML_LENGTH = 500_000;
export const MAX_NAME_LENGTH = 60;

/** Exactly one field is set. */
export const sourceContentSchema = z
  .object({
    url: z.string(),
    html: z.string(),
    text: z.object({ value: graphicTextSchema, color: z.string(), hasBackground: z.boolean() }),
    image: pickedImageSchema,
  })
  .partial()
  .refine((content) => Object.keys(content).length === 1);

export type SourceContent = z.infer<typeof sourceContentSchema>;

export const sourceKindSchema = z.enum(['page', 'text', 'image']);

export type SourceKind = z.infer<typeof sourceKindSchema>;

const HTML_TAG = /<(!doctype|!--|[a-z][a-z0-9-]*[\s/>])/i;

export function getSourceKind(content: SourceContent | undefined): SourceKind {
  if (content?.text) return 'text';
  return content?.image ? 'image' : 'page';
}

export function getDefaultName({ url, text, image }: SourceContent): string {
  if (image) return 'Image';
  const name = url ? getUrlHost(url) : (text?.value.replace(/\s+/g, ' ') ?? 'Custom HTML');
  // The pattern removes half of a surrogate pair.
  return name.slice(0, MAX_NAME_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

/** Reads a pasted web address or HTML document. */
export function parseSourceContent(text: string): SourceContent | { error: string } {
  const trimmed = text.trim();
  if (!HTML_TAG.test(trimmed) || /^[a-z]+:\S/i.test(trimmed)) return parseSourceUrl(trimmed);
  if (trimmed.length > MAX_HTML_LENGTH)
    return { error: `The HTML is longer than ${MAX_HTML_LENGTH} characters` };
  return { html: trimmed };
}
