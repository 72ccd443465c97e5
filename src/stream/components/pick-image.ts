import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { MAX_IMAGE_URL_LENGTH, type PickedImage } from '../graphic/graphic';

/** The first is the largest frame's. The others are for an image that compresses badly. */
const LONG_EDGES_PX = [1920, 1280, 640];
const WEBP_QUALITY = 0.85;

/** Opens the system's photo picker, which needs no permission. Resolves to undefined if the user cancels. */
export async function pickImage(): Promise<PickedImage | undefined> {
  const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  if (!asset) return undefined;
  const original = await ImageManipulator.manipulate(asset.uri).renderAsync();
  for (const longEdgePx of LONG_EDGES_PX) {
    const scale = Math.min(1, longEdgePx / Math.max(original.width, original.height));
    const context = ImageManipulator.manipulate(asset.uri).resize({
      width: Math.ceil(original.width * scale),
    });
    const resized = await context.renderAsync();
    // WebP keeps transparency.
    const file = await resized.saveAsync({ format: SaveFormat.WEBP, compress: WEBP_QUALITY, base64: true });
    const dataUrl = `data:image/webp;base64,${file.base64}`;
    if (dataUrl.length <= MAX_IMAGE_URL_LENGTH)
      return { dataUrl, widthPx: file.width, heightPx: file.height };
  }
  throw new RangeError(
    `The image's data URL is longer than ${MAX_IMAGE_URL_LENGTH} characters at every size`,
  );
}
