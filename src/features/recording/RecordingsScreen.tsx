import { unionBy } from 'es-toolkit';
import Film from 'lucide-react-native/icons/film';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { SettingSwitch } from '../../stream/components/SettingFields';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { DeleteButton } from '../../ui/DeleteButton';
import { EmptyState } from '../../ui/EmptyState';
import { formatBytes, formatDuration } from '../../ui/format';
import { Row } from '../../ui/Row';
import { contentStyle, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { spacing } from '../../ui/theme';
import { showShareError } from '../../ui/toast';
import { RecordingContext } from './context';
import { MIN_FREE_BYTES } from './recorder';
import { getDisplayNames, type Recording } from './recording-list';

export function RecordingsScreen(): ReactElement {
  const { recorder } = useRequiredContext(RecordingContext);
  const { files: listedFiles, activeFileName } = useStore(recorder);
  useEffect(() => void recorder.refreshFiles(), [recorder]);
  // A recording that starts while this screen is open is not listed yet.
  const activeFiles: Recording[] = activeFileName
    ? [{ fileName: activeFileName, sizeBytes: 0, durationMs: 0 }]
    : [];
  const files = listedFiles && unionBy(activeFiles, listedFiles, ({ fileName }) => fileName);
  const names = getDisplayNames(files?.map(({ fileName }) => fileName) ?? []);

  return (
    <Screen title="Recordings" isScrollable={false}>
      <FlatList
        data={files}
        keyExtractor={({ fileName }) => fileName}
        renderItem={({ item }) => (
          <RecordingRow
            file={item}
            name={names.get(item.fileName) ?? item.fileName}
            isActive={item.fileName === activeFileName}
          />
        )}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponent={
          <View style={styles.header}>
            <Section
              note={`The copy has the stream’s quality, and no gap when the network has one. It stops when ${MIN_FREE_BYTES / 1e6} MB of storage is left, and starts again when there is room.`}
            >
              <SettingSwitch name="recordingEnabled" label="Record a local copy" />
            </Section>
            {files?.length === 0 && (
              <EmptyState
                icon={Film}
                title="No recordings yet"
                message="Turn the local copy on and go live, or tap Start recording in Tools."
              />
            )}
            {files && files.length > 0 && (
              <AppText variant="heading" tone="textMuted" role="heading">
                On this phone
              </AppText>
            )}
          </View>
        }
      />
    </Screen>
  );
}

function describeRecording({ durationMs, sizeBytes }: Recording): string {
  const size = formatBytes(sizeBytes);
  return durationMs === undefined ? size : `${formatDuration(durationMs)} · ${size}`;
}

interface RecordingRowProps {
  file: Recording;
  name: string;
  isActive: boolean;
}

function RecordingRow({ file, name, isActive }: RecordingRowProps): ReactElement {
  const { recorder, recordingFiles, showToast } = useRequiredContext(RecordingContext);
  return (
    <Section isCompact>
      <Row label={name} hint={isActive ? 'Recording now' : describeRecording(file)}>
        <View style={styles.actions}>
          <Button
            label={`Share ${name}`}
            icon={Share}
            layout="icon"
            disabled={isActive}
            onPress={() => recordingFiles.shareFile(file.fileName).catch(showShareError)}
          />
          <DeleteButton
            name={name}
            message="This recording is removed from the phone for good."
            disabled={isActive}
            onDelete={() =>
              recorder.deleteFile(file.fileName).catch(() => showToast('Could not delete. Try again.'))
            }
          />
        </View>
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  header: { gap: spacing.xl },
  actions: { flexDirection: 'row', gap: spacing.md },
});
