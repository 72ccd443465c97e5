import type { Unsubscribe } from 'nanoevents';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { StreamServerConfig } from 'stream-engine';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { useIsStreaming } from '../../../stream/components/use-is-streaming';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Dialog } from '../../../ui/Dialog';
import { Notice } from '../../../ui/Notice';
import { DestinationsContext } from '../context';
import { ConnectionTestTable } from './ConnectionTestTable';
import { type ConnectionTestReport, startConnectionTest } from './connection-test';
import { ABORT_MESSAGES, listSteps, summarizeReport } from './report-summary';

interface ConnectionTestDialogProps {
  server: StreamServerConfig;
  onClose: () => void;
}

export function ConnectionTestDialog({ server, onClose }: ConnectionTestDialogProps): ReactElement {
  const dependencies = useRequiredContext(DestinationsContext);
  const isStreaming = useIsStreaming();
  const [report, setReport] = useState<ConnectionTestReport>();
  const cancelTest = useRef<Unsubscribe>(undefined);
  useEffect(() => () => cancelTest.current?.(), []);

  function startTest(): void {
    cancelTest.current?.();
    cancelTest.current = startConnectionTest(dependencies, server, setReport);
  }

  const footer = (
    <ButtonRow>
      <Button label="Close" onPress={onClose} />
      <Button
        label={report ? 'Test again' : 'Start test'}
        variant="primary"
        disabled={isStreaming || report?.status === 'running'}
        onPress={startTest}
      />
    </ButtonRow>
  );

  return (
    <Dialog title="Connection test" footer={footer} onClose={onClose}>
      {!report && (
        <AppText tone="textMuted">
          The server at {server.host} will see a short connection. No video or sound is sent
          {'protocol' in server
            ? '.'
            : ', but a service that starts by itself may show you as live for a moment.'}
        </AppText>
      )}
      {isStreaming && <Notice tone="warning" text={ABORT_MESSAGES.streamActive} />}
      {report && !isStreaming && <Notice {...summarizeReport(report)} />}
      {report && report.steps.length > 0 && <ConnectionTestTable report={report} steps={listSteps(server)} />}
    </Dialog>
  );
}
