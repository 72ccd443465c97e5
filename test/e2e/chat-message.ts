import type { Bitmap } from './support/bitmap';

/** The name is green and the emote is magenta. Neither color is in the test scenes. */
export const COLORED_MESSAGE = { author: '██████', color: '#00FF00', text: 'hello irlHeart' };
const CHAT_AREA = { x: 0, y: 0.8, width: 0.4, height: 0.2 };

export function showsColoredMessage(frame: Bitmap) {
  const namePixelCount = frame.countPixels(
    ({ red, green, blue }) => green - Math.max(red, blue) > 180,
    CHAT_AREA,
  );
  const emotePixelCount = frame.countPixels(
    ({ red, green, blue }) => Math.min(red, blue) - green > 150,
    CHAT_AREA,
  );
  return namePixelCount > 300 && emotePixelCount > 100;
}
