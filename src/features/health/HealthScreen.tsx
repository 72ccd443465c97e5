import Activity from 'lucide-react-native/icons/activity';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useIsLargeText } from '../../ui/font-scale';
import { createDateTimeFormat, formatDuration } from '../../ui/format';
import { Notice } from '../../ui/Notice';
import { contentStyle, Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { showShareError } from '../../ui/toast';
import { HealthContext } from './context';
import { HealthGraphs } from './HealthGraphs';
import type { TimelineEntry } from './timeline-document';
import { describeEntry, formatTimeline } from './timeline-text';

export function HealthScreen(): ReactElement {
  const { timeline, system } = useRequiredContext(HealthContext);
  const state = useStore(timeline);

  if (state.entries.length === 0) {
    return (
      <Screen title="Stream health">
        <EmptyState
          icon={Activity}
          title="No stream yet"
          message="Go live to see each link’s bitrate, round trip and loss, and a timeline of what dropped and why."
        />
      </Screen>
    );
  }

  const shareTimeline = (): Promise<void> => system.shareText(formatTimeline(state)).catch(showShareError);
  return (
    <Screen
      title="Stream health"
      isScrollable={false}
      action={<Button label="Share timeline" icon={Share} layout="icon" onPress={shareTimeline} />}
    >
      <FlatList
        data={[...state.entries].reverse()}
        renderItem={({ item }) => <TimelineRow entry={item} />}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponent={
          <View style={styles.header}>
            <HealthGraphs />
            <AppText variant="heading" tone="textMuted" role="heading">
              Timeline · {createDateTimeFormat().format(state.startedAtMs)}
            </AppText>
          </View>
        }
      />
    </Screen>
  );
}

function TimelineRow({ entry }: { entry: TimelineEntry }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.row}>
      <AppText variant="caption" tone="textMuted">
        {formatDuration(entry.offsetMs)}
      </AppText>
      <Notice {...describeEntry(entry)} isCurrent={false} style={styles.notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  header: { gap: spacing.xl },
  row: { flexDirection: 'row', gap: spacing.md },
  notice: { flexShrink: 1 },
});
