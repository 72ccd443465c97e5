import { on } from 'node:events';
import { noop } from 'es-toolkit';
import type { Browser, BrowserContext, CDPSession, Page, Request } from 'playwright-core';
import type { WebLayerConfig, WebLayerStatus } from 'stream-engine';
import type { WebSocket } from 'ws';
import type { OpenRequest, PageEvent, PageRequest } from '../web-layer-protocol';
import type { RouteUrl } from './internet-proxy';
import { createScreencast } from './screencast';

/** The address of pasted HTML. Its request is answered in the browser, and reaches no socket. */
const HTML_URL = 'http://web-layer.localhost/';
const CHANNEL_SCRIPT = 'window.webLayer = { postMessage: (text) => window.postWebLayerMessage(text) };';

export interface WebLayerRenderer {
  /** Renders one page until the socket closes. `web-layer-protocol.ts` has the messages. */
  serveSocket(socket: WebSocket): Promise<void>;
  /** Kills the process of every open page. */
  crashPages(): void;
}

export function createWebLayerRenderer(
  getBrowser: () => Promise<Browser>,
  routeLayerUrl: (url: string, layerId: string) => string,
): WebLayerRenderer {
  const sessions = new Set<CDPSession>();

  async function openPage(
    context: BrowserContext,
    { config, policy }: OpenRequest,
    socket: WebSocket,
  ): Promise<(request: PageRequest) => void> {
    let hasFailed = false;
    function sendEvent(event: PageEvent): void {
      if (!hasFailed) socket.send(JSON.stringify(event));
      hasFailed ||= 'status' in event;
    }

    // Chromium would stop pasted HTML from embedding a local page. `routeLayerUrl` still limits the hosts.
    await context.grantPermissions(['local-network-access']);
    await routeRequests(context, config, (url) => routeLayerUrl(url, config.id));
    await context.exposeFunction('postWebLayerMessage', (text: string) => sendEvent({ text }));
    const page = await context.newPage();
    // After `newPage`, or its blank document would report that it is ready.
    await page.addInitScript(CHANNEL_SCRIPT + policy.frameScript);
    await page.setViewportSize({ width: config.widthPx, height: config.heightPx });
    const session = await context.newCDPSession(page);
    sessions.add(session);
    page.on('close', () => sessions.delete(session));
    watchFailures(page, (status, httpStatus) => sendEvent({ status, httpStatus }));

    // Before the load, or the screencast can start with a frame that was painted on white.
    await session.send('Emulation.setDefaultBackgroundColorOverride', { color: { r: 0, g: 0, b: 0, a: 0 } });
    const screencast = createScreencast(page, session, (png) => hasFailed || socket.send(png));
    page.goto(config.url ?? HTML_URL, { waitUntil: 'commit' }).catch(noop);
    return (request) => {
      if ('fps' in request) screencast.setRate(request.fps);
      else page.evaluate(request.script).catch(noop);
      screencast.skipInterval();
    };
  }

  return {
    serveSocket: async (socket) => {
      const messages = on(socket, 'message', { close: ['close'] });
      // Like a phone's web view, a mobile context obeys the viewport tag that scales the page.
      const options = { acceptDownloads: false, deviceScaleFactor: 1, isMobile: true };
      const context = await (await getBrowser()).newContext(options);
      try {
        let handleRequest: ((request: PageRequest) => void) | undefined;
        for await (const [message] of messages) {
          if (handleRequest) handleRequest(JSON.parse(String(message)));
          else handleRequest = await openPage(context, JSON.parse(String(message)), socket);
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

/** Watches every load of the main frame, also one that the page starts itself. */
function watchFailures(page: Page, onFailure: (status: WebLayerStatus, httpStatus: number) => void): void {
  const isMainDocument = (request: Request): boolean =>
    request.isNavigationRequest() && request.frame() === page.mainFrame();
  page.on('crash', () => onFailure('crashed', 0));
  page.on('response', (response) => {
    if (isMainDocument(response.request()) && response.status() >= 400)
      onFailure('failed', response.status());
  });
  page.on('requestfailed', (request) => {
    // A page that redirects while loading aborts its own navigation.
    if (isMainDocument(request) && request.failure()?.errorText !== 'net::ERR_ABORTED')
      onFailure('failed', 0);
  });
}

async function routeRequests(
  context: BrowserContext,
  { html }: WebLayerConfig,
  routeUrl: RouteUrl,
): Promise<void> {
  await context.route('**', async (route) => {
    const requestedUrl = route.request().url();
    try {
      if (requestedUrl === HTML_URL)
        return await route.fulfill({ contentType: 'text/html; charset=utf-8', body: html });
      if (requestedUrl.startsWith(HTML_URL)) return await route.abort('namenotresolved');
      const url = routeUrl(requestedUrl);
      if (url === requestedUrl) await route.continue();
      else await route.fulfill({ response: await context.request.get(url) });
    } catch {
      await route.abort('internetdisconnected').catch(noop);
    }
  });
}
