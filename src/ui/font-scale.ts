import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_MIN_FONT_SCALE = 1.5;

/** Limits the system's font scale for its descendants. Provide it where the space cannot grow. */
export const MaxFontScaleContext = createContext(Infinity);

/** The system's font scale, within the limit of `MaxFontScaleContext`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}

/** True if text is so large that a narrow column would break its words. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_MIN_FONT_SCALE;
}
