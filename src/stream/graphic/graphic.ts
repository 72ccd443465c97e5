import type { LayerRect } from 'stream-engine';
import { z } from 'zod';
import type { WebPage } from '../../services/services';
import type { FrameSize } from '../frame-size';
import bundledPage from './generated/page.json';

const MAX_TEXT_LENGTH = 300;
/** A tile on Android loads the page as a data URL, which Chromium limits to 2 MB. */
export const MAX_IMAGE_URL_LENGTH = 1_500_000;

export const graphicTextSchema = z
  .string()
  .trim()
  .max(MAX_TEXT_LENGTH, `Use at most ${MAX_TEXT_LENGTH} characters`);

export const pickedImageSchema = z.object({
  dataUrl: z.string().startsWith('data:image/').max(MAX_IMAGE_URL_LENGTH),
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
});

export type PickedImage = z.infer<typeof pickedImageSchema>;

/** A still picture. The image and the text are as large as fits their areas, which are fractions of the page. */
export interface Graphic {
  backgroundColor?: string;
  image?: { dataUrl: string; area: LayerRect };
  text?: { value: string; color: string; area: LayerRect };
  /** If set, the page reports the finished picture as a JPEG file, with this key. */
  imageKey?: string;
}

/** The graphic reaches the page only as JSON, never as markup or code. */
export function createGraphicPage(id: string, graphic: Graphic, size: FrameSize): WebPage {
  const json = JSON.stringify({ ...graphic, ...size }).replaceAll('<', '\\u003c');
  return { id, html: bundledPage.html.replace('"GRAPHIC_JSON"', () => json), ...size };
}
