import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { type Bitmap, type Color, isCloseColor } from './bitmap';
import { test as base } from './fixtures';
import { tapButtons } from './gestures';

export const GREEN: Color = { red: 0, green: 255, blue: 0 };
export const GREEN_BOX_HTML = '<div style="position: fixed; inset: 20% 40% 60%; background: #0f0"></div>';
const ERROR_PAGE_HTML = '<div style="position: fixed; inset: 0; background: #f0f">secret-token</div>';

export const hasGreenBox = (frame: Bitmap) => isCloseColor(frame.getColor(0.5, 0.3), GREEN);

/** Serves `html`, or a magenta page if `status` is an error. `/hanging` never answers. */
export interface WidgetServer {
  url: string;
  status: number;
  html: string;
}

export const test = base.extend<{ widgetServer: WidgetServer }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
  widgetServer: async ({}, use) => {
    const widget = { url: '', status: 200, html: GREEN_BOX_HTML };
    const server = createServer((request, response) => {
      if (request.url === '/hanging') return;
      response.writeHead(widget.status, { 'content-type': 'text/html', 'cache-control': 'no-store' });
      response.end(widget.status === 200 ? widget.html : ERROR_PAGE_HTML);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    widget.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/widget`;
    await use(widget);
    server.close().closeAllConnections();
  },
});

/** Opens the form from the Live screen, and fills the text fields with the given labels. */
export async function fillNewSource(
  app,
  textsByLabel: Record<string, string>,
  buttonLabel = 'Add browser source',
) {
  await tapButtons(app, 'Overlays', buttonLabel);
  for (const [name, text] of Object.entries(textsByLabel))
    await app.getByRole('textbox', { name }).fill(text);
}

/** Answers the photo picker with a 960 x 540 image whose left half is green and whose right half is transparent. */
export async function chooseHalfGreenImage(app) {
  const page = app.page();
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 540 });
    Object.assign(canvas.getContext('2d'), { fillStyle: '#0f0' }).fillRect(0, 0, 480, 540);
    return canvas.toDataURL().split(',')[1];
  });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapButtons(app, 'Choose image')]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') });
}
