import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { sumBy } from 'es-toolkit';

extend([a11yPlugin]);

/** A line's translucent background in `page/style.css`, over white video: the lightest it can be. */
export const LIGHTEST_BACKGROUND = '#424242';
const MIN_CONTRAST_RATIO = 4.5;
const LIGHTNESS_STEP = 0.03;
/** The golden angle, which puts similar names far apart on the color wheel. */
const HUE_STEP_DEGREES = 137.5;

/** Lightens `chosenColor` until it is readable, keeping its hue. Without one, the name decides the hue. */
export function getNameColor(author: string, chosenColor: string | null): string {
  const nameHash = sumBy([...author], (character) => character.charCodeAt(0));
  let color = colord(chosenColor ?? { h: (nameHash * HUE_STEP_DEGREES) % 360, s: 90, l: 65 }).toHex();
  while (colord(color).contrast(LIGHTEST_BACKGROUND) < MIN_CONTRAST_RATIO) {
    color = colord(color).lighten(LIGHTNESS_STEP).toHex();
  }
  return color;
}
