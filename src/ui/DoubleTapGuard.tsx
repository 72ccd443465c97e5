import { usePathname } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { sizes } from './theme';

/** Android's double-tap timeout, and about the length of a screen transition. */
const GUARD_DURATION_MS = 300;

interface RecordedTouch {
  pathname: string;
  position: { left: number; top: number };
}

/** When a tap changes the screen, keeps a second tap from pressing what the new screen has at that position. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const pathname = usePathname();
  const [lastTouch, setLastTouch] = useState<RecordedTouch>();
  const isGuarding = lastTouch !== undefined && lastTouch.pathname !== pathname;

  useEffect(() => {
    if (!isGuarding) return undefined;
    const timer = setTimeout(() => setLastTouch(undefined), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isGuarding]);

  /** Returns false, so that the touch goes on to its target. */
  function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
    setLastTouch({ pathname, position: { left: nativeEvent.pageX, top: nativeEvent.pageY } });
    return false;
  }

  return (
    <>
      <View style={styles.screens} onStartShouldSetResponderCapture={recordTouch}>
        {children}
      </View>
      {isGuarding && (
        <View testID="double-tap-guard" collapsable={false} style={[styles.guard, lastTouch.position]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  guard: {
    position: 'absolute',
    width: 2 * sizes.touchTarget,
    height: 2 * sizes.touchTarget,
    margin: -sizes.touchTarget,
  },
});
