import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState, useTransition } from 'react';
import { trimPastedText } from '../../lib/parsing/trim-pasted-text';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import type { Backup } from './backup';
import { BACKUP_REFUSAL_MESSAGES } from './backup-file';

const MIN_PASSWORD_LENGTH = 8;

export function ExportSection({ backup }: { backup: Backup }): ReactElement {
  const [passwordText, setPasswordText] = useState('');
  const [error, setError] = useState<string>();
  const [isBusy, startTransition] = useTransition();
  const password = trimPastedText(passwordText);

  async function exportBackup(): Promise<void> {
    if (password && password.length < MIN_PASSWORD_LENGTH)
      return setError(`The password needs at least ${MIN_PASSWORD_LENGTH} characters.`);
    const refusal = await backup.exportBackup(password);
    setError(refusal && BACKUP_REFUSAL_MESSAGES[refusal]);
  }

  return (
    <Section
      title="Export"
      note="One file holds your settings, destinations, overlays and chat, but no recordings."
    >
      <TextField
        isSecret
        label="Password (optional)"
        hint="With one, the file is encrypted and also holds your keys, and your sources’ addresses and CSS. It cannot be recovered."
        maxLength={200}
        value={passwordText}
        onChangeText={setPasswordText}
      />
      {isBusy && <Notice tone="textMuted" text="Preparing the file…" />}
      {!isBusy && error !== undefined && <Notice tone="danger" text={error} />}
      <Button
        label={password ? 'Export with keys' : 'Export without keys'}
        icon={Share2}
        variant="primary"
        disabled={isBusy}
        onPress={() => startTransition(exportBackup)}
      />
    </Section>
  );
}
