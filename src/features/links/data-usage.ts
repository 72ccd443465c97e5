import { isEqual, mapValues, sumBy } from 'es-toolkit';
import type { CoreClient, LinkStat, LinkType } from 'stream-engine';
import { z } from 'zod';
import { createStore, type ReadonlyStore } from '../../lib/state/store';
import {
  type DocumentDefinition,
  type DocumentDependencies,
  loadDocument,
} from '../../lib/storage/stored-document';
import type { Environment } from '../../stream/environment';
import { LINK_TYPES } from '../../stream/messages';
import type { Session } from '../../stream/session';

/** A crash loses at most this much of the count. */
const SAVE_INTERVAL_S = 10;

type BytesByLink = Record<LinkType, number>;
const NO_BYTES: BytesByLink = { wifi: 0, cellular: 0, ethernet: 0 };

const monthUsageSchema = z.object({
  /** By local calendar month, such as `2027-1`. Every month is kept: the clock or the time zone can return to it. */
  bytesByMonth: z.record(z.string(), z.record(z.enum(LINK_TYPES), z.number().min(0))),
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

function addTransferredBytes(totals: BytesByLink, links: LinkStat[]): BytesByLink {
  return mapValues(
    totals,
    (bytes, type) => bytes + sumBy(links, (link) => (link.type === type ? link.transferredBytes : 0)),
  );
}

/** `links` covers one second. */
function addLinkStats(usage: DataUsage, links: LinkStat[]): DataUsage {
  const { month, monthBytes: previousBytes } = selectCurrentMonth(usage);
  const monthBytes = addTransferredBytes(previousBytes, links);
  return {
    month,
    monthBytes,
    bytesByMonth: { ...usage.bytesByMonth, [month]: monthBytes },
    streamBytes: addTransferredBytes(usage.streamBytes, links),
    streamDurationS: usage.streamDurationS + 1,
  };
}

interface Dependencies extends DocumentDependencies {
  core: CoreClient;
  environment: ReadonlyStore<Environment>;
  session: Session;
}

export async function loadDataUsage(dependencies: Dependencies): Promise<ReadonlyStore<DataUsage>> {
  const { core, session, environment } = dependencies;
  const document = await loadDocument(dependencies, MONTH_USAGE_DOCUMENT);
  const usage = createStore<DataUsage>(() => ({
    ...document.getState(),
    ...selectCurrentMonth(document.getState()),
    streamBytes: NO_BYTES,
    streamDurationS: 0,
  }));

  function saveUsage(): void {
    const { bytesByMonth } = usage.getState();
    if (!isEqual(bytesByMonth, document.getState().bytesByMonth)) void document.update({ bytesByMonth });
  }

  environment.subscribe(() => usage.setState(selectCurrentMonth));
  core.on('stats', ({ links }) => {
    usage.setState((current) => addLinkStats(current, links));
    if (usage.getState().streamDurationS % SAVE_INTERVAL_S === 0) saveUsage();
  });
  session.status.subscribe(({ isActive }, previous) => {
    if (isActive && !previous.isActive) usage.setState({ streamBytes: NO_BYTES, streamDurationS: 0 });
    if (!isActive && previous.isActive) saveUsage();
  });
  return usage;
}
