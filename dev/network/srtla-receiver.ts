import { randomBytes } from 'node:crypto';
import { buildPacket, getPacketType, isSrtDataPacket, PACKET_TYPES, SRT_HEADER_BYTES } from './packets';
import {
  connectUdp,
  type Endpoint,
  formatEndpoint,
  LOOPBACK_ADDRESS,
  startUdpServer,
  type UdpConnection,
} from './udp';

const GROUP_ID_BYTES = 256;
const PACKETS_PER_ACK = 10;
const PADDED_REPLY_BYTES = 32;
const MAX_LINKS_PER_GROUP = 16;

export interface SrtlaReceiverOptions {
  /** The SRT listener on the loopback address. */
  srtPort: number;
  port?: number;
  /** Pads short SRTLA replies to 32 bytes, as some receivers do for carrier NATs. */
  padsReplies?: boolean;
  /** A link that is silent for this long leaves its group, and an empty group is deleted. */
  linkTimeoutMs?: number;
  nakRouting?: 'allLinks' | 'latestLink';
  /** Registration is refused while this many groups exist. */
  maxGroupCount?: number;
}

export interface SrtlaReceiver {
  port: number;
  /** Forgets every group, as a restarted server does. */
  restart(): void;
  close(): Promise<void>;
}

interface Group {
  upstream: UdpConnection;
  createdAtMs: number;
  creatorEndpoint: string;
  /** The link that last delivered an SRT packet. */
  latestLink?: Link;
}

interface Link {
  endpoint: Endpoint;
  group: Group;
  lastReceivedAtMs: number;
  unacknowledgedSequenceNumbers: Buffer[];
}

/** Gathers each sender's links into a group and forwards the group's traffic to an SRT listener. */
export async function startSrtlaReceiver(options: SrtlaReceiverOptions): Promise<SrtlaReceiver> {
  const {
    srtPort,
    padsReplies,
    linkTimeoutMs = 10_000,
    nakRouting = 'allLinks',
    maxGroupCount = 200,
  } = options;
  const groupsById = new Map<string, Group>();
  const linksByEndpoint = new Map<string, Link>();
  const server = await startUdpServer(options.port ?? 0, handleSenderPacket);
  const expiryTimer = setInterval(removeExpiredEntries, linkTimeoutMs / 4);

  function handleSenderPacket(packet: Buffer, source: Endpoint): void {
    const type = getPacketType(packet);
    const body = packet.subarray(2);
    const link = linksByEndpoint.get(formatEndpoint(source));
    if (link) link.lastReceivedAtMs = performance.now();

    if (type === PACKET_TYPES.reg1 && body.length === GROUP_ID_BYTES)
      sendReply(createGroup(body, source), source);
    else if (type === PACKET_TYPES.reg2) sendReply(joinGroup(body, source, link), source);
    else if (link && type === PACKET_TYPES.keepalive) sendReply(packet, source);
    else if (link && packet.length >= SRT_HEADER_BYTES) forwardToListener(packet, link);
  }

  function createGroup(proposedId: Buffer, source: Endpoint): Buffer {
    const creatorEndpoint = formatEndpoint(source);
    const hasGroup =
      linksByEndpoint.has(creatorEndpoint) ||
      [...groupsById.values()].some((group) => group.creatorEndpoint === creatorEndpoint);
    if (hasGroup || groupsById.size >= maxGroupCount) return buildPacket(PACKET_TYPES.regError);
    const id = Buffer.concat([proposedId.subarray(0, GROUP_ID_BYTES / 2), randomBytes(GROUP_ID_BYTES / 2)]);
    const group: Group = {
      upstream: connectUdp({ host: LOOPBACK_ADDRESS, port: srtPort }, (packet) =>
        forwardToSender(packet, group),
      ),
      createdAtMs: performance.now(),
      creatorEndpoint,
    };
    groupsById.set(id.toString('hex'), group);
    return buildPacket(PACKET_TYPES.reg2, id);
  }

  function joinGroup(id: Buffer, endpoint: Endpoint, existingLink: Link | undefined): Buffer {
    const group = groupsById.get(id.toString('hex'));
    if (!group) return buildPacket(PACKET_TYPES.regNoGroup);
    if (existingLink?.group === group) return buildPacket(PACKET_TYPES.reg3);
    if (existingLink || getLinks(group).length >= MAX_LINKS_PER_GROUP)
      return buildPacket(PACKET_TYPES.regError);
    linksByEndpoint.set(formatEndpoint(endpoint), {
      endpoint,
      group,
      lastReceivedAtMs: performance.now(),
      unacknowledgedSequenceNumbers: [],
    });
    return buildPacket(PACKET_TYPES.reg3);
  }

  function forwardToListener(packet: Buffer, link: Link): void {
    link.group.latestLink = link;
    link.group.upstream.send(packet);
    if (!isSrtDataPacket(packet)) return;
    link.unacknowledgedSequenceNumbers.push(packet.subarray(0, 4));
    if (link.unacknowledgedSequenceNumbers.length < PACKETS_PER_ACK) return;
    const sequenceNumbers = link.unacknowledgedSequenceNumbers.splice(0);
    sendReply(buildPacket(PACKET_TYPES.srtlaAck, Buffer.alloc(2), ...sequenceNumbers), link.endpoint);
  }

  function forwardToSender(packet: Buffer, group: Group): void {
    const type = getPacketType(packet);
    const isBroadcast =
      type === PACKET_TYPES.srtAck || (type === PACKET_TYPES.srtNak && nakRouting === 'allLinks');
    for (const link of getLinks(group)) {
      if (isBroadcast || link === group.latestLink) server.send(packet, link.endpoint);
    }
  }

  function sendReply(reply: Buffer, destination: Endpoint): void {
    const length = padsReplies ? Math.max(reply.length, PADDED_REPLY_BYTES) : reply.length;
    server.send(Buffer.concat([reply], length), destination);
  }

  function getLinks(group: Group): Link[] {
    return [...linksByEndpoint.values()].filter((link) => link.group === group);
  }

  function removeExpiredEntries(): void {
    const cutoffMs = performance.now() - linkTimeoutMs;
    for (const [endpoint, link] of linksByEndpoint) {
      if (link.lastReceivedAtMs < cutoffMs) linksByEndpoint.delete(endpoint);
    }
    for (const [id, group] of groupsById) {
      if (group.createdAtMs >= cutoffMs || getLinks(group).length > 0) continue;
      group.upstream.close();
      groupsById.delete(id);
    }
  }

  function removeAllGroups(): void {
    for (const group of groupsById.values()) group.upstream.close();
    groupsById.clear();
    linksByEndpoint.clear();
  }

  return {
    port: server.port,
    restart: removeAllGroups,
    close: () => {
      clearInterval(expiryTimer);
      removeAllGroups();
      return server.close();
    },
  };
}
