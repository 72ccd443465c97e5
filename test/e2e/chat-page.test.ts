import { expect, type Page, test } from '@playwright/test';
import type { ChatLine } from '../../src/features/chat/overlay/chat-line';
import { createPageConfig, createRenderScript } from '../../src/features/chat/overlay/chat-page';

const FRAME = { x: 0, y: 0, width: 320, height: 240 };
const FONT_SIZE_PX = 16;
const ROW_HEIGHT_PX = 1.35 * FONT_SIZE_PX;
const IMAGE = {
  contentType: 'image/svg+xml',
  body: '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
};

async function renderLines(page: Page, partialLines: Partial<ChatLine>[]) {
  const lines = partialLines.map(
    (line, key): ChatLine => ({
      key,
      platform: 'twitch',
      author: 'viewer',
      color: '#ffffff',
      parts: [],
      ...line,
    }),
  );
  await page.evaluate(
    createRenderScript({ frame: FRAME, fontSizePx: FONT_SIZE_PX, position: 'left' }, lines),
  );
}

function listRects(page: Page, selector: string) {
  return page
    .locator(selector)
    .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect()));
}

test.beforeEach(async ({ page }) => {
  await page.setViewportSize(FRAME);
  await page.route('**', (route) =>
    route.request().url().includes('broken') ? route.abort() : route.fulfill(IMAGE),
  );
  await page.setContent(createPageConfig('chat', FRAME.width, FRAME.height).html ?? '');
});

test('markup in a name, text, color or emote name stays text', async ({ page }) => {
  const markup = '"><b style="color:red">hi</b><script>document.body.remove()</script>';
  const emote = { name: markup, url: 'https://cdn.7tv.app/emote/broken' };
  await renderLines(page, [{ headline: markup, author: markup, color: markup, parts: [markup, [emote]] }]);
  await expect(page.locator('main')).toHaveText(`${markup}${markup} ${markup}${markup}`);
  await expect(page.locator('main b, main script')).toHaveCount(0);
});

test('an image on an unknown host, or one that fails, leaves its word', async ({ page }) => {
  const emotes = [
    { name: 'foreign', url: 'https://images.test/emote' },
    { name: 'broken', url: 'https://cdn.7tv.app/emote/broken' },
    { name: 'good', url: 'https://cdn.7tv.app/emote/good' },
  ];
  await renderLines(page, [{ parts: emotes.flatMap((emote) => [[emote], ' ']) }]);
  await expect(page.getByRole('img', { name: 'good' })).toBeVisible();
  await expect(page.locator('main')).toHaveText('viewer foreign broken');
});

test('an endless word wraps inside the box', async ({ page }) => {
  await renderLines(page, [{ parts: ['W'.repeat(500)] }]);
  const [text] = await listRects(page, 'bdi:last-child');
  expect(text.right).toBeLessThanOrEqual(FRAME.width);
});

test('a 500-character message is cut to four rows', async ({ page }) => {
  await renderLines(page, [{ parts: ['W'.repeat(500)] }]);
  const [bubble] = await listRects(page, '.bubble');
  expect(Math.floor(bubble.height / ROW_HEIGHT_PX)).toBe(4);
});

test('stacked accents paint nothing above their line', async ({ page }) => {
  const clip = { ...FRAME, height: FRAME.height - 3 * FONT_SIZE_PX };
  const emptyScreenshot = await page.screenshot({ clip });
  await renderLines(page, [{ parts: [`a${'\u0301\u0308'.repeat(200)}`] }]);
  expect((await page.screenshot({ clip })).equals(emptyScreenshot)).toBe(true);
});

test('a right-to-left name stays before its right-to-left text', async ({ page }) => {
  await renderLines(page, [{ author: 'رحال', parts: ['مساء الخير'] }]);
  const [name, text] = await listRects(page, 'bdi');
  expect(name.right).toBeLessThan(text.left);
});

test('the newest line is at the bottom, and no line is cut at the top', async ({ page }) => {
  await renderLines(
    page,
    Array.from({ length: 20 }, (_, index) => ({ parts: [`line ${index}`] })),
  );
  const [newest] = await listRects(page, '.bubble:has-text("line 19")');
  expect(newest.bottom).toBe(FRAME.height);
  expect((await listRects(page, '.bubble')).filter(({ top }) => top < 0)).toEqual([]);
  await expect(page.getByText('line 0')).not.toBeInViewport();
});
