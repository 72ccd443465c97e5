import { lookup } from 'node:dns/promises';
import { attemptAsync, withTimeout } from 'es-toolkit';
import type { Store } from '../../src/lib/state/store';
import type { Environment } from '../environment/environment';
import { LOCAL_RECEIVER } from '../environment/local-receiver';
import { RELAY_NAMES, RELAY_PHONES } from '../environment/moblink-peers';
import { isLinkUp, LINK_ADDRESSES, LINK_NAMES, type LinkName, listNetworks } from '../environment/networks';
import { type LinkConditions, startLinkEmulator } from '../network/link-emulator';
import { type LinkControls, startTcpLinkEmulator } from '../network/tcp-link-emulator';
import { type Endpoint, formatEndpoint, LOOPBACK_ADDRESS } from '../network/udp';
import type { Receiver } from './receiver';

const ONE_WAY_DELAYS_MS: Record<LinkName, number> = {
  wifi: 10,
  cellular: 25,
  firstModem: 30,
  secondModem: 30,
};
const SOURCE_ADDRESSES = [
  ...Object.values(LINK_ADDRESSES),
  ...RELAY_NAMES.map((name) => RELAY_PHONES[name].address),
];
const LOOKUP_TIMEOUT_MS = 5000;
/** The empty label makes the core's own look-up fail at once, without a DNS query. */
const UNRESOLVABLE_HOST = 'unknown..invalid';

export interface EmulatedLinks {
  /** Returns the endpoint through which the core, bound to loopback addresses, reaches `server`. */
  routeServer(server: Endpoint): Promise<Endpoint>;
  /** The same for RTMP. A real server is reached directly, because TLS and RTMP send its name. */
  routeRtmpServer(server: Endpoint): Promise<Endpoint>;
  close(): Promise<unknown>;
}

export function createEmulatedLinks(
  environment: Store<Environment>,
  receiver: Receiver,
  isHostAllowed: (host: string) => boolean,
): EmulatedLinks {
  const emulatorsByUpstream = new Map<string, LinkControls>();
  environment.subscribe((state) => {
    for (const emulator of emulatorsByUpstream.values()) applyEnvironment(emulator, state);
  });

  async function resolveServer({ host, port }: Endpoint): Promise<Endpoint | undefined> {
    if (host === LOCAL_RECEIVER.host) return receiver.resolvePort(port);
    if (!isHostAllowed(host)) return undefined;
    const [, result] = await attemptAsync(() =>
      withTimeout(() => lookup(host, { order: 'ipv4first' }), LOOKUP_TIMEOUT_MS),
    );
    return result ? { host: result.address, port } : undefined;
  }

  async function emulateLinks(protocol: 'udp' | 'tcp', upstream: Endpoint): Promise<Endpoint> {
    const startEmulator = protocol === 'udp' ? startLinkEmulator : startTcpLinkEmulator;
    const key = `${protocol} ${formatEndpoint(upstream)}`;
    const emulator =
      emulatorsByUpstream.get(key) ?? (await startEmulator({ upstream, linkAddresses: SOURCE_ADDRESSES }));
    emulatorsByUpstream.set(key, emulator);
    applyEnvironment(emulator, environment.getState());
    return { host: LOOPBACK_ADDRESS, port: emulator.port };
  }

  return {
    routeServer: async (server) => {
      const upstream = await resolveServer(server);
      return upstream ? emulateLinks('udp', upstream) : { host: UNRESOLVABLE_HOST, port: server.port };
    },
    routeRtmpServer: async ({ host, port }) => {
      if (host === LOCAL_RECEIVER.host) return emulateLinks('tcp', receiver.resolvePort(port));
      return { host: isHostAllowed(host) ? host : UNRESOLVABLE_HOST, port };
    },
    close: () => Promise.all([...emulatorsByUpstream.values()].map((emulator) => emulator.close())),
  };
}

function applyEnvironment(emulator: LinkControls, environment: Environment): void {
  emulator.setDefaultLink(listNetworks(environment)[0]?.localAddress);
  for (const name of LINK_NAMES) {
    const conditions = createConditions(
      isLinkUp(environment, name),
      environment[`${name}RateKbps`],
      ONE_WAY_DELAYS_MS[name],
    );
    emulator.setConditions(LINK_ADDRESSES[name], conditions);
  }
  for (const name of RELAY_NAMES) {
    const conditions = createConditions(
      environment[name] === 'up',
      environment[`${name}RateKbps`],
      ONE_WAY_DELAYS_MS.cellular,
    );
    emulator.setConditions(RELAY_PHONES[name].address, conditions);
  }
}

function createConditions(isUp: boolean, rateKbps: number | null, delayMs: number): Partial<LinkConditions> {
  return {
    isUplinkCut: !isUp,
    isDownlinkCut: !isUp,
    rateKbps: rateKbps ?? Number.POSITIVE_INFINITY,
    delayMs,
  };
}
