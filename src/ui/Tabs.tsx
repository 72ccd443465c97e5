import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { getPressedStyle } from './Row';
import { colors, sizes } from './theme';

interface TabsProps<Label> {
  labels: readonly Label[];
  selectedLabel: Label;
  onSelect: (label: Label) => void;
}

export function Tabs<Label extends string>({
  labels,
  selectedLabel,
  onSelect,
}: TabsProps<Label>): ReactElement {
  return (
    <View role="tablist" style={styles.list}>
      {labels.map((label) => {
        const isSelected = label === selectedLabel;
        return (
          <Pressable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(label)}
            style={(state) => [styles.tab, isSelected && styles.selectedTab, getPressedStyle(state)]}
          >
            <AppText variant="strong" tone={isSelected ? 'text' : 'textMuted'} numberOfLines={1}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: sizes.buttonEdge,
    borderTopColor: colors.divider,
  },
  selectedTab: { borderTopColor: colors.text },
});
