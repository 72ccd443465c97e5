import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import type { CommandAction } from '../../stream/commands/command';
import { REFUSAL_MESSAGES } from '../../stream/commands/refusal-messages';
import { Sheet } from '../../stream/components/Sheet';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ChoiceField } from '../../ui/ChoiceField';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Dialog } from '../../ui/Dialog';
import { useIsLargeText } from '../../ui/font-scale';
import { Notice } from '../../ui/Notice';
import { LinkRow } from '../../ui/Row';
import { spacing } from '../../ui/theme';
import { showSaveError, showToast } from '../../ui/toast';
import { ObsContext } from './context';
import { describeStatus } from './describe-status';

const NO_SCENE_CHOICE = { value: '', label: 'No change' };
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
  const [isChoosingPrivacyScene, setChoosingPrivacyScene] = useState(false);
  // With large text, a fixed footer would leave room for one row of scenes.
  const isLargeText = useIsLargeText();
  const isStale = status.connection !== 'connected';
  const sceneChoices = status.sceneNames.map((name) => ({ value: name, label: name }));

  async function runAction(action: CommandAction): Promise<void> {
    const refusal = await commands.runCommand({ ...action, source: { type: 'phone' } });
    if (refusal) showToast(REFUSAL_MESSAGES[refusal]);
  }

  function choosePrivacyScene(sceneName: string): void {
    obs.config.savePrivacyScene(sceneName || undefined).catch(showSaveError);
    setChoosingPrivacyScene(false);
  }

  const actions = (
    <ButtonRow>
      <Button
        label="Reopen source"
        disabled={isStale}
        onPress={() => runAction({ type: 'reopenObsSources' })}
      />
      <Button
        label={status.isOutputActive ? 'Stop OBS' : 'Start OBS'}
        disabled={isStale}
        onPress={() => setPendingChange(status.isOutputActive ? 'stop' : 'start')}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      title="OBS"
      onClose={onClose}
      footer={isLargeText ? undefined : <View style={styles.footer}>{actions}</View>}
    >
      <Notice {...describeStatus(status)} />
      <ChoiceField
        label="Scene"
        choices={sceneChoices}
        value={status.sceneName ?? ''}
        disabled={isStale}
        onChange={(sceneName) => runAction({ type: 'setObsScene', sceneName })}
      />
      <LinkRow
        label="Scene during Privacy"
        hint={privacySceneName ?? NO_SCENE_CHOICE.label}
        onPress={() => setChoosingPrivacyScene(true)}
      />
      {isLargeText && actions}
      {isChoosingPrivacyScene && (
        <Dialog
          title="Scene during Privacy"
          onClose={() => setChoosingPrivacyScene(false)}
          footer={<Button label="Cancel" onPress={() => setChoosingPrivacyScene(false)} />}
        >
          <ChoiceField
            label="While you stream, Privacy switches OBS to"
            choices={[NO_SCENE_CHOICE, ...sceneChoices]}
            value={privacySceneName ?? ''}
            onChange={choosePrivacyScene}
          />
        </Dialog>
      )}
      {pendingChange && (
        <ConfirmDialog
          {...CONFIRMATIONS[pendingChange]}
          onConfirm={() => runAction({ type: 'setObsStreaming', enabled: pendingChange === 'start' })}
          onClose={() => setPendingChange(undefined)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
