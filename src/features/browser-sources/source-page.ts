import type { WebPage } from '../../services/services';
import type { FrameSize } from '../../stream/frame-size';
import { createGraphicPage } from '../../stream/graphic/graphic';
import { FULL_AREA } from '../../stream/scene';
import { colors } from '../../ui/theme';
import { getRenderSize } from './placement';
import type { BrowserSource } from './source';

const NO_MARGIN_CSS = 'body { margin: 0 auto; overflow: hidden; }';
const NO_BACKGROUND_CSS = 'body { background-color: transparent; }';
const TEXT_AREA = { x: 0.03, y: 0.08, width: 0.94, height: 0.84 };

function createCss({ usesDefaultCss, customCss, role }: BrowserSource): string {
  if (!usesDefaultCss) return customCss;
  // A cover's background is what hides the cameras.
  return NO_MARGIN_CSS + (role === 'cover' ? '' : NO_BACKGROUND_CSS) + customCss;
}

export function createSourcePage(source: BrowserSource, frame: FrameSize): WebPage {
  const { id, placement, role } = source;
  const { text, image, ...pageContent } = source.content ?? {};
  const { layoutWidthPx, ...size } = getRenderSize(placement, frame);
  if (!text && !image) return { id, ...pageContent, ...size, layoutWidthPx, css: createCss(source) };
  const plateColor = text?.hasBackground ? colors.scrim : undefined;
  const graphic = {
    backgroundColor: role === 'cover' ? colors.black : plateColor,
    image: image && { dataUrl: image.dataUrl, area: FULL_AREA },
    text: text && { value: text.value, color: text.color, area: TEXT_AREA },
  };
  return createGraphicPage(id, graphic, size);
}
