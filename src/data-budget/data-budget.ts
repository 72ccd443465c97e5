import { isEqual, mapValues, sumBy, uniq } from 'es-toolkit';
import type { LinkStat, LinkType } from 'stream-engine';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createRangeSchema } from '../parsing/range-schema';
import type { AppContext } from '../runtime/app-context';
import { createDerivedStore, type ReadonlyStore, watchDerived } from '../state/store';
import { type DocumentDefinition, loadDocument, type StoredDocument } from '../storage/stored-document';
import { LINK_LABELS, LINK_TYPES } from '../stream/messages';

/** Carriers count decimal gigabytes. */
export const BYTES_PER_GB = 1e9;
/** A crash loses at most this much of the count. */
const SAVE_INTERVAL_S = 10;

type BytesByLink = Record<LinkType, number>;
const NO_BYTES: BytesByLink = { wifi: 0, cellular: 0, ethernet: 0 };
const linkTypeSchema = z.enum(LINK_TYPES);

const linkPlanSchema = z.object({
  modes: z
    .record(linkTypeSchema, z.enum(['on', 'backup', 'off']))
    .refine((modes) => Object.values(modes).some((mode) => mode !== 'off'), 'Keep at least one link on'),
  /** Null is no limit. */
  allowancesGb: z.record(linkTypeSchema, createRangeSchema(0.1, 100_000, 'GB').nullable()),
});
export type LinkPlan = z.infer<typeof linkPlanSchema>;

const LINK_PLAN_DOCUMENT: DocumentDefinition<LinkPlan> = {
  name: 'linkPlan',
  schema: linkPlanSchema,
  defaults: {
    modes: { wifi: 'on', cellular: 'on', ethernet: 'on' },
    allowancesGb: { wifi: null, cellular: null, ethernet: null },
  },
};

const monthUsageSchema = z.object({
  month: z.string(),
  monthBytes: z.record(linkTypeSchema, z.number().min(0)),
});
type MonthUsage = z.infer<typeof monthUsageSchema>;

const MONTH_USAGE_DOCUMENT: DocumentDefinition<MonthUsage> = {
  name: 'monthUsage',
  schema: monthUsageSchema,
  defaults: { month: '', monthBytes: NO_BYTES },
};

export interface DataUsage extends MonthUsage {
  /** Of the current stream, or of the last one. */
  streamBytes: BytesByLink;
  streamDurationS: number;
}

export interface DataBudget {
  plan: StoredDocument<LinkPlan>;
  usage: ReadonlyStore<DataUsage>;
  warnings: ReadonlyStore<string[]>;
}

/** Resets the count when the local calendar month has changed. */
function getCurrentMonthUsage(usage: MonthUsage): MonthUsage {
  const now = new Date();
  const month = `${now.getFullYear()}-${now.getMonth() + 1}`;
  return { month, monthBytes: usage.month === month ? usage.monthBytes : NO_BYTES };
}

function addTransferredBytes(totals: BytesByLink, links: LinkStat[]): BytesByLink {
  return mapValues(
    totals,
    (bytes, type) => bytes + sumBy(links, (link) => (link.type === type ? link.transferredBytes : 0)),
  );
}

export async function loadDataBudget(context: AppContext): Promise<DataBudget> {
  const { core, session, environment } = context;
  const [plan, storedUsage] = await Promise.all([
    loadDocument(context, LINK_PLAN_DOCUMENT),
    loadDocument(context, MONTH_USAGE_DOCUMENT),
  ]);
  const usage = createStore<DataUsage>(() => ({
    ...getCurrentMonthUsage(storedUsage.getState()),
    streamBytes: NO_BYTES,
    streamDurationS: 0,
  }));

  function saveUsage(): void {
    const current = getCurrentMonthUsage(usage.getState());
    if (!isEqual(current, storedUsage.getState())) void storedUsage.update(current);
  }

  function listWarnings(): string[] {
    const { modes, allowancesGb } = plan.getState();
    const availableTypes = uniq(environment.getState().networks.map(({ type }) => type));
    const enabledTypes = availableTypes.filter((type) => modes[type] !== 'off');
    if (availableTypes.length > 0 && enabledTypes.length === 0) {
      return ['Every available link is off. Turn one on under Settings > Links and data.'];
    }
    return enabledTypes
      .filter((type) => usage.getState().monthBytes[type] >= (allowancesGb[type] ?? Infinity) * BYTES_PER_GB)
      .map((type) => `${LINK_LABELS[type]} has used up its monthly allowance.`);
  }

  watchDerived(
    [plan],
    () => plan.getState().modes,
    (modes) => core.send({ type: 'setLinkModes', modes }),
  );
  environment.subscribe(() => usage.setState(getCurrentMonthUsage));
  core.on('stats', ({ links }) => {
    const { month, monthBytes } = getCurrentMonthUsage(usage.getState());
    usage.setState(({ streamBytes, streamDurationS }) => ({
      month,
      monthBytes: addTransferredBytes(monthBytes, links),
      streamBytes: addTransferredBytes(streamBytes, links),
      streamDurationS: streamDurationS + 1,
    }));
    if (usage.getState().streamDurationS % SAVE_INTERVAL_S === 0) saveUsage();
  });
  session.status.subscribe(({ isActive }, previous) => {
    if (isActive && !previous.isActive) usage.setState({ streamBytes: NO_BYTES, streamDurationS: 0 });
    if (!isActive && previous.isActive) saveUsage();
  });

  return { plan, usage, warnings: createDerivedStore([plan, usage, environment], listWarnings) };
}
