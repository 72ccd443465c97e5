import type { Sql } from '../../lib/storage/sql';
import type { KeyLengthBytes } from './address/limits';
import type { DestinationKind } from './address/platforms';

export interface Destination {
  id: string;
  kind: DestinationKind;
  name: string;
  /** Only the scheme, host, port and RTMP application. */
  url: string;
  /** RTMP ignores this, `bonding` and `keyLengthBytes`. */
  latencyMs: number;
  bonding: boolean;
  keyLengthBytes: KeyLengthBytes | null;
  /** The key of its `Credentials` in secure storage. */
  credentialsRef: string;
  createdAt: string;
  updatedAt: string;
}

type DestinationRow = Omit<Destination, 'bonding'> & { bonding: number };

const COLUMNS = [
  'id',
  'kind',
  'name',
  'url',
  'latencyMs',
  'bonding',
  'keyLengthBytes',
  'credentialsRef',
  'createdAt',
  'updatedAt',
] as const;

/** In the order in which they were added. */
export async function readDestinationRows(sql: Sql): Promise<Destination[]> {
  const rows = await sql.executeQuery<DestinationRow>('SELECT * FROM destinations ORDER BY rowid');
  return rows.map((row) => ({ ...row, bonding: row.bonding === 1 }));
}

/** Inserts or updates in one statement, which is atomic and flushes to storage once. */
export async function writeDestinationRows(sql: Sql, destinations: Destination[]): Promise<void> {
  if (destinations.length === 0) return;
  const rows = destinations.map((destination) => ({ ...destination, bonding: Number(destination.bonding) }));
  const placeholders = `(${COLUMNS.map(() => '?').join()})`;
  await sql.executeQuery(
    `INSERT INTO destinations (${COLUMNS.join()}) VALUES ${rows.map(() => placeholders).join()}
     ON CONFLICT (id) DO UPDATE SET ${COLUMNS.map((column) => `${column} = excluded.${column}`).join()}`,
    rows.flatMap((row) => COLUMNS.map((column) => row[column])),
  );
}

export async function deleteDestinationRow(sql: Sql, id: string): Promise<void> {
  await sql.executeQuery('DELETE FROM destinations WHERE id = ?', [id]);
}
