import { type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TOUCH_BLOCK_DURATION_MS } from './double-tap';

/** Takes the touches in its area, by default its whole parent, for `TOUCH_BLOCK_DURATION_MS` after it mounts. */
export function TouchBlocker({
  style = StyleSheet.absoluteFill,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const [isBlocking, setBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setBlocking(false), TOUCH_BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isBlocking && <View testID="touch-blocker" collapsable={false} style={style} />;
}
