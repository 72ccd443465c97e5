import { attemptAsync, clamp } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { parseJson } from '../parsing/parse-json';
import type { AppContext } from '../runtime/app-context';
import { createSerialQueue } from '../state/serial-queue';
import type { ReadonlyStore } from '../state/store';
import { createSecretVault } from '../storage/secret-vault';
import { getDefaultName, type SourceContent, type SourceInput, sourceContentSchema } from './source-content';

export const MAX_SOURCE_COUNT = 20;

export interface BrowserSource {
  id: string;
  name: string;
  /** Alert URLs hold account tokens, so the content is kept in secure storage under this key. */
  contentRef: string;
  /** Undefined if secure storage could not be read. */
  content: SourceContent | undefined;
  opacity: number;
  enabled: boolean;
  sortOrder: number;
}

type SourceRow = Omit<BrowserSource, 'content' | 'enabled'> & { enabled: number };

/** The list is in drawing order, bottom first. */
export interface BrowserSources extends ReadonlyStore<BrowserSource[]> {
  /** Adds a source on top, or replaces the name and content of the one with `id`. */
  saveSource(input: SourceInput, id?: string): Promise<void>;
  setOpacity(id: string, opacity: number): Promise<void>;
  setEnabled(id: string, enabled: boolean): Promise<void>;
  /** An offset of 1 draws the source above the next one, and -1 below the previous one. */
  moveSource(id: string, offset: 1 | -1): Promise<void>;
  deleteSource(id: string): Promise<void>;
}

export async function loadBrowserSources(context: AppContext): Promise<BrowserSources> {
  const { sql, createUuid } = context;
  const vault = createSecretVault(context, 'browserSource');
  const store = createStore<BrowserSource[]>(() => []);
  const runSerially = createSerialQueue();
  const findSource = (id: string): BrowserSource | undefined =>
    store.getState().find((source) => source.id === id);

  async function readContent({ id, contentRef }: SourceRow): Promise<SourceContent | undefined> {
    const loaded = findSource(id);
    if (loaded?.content && loaded.contentRef === contentRef) return loaded.content;
    const [, json] = await attemptAsync(() => vault.readSecret(contentRef));
    return sourceContentSchema.safeParse(parseJson(json ?? '')).data;
  }

  async function reloadRows(): Promise<void> {
    const rows = await sql.executeQuery<SourceRow>('SELECT * FROM browserSources ORDER BY sortOrder');
    const sources = rows.map(async (row) => ({
      ...row,
      content: await readContent(row),
      opacity: clamp(row.opacity, 0, 1),
      enabled: row.enabled === 1,
    }));
    store.setState(await Promise.all(sources), true);
  }

  function writeAndReload(write: () => Promise<unknown>): Promise<void> {
    return runSerially(() => write().then(reloadRows));
  }

  async function saveSource({ name, content }: SourceInput, id: string): Promise<void> {
    const previous = findSource(id);
    if (!previous && store.getState().length >= MAX_SOURCE_COUNT) {
      throw new RangeError(`The source count is limited to ${MAX_SOURCE_COUNT}`);
    }
    await vault.replaceSecret(previous?.contentRef, JSON.stringify(content), (reference) =>
      sql.executeQuery(
        `INSERT INTO browserSources
         VALUES (?1, ?2, ?3, 1, 1, (SELECT coalesce(max(sortOrder), 0) + 1 FROM browserSources))
         ON CONFLICT (id) DO UPDATE SET name = ?2, contentRef = ?3`,
        [id, name || getDefaultName(content), reference],
      ),
    );
  }

  async function moveSource(id: string, offset: number): Promise<void> {
    const source = findSource(id);
    const neighbor = source && store.getState()[store.getState().indexOf(source) + offset];
    if (!source || !neighbor) return;
    await sql.executeQuery(
      'UPDATE browserSources SET sortOrder = CASE id WHEN ?1 THEN ?4 ELSE ?2 END WHERE id IN (?1, ?3)',
      [source.id, source.sortOrder, neighbor.id, neighbor.sortOrder],
    );
  }

  async function deleteSource(id: string): Promise<void> {
    const source = findSource(id);
    await sql.executeQuery('DELETE FROM browserSources WHERE id = ?', [id]);
    if (source) await vault.discardSecret(source.contentRef);
  }

  await reloadRows();
  await vault.deleteUnreferenced(store.getState().map(({ contentRef }) => contentRef));

  return {
    ...store,
    saveSource: (input, id = createUuid()) => writeAndReload(() => saveSource(input, id)),
    moveSource: (id, offset) => writeAndReload(() => moveSource(id, offset)),
    deleteSource: (id) => writeAndReload(() => deleteSource(id)),
    setOpacity: (id, opacity) =>
      writeAndReload(() =>
        sql.executeQuery('UPDATE browserSources SET opacity = ? WHERE id = ?', [opacity, id]),
      ),
    setEnabled: (id, enabled) =>
      writeAndReload(() =>
        sql.executeQuery('UPDATE browserSources SET enabled = ? WHERE id = ?', [Number(enabled), id]),
      ),
  };
}
