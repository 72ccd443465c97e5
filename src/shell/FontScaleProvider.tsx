import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import type { SystemService } from '../services/services';
import { SystemFontScaleContext } from '../ui/font-scale';

/** The state is not in `App`, because a new render of `ExpoRoot` remounts every screen. */
export function FontScaleProvider({
  system,
  children,
}: PropsWithChildren<{ system: SystemService }>): ReactElement {
  const [fontScale, setFontScale] = useState(1);
  useEffect(() => system.watchFontScale(setFontScale), [system]);
  return <SystemFontScaleContext value={fontScale}>{children}</SystemFontScaleContext>;
}
