import { createStore, type ReadonlyStore } from '../state/store';
import { type DamageLog, insertDamagedPart } from './damage-log';
import { type DocumentFormat, parseDocument } from './parse-document';
import type { RetryQueue } from './retry-queue';
import type { Sql } from './sql';

export const SAVE_FAILED_MESSAGE = 'Could not save. Free some storage and try again.';

export interface DocumentDefinition<Value> extends DocumentFormat<Value> {
  name: string;
}

/** A JSON object in the `documents` table. Its state always satisfies the schema. */
export interface StoredDocument<Value> extends ReadonlyStore<Value> {
  /** The message for the first rule that the changes would break. */
  findError(changes: Partial<Value>): string | undefined;
  /** Applies at once. If the write fails, resolves to false and retries it. Rejects invalid changes. */
  update(changes: Partial<Value>): Promise<boolean>;
}

export interface DocumentDependencies {
  sql: Sql;
  databaseWrites: RetryQueue;
  damageLog: DamageLog;
}

/** Whether damage, rather than a document that was never written, may explain a missing row. */
function isRowLost(damageLog: DamageLog, name: string): boolean {
  return damageLog.getState().some((part) => [name, 'documents', 'database'].includes(part));
}

export async function loadDocument<Value extends object>(
  { sql, databaseWrites, damageLog }: DocumentDependencies,
  definition: DocumentDefinition<Value>,
): Promise<StoredDocument<Value>> {
  const { name, schema, defaults, fallbacks } = definition;
  const [row] = await sql.executeQuery<{ json: string }>('SELECT json FROM documents WHERE name = ?', [name]);
  const store = createStore(() => defaults);
  let damagedJson: string | undefined;

  function writeDocument(): Promise<boolean> {
    return databaseWrites.runTask(`documents.${name}`, async () => {
      // The damaged text is overwritten only once it has been set aside.
      if (damagedJson !== undefined) await insertDamagedPart(sql, name, damagedJson);
      damagedJson = undefined;
      await sql.executeQuery('REPLACE INTO documents VALUES (?, ?)', [
        name,
        JSON.stringify(store.getState()),
      ]);
    });
  }

  if (row) {
    const { value, isDamaged } = parseDocument(definition, row.json);
    store.setState(value, true);
    if (isDamaged) {
      damagedJson = row.json;
      damageLog.recordDamage(name);
      await writeDocument();
    }
  } else if (fallbacks && isRowLost(damageLog, name)) {
    store.setState(fallbacks);
    await writeDocument();
  }

  return {
    ...store,
    findError: (changes) => schema.safeParse({ ...store.getState(), ...changes }).error?.issues[0]?.message,
    update: async (changes) => {
      store.setState(schema.parse({ ...store.getState(), ...changes }), true);
      return writeDocument();
    },
  };
}
