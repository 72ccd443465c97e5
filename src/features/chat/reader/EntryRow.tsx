import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Views } from '../../../services/services';
import { AppText } from '../../../ui/AppText';
import { useFontScale } from '../../../ui/font-scale';
import { chatColors, fonts, radii, spacing } from '../../../ui/theme';
import type { PostFilter } from '../filters/post-filter';
import type { HistoryEntry } from '../history/chat-history';
import { createChatLine } from '../overlay/chat-line';
import { EmoteImage } from './EmoteImage';
import { Marker, PlatformMarker } from './Marker';

const EMOTE_SIZE_EM = 1.2;

/** The props that all rows of a list share. */
export interface RowOptions {
  views: Views;
  filter: PostFilter;
  fontSize: number;
}

interface EntryRowProps extends RowOptions {
  entry: HistoryEntry;
  /** Without it, the whole message shows. */
  maxRowCount?: number;
}

export const EntryRow = memo(function EntryRow({
  entry: { key, post, origin },
  views,
  filter,
  fontSize,
  maxRowCount,
}: EntryRowProps): ReactElement {
  const { headline, role, author, color, isAction, parts, platform } = createChatLine(key, post, origin);
  const emoteSize = EMOTE_SIZE_EM * fontSize * useFontScale();
  const isHidden = filter(post);
  return (
    <View role="listitem" style={[styles.row, post.isMention && styles.mention, post.isPaid && styles.paid]}>
      <PlatformMarker platform={platform} />
      <View style={styles.texts}>
        {Boolean(headline) && (
          <AppText variant="strong" tone="warning" style={{ fontSize }}>
            {headline}
          </AppText>
        )}
        {parts.length > 0 && (
          <AppText
            numberOfLines={maxRowCount}
            tone={isHidden ? 'textMuted' : 'text'}
            style={[{ fontSize }, isAction && { color }]}
          >
            {role && <Marker kind={role} />}
            {role && ' '}
            {/* The isolate keeps a right-to-left name from reordering the text after it. */}
            <Text style={[styles.author, { color }]}>{`\u2068${author}\u2069 `}</Text>
            {parts.map((part, index) =>
              typeof part === 'string' ? (
                part
              ) : (
                // biome-ignore lint/suspicious/noArrayIndexKey: parts have no id and are never reordered.
                <EmoteImage key={index} views={views} emotes={part} size={emoteSize} />
              ),
            )}
          </AppText>
        )}
      </View>
      {post.isPaid && <Marker kind="paid" />}
      {post.isMention && <Marker kind="mention" />}
      {isHidden && <Marker kind="hidden" />}
    </View>
  );
});

const styles = StyleSheet.create({
  // Clipping keeps stacked accents off the other rows.
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginTop: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.chip,
    overflow: 'hidden',
  },
  paid: { backgroundColor: chatColors.paidBackground },
  mention: { backgroundColor: chatColors.mentionBackground },
  texts: { flex: 1 },
  author: { fontFamily: fonts.bold },
});
