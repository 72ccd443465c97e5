import { randomInt } from 'es-toolkit';
import type { SocketServices } from '../connection/chat-socket';
import { type ChatSource, type ChatSourceListener, createChatSource } from '../connection/chat-source';
import { decodeTwitchFrame, isUnpaidTwitchMessage, splitTwitchFrame } from './decode-twitch-frame';

/** Reads a channel over anonymous IRC. */
export function createTwitchSource(services: SocketServices, listener: ChatSourceListener): ChatSource {
  return createChatSource(services, listener, async (channelName) => ({
    url: 'wss://irc-ws.chat.twitch.tv:443',
    openingFrames: [
      'CAP REQ :twitch.tv/tags twitch.tv/commands',
      // Twitch takes any password for a `justinfan` nickname.
      'PASS anonymous',
      `NICK justinfan${randomInt(10_000, 100_000)}`,
      `JOIN #${channelName}`,
    ],
    pingFrame: 'PING :keepalive',
    splitFrame: splitTwitchFrame,
    isUnpaidMessage: isUnpaidTwitchMessage,
    decodeFrame: decodeTwitchFrame,
    // Twitch may not answer a JOIN of a channel that does not exist.
    unansweredJoinStatus: 'not-found',
    getEmoteOwnerId: (roomId) => roomId,
  }));
}
