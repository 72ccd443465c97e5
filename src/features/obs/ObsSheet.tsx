import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import type { CommandAction } from '../../stream/commands/command';
import { REFUSAL_MESSAGES } from '../../stream/commands/refusal-messages';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ChoiceField } from '../../ui/ChoiceField';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { showSaveError, showToast } from '../../ui/toast';
import { ObsContext } from './context';
import { describeStatus } from './describe-status';

const CONFIRMATIONS = {
  start: {
    title: 'Start OBS’s stream?',
    message: 'Your channel goes on air.',
    confirmLabel: 'Start',
    variant: 'primary',
  },
  stop: {
    title: 'Stop OBS’s stream?',
    message: 'Your channel goes offline. The phone keeps sending.',
    confirmLabel: 'Stop',
  },
} as const;

export function ObsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { commands, obs } = useRequiredContext(ObsContext);
  const status = useStore(obs.status);
  const privacySceneName = useStore(obs.config, (config) => config?.privacySceneName);
  const [pendingChange, setPendingChange] = useState<keyof typeof CONFIRMATIONS>();
  const isStale = status.connection !== 'connected';
  const sceneChoices = status.sceneNames.map((name) => ({ value: name, label: name }));

  async function runAction(action: CommandAction): Promise<void> {
    const refusal = await commands.runCommand({ ...action, source: { type: 'phone' } });
    if (refusal) showToast(REFUSAL_MESSAGES[refusal]);
  }

  return (
    <Dialog
      isSheet
      title="OBS"
      onClose={onClose}
      action={<Button label="Close" icon={X} layout="icon" onPress={onClose} />}
    >
      <Notice {...describeStatus(status)} />
      <ChoiceField
        label="Scene"
        choices={sceneChoices}
        value={status.sceneName ?? ''}
        disabled={isStale}
        onChange={(sceneName) => runAction({ type: 'setObsScene', sceneName })}
      />
      <ButtonRow>
        <Button
          label="Reopen source"
          disabled={isStale}
          onPress={() => runAction({ type: 'reopenObsSources' })}
        />
        <Button
          label={status.isStreaming ? 'Stop OBS' : 'Start OBS'}
          disabled={isStale}
          onPress={() => setPendingChange(status.isStreaming ? 'stop' : 'start')}
        />
      </ButtonRow>
      <ChoiceField
        label="Scene during Privacy"
        choices={[{ value: '', label: 'No change' }, ...sceneChoices]}
        value={privacySceneName ?? ''}
        onChange={(sceneName) => obs.config.savePrivacyScene(sceneName || undefined).catch(showSaveError)}
      />
      {pendingChange && (
        <ConfirmDialog
          {...CONFIRMATIONS[pendingChange]}
          onConfirm={() => runAction({ type: 'setObsStreaming', enabled: pendingChange === 'start' })}
          onClose={() => setPendingChange(undefined)}
        />
      )}
    </Dialog>
  );
}
