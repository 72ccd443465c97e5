import Radio from 'lucide-react-native/icons/radio';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from '../../lib/state/use-store';
import { canCapture, PERMISSIONS, type Permissions } from '../../stream/permissions';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { EmptyState } from '../../ui/EmptyState';
import { MaxFontScaleContext, useIsLargeText } from '../../ui/font-scale';
import { contentStyle } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { colors, maxFontScales, spacing } from '../../ui/theme';
import { useIsLandscape } from '../../ui/use-is-landscape';
import { PermissionRow } from './PermissionRow';

/** Shows its children once the camera and microphone are granted. */
export function PermissionsGate({
  permissions,
  children,
}: PropsWithChildren<{ permissions: Permissions }>): ReactNode {
  const statuses = useStore(permissions);
  const isLandscape = useIsLandscape();
  const isLargeText = useIsLargeText();
  const hasTwoColumns = isLandscape && !isLargeText;
  // A denied local network is explained once, on the launch that asked for it.
  const [isDismissed, setDismissed] = useState(() => canCapture(statuses));
  if (canCapture(statuses) && (isDismissed || statuses.localNetwork === 'granted')) return children;

  const canRequest = Object.values(statuses).includes('undetermined');
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView
        contentContainerStyle={[
          contentStyle,
          styles.content,
          isLargeText && styles.largeTextContent,
          hasTwoColumns && styles.twoColumnContent,
        ]}
      >
        <View style={hasTwoColumns && styles.introColumn}>
          <EmptyState
            icon={Radio}
            title="Get ready to go live"
            message="There is no account. Your stream goes only where you send it."
          />
        </View>
        <View style={hasTwoColumns && styles.listColumn}>
          <Section>
            {PERMISSIONS.map((permission) => (
              <PermissionRow key={permission} permission={permission} status={statuses[permission]} />
            ))}
          </Section>
        </View>
      </ScrollView>
      <MaxFontScaleContext value={maxFontScales.medium}>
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
      </MaxFontScaleContext>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', gap: 0 },
  largeTextContent: { gap: spacing.lg },
  twoColumnContent: { flexDirection: 'row', alignItems: 'center', paddingBottom: 0 },
  introColumn: { flex: 5 },
  listColumn: { flex: 6 },
});
