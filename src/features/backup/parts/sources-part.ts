import { isEqual, pull } from 'es-toolkit';
import { z } from 'zod';
import { type BrowserSources, MAX_SOURCE_COUNT } from '../../browser-sources/browser-sources';
import { type BrowserSource, sourceOptionsSchema } from '../../browser-sources/source';
import { getSourceKind, type SourceContent, sourceContentSchema } from '../../browser-sources/source-content';
import { sourceRoleSchema } from '../../browser-sources/source-role';
import { parseSourceUrl } from '../../browser-sources/source-url';
import type { BackupPart, PlannedChange } from './backup-part';

/** The content of a page that was imported without its address. */
const EMPTY_CONTENT = { html: '' };

const entrySchema = sourceOptionsSchema.extend({
  name: z.string().min(1),
  role: sourceRoleSchema,
  opacity: z.number().min(0).max(1),
  enabled: z.boolean(),
  /** Null for a page that the backup leaves out. */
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

  function planAddition({ content, enabled, ...fields }: Entry): PlannedChange {
    const id = createUuid();
    return {
      description: `Adds the source “${fields.name}”${content ? '' : ', turned off and without its address'}`,
      applyChange: () =>
        browserSources.saveSource(
          { ...fields, content: content ?? EMPTY_CONTENT, enabled: enabled && content !== null },
          id,
        ),
      revertChange: () => browserSources.deleteSource(id),
    };
  }

  function planCompletion(source: BrowserSource, content: SourceContent, importedCss: string): PlannedChange {
    const { id, name, enabled, customCss } = source;
    return {
      description: `Adds the address of the source “${name}”${enabled ? '' : ', which stays turned off'}`,
      applyChange: () =>
        browserSources.saveSource({ name, content, customCss: customCss || importedCss }, id),
      revertChange: () => browserSources.saveSource({ name, content: EMPTY_CONTENT, customCss }, id),
    };
  }

  function planEntries(entries: Entry[]): PlannedChange[] {
    const emptySources = browserSources
      .getState()
      .filter(({ content }) => !content || isEqual(content, EMPTY_CONTENT));
    return entries.filter(isNew).map((entry) => {
      const source = emptySources.find(({ name }) => name === entry.name);
      if (!source || !entry.content) return planAddition(entry);
      // Names are not unique, and each source takes one address.
      pull(emptySources, [source]);
      return planCompletion(source, entry.content, entry.customCss);
    });
  }

  return {
    key: 'sources',
    readValue: (includesKeys) =>
      browserSources.getState().map((source) => {
        const entry = entrySchema.parse({ ...source, content: source.content ?? null });
        const omitsPage = !includesKeys && getSourceKind(source.content) === 'page';
        // A page's URL, HTML and CSS may each hold a token.
        return omitsPage ? { ...entry, content: null, customCss: '' } : entry;
      }),
    planChanges: async (value) =>
      planEntries(z.array(entrySchema).max(MAX_SOURCE_COUNT).parse(value).map(removeInvalidUrl)),
  };
}
