import { attemptAsync } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { colors } from '../../../ui/theme';
import { DestinationsContext } from '../context';
import type { Destination } from '../destination-rows';
import type { Credentials } from '../destinations';
import { DestinationFormScreen } from './DestinationFormScreen';
import { createFormValues, EMPTY_FORM } from './destination-form';

const BLANK_CREDENTIALS: Credentials = { streamId: '', passphrase: '' };

export function DestinationEditScreen(): ReactElement {
  const { destinations } = useRequiredContext(DestinationsContext);
  const { id } = useLocalSearchParams<{ id?: string }>();
  // Read once, so that the form stays as it is while the screen closes after a save or a delete.
  const [destination] = useState(() => destinations.getState().find((candidate) => candidate.id === id));
  return destination ? (
    <CredentialsGate destination={destination} />
  ) : (
    <DestinationFormScreen defaultValues={EMPTY_FORM} />
  );
}

/** Opens the form only with the saved keys or the user's consent, so a save never blanks them by accident. */
function CredentialsGate({ destination }: { destination: Destination }): ReactElement {
  const { destinations } = useRequiredContext(DestinationsContext);
  const [credentials, setCredentials] = useState<Credentials | 'loading' | 'unreadable'>('loading');

  const loadCredentials = useCallback(async () => {
    setCredentials('loading');
    const [, loaded] = await attemptAsync(() => destinations.readCredentials(destination));
    setCredentials(loaded ?? 'unreadable');
  }, [destinations, destination]);
  useEffect(() => void loadCredentials(), [loadCredentials]);

  if (typeof credentials === 'object') {
    return (
      <DestinationFormScreen
        destination={destination}
        defaultValues={createFormValues({ ...destination, ...credentials })}
        autoFocusKeys={credentials === BLANK_CREDENTIALS}
      />
    );
  }
  return (
    <Screen title="Edit destination">
      {credentials === 'loading' ? (
        <ActivityIndicator aria-label="Loading" color={colors.textMuted} />
      ) : (
        <>
          <EmptyState
            icon={KeyRound}
            title="The saved keys could not be read"
            message="The phone’s secure storage did not return them. The rest of the destination is intact."
          />
          <ButtonRow>
            <Button label="Try again" onPress={loadCredentials} />
            <Button
              label="Enter them again"
              variant="primary"
              onPress={() => setCredentials(BLANK_CREDENTIALS)}
            />
          </ButtonRow>
        </>
      )}
    </Screen>
  );
}
