import { isEqual } from 'es-toolkit';
import type { StoredDocument } from '../../../lib/storage/stored-document';
import type { Clock, NetworkService } from '../../../services/services';
import type { ChatEndpoint, FailureStatus } from '../connection/chat-socket';
import { type ChatSource, type ChatSourceListener, createChatSource } from '../connection/chat-source';
import { lookUpKickIds } from './channel-lookup';
import {
  decodeKickFrame,
  encodePusherFrame,
  isImmediateRetryCode,
  isUnpaidKickMessage,
} from './decode-kick-frame';
import type { KickIds } from './kick-ids';
import { getPusherUrl, type PusherCredentials, requestPusherCredentials } from './pusher-credentials';

export interface KickDependencies {
  clock: Clock;
  network: NetworkService;
  createUuid(): string;
  pusherCredentials: StoredDocument<PusherCredentials>;
}

/** Keeps one channel's ids between attempts and launches. */
export interface KickIdCache {
  getIds(): KickIds | undefined;
  saveIds(ids: KickIds): void;
}

/** Reads a channel over Pusher. */
export function createKickSource(
  dependencies: KickDependencies,
  idCache: KickIdCache,
  listener: ChatSourceListener,
): ChatSource {
  const { network, pusherCredentials } = dependencies;

  async function resolveIds(name: string, signal: AbortSignal): Promise<KickIds | FailureStatus> {
    const savedIds = idCache.getIds();
    // A chatroom id that the user typed comes without the other ids, so the look-up is still tried.
    if (savedIds?.channelId) return savedIds;
    const result = await lookUpKickIds(network, name);
    // Pusher confirms a subscription to any id, so only the look-up can tell that a channel is missing.
    if (result === 'not-found') return result;
    if (typeof result === 'string') return savedIds ?? result;
    if (!signal.aborted) idCache.saveIds(result);
    return result;
  }

  async function resolveEndpoint(name: string, signal: AbortSignal): Promise<ChatEndpoint | FailureStatus> {
    const ids = await resolveIds(name, signal);
    if (typeof ids === 'string') return ids;
    // Kick retires keys without notice, so every attempt asks for the current one.
    const credentials = await requestPusherCredentials(dependencies, ids.channelId);
    if (credentials && !isEqual(credentials, pusherCredentials.getState())) {
      void pusherCredentials.update(credentials);
    }
    return {
      url: getPusherUrl(pusherCredentials.getState()),
      openingFrames: [],
      pingFrame: encodePusherFrame('pusher:ping'),
      isUnpaidMessage: isUnpaidKickMessage,
      decodeFrame: (frame) => decodeKickFrame(frame, ids),
      isImmediateRetryCode,
      unansweredJoinStatus: 'offline',
      getEmoteOwnerId: () => ids.userId,
    };
  }

  return createChatSource(dependencies, listener, resolveEndpoint);
}
