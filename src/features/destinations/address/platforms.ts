import { uniq } from 'es-toolkit';
import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';
import type { StreamLimits } from '../../../stream/stream-limits';

const PLATFORM_KINDS = ['twitch', 'kick', 'youtube'] as const;

export type PlatformKind = (typeof PLATFORM_KINDS)[number];
/** `srt` includes SRTLA, and `rtmp` includes RTMPS. */
export const DESTINATION_KINDS = ['srt', ...PLATFORM_KINDS, 'rtmp'] as const;
export type DestinationKind = (typeof DESTINATION_KINDS)[number];

export interface Platform {
  name: string;
  /** Absent if each account has its own address. */
  url?: string;
  /** The RTMP application, for an address that omits it. */
  app: string;
  hostPattern: RegExp;
  keyPattern: RegExp;
  /** Where the platform's site shows the key. */
  keyLocation: string;
  /** Appended to the key in a connection test, so that the channel stays offline. */
  testParameter?: string;
  limits: StreamLimits;
}

export const PLATFORMS: Record<PlatformKind, Platform> = {
  twitch: {
    name: 'Twitch',
    url: 'rtmps://ingest.global-contribute.live-video.net/app',
    app: 'app',
    hostPattern: /^(?:ingest\.global-|[\w-]+\.)contribute\.live-video\.net$|\.twitch\.tv$/,
    keyPattern: /^live_\d+_[A-Za-z\d]+(?:\?\S*)?$/,
    keyLocation: 'On twitch.tv: Creator Dashboard › Settings › Stream',
    testParameter: 'bandwidthtest=true',
    limits: { supportsHevc: false, maxVideoKbps: 6000, maxAudioKbps: 320 },
  },
  kick: {
    name: 'Kick',
    app: 'app',
    // Kick's account at Amazon IVS. Other customers of IVS have other prefixes.
    hostPattern: /^fa723fc1b171\.[\w-]+\.live-video\.net$/,
    keyPattern: /^sk_[a-z]{2}-[a-z]+-\d_\w+$/,
    keyLocation: 'On kick.com: Creator Dashboard › Settings › Stream Key',
    limits: { supportsHevc: false, maxVideoKbps: 8000, maxAudioKbps: 320 },
  },
  youtube: {
    name: 'YouTube',
    url: 'rtmps://a.rtmps.youtube.com/live2',
    app: 'live2',
    hostPattern: /\.rtmps?\.youtube\.com$/,
    keyPattern: /^[a-z\d]{4}(?:-[a-z\d]{4}){3,4}$/,
    keyLocation: 'In YouTube Studio: Create › Go live › Stream',
    limits: { supportsHevc: false, maxVideoKbps: 51_000, maxAudioKbps: 160 },
  },
};

export interface PlatformKey {
  kind: PlatformKind;
  streamKey: string;
}

/** White space, punctuation, quotes, brackets and chat markup. */
const WORD_SEPARATOR = /[\s:.,;"'“”‘’„«»`()<>[\]*|]+/;
const HOST_NAME_PART = /\w\.\w|:\/\//;

export function getPlatform(kind: DestinationKind): Platform | undefined {
  return kind === 'srt' || kind === 'rtmp' ? undefined : PLATFORMS[kind];
}

export function findPlatformKind(host: string): PlatformKind | undefined {
  return PLATFORM_KINDS.find((kind) => PLATFORMS[kind].hostPattern.test(host));
}

/** Recognizes a text that holds exactly one platform's stream key, and no address. */
export function parsePlatformKey(text: string): PlatformKey | undefined {
  if (HOST_NAME_PART.test(text)) return undefined;
  const keys = uniq(trimPastedText(text).split(WORD_SEPARATOR)).flatMap((streamKey) => {
    const kind = PLATFORM_KINDS.find((candidate) => PLATFORMS[candidate].keyPattern.test(streamKey));
    return kind ? [{ kind, streamKey }] : [];
  });
  return keys.length === 1 ? keys[0] : undefined;
}
