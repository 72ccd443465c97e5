import { pick } from 'es-toolkit';
import type { Sql, SqlValue } from '../../lib/storage/sql';
import { type BrowserSource, type SourceRow, serializeOptions } from './source';

function listEditedValues(source: BrowserSource): SqlValue[] {
  const { id, name, contentRef, role, content } = source;
  return [name, contentRef, role, serializeOptions(source), contentRef ? null : JSON.stringify(content), id];
}

export function listSourceRows(sql: Sql): Promise<SourceRow[]> {
  return sql.executeQuery<SourceRow>('SELECT * FROM browserSources ORDER BY sortOrder');
}

export async function insertSource(sql: Sql, source: BrowserSource): Promise<void> {
  await sql.executeQuery(
    `INSERT INTO browserSources (name, contentRef, role, optionsJson, contentJson, id, sortOrder, opacity, enabled)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [...listEditedValues(source), source.sortOrder, source.opacity, Number(source.enabled)],
  );
}

/** Writes what the editor changes. */
export async function updateSource(sql: Sql, source: BrowserSource): Promise<void> {
  await sql.executeQuery(
    'UPDATE browserSources SET name = ?, contentRef = ?, role = ?, optionsJson = ?, contentJson = ? WHERE id = ?',
    listEditedValues(source),
  );
}

/** Writes what applies at once, for all sources in one statement. */
export async function updateSourceSettings(sql: Sql, sources: BrowserSource[]): Promise<void> {
  const values = sources.map((source) => ({
    ...pick(source, ['id', 'opacity', 'enabled', 'sortOrder']),
    optionsJson: serializeOptions(source),
  }));
  await sql.executeQuery(
    `UPDATE browserSources
     SET opacity = value ->> 'opacity', enabled = value ->> 'enabled', sortOrder = value ->> 'sortOrder',
       optionsJson = value ->> 'optionsJson'
     FROM json_each(?) WHERE browserSources.id = value ->> 'id'`,
    [JSON.stringify(values)],
  );
}
