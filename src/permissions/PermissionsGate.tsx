import Radio from 'lucide-react-native/icons/radio';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/use-runtime';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { contentStyle } from '../ui/Screen';
import { Section } from '../ui/Section';
import { colors, spacing } from '../ui/theme';
import type { Permission, PermissionStatus } from './permission-service';
import { canCapture, PERMISSIONS } from './permissions';

const TEXTS: Record<Permission, { label: string; hint: string; denied: string }> = {
  camera: {
    label: 'Camera',
    hint: 'For the picture, front and back',
    denied: 'Camera access is off, so there is no picture. Allow it in the system settings.',
  },
  microphone: {
    label: 'Microphone',
    hint: 'For your voice and the street',
    denied: 'Microphone access is off, so there is no sound. Allow it in the system settings.',
  },
  localNetwork: {
    label: 'Local network',
    hint: 'For OBS at home and the remote panel',
    denied: 'Local network access is off. You can still stream to the internet.',
  },
};

/** Shows its children once the camera and microphone are granted. */
export function PermissionsGate({ children }: PropsWithChildren): ReactNode {
  const { permissions } = useRuntime();
  const statuses = useStore(permissions);
  // A denied local network is explained once, on the launch that asked for it.
  const [isDismissed, setDismissed] = useState(() => canCapture(statuses));
  if (canCapture(statuses) && (isDismissed || statuses.localNetwork === 'granted')) return children;

  const canRequest = Object.values(statuses).includes('undetermined');
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
        <EmptyState
          icon={Radio}
          title="Get ready to go live"
          message="There is no account. Your stream goes only where you send it."
        />
        <Section>
          {PERMISSIONS.map((permission) => (
            <PermissionRow key={permission} permission={permission} status={statuses[permission]} />
          ))}
        </Section>
      </ScrollView>
      <View style={contentStyle}>
        <ButtonRow>
          {canCapture(statuses) && <Button label="Continue" onPress={() => setDismissed(true)} />}
          {Object.values(statuses).includes('denied') && (
            <Button
              label="Open settings"
              variant={canRequest ? 'neutral' : 'primary'}
              onPress={permissions.openSettings}
            />
          )}
          {canRequest && (
            <Button label="Allow access" variant="primary" onPress={permissions.requestUndetermined} />
          )}
        </ButtonRow>
      </View>
    </SafeAreaView>
  );
}

function PermissionRow({
  permission,
  status,
}: {
  permission: Permission;
  status: PermissionStatus;
}): ReactElement {
  const { label, hint, denied } = TEXTS[permission];
  return (
    <View style={styles.row}>
      <Row label={label} hint={hint}>
        {status === 'granted' && <Notice tone="good" text="Allowed" />}
      </Row>
      {status === 'denied' && <Notice tone="danger" text={denied} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', gap: 0 },
  row: { gap: spacing.xs },
});
