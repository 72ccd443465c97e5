import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import type { Browser } from 'playwright-core';
import { CHAT_LAYER_ID } from '../../src/features/chat/overlay/stream-layer';
import { pairingSchema } from '../../src/features/moblink/protocol/pairing';
import { createStore } from '../../src/lib/state/store';
import { SAMPLE_SOURCE_PATH } from '../backend-protocol';
import { type ChatServers, startChatServers } from '../chat/servers';
import { DEFAULT_ENVIRONMENT, type Environment } from '../environment/environment';
import { findInternetLink } from '../environment/networks';
import { serveAacEncoder } from './aac-encoder';
import { createCoreBridge } from './core-bridge';
import { getFreeBytes } from './emulated-disk';
import { createEmulatedLinks } from './emulated-links';
import { startHttpServer } from './http-server';
import { proxyFetch, proxyWebSocket } from './internet-proxy';
import { startMoblinkPeers } from './moblink-peers';
import { type Receiver, serveViewer, startReceiver } from './receiver';
import { createRecordingRoutes } from './recordings';
import { type Frontend, getParameter, sendJson } from './routes';
import { createWebLayerRenderer } from './web-layer-renderer';

export interface BackendOptions {
  frontend: Frontend;
  /** The browser that renders web layers. The caller closes it. */
  getBrowser(): Promise<Browser>;
  recordingsDirectory: string;
  /** When false, every host outside loopback is unreachable. */
  allowsInternet: boolean;
  /** Defaults to a free port. */
  port?: number;
  receiverPassphrase?: string;
}

export interface Backend {
  url: string;
  sampleSourceUrl: string;
  recordingsDirectory: string;
  receiver: Receiver;
  chat: ChatServers;
  crashWebLayers(): void;
  close(): Promise<void>;
}

function isLoopbackHost(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);
}

/** Starts everything that the page needs outside the browser. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const isHostAllowed = (host: string): boolean => options.allowsInternet || isLoopbackHost(host);
  const environment = createStore(() => DEFAULT_ENVIRONMENT);
  const receiver = await startReceiver(options.receiverPassphrase);
  const links = createEmulatedLinks(environment, receiver, isHostAllowed);
  const coreBridge = createCoreBridge(environment, links);
  const moblinkPeers = startMoblinkPeers(environment, links);
  const chat = await startChatServers();
  // A browser source may use an emote service too, and needs the real one.
  const webLayers = createWebLayerRenderer(options.getBrowser, (url, layerId) =>
    layerId.startsWith(CHAT_LAYER_ID) ? routeUrl(url) : checkReachable(url),
  );
  environment.subscribe(({ isChatReplayEnabled }, previous) => {
    if (isChatReplayEnabled !== previous.isChatReplayEnabled) chat.setReplayEnabled(isChatReplayEnabled);
  });

  function routeUrl(url: string): string {
    return checkReachable(environment.getState().usesRealChatServices ? url : (chat.resolveUrl(url) ?? url));
  }

  function checkReachable(url: string): string {
    if (!findInternetLink(environment.getState())) throw new Error('The phone has no network');
    if (!isHostAllowed(new URL(url).hostname)) throw new Error('Only loopback hosts are allowed');
    return url;
  }

  const server = await startHttpServer(options.port ?? 0, {
    frontend: options.frontend,
    requests: {
      ...createRecordingRoutes(options.recordingsDirectory),
      'GET /backend/recordings/free-bytes': async (_request, response) =>
        sendJson(response, await getFreeBytes(environment.getState(), options.recordingsDirectory)),
      'PUT /backend/environment': async (request) =>
        environment.setState((await json(request)) as Environment),
      'PUT /backend/moblink/pairing': async (request) =>
        moblinkPeers.setPairing(pairingSchema.parse(await json(request))),
      'POST /backend/fetch': (request, response) => proxyFetch(request, response, routeUrl),
      'POST /backend/chat/messages': async (request) =>
        chat.postMessage((await json(request)) as Parameters<ChatServers['postMessage']>[0]),
      'POST /backend/web-layers/crash': webLayers.crashPages,
      [`GET ${SAMPLE_SOURCE_PATH}`]: async (_request, response) =>
        response
          .setHeader('content-type', 'text/html')
          .write(await readFile(path.join(__dirname, 'sample-source.html'))),
    },
    sockets: {
      '/backend/core': async (accept) => coreBridge.serveSocket(await accept()),
      '/backend/aac': async (accept, query) => serveAacEncoder(await accept(), query),
      '/backend/viewer': async (accept) => serveViewer(await accept(), receiver),
      '/backend/web-layer': async (accept) => webLayers.serveSocket(await accept()),
      '/backend/websocket': (accept, query) =>
        proxyWebSocket(accept, routeUrl(getParameter(query, 'url')), environment),
    },
  });

  return {
    url: server.url,
    sampleSourceUrl: server.url + SAMPLE_SOURCE_PATH,
    recordingsDirectory: options.recordingsDirectory,
    receiver,
    chat,
    crashWebLayers: webLayers.crashPages,
    close: async () => {
      await server.close();
      // The links stay open until the core has sent SRT's shutdown.
      await coreBridge.waitForExit();
      await moblinkPeers.close();
      await Promise.all([links.close(), receiver.close(), chat.close()]);
    },
  };
}
