import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { type BrowserSources, MAX_SOURCE_COUNT } from '../../browser-sources/browser-sources';
import { sourceOptionsSchema } from '../../browser-sources/source';
import { getSourceKind, sourceContentSchema } from '../../browser-sources/source-content';
import { sourceRoleSchema } from '../../browser-sources/source-role';
import { parseSourceUrl } from '../../browser-sources/source-url';
import type { BackupPart, PlannedChange } from './backup-part';

const entrySchema = sourceOptionsSchema.extend({
  name: z.string().min(1),
  role: sourceRoleSchema,
  opacity: z.number().min(0).max(1),
  enabled: z.boolean(),
  /** Null for a page that the backup leaves out, because its URL or HTML may hold a token. */
  content: sourceContentSchema.nullable(),
});

type Entry = z.infer<typeof entrySchema>;

interface Dependencies {
  browserSources: BrowserSources;
  createUuid(): string;
}

/** A URL that the form would refuse counts as left out. */
function removeInvalidUrl(entry: Entry): Entry {
  const url = entry.content?.url;
  return url !== undefined && 'error' in parseSourceUrl(url) ? { ...entry, content: null } : entry;
}

export function createSourcesPart({ browserSources, createUuid }: Dependencies): BackupPart {
  function isNew({ name, content }: Entry): boolean {
    return !browserSources
      .getState()
      .some((source) => source.name === name && (!content || isEqual(source.content, content)));
  }

  function planEntry({ content, opacity, enabled, ...fields }: Entry): PlannedChange {
    const id = createUuid();
    return {
      description: `Adds the source “${fields.name}”${content ? '' : ', turned off and without its address'}`,
      applyChange: async () => {
        await browserSources.saveSource({ ...fields, content: content ?? { html: '' } }, id);
        browserSources.setEnabled(id, enabled && content !== null);
        browserSources.setOpacity(id, opacity);
      },
      revertChange: () => browserSources.deleteSource(id),
    };
  }

  return {
    key: 'sources',
    readValue: (includesKeys) =>
      browserSources.getState().map(({ content, ...source }) => {
        const isIncluded = includesKeys || getSourceKind(content) !== 'page';
        return entrySchema.parse({ ...source, content: (isIncluded && content) || null });
      }),
    planChanges: async (value) =>
      z
        .array(entrySchema)
        .max(MAX_SOURCE_COUNT)
        .parse(value)
        .map(removeInvalidUrl)
        .filter(isNew)
        .map(planEntry),
  };
}
