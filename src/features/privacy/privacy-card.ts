import { getFrameSize } from '../../stream/frame-size';
import { getFullFrame } from '../../stream/scene';
import type { Settings } from '../../stream/settings';
import type { WebLayer } from '../../stream/web-layers';
import { colors } from '../../ui/theme';

const PRIVACY_CARD_HTML = `<!doctype html>
<meta charset="utf-8">
<style>
  body {
    margin: 0; height: 100vh; display: grid; place-content: center; justify-items: center; gap: 4vmin;
    background: ${colors.surface}; color: ${colors.text}; font: 700 11vmin system-ui, sans-serif;
  }
  div { width: 4vmin; height: 14vmin; border: solid ${colors.accent}; border-width: 0 4vmin; }
</style>
<div></div>Be right back`;

export function createCardLayer(id: string, settings: Settings): WebLayer {
  const size = getFrameSize(settings);
  return { page: { id, html: PRIVACY_CARD_HTML, ...size }, frame: getFullFrame(size), opacity: 1, zIndex: 0 };
}
