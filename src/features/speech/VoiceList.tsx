import { pick, sortBy } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import type { Voice } from '../../services/speech-service';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { getPressedStyle, Row } from '../../ui/Row';
import { contentStyle } from '../../ui/Screen';
import { colors, radii, sizes, spacing } from '../../ui/theme';
import { SpeechContext } from './context';

const NO_VOICES_MESSAGE = 'No voices were found. Add one in the phone’s text-to-speech settings.';

/** A phone has hundreds of voices, so those of its own language come first. */
function sortVoices(voices: Voice[]): Voice[] {
  const [phoneLanguage] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-');
  return sortBy(voices, [
    ({ language }) => Number(language.split('-')[0] !== phoneLanguage),
    'language',
    'name',
  ]);
}

/** The voices are too many for a scroll view, so this list scrolls the screen, with `header` above them. */
export function VoiceList({ header }: { header: ReactNode }): ReactElement {
  const { listVoices } = useRequiredContext(SpeechContext).speech;
  const [voices, setVoices] = useState<Voice[]>();
  useEffect(() => {
    void listVoices()
      .then(sortVoices, () => [])
      .then(setVoices);
  }, [listVoices]);
  const statusText = voices ? NO_VOICES_MESSAGE : 'Loading voices…';
  return (
    <FlatList
      data={voices}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <VoiceRow voice={item} />}
      ListHeaderComponent={
        <>
          <View style={styles.header}>{header}</View>
          <AppText variant="heading" tone="textMuted" role="heading">
            Voice
          </AppText>
          <VoiceRow />
        </>
      }
      ListHeaderComponentStyle={styles.list}
      ListEmptyComponent={<Notice tone="textMuted" text={statusText} />}
      contentContainerStyle={[contentStyle, styles.list]}
    />
  );
}

/** Without `voice`, it selects the system's default. */
function VoiceRow({ voice }: { voice?: Voice }): ReactElement {
  const { settings, playSample } = useRequiredContext(SpeechContext).speech;
  const isSelected = useStore(settings, (state) => state.voice?.id === voice?.id);
  function selectVoice(): void {
    void settings.update({ voice: voice ? pick(voice, ['id', 'name']) : null });
    playSample();
  }
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={selectVoice}
      style={(state) => [styles.row, getPressedStyle(state)]}
    >
      <Row label={voice?.name ?? 'The phone’s default'} hint={voice?.language}>
        {isSelected && <Check color={colors.text} size={sizes.icon} />}
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  header: { gap: spacing.xl, marginBottom: spacing.lg },
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
});
