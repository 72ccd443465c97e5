import { type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

/** Android's double-tap timeout, and about the length of a screen transition. */
const BLOCK_DURATION_MS = 300;

/** Takes the touches in its area, by default its whole parent, for `BLOCK_DURATION_MS` after it mounts. */
export function TouchBlocker({
  style = StyleSheet.absoluteFill,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const [isBlocking, setBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setBlocking(false), BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isBlocking && <View testID="touch-blocker" collapsable={false} style={style} />;
}
