import { sortBy } from 'es-toolkit';
import { createSerialQueue } from '../../lib/state/serial-queue';
import { createStore, type ReadonlyStore, type Store } from '../../lib/state/store';
import type { RetryQueue } from '../../lib/storage/retry-queue';
import { createSecretVault, type VaultDependencies } from '../../lib/storage/secret-vault';
import type { Sql } from '../../lib/storage/sql';
import { getFrameSize } from '../../stream/frame-size';
import type { Settings } from '../../stream/settings';
import type { Placement } from './placement';
import {
  type BrowserSource,
  createDefaultOptions,
  parseContent,
  parseRow,
  type SourceInput,
  type SourceOptions,
  type SourceRow,
} from './source';
import { getDefaultName, getSourceKind } from './source-content';
import { insertSource, listSourceRows, updateSource, updateSourceSettings } from './source-table';

export const MAX_SOURCE_COUNT = 20;

/** The list is in drawing order, bottom first. Only `saveSource` waits for storage. */
export interface BrowserSources extends ReadonlyStore<BrowserSource[]> {
  /** By source id. A draft moves a source's picture while its placement is edited. */
  placementDrafts: Store<Record<string, Placement>>;
  /** Adds a source on top, or replaces the given fields of the one with `id`. */
  saveSource(input: SourceInput, id?: string): Promise<void>;
  setOptions(id: string, options: Partial<SourceOptions>): void;
  setOpacity(id: string, opacity: number): void;
  setEnabled(id: string, enabled: boolean): void;
  /** An offset of 1 draws the source above the next one, and -1 below the previous one. */
  moveSource(id: string, offset: 1 | -1): void;
  deleteSource(id: string): void;
}

interface Dependencies extends VaultDependencies {
  sql: Sql;
  databaseWrites: RetryQueue;
  keychainReads: RetryQueue;
  settings: ReadonlyStore<Settings>;
}

export async function loadBrowserSources(dependencies: Dependencies): Promise<BrowserSources> {
  const { sql, createUuid, databaseWrites, keychainReads, settings } = dependencies;
  const vault = createSecretVault(dependencies, 'browserSource');
  const rows = await listSourceRows(sql);
  const store = createStore(() => rows.map((row) => parseRow(row, getFrameSize(settings.getState()))));
  const runSerially = createSerialQueue();
  let maxSortOrder = rows.at(-1)?.sortOrder ?? 0;

  const findSource = (id: string): BrowserSource | undefined =>
    store.getState().find((source) => source.id === id);
  const setSources = (sources: BrowserSource[]): void => store.setState(sortBy(sources, ['sortOrder']), true);
  const writeSettings = (): void =>
    void databaseWrites.runTask('browserSources', () => updateSourceSettings(sql, store.getState()));

  function applyChanges(changesById: Record<string, Partial<BrowserSource>>): void {
    setSources(store.getState().map((source) => ({ ...source, ...changesById[source.id] })));
  }

  function updateSources(changesById: Record<string, Partial<BrowserSource>>): void {
    applyChanges(changesById);
    writeSettings();
  }

  async function loadContent({ id, contentRef }: SourceRow): Promise<void> {
    const json = await vault.readSecret(contentRef);
    // A retried read may finish after the source was edited.
    if (findSource(id)?.contentRef === contentRef) applyChanges({ [id]: { content: parseContent(json) } });
  }

  function createDefaults(id: string): Omit<BrowserSource, 'name' | 'content' | 'contentRef'> {
    if (store.getState().length >= MAX_SOURCE_COUNT) {
      throw new RangeError(`The source count is limited to ${MAX_SOURCE_COUNT}`);
    }
    const options = createDefaultOptions(getFrameSize(settings.getState()));
    return { ...options, id, role: 'overlay', opacity: 1, enabled: true, sortOrder: ++maxSortOrder };
  }

  async function saveSource(input: SourceInput, id: string): Promise<void> {
    const previous = findSource(id);
    const base = previous ?? createDefaults(id);
    const changes = {
      ...input,
      name: input.name || getDefaultName(input.content),
      role: input.role ?? base.role,
      contentRef: '',
    };
    // Not an upsert, which would restore a source that is deleted meanwhile.
    const writeRow = (): Promise<void> =>
      (previous ? updateSource : insertSource)(sql, { ...base, ...changes });
    if (getSourceKind(input.content) === 'page') {
      await vault.replaceSecret(previous?.contentRef, JSON.stringify(input.content), (reference) => {
        changes.contentRef = reference;
        return writeRow();
      });
    } else await writeRow();
    if (previous) updateSources({ [id]: changes });
    else setSources([...store.getState(), { ...base, ...changes }]);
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
      if (source.contentRef) await vault.discardSecret(source.contentRef);
    });
  }

  const pageRows = rows.filter(({ contentRef }) => contentRef);
  await Promise.all(pageRows.map((row) => keychainReads.runTask(row.contentRef, () => loadContent(row))));
  await vault.deleteUnreferenced(pageRows.map(({ contentRef }) => contentRef));
  // Stores the page sizes of schema 1 before the resolution can change.
  if (rows.some(({ optionsJson }) => optionsJson === null)) writeSettings();

  return {
    ...store,
    placementDrafts: createStore(() => ({})),
    saveSource: (input, id = createUuid()) => runSerially(() => saveSource(input, id)),
    moveSource,
    deleteSource,
    setOptions: (id, options) => updateSources({ [id]: options }),
    setOpacity: (id, opacity) => updateSources({ [id]: { opacity } }),
    setEnabled: (id, enabled) => updateSources({ [id]: { enabled } }),
  };
}
