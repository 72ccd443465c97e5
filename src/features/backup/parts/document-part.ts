import { isEqual, omit, pick } from 'es-toolkit';
import { z } from 'zod';
import type { StoredDocument } from '../../../lib/storage/stored-document';
import type { BackupPart } from './backup-part';

/** `localFields` belong to one phone, and are neither exported nor imported. */
export function createDocumentPart<Value extends object>(
  key: string,
  label: string,
  document: Pick<StoredDocument<Value>, 'getState' | 'findError' | 'update'>,
  localFields: (keyof Value)[] = [],
): BackupPart {
  const readValue = (): Record<string, unknown> => omit(document.getState(), localFields);
  const schema = z
    .record(z.string(), z.unknown())
    .transform((fields) => pick(fields, Object.keys(readValue())) as Partial<Value>)
    .refine((fields) => document.findError(fields) === undefined);

  return {
    key,
    readValue,
    planChanges: async (value) => {
      const fields = schema.parse(value);
      const previous = document.getState();
      const names = Object.keys(fields) as (keyof Value)[];
      const changeCount = names.filter((name) => !isEqual(fields[name], previous[name])).length;
      if (changeCount === 0) return [];
      return [
        {
          description: `${label}: ${changeCount} ${changeCount === 1 ? 'value changes' : 'values change'}`,
          applyChange: () => document.update(fields),
          revertChange: () => document.update(pick(previous, names)),
        },
      ];
    },
  };
}
