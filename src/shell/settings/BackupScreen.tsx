import type { ReactElement } from 'react';
import { ExportSection } from '../../features/backup/ExportSection';
import { ImportSection } from '../../features/backup/ImportSection';
import { Screen } from '../../ui/Screen';
import { useRuntime } from '../runtime/use-runtime';

export function BackupScreen(): ReactElement {
  const { backup, backupFiles } = useRuntime();
  return (
    <Screen title="Backup">
      <ExportSection backup={backup} />
      <ImportSection backup={backup} files={backupFiles} />
    </Screen>
  );
}
