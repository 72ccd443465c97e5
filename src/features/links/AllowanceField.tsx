import type { ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { NumberField } from '../../ui/NumberField';
import { LinksContext } from './context';
import type { LinkPlan } from './data-budget';

export function AllowanceField({ linkId, hint }: { linkId: string; hint?: string }): ReactElement {
  const { plan } = useRequiredContext(LinksContext).dataBudget;
  const { allowancesGb } = useStore(plan);
  const withAllowance = (allowanceGb: number | null): Partial<LinkPlan> => ({
    allowancesGb: { ...allowancesGb, [linkId]: allowanceGb },
  });
  return (
    <NumberField
      label="Monthly allowance"
      hint={hint}
      unit="GB"
      placeholder="No limit"
      value={allowancesGb[linkId] ?? null}
      findError={(allowanceGb) => plan.findError(withAllowance(allowanceGb))}
      onCommit={(allowanceGb) => plan.update(withAllowance(allowanceGb))}
    />
  );
}
