import { createContext, use } from 'react';
import { PixelRatio } from 'react-native';

const LARGE_TEXT_MIN_FONT_SCALE = 1.5;

/**
 * The system's font scale. `AppText` and `TextField` apply it themselves, so that text and layout follow one
 * value: Android would scale text by a curve of its own, and line heights past `maxFontSizeMultiplier`.
 */
export const SystemFontScaleContext = createContext(PixelRatio.getFontScale());

/** Limits the system's font scale for its descendants. Provide it where the space cannot grow. */
export const MaxFontScaleContext = createContext(Infinity);

/** The system's font scale, within the limit of `MaxFontScaleContext`. */
export function useFontScale(): number {
  return Math.min(use(SystemFontScaleContext), use(MaxFontScaleContext));
}

/** True if text is so large that a narrow column would break its words. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_MIN_FONT_SCALE;
}
