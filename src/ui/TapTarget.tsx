import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface TapTargetProps extends PropsWithChildren {
  label: string;
  onTap: () => void;
  /** Gives its absolute position and size. */
  style: StyleProp<ViewStyle>;
}

/** A transparent button. On Android a Pressable with no background would lose the tap to a gesture below it. */
export function TapTarget({ label, onTap, style, children }: TapTargetProps): ReactElement {
  return (
    <GestureDetector gesture={Gesture.Tap().runOnJS(true).onStart(onTap)}>
      <View
        accessible
        testID="tap-target"
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onTap}
        style={[styles.target, style]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ target: { position: 'absolute' } });
