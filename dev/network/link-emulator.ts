import { createEmulatedPath, IP_AND_UDP_HEADER_BYTES } from './emulated-path';
import {
  connectUdp,
  type Endpoint,
  formatEndpoint,
  startUdpServer,
  type UdpConnection,
  type UdpServer,
} from './udp';

const NAT_TIMEOUT_MS = 60_000;
/** In the first byte of every SRT control packet and SRTLA packet. */
const CONTROL_FLAG = 0x80;

export interface LinkConditions {
  isUplinkCut: boolean;
  isDownlinkCut: boolean;
  /** The uplink passes only control packets. */
  isDataBlocked: boolean;
  /** The uplink drops larger IP packets, without an ICMP message. */
  mtuBytes: number;
  /** The uplink's capacity, above zero. The downlink is unlimited. */
  rateKbps: number;
  /** In each direction. */
  delayMs: number;
  /** In each direction. */
  lossPct: number;
}

export const IDEAL_CONDITIONS: LinkConditions = {
  isUplinkCut: false,
  isDownlinkCut: false,
  isDataBlocked: false,
  mtuBytes: 1500,
  rateKbps: Number.POSITIVE_INFINITY,
  delayMs: 0,
  lossPct: 0,
};

export interface LinkEmulatorOptions {
  upstream: Endpoint;
  /** A datagram takes the link of its source address. The first one starts as the default link. */
  linkAddresses: string[];
  port?: number;
  /** Observes each datagram before its link can drop or delay it. */
  onSenderDatagram?(datagram: Buffer): void;
}

export interface LinkEmulator {
  port: number;
  /** Changes the given conditions and keeps the rest. */
  setConditions(linkAddress: string, conditions: Partial<LinkConditions>): void;
  /**
   * Chooses the link for new sockets of any other source address. As on a phone, an unbound socket keeps the link
   * that it started on. `undefined` drops their datagrams.
   */
  setDefaultLink(linkAddress: string | undefined): void;
  /** Gives the link's sockets new outside ports, as a NAT does when it loses its mappings. */
  rebind(linkAddress: string): void;
  close(): Promise<void>;
}

interface EmulatedLink {
  conditions: LinkConditions;
  send(datagram: Buffer, source: Endpoint): void;
  rebind(): void;
  close(): void;
}

/** A UDP proxy that puts a faulty link between each of a sender's sockets and `upstream`. */
export async function startLinkEmulator(options: LinkEmulatorOptions): Promise<LinkEmulator> {
  const links = new Map<string, EmulatedLink>();
  const linksBySource = new Map<string, EmulatedLink | undefined>();
  let defaultLink: EmulatedLink | undefined;
  const server = await startUdpServer(options.port ?? 0, (datagram, source) => {
    options.onSenderDatagram?.(datagram);
    const link = linksBySource.get(formatEndpoint(source)) ?? links.get(source.host) ?? defaultLink;
    linksBySource.set(formatEndpoint(source), link);
    link?.send(datagram, source);
  });
  for (const address of options.linkAddresses)
    links.set(address, createEmulatedLink(server, options.upstream));
  [defaultLink] = links.values();

  function getLink(linkAddress: string): EmulatedLink {
    const link = links.get(linkAddress);
    if (!link) throw new Error(`linkAddresses does not include ${linkAddress}`);
    return link;
  }

  return {
    port: server.port,
    setConditions: (linkAddress, conditions) => Object.assign(getLink(linkAddress).conditions, conditions),
    setDefaultLink: (linkAddress) => {
      defaultLink = linkAddress === undefined ? undefined : getLink(linkAddress);
    },
    rebind: (linkAddress) => getLink(linkAddress).rebind(),
    close: () => {
      for (const link of links.values()) link.close();
      return server.close();
    },
  };
}

function createEmulatedLink(server: UdpServer, upstream: Endpoint): EmulatedLink {
  const conditions = { ...IDEAL_CONDITIONS };
  const uplink = createEmulatedPath(() => ({ ...conditions, isCut: conditions.isUplinkCut }));
  const downlink = createEmulatedPath(() => ({
    ...conditions,
    isCut: conditions.isDownlinkCut,
    rateKbps: Number.POSITIVE_INFINITY,
  }));
  const natMappings = new Map<string, { connection: UdpConnection; expiryTimer: NodeJS.Timeout }>();

  function forwardUpstream(datagram: Buffer, source: Endpoint): void {
    const key = formatEndpoint(source);
    const mapping = natMappings.get(key) ?? {
      connection: connectUdp(upstream, (reply) =>
        downlink.transmit(reply.length, () => server.send(reply, source)),
      ),
      expiryTimer: setTimeout(() => removeMapping(key), NAT_TIMEOUT_MS),
    };
    natMappings.set(key, mapping);
    mapping.expiryTimer.refresh();
    mapping.connection.send(datagram);
  }

  function removeMapping(key: string): void {
    const mapping = natMappings.get(key);
    clearTimeout(mapping?.expiryTimer);
    mapping?.connection.close();
    natMappings.delete(key);
  }

  function rebind(): void {
    for (const key of natMappings.keys()) removeMapping(key);
  }

  return {
    conditions,
    send: (datagram, source) => {
      if (conditions.isDataBlocked && !((datagram[0] ?? 0) & CONTROL_FLAG)) return;
      if (datagram.length + IP_AND_UDP_HEADER_BYTES > conditions.mtuBytes) return;
      uplink.transmit(datagram.length, () => forwardUpstream(datagram, source));
    },
    rebind,
    close: () => {
      uplink.close();
      downlink.close();
      rebind();
    },
  };
}
