import type {
  CoreCommand,
  CoreEvent,
  CoreEventOfType,
  DeviceNetwork,
  ServerConfig,
  StreamConfig,
} from 'stream-engine';
import { inject } from 'vitest';
import { startCoreProcess } from '../../../dev/core/core-process';
import { waitFor } from './wait-for';

export const WIFI_ADDRESS = '127.0.0.2';
export const CELLULAR_ADDRESS = '127.0.0.3';
export const NETWORKS: DeviceNetwork[] = [
  { id: 'wifi', type: 'wifi', isDefault: true, localAddress: WIFI_ADDRESS },
  { id: 'cellular', type: 'cellular', isDefault: false, localAddress: CELLULAR_ADDRESS },
];

export function createServerConfig(overrides: Partial<ServerConfig> & { port: number }): ServerConfig {
  return { host: '127.0.0.1', bonding: false, latencyMs: 2000, ...overrides };
}

/** The core's process with two networks and a log of its events. */
export function startTestCore() {
  const core = startCoreProcess(inject('coreExecutablePath'));
  const events: CoreEvent[] = [];
  core.setEventListener((json) => events.push(JSON.parse(json)));
  const send = (command: CoreCommand) => core.sendCommand(JSON.stringify(command));
  send({ type: 'setNetworks', networks: NETWORKS });

  const getEvents = <Type extends CoreEvent['type']>(type: Type) =>
    events.filter((event): event is CoreEventOfType<Type> => event.type === type);

  return {
    ...core,
    send,
    events,
    getEvents,
    /** Resolves with the event of this type at `index`, also if it has already arrived. */
    waitForEvent: <Type extends CoreEvent['type']>(type: Type, index = 0) =>
      waitFor(() => {
        const event = getEvents(type)[index];
        if (event) return event;
        const otherEvents = events.filter(({ type }) => type !== 'stats' && type !== 'capacity');
        throw new Error(`No ${type} event at index ${index} among ${JSON.stringify(otherEvents)}`);
      }),
    startStream: (server: Parameters<typeof createServerConfig>[0], overrides?: Partial<StreamConfig>) =>
      send({
        type: 'start',
        server: createServerConfig(server),
        videoCodec: 'h264',
        audio: { sampleRateHz: 48_000, channelCount: 2, bitrateKbps: 128 },
        bitrateKbps: 1000,
        minBitrateKbps: 500,
        maxBitrateKbps: 1000,
        ...overrides,
      }),
  };
}
