/** About the uplink buffer of a cellular modem. */
const QUEUE_LIMIT_BYTES = 128 * 1024;
export const IP_AND_UDP_HEADER_BYTES = 28;

export interface PathConditions {
  isCut: boolean;
  rateKbps: number;
  delayMs: number;
  lossPct: number;
}

export interface EmulatedPath {
  /** Calls `deliver` when the datagram arrives, in order, or never if it is lost. */
  transmit(payloadBytes: number, deliver: () => void): void;
  close(): void;
}

interface Datagram {
  wireBytes: number;
  /** When the datagram reaches the bottleneck, after the propagation delay. */
  readyAtMs: number;
  deliver(): void;
}

/** One direction of a link: a delay, then a bottleneck with a drop-tail queue. */
export function createEmulatedPath(getConditions: () => PathConditions): EmulatedPath {
  const datagrams: Datagram[] = [];
  let pendingBytes = 0;
  let lastDeliveryAtMs = 0;
  let timer: NodeJS.Timeout | undefined;

  function deliverDueDatagrams(): void {
    timer = undefined;
    const { isCut, rateKbps } = getConditions();
    for (let datagram = datagrams[0]; datagram; datagram = datagrams[0]) {
      const dueAtMs = Math.max(lastDeliveryAtMs, datagram.readyAtMs) + (datagram.wireBytes * 8) / rateKbps;
      const remainingMs = dueAtMs - performance.now();
      if (remainingMs > 0) {
        timer = setTimeout(deliverDueDatagrams, Math.ceil(remainingMs));
        return;
      }
      datagrams.shift();
      pendingBytes -= datagram.wireBytes;
      lastDeliveryAtMs = dueAtMs;
      if (!isCut) datagram.deliver();
    }
  }

  return {
    transmit: (payloadBytes, deliver) => {
      const { isCut, rateKbps, delayMs, lossPct } = getConditions();
      const isQueueFull =
        Number.isFinite(rateKbps) && pendingBytes > QUEUE_LIMIT_BYTES + (rateKbps * delayMs) / 8;
      if (isCut || isQueueFull || Math.random() * 100 < lossPct) return;
      const wireBytes = payloadBytes + IP_AND_UDP_HEADER_BYTES;
      datagrams.push({ wireBytes, readyAtMs: performance.now() + delayMs, deliver });
      pendingBytes += wireBytes;
      if (!timer) deliverDueDatagrams();
    },
    close: () => clearTimeout(timer),
  };
}
