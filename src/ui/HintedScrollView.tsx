import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { colors, radii, spacing } from './theme';

/** No more than the content's own padding is hidden within this distance of the end. */
const END_TOLERANCE = spacing.lg;

interface HintedScrollViewProps extends PropsWithChildren {
  contentContainerStyle: StyleProp<ViewStyle>;
}

/** Says "More" while content is hidden below, because iOS shows no scroll bar at rest. */
export function HintedScrollView(props: HintedScrollViewProps): ReactElement {
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  return (
    <View style={styles.container}>
      <ScrollView
        {...props}
        persistentScrollbar
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
      />
      {contentHeight - viewHeight - scrollOffset > END_TOLERANCE && (
        <View aria-hidden style={styles.hint}>
          <AppText variant="chipCaption">More</AppText>
          <ChevronDown color={colors.text} size={14} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  hint: {
    position: 'absolute',
    bottom: 2,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});
