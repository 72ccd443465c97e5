import { Children, memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../ui/theme';
import { GoLiveButton } from './GoLiveButton';
import {
  FoldButton,
  MuteButton,
  OverlaysButton,
  PipButton,
  PrivacyButton,
  SettingsButton,
  SwapButton,
  ToolsButton,
} from './LiveButtons';
import type { LayoutProps } from './layout-props';

/** For portrait. Stop and Privacy are at opposite ends, and folding moves no button. */
export function ButtonRows(props: LayoutProps): ReactElement {
  const { areButtonsFolded, onOpenTools, onRequestStop } = props;
  return (
    <View style={styles.rows}>
      {!areButtonsFolded && (
        <View style={styles.row}>
          <Cells>
            <SettingsButton />
            <OverlaysButton />
            <ToolsButton onPress={onOpenTools} />
            <PipButton />
            <SwapButton />
          </Cells>
        </View>
      )}
      <View style={styles.row}>
        <View style={[styles.cell, styles.doubleCell]}>
          {!areButtonsFolded && <GoLiveButton onRequestStop={onRequestStop} />}
        </View>
        <Cells>
          <FoldButton {...props} />
          <MuteButton />
          <PrivacyButton />
        </Cells>
      </View>
    </View>
  );
}

function Cells({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </>
  );
}

/** For landscape. In this order, the second tap of a double tap on Fold or More reveals nothing. */
export const ButtonColumns = memo(function ButtonColumns(props: LayoutProps): ReactElement {
  return (
    <>
      <View style={styles.column}>
        <SettingsButton />
        <OverlaysButton />
        <PipButton />
        <SwapButton />
      </View>
      <View style={styles.column}>
        <PrivacyButton />
        <MuteButton />
        <FoldButton {...props} />
        <ToolsButton onPress={props.onOpenTools} />
      </View>
    </>
  );
});

/** For landscape. Privacy is nearest the corner. */
export const FoldedButtonColumn = memo(function FoldedButtonColumn({
  isTop,
  ...props
}: LayoutProps & { isTop: boolean }): ReactElement {
  return (
    <View style={[styles.column, !isTop && styles.bottomColumn]}>
      <PrivacyButton />
      <MuteButton />
      <FoldButton {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { gap: spacing.sm, marginHorizontal: -spacing.xs },
  row: { flexDirection: 'row' },
  cell: { width: '20%', paddingHorizontal: spacing.xs },
  doubleCell: { width: '40%' },
  column: { minWidth: sizes.stackedButtonWidth, alignSelf: 'flex-start', gap: spacing.sm },
  bottomColumn: { alignSelf: 'flex-end', flexDirection: 'column-reverse' },
});
