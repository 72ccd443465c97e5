import { isPlainObject } from 'es-toolkit';
import type { z } from 'zod';
import { parseJson } from '../parsing/parse-json';

/** More than one field or list item contains. It keeps the parse time linear in the length of the text. */
const MAX_DISCARDED_COMMAS = 32;

export interface DocumentFormat<Value> {
  schema: z.ZodType<Value>;
  /** For a field that was never written. */
  defaults: Value;
  /** For a field that was written but cannot be read, where its default would not be safe. */
  fallbacks?: Partial<Value>;
}

export interface ParsedDocument<Value> {
  value: Value;
  isDamaged: boolean;
}

/** Parses the fields and list items that precede the point where `json` was cut off. */
function parseTruncatedJson(json: string): unknown {
  const commaIndexes = [...json.matchAll(/,/g)].map(({ index }) => index);
  for (const index of commaIndexes.slice(-MAX_DISCARDED_COMMAS).reverse()) {
    const prefix = json.slice(0, index);
    const parsed = parseJson(`${prefix}}`) ?? parseJson(`${prefix}]}`);
    if (parsed) return parsed;
  }
  return undefined;
}

/** Returns `value` with the field applied if it is valid. Of a list, the valid items are applied. */
function applyField<Value>(schema: z.ZodType<Value>, value: Value, key: string, field: unknown): Value {
  const result = schema.safeParse({ ...value, [key]: field });
  if (result.success) return result.data;
  if (!Array.isArray(field)) return value;
  const invalidIndexes = new Set(result.error.issues.map(({ path }) => path[1]));
  const validItems = field.filter((_, index) => !invalidIndexes.has(index));
  return schema.safeParse({ ...value, [key]: validItems }).data ?? value;
}

/** Keeps every stored field and list item that is valid. Other fields take their fallback, or else their default. */
export function parseDocument<Value>(
  { schema, defaults, fallbacks }: DocumentFormat<Value>,
  json: string,
): ParsedDocument<Value> {
  const stored = parseJson(json);
  const result = isPlainObject(stored) ? schema.safeParse({ ...defaults, ...stored }) : undefined;
  if (result?.success) return { value: result.data, isDamaged: false };

  const readable = stored ?? parseTruncatedJson(json);
  const fields = isPlainObject(readable) ? Object.entries(readable) : [];
  let value: Value = { ...defaults, ...fallbacks };
  // Two passes: a stored minimum may be valid only once the stored maximum has been applied.
  for (const [key, field] of [...fields, ...fields]) {
    value = applyField(schema, value, key, field);
  }
  return { value, isDamaged: true };
}
