import type { Platform } from '../events/chat-events';

/** An id becomes part of an image URL, so it may hold nothing that changes the path or host. */
export const EMOTE_ID = /^[\w-]{1,100}$/;

export type EmoteProvider = Platform | 'sevenTv' | 'betterTtv' | 'frankerFaceZ';

export interface Emote {
  name: string;
  url: string;
  /** Drawn over the emote before it. */
  isZeroWidth?: boolean;
}

/** The overlay page's content security policy lists the same hosts. */
export const EMOTE_URL_PREFIXES: Record<EmoteProvider, string> = {
  twitch: 'https://static-cdn.jtvnw.net/emoticons/v2/',
  kick: 'https://files.kick.com/emotes/',
  sevenTv: 'https://cdn.7tv.app/emote/',
  betterTtv: 'https://cdn.betterttv.net/emote/',
  frankerFaceZ: 'https://cdn.frankerfacez.com/',
};

export function getPlatformEmoteUrl(platform: Platform, id: string): string {
  return `${EMOTE_URL_PREFIXES[platform]}${id}/${platform === 'twitch' ? 'default/dark/2.0' : 'fullsize'}`;
}
