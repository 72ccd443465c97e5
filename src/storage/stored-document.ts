import { isPlainObject } from 'es-toolkit';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { parseJson } from '../parsing/parse-json';
import { createSerialQueue } from '../state/serial-queue';
import type { ReadonlyStore } from '../state/store';
import type { Sql } from './sql';

export const SAVE_FAILED_MESSAGE = 'Could not save. Free some storage and try again.';

export interface DocumentDefinition<Value> {
  name: string;
  schema: z.ZodType<Value>;
  defaults: Value;
}

/** A JSON object in the `documents` table. Its state always satisfies the schema. */
export interface StoredDocument<Value> extends ReadonlyStore<Value> {
  /** The message for the first rule that the changes would break. */
  findError(changes: Partial<Value>): string | undefined;
  /** Applies at once. If the write fails, shows a toast and resolves to false. Rejects invalid changes. */
  update(changes: Partial<Value>): Promise<boolean>;
}

export interface DocumentDependencies {
  sql: Sql;
  showToast(message: string): void;
}

/** Keeps every stored field that is valid, and uses the default for the others. */
export function parseDocument<Value>({ schema, defaults }: DocumentDefinition<Value>, json: string): Value {
  const stored = parseJson(json);
  if (!isPlainObject(stored)) return defaults;
  const result = schema.safeParse({ ...defaults, ...stored });
  if (result.success) return result.data;

  let value = defaults;
  // Two passes: a stored minimum may be valid only once the stored maximum has been applied.
  for (const [key, field] of [...Object.entries(stored), ...Object.entries(stored)]) {
    value = schema.safeParse({ ...value, [key]: field }).data ?? value;
  }
  return value;
}

export async function loadDocument<Value extends object>(
  { sql, showToast }: DocumentDependencies,
  definition: DocumentDefinition<Value>,
): Promise<StoredDocument<Value>> {
  const { name, schema, defaults } = definition;
  const [row] = await sql.executeQuery<{ json: string }>('SELECT json FROM documents WHERE name = ?', [name]);
  const store = createStore(() => (row ? parseDocument(definition, row.json) : defaults));
  const runSerially = createSerialQueue();

  async function writeDocument(): Promise<boolean> {
    try {
      await sql.executeQuery('REPLACE INTO documents VALUES (?, ?)', [
        name,
        JSON.stringify(store.getState()),
      ]);
      return true;
    } catch {
      showToast(SAVE_FAILED_MESSAGE);
      return false;
    }
  }

  return {
    ...store,
    findError: (changes) => schema.safeParse({ ...store.getState(), ...changes }).error?.issues[0]?.message,
    update: async (changes) => {
      store.setState(schema.parse({ ...store.getState(), ...changes }), true);
      return runSerially(writeDocument);
    },
  };
}
