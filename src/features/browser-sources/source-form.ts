import { z } from 'zod';
import { parseNumber } from '../../lib/parsing/parse-number';
import { createIntegerRangeSchema } from '../../lib/parsing/range-schema';
import type { FrameSize } from '../../stream/frame-size';
import { graphicTextSchema, pickedImageSchema } from '../../stream/graphic/graphic';
import { colors } from '../../ui/theme';
import { createPlacement, orientPlacement, type Placement, replacePageSize } from './placement';
import { type BrowserSource, createDefaultOptions, type SourceInput } from './source';
import {
  getDefaultName,
  MAX_NAME_LENGTH,
  parseSourceContent,
  type SourceContent,
  type SourceKind,
  sourceKindSchema,
} from './source-content';
import { getDefaultRole, sourceRoleSchema } from './source-role';

const MAX_CSS_LENGTH = 100_000;
const TEXT_PAGE_SIZE: FrameSize = { widthPx: 800, heightPx: 160 };

const pageLengthSchema = createIntegerRangeSchema(16, 4096, 'px');

const fieldsSchema = z.object({
  kind: sourceKindSchema,
  name: z.string().trim().max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`),
  /** Undefined until the user chooses one. */
  role: sourceRoleSchema.optional(),
  isPrivate: z.boolean(),
  page: z.string(),
  pageWidth: z.string(),
  pageHeight: z.string(),
  usesDefaultCss: z.boolean(),
  customCss: z.string().trim().max(MAX_CSS_LENGTH, `The CSS is longer than ${MAX_CSS_LENGTH} characters`),
  text: graphicTextSchema,
  color: z.string(),
  hasBackground: z.boolean(),
  image: pickedImageSchema.nullable(),
});

export type SourceFields = z.input<typeof fieldsSchema>;

function readContent({
  kind,
  page,
  text,
  color,
  hasBackground,
  image,
}: SourceFields): SourceContent | { error: string } {
  if (kind === 'page') return parseSourceContent(page);
  if (kind === 'image') return image ? { image } : { error: 'Choose an image' };
  return text ? { text: { value: text, color, hasBackground } } : { error: 'Enter the text to show' };
}

/** The error of each kind's content goes to the field that has the kind's name. */
export const sourceFormSchema = fieldsSchema.transform((fields, context) => {
  const { kind, name, isPrivate, usesDefaultCss, customCss, image } = fields;
  const addIssue = (field: keyof SourceFields, message?: string): never => {
    context.addIssue({ code: 'custom', path: [field], message });
    return z.NEVER;
  };
  function readLength(field: 'pageWidth' | 'pageHeight'): number {
    const { data, error } = pageLengthSchema.safeParse(parseNumber(fields[field], 'px'));
    return data ?? addIssue(field, error?.issues[0]?.message);
  }
  const pageSize = {
    widthPx: image?.widthPx ?? readLength('pageWidth'),
    heightPx: image?.heightPx ?? readLength('pageHeight'),
  };
  const content = readContent(fields);
  if ('error' in content) return addIssue(kind, content.error);
  const role = fields.role ?? getDefaultRole(fields);
  if (!role) return addIssue('role', 'Choose Alert if this page shows your alerts');
  return { name, role, isPrivate, usesDefaultCss, customCss, content, pageSize };
});

export type SourceFormOutput = z.output<typeof sourceFormSchema>;

export function createFormFields(
  kind: SourceKind,
  source: BrowserSource | undefined,
  frame: FrameSize,
): SourceFields {
  const { placement, isPrivate, usesDefaultCss, customCss } = source ?? createDefaultOptions(frame);
  const { url, html, text, image = null } = source?.content ?? {};
  const pageSize = kind === 'text' && !source ? TEXT_PAGE_SIZE : orientPlacement(placement, frame).pageSize;
  // A default name is left empty, so that it follows changed content.
  const hasDefaultName = source?.content && source.name === getDefaultName(source.content);
  return {
    kind,
    name: hasDefaultName ? '' : (source?.name ?? ''),
    role: source?.role,
    isPrivate,
    page: url ?? html ?? '',
    pageWidth: String(pageSize.widthPx),
    pageHeight: String(pageSize.heightPx),
    usesDefaultCss,
    customCss,
    text: text?.value ?? '',
    color: text?.color ?? colors.white,
    hasBackground: text?.hasBackground ?? false,
    image,
  };
}

export function createSourceInput(
  { pageSize, ...input }: SourceFormOutput,
  previous: Placement | undefined,
  frame: FrameSize,
): SourceInput {
  return {
    ...input,
    placement: previous ? replacePageSize(previous, pageSize, frame) : createPlacement(pageSize, frame),
  };
}
