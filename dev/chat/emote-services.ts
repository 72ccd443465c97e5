import { EMOTE_URL_PREFIXES } from '../../src/features/chat/emotes/emote';

/** The one emote of each platform's own. */
export const PLATFORM_EMOTE = { id: '1', pattern: /(?<!\S)irlSmile(?!\S)/g };

/** SVG content by emote id, on a canvas of 32 by 32. */
const DRAWINGS: Record<string, string> = {
  [PLATFORM_EMOTE.id]:
    '<circle cx="16" cy="16" r="15" fill="#ffd23f"/><path d="M11 10v4M21 10v4M9 19q7 9 14 0" fill="none" stroke="#432" stroke-width="2.5" stroke-linecap="round"/>',
  heart: '<path d="M16 30C-12 11 8-6 16 8 24-6 44 11 16 30" fill="#f0f"/>',
  hat: '<path d="M9 0h14v6h5v3H4V6h5z" fill="#e33"/>',
  bolt: '<path d="M19 1 5 18h9l-2 13 15-18h-9z" fill="#5ce1ff"/>',
  leaf: '<path d="M3 29C0 9 14 3 29 3c0 17-8 28-26 26" fill="#5fd35f"/>',
};

function createSevenTvEmote(id: string, name: string, flags = 0): object {
  return { id, name, flags, data: { listed: true, flags: 0, host: { url: `//cdn.7tv.app/emote/${id}` } } };
}

const API_RESPONSES: [RegExp, unknown][] = [
  [/^https:\/\/7tv\.io\/v3\/emote-sets\/global$/, { emotes: [createSevenTvEmote('hat', 'irlHat', 1)] }],
  [/^https:\/\/7tv\.io\/v3\/users\/(twitch|kick)\/\d+$/, { emote_set: null, emote_set_id: 'channel' }],
  [/^https:\/\/7tv\.io\/v3\/emote-sets\/channel$/, { emotes: [createSevenTvEmote('heart', 'irlHeart')] }],
  [/^https:\/\/api\.betterttv\.net\/3\/cached\/emotes\/global$/, [{ id: 'bolt', code: 'irlBolt' }]],
  [
    /^https:\/\/api\.frankerfacez\.com\/v1\/set\/global$/,
    {
      default_sets: [3],
      sets: {
        3: { emoticons: [{ name: 'irlLeaf', urls: { 1: 'https://cdn.frankerfacez.com/emote/leaf/1' } }] },
      },
    },
  ],
];

function answerImageRequest(url: string): Response | undefined {
  const drawing = DRAWINGS[/\/(?:emotes?|v2)\/(\w+)/.exec(url)?.[1] ?? ''];
  if (!drawing) return undefined;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64" viewBox="0 0 32 32">${drawing}</svg>`;
  return new Response(svg, {
    headers: { 'Content-Type': 'image/svg+xml', 'Cache-Control': 'max-age=86400' },
  });
}

/** 7TV, BetterTTV, FrankerFaceZ and all five image hosts. Undefined if `url` names nothing on them. */
export function answerEmoteRequest(url: string): Response | undefined {
  if (Object.values(EMOTE_URL_PREFIXES).some((prefix) => url.startsWith(prefix)))
    return answerImageRequest(url);
  const route = API_RESPONSES.find(([pattern]) => pattern.test(url));
  return route && Response.json(route[1]);
}
