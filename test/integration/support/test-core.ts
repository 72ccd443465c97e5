import { omit, pick } from 'es-toolkit';
import type {
  CoreCommand,
  CoreEvent,
  CoreEventOfType,
  DeviceNetwork,
  MediaFormat,
  RtmpOutputConfig,
  RtmpServerConfig,
  ServerConfig,
  SrtOutputConfig,
} from 'stream-engine';
import { inject } from 'vitest';
import { startCoreProcess } from '../../../dev/core/core-process';
import { STREAM_KEY } from './rtmp-servers';
import { waitFor } from './wait-for';

export const MEDIA_ID = 7;
export const STREAM_OUTPUT_ID = 1;
export const RECORDING_OUTPUT_ID = 2;
export const WIFI_ADDRESS = '127.0.0.2';
export const CELLULAR_ADDRESS = '127.0.0.3';
/** As on a phone, a network's `id` differs from the id of its link. */
export const NETWORKS: DeviceNetwork[] = [
  { id: 'en0', type: 'wifi', isDefault: true, interfaceName: 'en0', localAddress: WIFI_ADDRESS },
  {
    id: 'pdp_ip0',
    type: 'cellular',
    isDefault: false,
    interfaceName: 'pdp_ip0',
    localAddress: CELLULAR_ADDRESS,
  },
];

/**
 * For a test that expects every frame after a fault. A busy machine can stretch an emulated round trip to a second,
 * and a repair takes several. The simulator checks the same faults at the default latency.
 */
export const REPAIR_LATENCY_MS = 6000;

const MEDIA_KEYS = ['videoCodec', 'audio'] as const;
const BITRATES = { bitrateKbps: 1000, minBitrateKbps: 500, maxBitrateKbps: 1000 };

type ServerOverrides = Partial<ServerConfig> & { port: number };
type RtmpServerOverrides = Partial<RtmpServerConfig> & { port: number };

export function createServerConfig(overrides: ServerOverrides): ServerConfig {
  return { host: '127.0.0.1', bonding: false, latencyMs: 2000, ...overrides };
}

export function createRtmpServerConfig(overrides: RtmpServerOverrides): RtmpServerConfig {
  return { protocol: 'rtmp', host: 'localhost', app: 'live', streamKey: STREAM_KEY, ...overrides };
}

/** The core's process with two networks and a log of its events. */
export function startTestCore(options?: { detached: boolean }) {
  const core = startCoreProcess(inject('coreExecutablePath'), options);
  const events: CoreEvent[] = [];
  core.setEventListener((json) => events.push(JSON.parse(json)));
  const send = (command: CoreCommand) => core.sendCommand(JSON.stringify(command));
  send({ type: 'setNetworks', networks: NETWORKS });

  const getEvents = <Type extends CoreEvent['type']>(type: Type) =>
    events.filter((event): event is CoreEventOfType<Type> => event.type === type);

  const startMedia = (overrides?: Partial<MediaFormat>) =>
    send({
      type: 'startMedia',
      mediaId: MEDIA_ID,
      videoCodec: 'h264',
      video: { widthPx: 320, heightPx: 180, fps: 30 },
      audio: { sampleRateHz: 48_000, channelCount: 2, bitrateKbps: 128 },
      ...overrides,
    });
  const startSrtOutput = (server: ServerOverrides, overrides?: Partial<SrtOutputConfig>) =>
    send({
      type: 'startOutput',
      outputId: STREAM_OUTPUT_ID,
      kind: 'srt',
      server: createServerConfig(server),
      ...BITRATES,
      ...overrides,
    });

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
    startMedia,
    startSrtOutput,
    startStream: (server: ServerOverrides, overrides: Partial<MediaFormat & SrtOutputConfig> = {}) => {
      startMedia(pick(overrides, MEDIA_KEYS));
      startSrtOutput(server, omit(overrides, MEDIA_KEYS));
    },
    startRtmpStream: (
      server: RtmpServerOverrides,
      overrides: Partial<MediaFormat & RtmpOutputConfig> = {},
    ) => {
      startMedia(pick(overrides, MEDIA_KEYS));
      send({
        type: 'startOutput',
        outputId: STREAM_OUTPUT_ID,
        kind: 'rtmp',
        server: createRtmpServerConfig(server),
        ...BITRATES,
        ...omit(overrides, MEDIA_KEYS),
      });
    },
    stopStream: () => send({ type: 'stopOutput', outputId: STREAM_OUTPUT_ID }),
    startRecording: (path: string, minFreeBytes = 0) =>
      send({ type: 'startOutput', outputId: RECORDING_OUTPUT_ID, kind: 'recording', path, minFreeBytes }),
  };
}
