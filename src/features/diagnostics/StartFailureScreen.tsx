import type { ReactElement } from 'react';
import type { Services } from '../../services/services';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ErrorScreen } from '../../ui/ErrorScreen';
import { showShareError } from '../../ui/toast';
import { formatReport } from './report';
import { START_FAILURES, type StartFailure } from './start-failure';

interface Props {
  failure: StartFailure;
  services: Pick<Services, 'diagnostics' | 'system'>;
}

export function StartFailureScreen({ failure, services: { diagnostics, system } }: Props): ReactElement {
  const shareReport = (): Promise<void> =>
    system.shareText(formatReport({ diagnostics, errorLog: failure.errorLog })).catch(showShareError);
  return (
    <ErrorScreen {...START_FAILURES[failure.cause]}>
      <Button label="Share the error log" onPress={shareReport} />
      <AppText variant="caption" tone="textMuted" numberOfLines={4}>
        {failure.errorText}
      </AppText>
    </ErrorScreen>
  );
}
