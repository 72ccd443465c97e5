import type { Environment, PhoneSize } from '../environment/environment';

export interface ScreenGeometry {
  width: number;
  height: number;
  cornerRadius: number;
  insets: { top: number; right: number; bottom: number; left: number };
}

/** In points: a 4.7-inch phone with a home button, and a 6.1-inch phone with a camera cutout. */
const GEOMETRIES: Record<PhoneSize, Record<Environment['orientation'], ScreenGeometry>> = {
  small: {
    portrait: { width: 375, height: 667, cornerRadius: 4, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
    landscape: { width: 667, height: 375, cornerRadius: 4, insets: { top: 0, right: 0, bottom: 0, left: 0 } },
  },
  large: {
    portrait: {
      width: 393,
      height: 852,
      cornerRadius: 44,
      insets: { top: 59, right: 0, bottom: 34, left: 0 },
    },
    landscape: {
      width: 852,
      height: 393,
      cornerRadius: 44,
      insets: { top: 0, right: 59, bottom: 21, left: 59 },
    },
  },
};

export function getScreenGeometry({
  phoneSize,
  orientation,
}: Pick<Environment, 'phoneSize' | 'orientation'>): ScreenGeometry {
  return GEOMETRIES[phoneSize][orientation];
}
