import { sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { getLinkMode, type LinkMode } from 'stream-engine';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { Field } from '../../ui/Field';
import { formatBytes } from '../../ui/format';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { AllowanceField } from './AllowanceField';
import { LinksContext } from './context';
import type { LinkPlan } from './data-budget';
import { estimateHoursLeft } from './hours-left';
import { LINK_MODE_CHOICES, type Link } from './link';

export function DataBudgetScreen(): ReactElement {
  const links = useStore(useRequiredContext(LinksContext).links);
  const cellularFirst = sortBy(links, [({ type }) => (type === 'cellular' ? 0 : 1)]);
  return (
    <Screen title="Links and data">
      <AppText tone="textMuted">
        A backup link stays ready and carries only what the others cannot. To save data, quality drops first.
        Changes apply while you are live.
      </AppText>
      {cellularFirst.map((link) => (
        <LinkSection key={link.id} link={link} />
      ))}
    </Screen>
  );
}

function LinkSection({ link }: { link: Link }): ReactElement {
  const { dataBudget, links } = useRequiredContext(LinksContext);
  const { plan } = dataBudget;
  const { modes, allowancesGb } = useStore(plan);
  const [refusedMode, setRefusedMode] = useState<LinkMode>();
  const withMode = (mode: LinkMode): Partial<LinkPlan> => ({ modes: { ...modes, [link.id]: mode } });

  function selectMode(mode: LinkMode): void {
    const isRefused = plan.findError(withMode(mode)) !== undefined;
    setRefusedMode(isRefused ? mode : undefined);
    if (!isRefused) void plan.update(withMode(mode));
  }

  return (
    <Section title={link.name}>
      <ChoiceField
        label="Use this link"
        choices={LINK_MODE_CHOICES}
        value={getLinkMode(modes, link)}
        error={refusedMode && plan.findError(withMode(refusedMode))}
        onChange={selectMode}
      />
      <AllowanceField linkId={link.id} hint="Once it is used up, this link is only a backup" />
      <LinkUsage linkId={link.id} allowanceGb={allowancesGb[link.id] ?? null} />
      {link.type === 'relay' && !link.isAvailable && (
        <Button label="Remove from this list" onPress={() => links.removeLink(link.id)} />
      )}
    </Section>
  );
}

function LinkUsage({ linkId, allowanceGb }: { linkId: string; allowanceGb: number | null }): ReactElement {
  const { dataBudget, settings } = useRequiredContext(LinksContext);
  const usage = useStore(dataBudget.usage);
  const estimate = allowanceGb !== null && estimateHoursLeft(linkId, allowanceGb, usage, settings.getState());
  return (
    <>
      <Field label="This stream" valueText={formatBytes(usage.streamBytes[linkId] ?? 0)} />
      <Field label="This month" valueText={formatBytes(usage.monthBytes[linkId] ?? 0)} />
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
