import {
  connectUdp,
  formatEndpoint,
  LOOPBACK_ADDRESS,
  startUdpServer,
  type UdpConnection,
} from '../../../dev/network/udp';
import { waitFor } from './wait-for';

const MARKER = Buffer.from('marker');

/** A UDP proxy that records what its clients send. Without `upstreamPort` it never answers. */
export async function startPacketCapture(upstreamPort?: number) {
  const packets: Buffer[] = [];
  const connections = new Map<string, UdpConnection>();
  let remainingDropCount = 0;
  let isDropped = (_packet: Buffer) => false;
  let isReplyDropped: typeof isDropped | undefined;

  const server = await startUdpServer(0, (packet, source) => {
    packets.push(packet);
    if (!upstreamPort || packet.equals(MARKER) || isDropped(packet)) return;
    const connection =
      connections.get(formatEndpoint(source)) ??
      connectUdp({ host: LOOPBACK_ADDRESS, port: upstreamPort }, (reply) => {
        if (remainingDropCount > 0) remainingDropCount--;
        else if (isReplyDropped?.(reply)) isReplyDropped = undefined;
        else server.send(reply, source);
      });
    connections.set(formatEndpoint(source), connection);
    connection.send(packet);
  });

  return {
    port: server.port,
    /** Removes and returns every packet sent before this call, including those still in the socket's buffer. */
    takePackets: () => {
      server.send(MARKER, { host: LOOPBACK_ADDRESS, port: server.port });
      return waitFor(() => {
        const markerIndex = packets.findIndex((packet) => packet.equals(MARKER));
        if (markerIndex < 0) throw new Error('The marker packet has not arrived');
        return packets.splice(0, markerIndex + 1).slice(0, -1);
      });
    },
    dropPackets: (predicate: typeof isDropped) => {
      isDropped = predicate;
    },
    dropReplies: (count = Number.POSITIVE_INFINITY) => {
      remainingDropCount = count;
    },
    dropFirstReply: (predicate: typeof isDropped) => {
      isReplyDropped = predicate;
    },
    close: () => {
      for (const connection of connections.values()) connection.close();
      return server.close();
    },
  };
}
