import { connect, type Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import {
  IDEAL_CONDITIONS,
  type LinkConditions,
  type LinkEmulator,
  type LinkEmulatorOptions,
} from './link-emulator';
import { startTcpServer } from './tcp';

const CUT_POLL_INTERVAL_MS = 50;

/** What the emulators of both protocols offer. */
export type LinkControls = Omit<LinkEmulator, 'rebind'>;

/**
 * The TCP counterpart of `startLinkEmulator`. A proxy cannot drop segments, so it applies only cuts and the
 * rate, by reading more slowly. The sender notices once this end's receive buffers are full.
 */
export async function startTcpLinkEmulator(options: LinkEmulatorOptions): Promise<LinkControls> {
  const links = new Map(options.linkAddresses.map((address) => [address, { ...IDEAL_CONDITIONS }]));
  let [defaultLink] = links.values();
  let isClosed = false;

  function getLink(linkAddress: string): LinkConditions {
    const link = links.get(linkAddress);
    if (!link) throw new Error(`linkAddresses does not include ${linkAddress}`);
    return link;
  }

  async function waitWhileCut(link: LinkConditions): Promise<void> {
    while (!isClosed && (link.isUplinkCut || link.isDownlinkCut)) await setTimeout(CUT_POLL_INTERVAL_MS);
  }

  async function forwardData(
    source: Socket,
    target: Socket,
    link: LinkConditions,
    isUplink: boolean,
  ): Promise<void> {
    try {
      for await (const chunk of source) {
        await waitWhileCut(link);
        target.write(chunk);
        if (isUplink && Number.isFinite(link.rateKbps)) await setTimeout((chunk.length * 8) / link.rateKbps);
      }
    } finally {
      // A close does not cross a cut link either.
      await waitWhileCut(link);
      target.destroySoon();
    }
  }

  const server = await startTcpServer(options.port ?? 0, (socket) => {
    const link = links.get(socket.remoteAddress ?? '') ?? defaultLink;
    if (!link) return;
    const upstream = connect({ ...options.upstream, noDelay: true }).on('error', noop);
    forwardData(socket, upstream, link, true).catch(noop);
    forwardData(upstream, socket, link, false).catch(noop);
  });

  return {
    port: server.port,
    setConditions: (linkAddress, conditions) => Object.assign(getLink(linkAddress), conditions),
    setDefaultLink: (linkAddress) => {
      defaultLink = linkAddress === undefined ? undefined : getLink(linkAddress);
    },
    close: () => {
      isClosed = true;
      return server.close();
    },
  };
}
