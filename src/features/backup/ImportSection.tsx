import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useState, useTransition } from 'react';
import type { BackupFiles, PickedFile } from '../../services/backup-files';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import type { Backup } from './backup';
import { BACKUP_REFUSAL_MESSAGES, type BackupRefusal } from './backup-file';
import type { PlannedChange } from './parts/backup-part';

const SUCCESS_MESSAGES = {
  imported: 'The backup was imported.',
  unchanged: 'That backup changes nothing on this phone.',
} as const;

type Outcome = BackupRefusal | keyof typeof SUCCESS_MESSAGES;

export function ImportSection({ backup, files }: { backup: Backup; files: BackupFiles }): ReactElement {
  const [file, setFile] = useState<PickedFile>();
  const [password, setPassword] = useState('');
  const [changes, setChanges] = useState<PlannedChange[]>([]);
  const [outcome, setOutcome] = useState<Outcome>();
  const [isBusy, startTransition] = useTransition();

  async function openFile(pickedFile: PickedFile | undefined, filePassword: string): Promise<void> {
    if (!pickedFile) return;
    const plan = await backup.planImport(pickedFile, filePassword);
    setFile(pickedFile);
    if (typeof plan === 'string') return setOutcome(plan);
    setChanges(plan);
    setOutcome(plan.length === 0 ? 'unchanged' : undefined);
  }

  async function chooseFile(): Promise<void> {
    const pickedFile = await files.pickFile();
    startTransition(() => openFile(pickedFile, ''));
  }

  return (
    <Section
      title="Import"
      note="You see what will change first. No destination, source or channel is removed."
    >
      <Button label="Choose a backup" icon={FolderOpen} disabled={isBusy} onPress={chooseFile} />
      {isBusy && <Notice tone="textMuted" text="Reading the backup…" />}
      {!isBusy && outcome && <OutcomeNotice outcome={outcome} />}
      {(outcome === 'passwordRequired' || outcome === 'wrongPassword') && (
        <>
          <TextField
            isSecret
            autoFocus
            label="Backup’s password"
            maxLength={200}
            value={password}
            onChangeText={setPassword}
          />
          <Button
            label="Open"
            disabled={isBusy}
            onPress={() => startTransition(() => openFile(file, password))}
          />
        </>
      )}
      {changes.length > 0 && (
        <ConfirmDialog
          title="Import this backup?"
          message={changes.map(({ description }) => `• ${description}`).join('\n')}
          confirmLabel="Import"
          variant="primary"
          onConfirm={() =>
            startTransition(async () => setOutcome((await backup.applyImport(changes)) ?? 'imported'))
          }
          onClose={() => setChanges([])}
        />
      )}
    </Section>
  );
}

function OutcomeNotice({ outcome }: { outcome: Outcome }): ReactElement {
  if (outcome === 'imported' || outcome === 'unchanged')
    return <Notice tone="good" text={SUCCESS_MESSAGES[outcome]} />;
  return (
    <Notice
      tone={outcome === 'passwordRequired' ? 'textMuted' : 'danger'}
      text={BACKUP_REFUSAL_MESSAGES[outcome]}
    />
  );
}
