import { type CoreClient, getLinkMode, type LinkModes, type LinkType } from 'stream-engine';
import { z } from 'zod';
import { createRangeSchema } from '../../lib/parsing/range-schema';
import { createDerivedStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import {
  type DocumentDefinition,
  type DocumentDependencies,
  loadDocument,
  type StoredDocument,
} from '../../lib/storage/stored-document';
import type { Environment, NetworkCounts } from '../../stream/environment';
import type { Session } from '../../stream/session';
import { createAdapterModes } from './adapter-modes';
import { type DataUsage, loadDataUsage } from './data-usage';
import { moveEthernetEntry, watchFirstAdapter } from './first-adapter';
import { isLinkPresent, type Link, listBilledIds } from './link';

/** Carriers count decimal gigabytes. */
export const BYTES_PER_GB = 1e9;
const NEARLY_USED_FRACTION = 0.9;
const NO_LINK_MESSAGE = 'Keep at least one link on';

/** Every key is optional, so no new link or link type can invalidate a stored plan. */
const linkPlanSchema = z.object({
  modes: z.record(z.string(), z.enum(['on', 'backup', 'off'])) satisfies z.ZodType<LinkModes>,
  /** By link id. Null or no entry is no limit. */
  allowancesGb: z.record(z.string(), createRangeSchema(0.1, 100_000, 'GB').nullable()),
});
export type LinkPlan = z.infer<typeof linkPlanSchema>;

const LINK_PLAN_DOCUMENT: DocumentDefinition<LinkPlan> = {
  name: 'linkPlan',
  schema: linkPlanSchema,
  defaults: { modes: {}, allowancesGb: {} },
};

export type BudgetCondition =
  /** The phone has a network, but each one is off in the app. */
  | { code: 'linksOff' }
  | {
      code: 'adapterUnidentified' | 'allowanceNearlyUsed' | 'allowanceUsed';
      linkType: LinkType;
      name: string;
    };

export interface DataBudget {
  plan: StoredDocument<LinkPlan>;
  /** The same document, without the restrictions on adapters and the rule that a connected link must be on. */
  storedPlan: StoredDocument<LinkPlan>;
  usage: ReadonlyStore<DataUsage>;
  conditions: ReadonlyStore<BudgetCondition[]>;
  networkCounts: ReadonlyStore<NetworkCounts>;
}

interface Dependencies extends DocumentDependencies {
  core: CoreClient;
  environment: ReadonlyStore<Environment>;
  links: ReadonlyStore<Link[]>;
  session: Session;
}

export async function loadDataBudget(dependencies: Dependencies): Promise<DataBudget> {
  const { core, links } = dependencies;
  const [storedPlan, usage] = await Promise.all([
    loadDocument(dependencies, LINK_PLAN_DOCUMENT),
    loadDataUsage(dependencies),
  ]);
  const adapterModes = createAdapterModes({ ...dependencies, storedPlan });
  const plan: StoredDocument<LinkPlan> = {
    ...createDerivedStore(() => ({ ...storedPlan.getState(), modes: adapterModes.getModes() })),
    findError: (changes) => storedPlan.findError(changes) ?? (changes.modes && findModesError(changes.modes)),
    update: async ({ modes, allowancesGb }) => {
      const results = await Promise.all([
        !modes || adapterModes.saveModes(modes),
        !allowancesGb || storedPlan.update({ allowancesGb }),
      ]);
      return results.every(Boolean);
    },
  };
  const listAvailableLinks = (): Link[] => links.getState().filter(({ isAvailable }) => isAvailable);
  const listEnabledLinks = (): Link[] =>
    listAvailableLinks().filter((link) => getLinkMode(plan.getState().modes, link) !== 'off');

  /** An adapter or relay counts only while connected. The schema cannot hold this rule: a stored plan outlasts the connection. */
  function findModesError(modes: LinkModes): string | undefined {
    const presentLinks = links.getState().filter(isLinkPresent);
    return presentLinks.every((link) => getLinkMode(modes, link) === 'off') ? NO_LINK_MESSAGE : undefined;
  }

  function getUsedFraction(linkId: string): number {
    const allowanceBytes = (plan.getState().allowancesGb[linkId] ?? Infinity) * BYTES_PER_GB;
    return (usage.getState().monthBytes[linkId] ?? 0) / allowanceBytes;
  }

  /** A link past its allowance becomes a backup. Turning it off could end the stream. */
  function getEffectiveModes(): LinkModes {
    const modes = { ...adapterModes.getCoreModes() };
    for (const link of links.getState()) {
      const isUsedUp = listBilledIds(link).some((id) => getUsedFraction(id) >= 1);
      if (isUsedUp && getLinkMode(modes, link) === 'on') modes[link.id] = 'backup';
    }
    return modes;
  }

  function listAllowanceConditions({ id, type, name }: Link): BudgetCondition[] {
    const usedFraction = getUsedFraction(id);
    if (usedFraction < NEARLY_USED_FRACTION) return [];
    return [{ code: usedFraction < 1 ? 'allowanceNearlyUsed' : 'allowanceUsed', linkType: type, name }];
  }

  function listConditions(): BudgetCondition[] {
    const enabledLinks = listEnabledLinks();
    const billedIds = enabledLinks.flatMap(listBilledIds);
    const billedLinks = links.getState().filter(({ id }) => billedIds.includes(id));
    const conditions = adapterModes
      .listRestrictedAdapters()
      .map(({ type, name }): BudgetCondition => ({ code: 'adapterUnidentified', linkType: type, name }));
    if (listAvailableLinks().length > 0 && enabledLinks.length === 0) conditions.push({ code: 'linksOff' });
    return [...conditions, ...billedLinks.flatMap(listAllowanceConditions)];
  }

  watchFirstAdapter(links, (adapterId) => {
    const { allowancesGb } = plan.getState();
    if (allowancesGb.ethernet) void plan.update({ allowancesGb: moveEthernetEntry(allowancesGb, adapterId) });
  });
  watchDerived(getEffectiveModes, (modes) => core.send({ type: 'setLinkModes', modes }));

  return {
    storedPlan,
    plan,
    usage,
    conditions: createDerivedStore(listConditions),
    networkCounts: createDerivedStore(() => ({
      availableCount: listAvailableLinks().length,
      enabledCount: listEnabledLinks().length,
    })),
  };
}
