import { uniq } from 'es-toolkit';
import type { CoreClient, LinkType } from 'stream-engine';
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
import { LINK_TYPES } from '../../stream/messages';
import type { Session } from '../../stream/session';
import { type DataUsage, loadDataUsage } from './data-usage';

/** Carriers count decimal gigabytes. */
export const BYTES_PER_GB = 1e9;
const NEARLY_USED_FRACTION = 0.9;
const NO_LINK_MESSAGE = 'Keep at least one link on';

const linkTypeSchema = z.enum(LINK_TYPES);

const linkPlanSchema = z.object({
  modes: z
    .record(linkTypeSchema, z.enum(['on', 'backup', 'off']))
    .refine((modes) => Object.values(modes).some((mode) => mode !== 'off'), NO_LINK_MESSAGE),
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

export type BudgetCondition =
  /** The phone has a network, but each one is off in the app. */
  { code: 'linksOff' } | { code: 'allowanceNearlyUsed' | 'allowanceUsed'; linkType: LinkType };

export interface DataBudget {
  plan: StoredDocument<LinkPlan>;
  usage: ReadonlyStore<DataUsage>;
  conditions: ReadonlyStore<BudgetCondition[]>;
  networkCounts: ReadonlyStore<NetworkCounts>;
}

interface Dependencies extends DocumentDependencies {
  core: CoreClient;
  environment: ReadonlyStore<Environment>;
  session: Session;
}

export async function loadDataBudget(dependencies: Dependencies): Promise<DataBudget> {
  const { core, environment } = dependencies;
  const [plan, usage] = await Promise.all([
    loadDocument(dependencies, LINK_PLAN_DOCUMENT),
    loadDataUsage(dependencies),
  ]);
  const listAvailableTypes = (): LinkType[] => uniq(environment.getState().networks.map(({ type }) => type));
  const listEnabledTypes = (): LinkType[] =>
    listAvailableTypes().filter((type) => plan.getState().modes[type] !== 'off');

  /** Ethernet counts only while it is plugged in. The schema cannot hold this rule: a stored plan outlasts the cable. */
  function findModesError({ wifi, cellular }: LinkPlan['modes']): string | undefined {
    const needsEthernet = wifi === 'off' && cellular === 'off';
    return needsEthernet && !listAvailableTypes().includes('ethernet') ? NO_LINK_MESSAGE : undefined;
  }

  function listAllowanceConditions(linkType: LinkType): BudgetCondition[] {
    const allowanceBytes = (plan.getState().allowancesGb[linkType] ?? Infinity) * BYTES_PER_GB;
    const usedFraction = usage.getState().monthBytes[linkType] / allowanceBytes;
    if (usedFraction < NEARLY_USED_FRACTION) return [];
    return [{ code: usedFraction < 1 ? 'allowanceNearlyUsed' : 'allowanceUsed', linkType }];
  }

  function listConditions(): BudgetCondition[] {
    const enabledTypes = listEnabledTypes();
    if (listAvailableTypes().length > 0 && enabledTypes.length === 0) return [{ code: 'linksOff' }];
    return enabledTypes.flatMap(listAllowanceConditions);
  }

  watchDerived(
    () => plan.getState().modes,
    (modes) => core.send({ type: 'setLinkModes', modes }),
  );

  return {
    plan: {
      ...plan,
      findError: (changes) => plan.findError(changes) ?? (changes.modes && findModesError(changes.modes)),
    },
    usage,
    conditions: createDerivedStore(listConditions),
    networkCounts: createDerivedStore(() => ({
      availableCount: listAvailableTypes().length,
      enabledCount: listEnabledTypes().length,
    })),
  };
}
