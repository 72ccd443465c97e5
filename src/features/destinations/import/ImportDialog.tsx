import { compact, xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { SAVE_FAILED_MESSAGE } from '../../../lib/storage/stored-document';
import { useIsStreaming } from '../../../stream/components/use-is-streaming';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Dialog } from '../../../ui/Dialog';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Row';
import { SwitchRow } from '../../../ui/SwitchRow';
import { colors, radii, spacing } from '../../../ui/theme';
import type { Address } from '../address/address';
import { DESTINATION_LIMIT_MESSAGE, describeSkippedEntries, WARNING_MESSAGES } from '../address/messages';
import type { ParsedAddress } from '../address/parse-address';
import { DestinationsContext } from '../context';
import { describeDestination, getKeyLabel } from '../describe-destination';
import { createInput, type ImportRefusal, importAddresses } from './import-addresses';

const REFUSAL_MESSAGES: Record<ImportRefusal, string> = {
  streaming: 'Nothing can be imported while you are live. Stop the stream first.',
  limitReached: DESTINATION_LIMIT_MESSAGE,
  saveFailed: SAVE_FAILED_MESSAGE,
};

interface ImportDialogProps {
  parsed: ParsedAddress;
  onImported: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

/** Shows where each destination leads before any is saved. */
export function ImportDialog({ parsed, onImported, onClose }: ImportDialogProps): ReactElement {
  const dependencies = useRequiredContext(DestinationsContext);
  const isStreaming = useIsStreaming();
  const [excluded, setExcluded] = useState<Address[]>([]);
  const [isSaving, setSaving] = useState(false);
  const [lastRefusal, setLastRefusal] = useState<ImportRefusal>();
  const addresses = [parsed, ...parsed.otherAddresses];
  const included = addresses.filter((address) => !excluded.includes(address));
  const refusal = isStreaming ? 'streaming' : lastRefusal;

  async function importIncluded(): Promise<void> {
    setSaving(true);
    const result = await importAddresses(dependencies, included);
    setSaving(false);
    setLastRefusal(result);
    if (result) return;
    onClose();
    onImported();
  }

  const footer = (
    <>
      {included[0] && (
        <AppText variant="caption" tone="textMuted">
          Your next stream will go to {included[0].host}.
        </AppText>
      )}
      {refusal && <Notice tone="danger" text={REFUSAL_MESSAGES[refusal]} />}
      <ButtonRow>
        <Button label="Cancel" disabled={isSaving} onPress={onClose} />
        <Button
          label="Import"
          variant="primary"
          disabled={isSaving || isStreaming || included.length === 0}
          onPress={importIncluded}
        />
      </ButtonRow>
    </>
  );

  return (
    <Dialog
      title={addresses.length > 1 ? 'Add these destinations?' : 'Add this destination?'}
      footer={footer}
      onClose={onClose}
    >
      <View style={styles.list}>
        {[...addresses.entries()].map(([index, address]) => (
          <AddressCard
            key={index}
            address={address}
            isIncluded={!excluded.includes(address)}
            onToggle={addresses.length > 1 ? () => setExcluded(xor(excluded, [address])) : undefined}
          />
        ))}
      </View>
      {parsed.keyCandidates.length > 0 && (
        <Notice
          tone="warning"
          text="It is unclear which key belongs here, so it was left out. Edit the destination to enter it."
        />
      )}
      {describeSkippedEntries(parsed.skippedEntries).map((text) => (
        <Notice key={text} tone="warning" text={text} />
      ))}
    </Dialog>
  );
}

interface AddressCardProps {
  address: Address;
  isIncluded: boolean;
  /** Absent if it is the only address. */
  onToggle?: () => void;
}

function AddressCard({ address, isIncluded, onToggle }: AddressCardProps): ReactElement {
  const input = createInput(address);
  const keyLabels = compact([
    input.streamId && getKeyLabel('streamId', input.url),
    input.passphrase && 'passphrase',
  ]);
  const hint = `${describeDestination(input)}\n${keyLabels.length > 0 ? `With ${keyLabels.join(' and ')}` : 'No keys'}`;
  return (
    <View style={styles.card}>
      {onToggle ? (
        <SwitchRow label={input.name} hint={hint} value={isIncluded} onChange={onToggle} />
      ) : (
        <Row label={input.name} hint={hint} />
      )}
      {address.obs && <Notice tone="textMuted" text="It also sets up the remote control of OBS." />}
      {address.warnings.map((warning) => (
        <Notice key={warning} tone="warning" text={WARNING_MESSAGES[warning]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
});
