import Share from 'lucide-react-native/icons/share';
import { type ReactElement, use, useEffect, useState } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { BlockTouchesContext } from '../../ui/DoubleTapGuard';
import { Notice, type NoticeProps } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { showShareError } from '../../ui/toast';
import type { CheckStep } from './check/check-run';
import { summarizeCheck } from './check/summary';
import { DiagnosticsContext } from './context';
import { formatReport } from './report';

const SHOWN_LINE_COUNT = 10;
const STEP_TONES: Record<CheckStep['status'], NoticeProps['tone']> = {
  running: 'textMuted',
  skipped: 'textMuted',
  passed: 'good',
  warning: 'warning',
  failed: 'danger',
};

export function PhoneCheckScreen(): ReactElement {
  const dependencies = useRequiredContext(DiagnosticsContext);
  const { encoding, errorLog, phoneCheck, system } = dependencies;
  const check = useStore(phoneCheck);
  const logLines = useStore(errorLog);
  const isEncoding = useStore(encoding.isActive);
  const [contactsDestination, setContactsDestination] = useState(false);
  const blockTouches = use(BlockTouchesContext);
  const isRunning = check.status === 'running';

  // The check holds the cameras, so it must not outlast its screen.
  useEffect(() => phoneCheck.cancelCheck, [phoneCheck]);

  function toggleCheck(): void {
    blockTouches();
    if (isRunning) phoneCheck.cancelCheck();
    else void phoneCheck.runCheck({ contactsDestination });
  }

  const shareReport = (): Promise<void> =>
    system.shareText(formatReport(dependencies, check.steps)).catch(showShareError);
  return (
    <Screen
      title="Check this phone"
      action={
        <Button
          label="Share the results and the error log"
          icon={Share}
          layout="icon"
          onPress={shareReport}
        />
      }
    >
      <Section>
        <Notice {...summarizeCheck(check, isEncoding)} />
        {isRunning ? (
          <Button label="Stop the check" onPress={toggleCheck} />
        ) : (
          <Button label="Start the check" variant="primary" disabled={isEncoding} onPress={toggleCheck} />
        )}
        <SwitchRow
          label="Also contact my destination"
          hint="Finds a link or spare phone that is slow or carries nothing. Only this step sends anything: it signs in and uses up to 0.2 MB on each link, with no picture or sound."
          value={contactsDestination}
          onChange={setContactsDestination}
          disabled={isRunning}
        />
      </Section>
      {check.steps.length > 0 && (
        <Section title="Results">
          {check.steps.map(({ name, status, detail }) => (
            <Notice key={name} tone={STEP_TONES[status]} text={`${name}: ${detail}`} isCurrent={false} />
          ))}
        </Section>
      )}
      <Section
        title="Error log"
        note="It stays on this phone until you share it, and holds no keys or passwords."
      >
        <AppText variant="caption" selectable>
          {logLines.slice(-SHOWN_LINE_COUNT).reverse().join('\n\n') || 'No errors.'}
        </AppText>
      </Section>
    </Screen>
  );
}
