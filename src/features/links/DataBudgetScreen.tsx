import { type ReactElement, useState } from 'react';
import type { LinkMode, LinkType } from 'stream-engine';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { LINK_LABELS } from '../../stream/messages';
import { AppText } from '../../ui/AppText';
import { type Choice, ChoiceField } from '../../ui/ChoiceField';
import { Field } from '../../ui/Field';
import { formatBytes } from '../../ui/format';
import { NumberField } from '../../ui/NumberField';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { LinksContext } from './context';
import type { LinkPlan } from './data-budget';
import { estimateHoursLeft } from './hours-left';

const MODES: Choice<LinkMode>[] = [
  { value: 'on', label: 'On' },
  { value: 'backup', label: 'Backup only' },
  { value: 'off', label: 'Off' },
];

export function DataBudgetScreen(): ReactElement {
  return (
    <Screen title="Links and data">
      <AppText tone="textMuted">
        A backup link stays ready and carries only what the others cannot. Changes apply while you are live.
      </AppText>
      <LinkSection type="cellular" />
      <LinkSection type="wifi" />
      <LinkSection type="ethernet" />
    </Screen>
  );
}

function LinkSection({ type }: { type: LinkType }): ReactElement {
  const { plan } = useRequiredContext(LinksContext).dataBudget;
  const { modes, allowancesGb } = useStore(plan);
  const [refusedMode, setRefusedMode] = useState<LinkMode>();
  const withMode = (mode: LinkMode): Partial<LinkPlan> => ({ modes: { ...modes, [type]: mode } });
  const withAllowance = (allowanceGb: number | null): Partial<LinkPlan> => ({
    allowancesGb: { ...allowancesGb, [type]: allowanceGb },
  });

  function selectMode(mode: LinkMode): void {
    const isRefused = plan.findError(withMode(mode)) !== undefined;
    setRefusedMode(isRefused ? mode : undefined);
    if (!isRefused) void plan.update(withMode(mode));
  }

  return (
    <Section title={LINK_LABELS[type]}>
      <ChoiceField
        label="Use this link"
        choices={MODES}
        value={modes[type]}
        error={refusedMode && plan.findError(withMode(refusedMode))}
        onChange={selectMode}
      />
      <NumberField
        label="Monthly allowance"
        unit="GB"
        placeholder="No limit"
        value={allowancesGb[type]}
        findError={(allowanceGb) => plan.findError(withAllowance(allowanceGb))}
        onCommit={(allowanceGb) => plan.update(withAllowance(allowanceGb))}
      />
      <LinkUsage type={type} allowanceGb={allowancesGb[type]} />
    </Section>
  );
}

function LinkUsage({ type, allowanceGb }: { type: LinkType; allowanceGb: number | null }): ReactElement {
  const { dataBudget, settings } = useRequiredContext(LinksContext);
  const usage = useStore(dataBudget.usage);
  const estimate = allowanceGb !== null && estimateHoursLeft(type, allowanceGb, usage, settings.getState());
  return (
    <>
      <Field label="This stream" valueText={formatBytes(usage.streamBytes[type])} />
      <Field label="This month" valueText={formatBytes(usage.monthBytes[type])} />
      {estimate && (
        <Field
          label="Hours left"
          valueText={estimate.hours.toFixed(1)}
          hint={
            estimate.isMeasured ? 'At this stream’s rate' : 'If this link carries the maximum bitrate alone'
          }
          error={estimate.hours === 0 ? 'The allowance is used up.' : undefined}
        />
      )}
    </>
  );
}
