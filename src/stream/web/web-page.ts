import type { WebLayerConfig, WebLayerPolicy } from 'stream-engine';
import { z } from 'zod';
import { parseJson } from '../../lib/parsing/parse-json';
import type { WebPage } from '../../services/services';
import bundledScript from './generated/page.json';
import type { FrameMessage, FrameScriptOptions, PageReport } from './protocol';

/** What any frame of a layer or a tile may navigate to. Other schemes open files or other apps. */
const ALLOWED_URL_PATTERN = '^(https?|about|data|blob):';
/** RFC 9110 defines 4xx and 5xx as the error classes. */
const MIN_ERROR_STATUS = 400;
/** Covers the few display frames between a frame's commit and its arrival in the texture. */
const DISPLAY_DELAY_MS = 100;
const MAX_REPORT_LENGTH = 4_000_000;

const pageReportSchema: z.ZodType<PageReport> = z.union([
  z.object({
    loadIndex: z.int(),
    state: z.object({
      status: z.enum(['loading', 'ready', 'failed']),
      httpStatus: z.int().min(0).max(999),
      isOpaque: z.boolean(),
      isAnimating: z.boolean(),
    }),
  }),
  z.object({ imageKey: z.string(), imageBase64: z.string().min(1) }),
]);

export function isAllowedUrl(url: string): boolean {
  return new RegExp(ALLOWED_URL_PATTERN).test(url.toLowerCase());
}

/** `scale` is the number of device pixels for each of the page's `widthPx`. */
export function createFrameScript(page: WebPage, { loadIndex = 0, scale = 1 } = {}): string {
  const { widthPx, layoutWidthPx = widthPx, css = '' } = page;
  const pixelRatio = (scale * widthPx) / layoutWidthPx;
  const options: FrameScriptOptions = { loadIndex, layoutWidthPx, pixelRatio, css };
  return `{const frameScriptOptions = ${JSON.stringify(options)};${bundledScript.script}}`;
}

export function createLayerConfig(page: WebPage): WebLayerConfig {
  const { layoutWidthPx: _layoutWidthPx, css: _css, ...config } = page;
  return config;
}

export function createLayerPolicy(page: WebPage, loadIndex: number): WebLayerPolicy {
  return {
    frameScript: createFrameScript(page, { loadIndex }),
    allowedUrlPattern: ALLOWED_URL_PATTERN,
    minErrorStatus: MIN_ERROR_STATUS,
    displayDelayMs: DISPLAY_DELAY_MS,
  };
}

export function createMuteScript(isMuted: boolean): string {
  const message: FrameMessage = { webLayer: { isMuted } };
  return `window.postMessage(${JSON.stringify(message)}, '*');`;
}

/** Any page can send any text, so anything but a valid report gives undefined. */
export function parsePageReport(text: string): PageReport | undefined {
  return text.length > MAX_REPORT_LENGTH ? undefined : pageReportSchema.safeParse(parseJson(text)).data;
}
