import { isPlainObject } from 'es-toolkit';
import type { z } from 'zod';
import { parseJson } from '../parsing/parse-json';
import type { DocumentDefinition } from './stored-document';

export interface ParsedDocument<Value> {
  value: Value;
  isDamaged: boolean;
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
  { schema, defaults, fallbacks }: DocumentDefinition<Value>,
  json: string,
): ParsedDocument<Value> {
  const stored = parseJson(json);
  let value: Value = { ...defaults, ...fallbacks };
  if (!isPlainObject(stored)) return { value, isDamaged: true };
  const result = schema.safeParse({ ...defaults, ...stored });
  if (result.success) return { value: result.data, isDamaged: false };

  // Two passes: a stored minimum may be valid only once the stored maximum has been applied.
  for (const [key, field] of [...Object.entries(stored), ...Object.entries(stored)]) {
    value = applyField(schema, value, key, field);
  }
  return { value, isDamaged: true };
}
