import { noop } from 'es-toolkit';
import { usePathname } from 'expo-router';
import { createContext, type PropsWithChildren, type ReactElement, useReducer, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { TouchBlocker } from './TouchBlocker';
import { sizes } from './theme';

interface RecordedTouch {
  pathname: string;
  position: { left: number; top: number };
}

/** Call its value when a tap puts another control in its own position, as a closing dialog does. */
export const BlockTouchesContext = createContext<() => void>(noop);

/** When a tap changes the screen or closes a dialog, keeps a second tap from pressing what appears under it. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const pathname = usePathname();
  const [lastTouch, setLastTouch] = useState<RecordedTouch>();
  const [blockCount, blockTouches] = useReducer((count: number) => count + 1, 0);

  /** Returns false, so that the touch goes on to its target. */
  function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
    setLastTouch({ pathname, position: { left: nativeEvent.pageX, top: nativeEvent.pageY } });
    return false;
  }

  return (
    <BlockTouchesContext value={blockTouches}>
      <View style={styles.screens} onStartShouldSetResponderCapture={recordTouch}>
        {children}
      </View>
      {lastTouch && lastTouch.pathname !== pathname && (
        <TouchBlocker key={pathname} style={[styles.touchArea, lastTouch.position]} />
      )}
      {blockCount > 0 && <TouchBlocker key={blockCount} />}
    </BlockTouchesContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  touchArea: {
    position: 'absolute',
    width: 2 * sizes.touchTarget,
    height: 2 * sizes.touchTarget,
    margin: -sizes.touchTarget,
  },
});
