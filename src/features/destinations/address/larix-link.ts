import { groupBy } from 'es-toolkit';
import type { AddressFailure, LinkEntry } from './address';
import { getQuery, parseQuery } from './query';

const CONNECTION_FIELD = /^conn\[(\d*)\]\[(\w+)\]$/;
const MODES = new Map([
  ['l', 'listener'],
  ['r', 'rendezvous'],
]);

interface Field {
  /** Empty in the usual form, `conn[][url]`. */
  index: string;
  name: string;
  value: string;
}

type Connection = Map<string, string>;

function listFields(link: string): Field[] {
  return parseQuery(getQuery(link)).flatMap((parameter) => {
    const [, index = '', name] = CONNECTION_FIELD.exec(parameter.name) ?? [];
    return name ? [{ index, name, value: parameter.value }] : [];
  });
}

/** Link builders order the fields differently, so only a repeated field marks the next connection. */
function splitConnections(fields: Field[]): Connection[] {
  const connections: Connection[] = [];
  for (const { name, value } of fields) {
    const current = connections.at(-1);
    if (current && !current.has(name)) current.set(name, value);
    else connections.push(new Map([[name, value]]));
  }
  return connections;
}

function createEntry(connection: Connection): LinkEntry {
  const latency = connection.get('srtlatency');
  return {
    url: connection.get('url') ?? '',
    name: connection.get('name'),
    isSelected: /^(?:on|true|1)$/i.test(connection.get('active') ?? ''),
    options: {
      mode: MODES.get(connection.get('srtmode')?.charAt(0).toLowerCase() ?? ''),
      latency: latency && `${latency}ms`,
      passphrase: connection.get('srtpass'),
      pbkeylen: connection.get('srtpbkl'),
      streamid: connection.get('srtstreamid'),
    },
  };
}

/** Reads `larix://set/v1?conn[][url]=…`. */
export function parseLarixLink(link: string): LinkEntry[] | AddressFailure {
  const fieldGroups = Object.values(groupBy(listFields(link), ({ index }) => index));
  const entries = fieldGroups.flatMap(splitConnections).map(createEntry);
  return entries.some(({ url }) => url === '') ? { error: 'link-malformed' } : entries;
}
