import type { LayerRect } from 'stream-engine';

const LINE_HEIGHT = 1.2;
/** A fraction of the font size. */
const OUTLINE_WIDTH = 0.14;
const FONT_SIZE_STEP = 0.95;
/** A word with its trailing spaces. Chinese and Japanese may break after any character. */
const WORD = /(?:[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}]|[^\s\p{sc=Han}\p{sc=Hira}\p{sc=Kana}]+)\p{P}*\s*/gu;

function wrapParagraph(context: CanvasRenderingContext2D, paragraph: string, maxWidthPx: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of paragraph.match(WORD) ?? []) {
    if (line && context.measureText((line + word).trimEnd()).width > maxWidthPx) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += word;
  }
  return [...lines, line.trimEnd()];
}

/** Sets the largest font in which `text` fits `rect`. */
function fitText(
  context: CanvasRenderingContext2D,
  text: string,
  rect: LayerRect,
): { lines: string[]; fontSizePx: number } {
  for (let fontSizePx = rect.height / LINE_HEIGHT; ; fontSizePx *= FONT_SIZE_STEP) {
    context.font = `700 ${fontSizePx}px system-ui, sans-serif`;
    const maxWidthPx = rect.width - OUTLINE_WIDTH * fontSizePx;
    const lines = text.split('\n').flatMap((paragraph) => wrapParagraph(context, paragraph, maxWidthPx));
    const fitsHeight = lines.length * LINE_HEIGHT * fontSizePx <= rect.height;
    const fitsWidth = lines.every((line) => context.measureText(line).width <= maxWidthPx);
    if ((fitsHeight && fitsWidth) || fontSizePx < 1) return { lines, fontSizePx };
  }
}

/** Centres the text, with a dark outline that keeps it legible on any picture. */
export function drawText(
  context: CanvasRenderingContext2D,
  text: string,
  color: string,
  rect: LayerRect,
): void {
  const { lines, fontSizePx } = fitText(context, text, rect);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineJoin = 'round';
  context.lineWidth = OUTLINE_WIDTH * fontSizePx;
  context.strokeStyle = 'rgb(0 0 0 / 70%)';
  context.fillStyle = color;
  lines.forEach((line, index) => {
    const x = rect.x + rect.width / 2;
    const y = rect.y + rect.height / 2 + (index - (lines.length - 1) / 2) * LINE_HEIGHT * fontSizePx;
    context.strokeText(line, x, y);
    context.fillText(line, x, y);
  });
}
