import { clamp, pick, sortBy } from 'es-toolkit';
import { parseJson } from '../../lib/parsing/parse-json';
import { createSerialQueue } from '../../lib/state/serial-queue';
import { createStore, type ReadonlyStore } from '../../lib/state/store';
import type { RetryQueue } from '../../lib/storage/retry-queue';
import { createSecretVault, type VaultDependencies } from '../../lib/storage/secret-vault';
import type { Sql } from '../../lib/storage/sql';
import { getDefaultName, type SourceContent, type SourceInput, sourceContentSchema } from './source-content';
import { type SourceRole, sourceRoleSchema } from './source-role';

export const MAX_SOURCE_COUNT = 20;

export interface BrowserSource {
  id: string;
  name: string;
  /** Alert URLs hold account tokens, so the content is kept in secure storage under this key. */
  contentRef: string;
  /** Undefined while secure storage cannot be read. */
  content: SourceContent | undefined;
  role: SourceRole;
  opacity: number;
  enabled: boolean;
  sortOrder: number;
}

type SourceRow = Omit<BrowserSource, 'content' | 'enabled'> & { enabled: number };

/** The list is in drawing order, bottom first. Only `saveSource` waits for storage. */
export interface BrowserSources extends ReadonlyStore<BrowserSource[]> {
  /** Adds a source on top, or replaces the name, content and role of the one with `id`. */
  saveSource(input: SourceInput, id?: string): Promise<void>;
  setOpacity(id: string, opacity: number): void;
  setEnabled(id: string, enabled: boolean): void;
  /** An offset of 1 draws the source above the next one, and -1 below the previous one. */
  moveSource(id: string, offset: 1 | -1): void;
  deleteSource(id: string): void;
}

function parseRow(row: SourceRow): BrowserSource {
  return {
    ...row,
    content: undefined,
    role: sourceRoleSchema.catch('cover').parse(row.role),
    opacity: clamp(row.opacity, 0, 1),
    enabled: row.enabled === 1,
  };
}

interface Dependencies extends VaultDependencies {
  sql: Sql;
  databaseWrites: RetryQueue;
  keychainReads: RetryQueue;
}

export async function loadBrowserSources(dependencies: Dependencies): Promise<BrowserSources> {
  const { sql, createUuid, databaseWrites, keychainReads } = dependencies;
  const vault = createSecretVault(dependencies, 'browserSource');
  const rows = await sql.executeQuery<SourceRow>('SELECT * FROM browserSources ORDER BY sortOrder');
  const store = createStore(() => rows.map(parseRow));
  const runSerially = createSerialQueue();
  let maxSortOrder = rows.at(-1)?.sortOrder ?? 0;

  const findSource = (id: string): BrowserSource | undefined =>
    store.getState().find((source) => source.id === id);
  const setSources = (sources: BrowserSource[]): void => store.setState(sortBy(sources, ['sortOrder']), true);

  function applyChanges(changesById: Record<string, Partial<BrowserSource>>): void {
    setSources(store.getState().map((source) => ({ ...source, ...changesById[source.id] })));
  }

  function updateSources(changesById: Record<string, Partial<BrowserSource>>): void {
    applyChanges(changesById);
    const values = store.getState().map((source) => pick(source, ['id', 'opacity', 'enabled', 'sortOrder']));
    void databaseWrites.runTask('browserSources', () =>
      sql.executeQuery(
        `UPDATE browserSources
         SET opacity = value ->> 'opacity', enabled = value ->> 'enabled', sortOrder = value ->> 'sortOrder'
         FROM json_each(?) WHERE browserSources.id = value ->> 'id'`,
        [JSON.stringify(values)],
      ),
    );
  }

  async function loadContent({ id, contentRef }: SourceRow): Promise<void> {
    const json = await vault.readSecret(contentRef);
    // A retried read may finish after the source was edited.
    if (findSource(id)?.contentRef !== contentRef) return;
    applyChanges({ [id]: { content: sourceContentSchema.safeParse(parseJson(json ?? '')).data } });
  }

  async function saveSource(input: SourceInput, id: string): Promise<void> {
    const previous = findSource(id);
    if (!previous && store.getState().length >= MAX_SOURCE_COUNT) {
      throw new RangeError(`The source count is limited to ${MAX_SOURCE_COUNT}`);
    }
    const { content, role = previous?.role ?? 'overlay' } = input;
    const saved = { name: input.name || getDefaultName(content), contentRef: '', content, role };
    const sortOrder = previous?.sortOrder ?? ++maxSortOrder;
    // Not an upsert, which would restore a source that is deleted meanwhile.
    const statement = previous
      ? 'UPDATE browserSources SET name = ?2, contentRef = ?3, role = ?5 WHERE id = ?1'
      : 'INSERT INTO browserSources VALUES (?1, ?2, ?3, 1, 1, ?4, ?5)';
    await vault.replaceSecret(previous?.contentRef, JSON.stringify(content), (reference) => {
      saved.contentRef = reference;
      return sql.executeQuery(statement, [id, saved.name, reference, sortOrder, role]);
    });
    if (previous) applyChanges({ [id]: saved });
    else setSources([...store.getState(), { ...saved, id, opacity: 1, enabled: true, sortOrder }]);
  }

  function moveSource(id: string, offset: number): void {
    const source = findSource(id);
    const neighbor = source && store.getState()[store.getState().indexOf(source) + offset];
    if (!source || !neighbor) return;
    updateSources({
      [id]: { sortOrder: neighbor.sortOrder },
      [neighbor.id]: { sortOrder: source.sortOrder },
    });
  }

  function deleteSource(id: string): void {
    const source = findSource(id);
    if (!source) return;
    setSources(store.getState().filter((other) => other !== source));
    void databaseWrites.runTask(`browserSources.${id}`, async () => {
      await sql.executeQuery('DELETE FROM browserSources WHERE id = ?', [id]);
      await vault.discardSecret(source.contentRef);
    });
  }

  await Promise.all(rows.map((row) => keychainReads.runTask(row.contentRef, () => loadContent(row))));
  await vault.deleteUnreferenced(rows.map(({ contentRef }) => contentRef));

  return {
    ...store,
    saveSource: (input, id = createUuid()) => runSerially(() => saveSource(input, id)),
    moveSource,
    deleteSource,
    setOpacity: (id, opacity) => updateSources({ [id]: { opacity } }),
    setEnabled: (id, enabled) => updateSources({ [id]: { enabled } }),
  };
}
