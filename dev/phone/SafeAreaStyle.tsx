import type { ReactElement } from 'react';
import { useStore } from '../../src/lib/state/use-store';
import { environmentStore } from '../environment/environment-store';
import { getScreenGeometry } from './screen-geometry';

/** A page cannot set `env(safe-area-inset-*)`, so this gives the phone's insets to any element padded with them. */
export function SafeAreaStyle(): ReactElement {
  const { top, right, bottom, left } = useStore(environmentStore, getScreenGeometry).insets;
  return (
    <style>{`[style*="safe-area-inset"] { padding: ${top}px ${right}px ${bottom}px ${left}px !important; }`}</style>
  );
}
