import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ConnectionTestStep } from 'stream-engine';
import { AppText } from '../../../ui/AppText';
import { MaxFontScaleContext } from '../../../ui/font-scale';
import { colors, maxFontScales, sizes, spacing } from '../../../ui/theme';
import type { ConnectionTestReport } from './connection-test';
import { listTestedLinks, STEP_LABELS, type TestedLink } from './report-summary';

const OUTCOMES = {
  passed: { label: 'passed', mark: <Check color={colors.good} size={sizes.icon} strokeWidth={3} /> },
  failed: { label: 'failed', mark: <X color={colors.danger} size={sizes.icon} strokeWidth={3} /> },
  skipped: {
    label: 'not needed',
    mark: (
      <AppText variant="chip" tone="textMuted">
        n/a
      </AppText>
    ),
  },
  pending: { label: 'testing', mark: <ActivityIndicator color={colors.textMuted} /> },
  unreached: {
    label: 'not tested',
    mark: (
      <AppText variant="chip" tone="textMuted">
        –
      </AppText>
    ),
  },
} satisfies Record<string, { label: string; mark: ReactNode }>;

interface ConnectionTestTableProps {
  report: ConnectionTestReport;
  steps: ConnectionTestStep[];
}

/** One row per step, and one column per link. The columns cannot wrap, so the font scale is limited. */
export function ConnectionTestTable({ report, steps }: ConnectionTestTableProps): ReactElement {
  const links = listTestedLinks(report);
  return (
    <MaxFontScaleContext value={maxFontScales.medium}>
      <View>
        <View style={styles.row}>
          <View style={styles.label} />
          {links.map(({ networkId, name }) => (
            <View key={networkId} style={styles.cell}>
              <AppText variant="smallLabel" tone="textMuted">
                {name}
              </AppText>
            </View>
          ))}
        </View>
        {steps.map((step) => (
          <View key={step} style={[styles.row, styles.stepRow]}>
            <AppText variant="caption" style={styles.label}>
              {STEP_LABELS[step]}
            </AppText>
            {links.map((link) => (
              <StepCell
                key={link.networkId}
                link={link}
                step={step}
                isNextStep={report.status === 'running' && step === steps[link.steps.length]}
              />
            ))}
          </View>
        ))}
      </View>
    </MaxFontScaleContext>
  );
}

interface StepCellProps {
  link: TestedLink;
  step: ConnectionTestStep;
  isNextStep: boolean;
}

function StepCell({ link, step, isNextStep }: StepCellProps): ReactElement {
  const event = link.steps.find((candidate) => candidate.step === step);
  const isPending = isNextStep && link.steps.at(-1)?.result !== 'failed';
  const { label, mark } = OUTCOMES[event?.result ?? (isPending ? 'pending' : 'unreached')];
  const rttText = event?.rttMs === undefined ? undefined : `${Math.round(event.rttMs)} ms`;
  return (
    <View
      accessible
      aria-label={`${STEP_LABELS[step]} on ${link.name}: ${rttText ?? label}`}
      style={styles.cell}
    >
      {rttText ? (
        <AppText variant="chip" tone="good">
          {rttText}
        </AppText>
      ) : (
        mark
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  stepRow: { minHeight: 34, borderTopWidth: 1, borderTopColor: colors.divider },
  label: { flex: 2 },
  cell: { flex: 1, alignItems: 'center' },
});
