import { isEqual, mapValues } from 'es-toolkit';
import type { CoreClient, LinkStat } from 'stream-engine';
import { z } from 'zod';
import { createStore, type ReadonlyStore } from '../../lib/state/store';
import {
  type DocumentDefinition,
  type DocumentDependencies,
  loadDocument,
} from '../../lib/storage/stored-document';
import type { Environment } from '../../stream/environment';
import type { Session } from '../../stream/session';
import { moveEthernetEntry, watchFirstAdapter } from './first-adapter';
import { type Link, listBilledIds } from './link';

/** A crash loses at most this much of the count. */
const SAVE_INTERVAL_S = 10;

/** By link id. A link without an entry has transferred nothing. */
type BytesByLink = Record<string, number>;
type Transfer = Pick<LinkStat, 'id' | 'transferredBytes'>;
const NO_BYTES: BytesByLink = { wifi: 0, cellular: 0 };

const monthUsageSchema = z.object({
  /** By local calendar month, such as `2027-1`. Every month is kept: the clock or the time zone can return to it. */
  bytesByMonth: z.record(z.string(), z.record(z.string(), z.number().min(0))),
});
type MonthUsage = z.infer<typeof monthUsageSchema>;

const MONTH_USAGE_DOCUMENT: DocumentDefinition<MonthUsage> = {
  name: 'monthUsage',
  schema: monthUsageSchema,
  defaults: { bytesByMonth: {} },
};

export interface DataUsage extends MonthUsage {
  /** The current month and its entry of `bytesByMonth`. */
  month: string;
  monthBytes: BytesByLink;
  /** Of the current stream, or of the last one. */
  streamBytes: BytesByLink;
  streamDurationS: number;
}

function selectCurrentMonth({ bytesByMonth }: MonthUsage): Pick<DataUsage, 'month' | 'monthBytes'> {
  const now = new Date();
  const month = `${now.getFullYear()}-${now.getMonth() + 1}`;
  return { month, monthBytes: bytesByMonth[month] ?? NO_BYTES };
}

function addTransferredBytes(totals: BytesByLink, links: Transfer[]): BytesByLink {
  const sums = { ...totals };
  for (const { id, transferredBytes } of links) sums[id] = (sums[id] ?? 0) + transferredBytes;
  return sums;
}

function addMonthBytes(usage: DataUsage, links: Transfer[]): DataUsage {
  const { month, monthBytes: previousBytes } = selectCurrentMonth(usage);
  const monthBytes = addTransferredBytes(previousBytes, links);
  return { ...usage, month, monthBytes, bytesByMonth: { ...usage.bytesByMonth, [month]: monthBytes } };
}

function listBilledTransfers(stats: LinkStat[], links: Link[]): Transfer[] {
  return stats.flatMap((stat) => {
    const link = links.find(({ id }) => id === stat.id) ?? stat;
    return listBilledIds(link).map((id) => ({ id, transferredBytes: stat.transferredBytes }));
  });
}

/** `links` covers one second. */
function addLinkStats(usage: DataUsage, links: Transfer[]): DataUsage {
  return {
    ...addMonthBytes(usage, links),
    streamBytes: addTransferredBytes(usage.streamBytes, links),
    streamDurationS: usage.streamDurationS + 1,
  };
}

interface Dependencies extends DocumentDependencies {
  core: CoreClient;
  environment: ReadonlyStore<Environment>;
  links: ReadonlyStore<Link[]>;
  session: Session;
}

export async function loadDataUsage(dependencies: Dependencies): Promise<ReadonlyStore<DataUsage>> {
  const { core, session, environment, links } = dependencies;
  const document = await loadDocument(dependencies, MONTH_USAGE_DOCUMENT);
  const usage = createStore<DataUsage>(() => ({
    ...document.getState(),
    ...selectCurrentMonth(document.getState()),
    streamBytes: NO_BYTES,
    streamDurationS: 0,
  }));

  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveUsage(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const { bytesByMonth } = usage.getState();
    if (!isEqual(bytesByMonth, document.getState().bytesByMonth)) void document.update({ bytesByMonth });
  }

  watchFirstAdapter(links, (adapterId) => {
    const bytesByMonth = mapValues(usage.getState().bytesByMonth, (bytes) =>
      moveEthernetEntry(bytes, adapterId),
    );
    usage.setState({ bytesByMonth, ...selectCurrentMonth({ bytesByMonth }) });
    saveUsage();
  });
  environment.subscribe(() => usage.setState(selectCurrentMonth));
  core.on('stats', (stats) => {
    usage.setState((current) => addLinkStats(current, listBilledTransfers(stats.links, links.getState())));
    if (usage.getState().streamDurationS % SAVE_INTERVAL_S === 0) saveUsage();
  });
  core.on('tunnelStats', ({ transferredBytes }) => {
    if (transferredBytes === 0) return;
    usage.setState((current) => addMonthBytes(current, [{ id: 'cellular', transferredBytes }]));
    saveTimer ??= setTimeout(saveUsage, SAVE_INTERVAL_S * 1000);
  });
  session.status.subscribe(({ isActive }, previous) => {
    if (isActive && !previous.isActive) usage.setState({ streamBytes: NO_BYTES, streamDurationS: 0 });
    if (!isActive && previous.isActive) saveUsage();
  });
  return usage;
}
