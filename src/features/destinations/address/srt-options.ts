import { parseNumber } from '../../../lib/parsing/parse-number';
import type { AddressFailure, LinkEntry, ParseWarning, SrtOptions } from './address';
import {
  isValidPassphrase,
  isValidStreamId,
  KEY_LENGTHS_BYTES,
  MAX_LATENCY_MS,
  MIN_LATENCY_MS,
} from './limits';
import { parseQuery, type QueryParameter } from './query';

const ALIASES = new Map([
  ['srt_streamid', 'streamid'],
  ['stream_id', 'streamid'],
  ['tsbpddelay', 'latency'],
]);

/** The options of ffmpeg and srt-live-transmit. Any other name may be the rest of a key that contains `&`. */
const KNOWN_NAMES = new Set(
  `streamid passphrase pbkeylen mode latency peerlatency rcvlatency adapter bind blocking congestion
   connect_timeout conntimeo cryptomode drifttracer enforced_encryption enforcedencryption fc ffs inputbw iptos
   ipttl ipv6only kmpreannounce kmrefreshrate linger listen_timeout lossmaxttl maxbw messageapi mininputbw
   minversion mss nakreport oheadbw packetfilter payload_size payloadsize peeridletimeo pkt_size port rcvbuf
   recv_buffer_size retransmitalgo send_buffer_size smoother sndbuf snddropdelay timeout tlpktdrop transtype
   tsbpd tsbpdmode`.split(/\s+/),
);

interface Latency {
  latencyMs: number | null;
  isConverted: boolean;
}

/** ffmpeg and OBS count microseconds and other tools milliseconds. The two valid ranges do not overlap. */
export function parseLatency(text: string | undefined): Latency | AddressFailure {
  if (text === undefined) return { latencyMs: null, isConverted: false };
  const value = parseNumber(text, 'ms');
  if (Number.isNaN(value)) return { error: 'latency-not-a-number' };
  const isConverted = value > MAX_LATENCY_MS && !/ms$/i.test(text);
  const latencyMs = isConverted ? value / 1000 : value;
  if (latencyMs < MIN_LATENCY_MS || latencyMs > MAX_LATENCY_MS) return { error: 'latency-out-of-range' };
  return { latencyMs: Math.round(latencyMs), isConverted };
}

function collectValues(parameters: QueryParameter[]): Map<string, string> | AddressFailure {
  const values = new Map<string, string>();
  for (const parameter of parameters) {
    const name = ALIASES.get(parameter.name) ?? parameter.name;
    if (parameter.value === '') continue;
    if (values.has(name) && values.get(name) !== parameter.value) return { error: 'conflicting-parameter' };
    values.set(name, parameter.value);
  }
  return values;
}

export function parseSrtOptions(
  query: string,
  defaults: LinkEntry['options'] = {},
): (SrtOptions & { warnings: ParseWarning[] }) | AddressFailure {
  const parameters = parseQuery(query);
  const values = collectValues(parameters);
  if ('error' in values) return values;
  const getValue = (name: string): string | undefined => values.get(name) ?? (defaults[name] || undefined);

  const mode = getValue('mode')?.toLowerCase();
  if (mode === 'listener' || mode === 'server') return { error: 'listener-address' };
  if (mode === 'rendezvous') return { error: 'rendezvous-unsupported' };

  // `peerlatency` is the sending direction's. `rcvlatency` is the same value in the receiver's own address.
  const latency = parseLatency(getValue('peerlatency') ?? getValue('latency') ?? getValue('rcvlatency'));
  if ('error' in latency) return latency;

  const passphrase = getValue('passphrase') ?? null;
  if (passphrase && !isValidPassphrase(passphrase)) return { error: 'passphrase-length' };
  const streamId = getValue('streamid') ?? null;
  if (streamId && !isValidStreamId(streamId)) return { error: 'stream-id-too-long' };

  // 0 is libsrt's default. Dashboards often give the length in bits.
  const keyLength = Number(getValue('pbkeylen') ?? 0);
  const keyLengthBytes = KEY_LENGTHS_BYTES.find((bytes) => [bytes, bytes * 8].includes(keyLength)) ?? null;
  if (keyLength !== 0 && !keyLengthBytes) return { error: 'bad-key-length' };

  const warnings: ParseWarning[] = [];
  if (latency.isConverted) warnings.push('latency-converted');
  if (parameters.some(({ name }) => !KNOWN_NAMES.has(name) && !ALIASES.has(name))) {
    warnings.push('unknown-parameter');
  }
  return { streamId, passphrase, latencyMs: latency.latencyMs, keyLengthBytes, warnings };
}
