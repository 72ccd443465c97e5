import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { TouchBlocker } from './TouchBlocker';

/** Wraps a button that turns into its opposite, so that the second tap of a double tap does not undo the first. */
export function ToggleGuard({ value, children }: PropsWithChildren<{ value: boolean }>): ReactElement {
  return (
    <View>
      {children}
      <TouchBlocker key={String(value)} />
    </View>
  );
}
