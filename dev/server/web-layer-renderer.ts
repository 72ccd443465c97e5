import { on } from 'node:events';
import { attemptAsync, delay, noop } from 'es-toolkit';
import type { Browser, BrowserContext, CDPSession, Page } from 'playwright-core';
import type { WebLayerConfig, WebLayerStatus } from 'stream-engine';
import type { WebSocket } from 'ws';
import type { RouteUrl } from './internet-proxy';

const MIN_FRAME_INTERVAL_MS = 1000 / 30;

export interface WebLayerRenderer {
  /**
   * Renders one page until the socket closes. The first message is its `WebLayerConfig`, and each later
   * one is a script. It sends `failed` and `crashed` as text, and frames as PNG with premultiplied alpha.
   */
  serveSocket(socket: WebSocket): Promise<void>;
  /** Kills the process of every open page. */
  crashPages(): void;
}

export function createWebLayerRenderer(
  getBrowser: () => Promise<Browser>,
  routeLayerUrl: (url: string, layerId: string) => string,
): WebLayerRenderer {
  const sessions = new Set<CDPSession>();

  async function openPage(context: BrowserContext, config: WebLayerConfig, socket: WebSocket): Promise<Page> {
    const sendStatus = (status: WebLayerStatus): void => socket.send(status);
    await routeRequests(context, (url) => routeLayerUrl(url, config.id));
    const page = await context.newPage();
    await page.setViewportSize({ width: config.widthPx, height: config.heightPx });
    const session = await context.newCDPSession(page);
    sessions.add(session);
    page.on('close', () => sessions.delete(session)).on('crash', () => sendStatus('crashed'));

    // Before the load, or the screencast can start with a frame that was painted on white.
    await session.send('Emulation.setDefaultBackgroundColorOverride', { color: { r: 0, g: 0, b: 0, a: 0 } });
    const [error] = await attemptAsync(() => loadPage(page, config));
    if (error) sendStatus('failed');
    else await startScreencast(session, (png) => socket.send(png));
    return page;
  }

  return {
    serveSocket: async (socket) => {
      const messages = on(socket, 'message', { close: ['close'] });
      const context = await (await getBrowser()).newContext({ acceptDownloads: false, deviceScaleFactor: 1 });
      try {
        let page: Page | undefined;
        for await (const [message] of messages) {
          if (page) page.evaluate(String(message)).catch(noop);
          else page = await openPage(context, JSON.parse(String(message)), socket);
        }
      } finally {
        await context.close();
      }
    },
    crashPages: () => {
      for (const session of sessions) session.send('Page.crash').catch(noop);
    },
  };
}

async function routeRequests(context: BrowserContext, routeUrl: RouteUrl): Promise<void> {
  await context.route('**', async (route) => {
    try {
      const url = routeUrl(route.request().url());
      if (url === route.request().url()) await route.continue();
      else await route.fulfill({ response: await context.request.get(url) });
    } catch {
      await route.abort('internetdisconnected').catch(noop);
    }
  });
}

async function loadPage(page: Page, { url, html = '' }: WebLayerConfig): Promise<void> {
  if (url === undefined) return page.setContent(html);
  if (!/^https?:/i.test(url)) throw new Error('url must use the http or https scheme');
  const response = await page.goto(url);
  if (!response?.ok()) throw new Error(`The page has HTTP status ${response?.status()}`);
}

async function startScreencast(session: CDPSession, onFrame: (png: Buffer) => void): Promise<void> {
  let acknowledgedAtMs = 0;
  session.on('Page.screencastFrame', async ({ data, sessionId }) => {
    onFrame(Buffer.from(data, 'base64'));
    // Chromium encodes the next frame only after this one is acknowledged.
    await delay(Math.max(0, acknowledgedAtMs + MIN_FRAME_INTERVAL_MS - performance.now()));
    acknowledgedAtMs = performance.now();
    session.send('Page.screencastFrameAck', { sessionId }).catch(noop);
  });
  await session.send('Page.startScreencast', { format: 'png', maxFramesInFlight: 1, sendLastFrame: true });
}
