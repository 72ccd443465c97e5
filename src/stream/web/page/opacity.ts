import { colord } from 'colord';
import { attempt, mean, range } from 'es-toolkit';
import type { EmbeddedFrames } from './embedded-frames';
import { isVisible } from './layout';

const GRID_SIZE = 10;
const MIN_OPAQUE_FRACTION = 0.5;
const MIN_ALPHA = 0.5;

/** An image from another origin cannot be read, and counts as opaque. */
function hasOpaquePixels(image: HTMLImageElement | HTMLCanvasElement): boolean {
  const [, pixels] = attempt(() => {
    const context = new OffscreenCanvas(GRID_SIZE, GRID_SIZE).getContext('2d');
    context?.drawImage(image, 0, 0, GRID_SIZE, GRID_SIZE);
    return context?.getImageData(0, 0, GRID_SIZE, GRID_SIZE).data;
  });
  return !pixels || mean([...pixels].filter((_value, index) => index % 4 === 3)) / 255 >= MIN_ALPHA;
}

function hasOpaqueBackground(element: Element): boolean {
  const { backgroundColor, backgroundImage } = getComputedStyle(element);
  return backgroundImage !== 'none' || colord(backgroundColor).alpha() >= MIN_ALPHA;
}

function getEffectiveOpacity(element: Element | null): number {
  return element ? Number(getComputedStyle(element).opacity) * getEffectiveOpacity(element.parentElement) : 1;
}

function isElementOpaque(element: Element, frames: EmbeddedFrames): boolean {
  if (!isVisible(element) || getEffectiveOpacity(element) < MIN_ALPHA) return false;
  if (hasOpaqueBackground(element) || element.matches('video, svg, object, embed')) return true;
  if (element instanceof HTMLImageElement || element instanceof HTMLCanvasElement)
    return hasOpaquePixels(element);
  return frames.getState(element)?.isOpaque ?? false;
}

/** Estimates from the document's elements whether it hides half of its viewport or more. In doubt, it does. */
export function isDocumentOpaque(frames: EmbeddedFrames): boolean {
  // The background of either element fills the viewport.
  if ([...document.querySelectorAll(':root, body')].some(hasOpaqueBackground)) return true;
  const [cellWidthPx, cellHeightPx] = [window.innerWidth / GRID_SIZE, window.innerHeight / GRID_SIZE];
  const opaqueRects = [...document.querySelectorAll('*')].flatMap((element) => {
    const rect = element.getBoundingClientRect();
    const isLarge = rect.width >= cellWidthPx && rect.height >= cellHeightPx;
    return isLarge && isElementOpaque(element, frames) ? [rect] : [];
  });
  const opaqueCells = range(GRID_SIZE ** 2).filter((index) => {
    const x = ((index % GRID_SIZE) + 0.5) * cellWidthPx;
    const y = (Math.floor(index / GRID_SIZE) + 0.5) * cellHeightPx;
    return opaqueRects.some(
      ({ left, top, right, bottom }) => x >= left && x < right && y >= top && y < bottom,
    );
  });
  return opaqueCells.length >= MIN_OPAQUE_FRACTION * GRID_SIZE ** 2;
}
