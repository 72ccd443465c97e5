import { randomUUID } from 'node:crypto';
import { formatTags } from '@tmi.js/irc-parser';
import type { WebSocket } from 'ws';
import { type ChatRoom, getNumericId, MISSING_CHANNEL, type RoomTarget } from './chat-room';
import { PLATFORM_EMOTE } from './emote-services';

/** Joining it brings Twitch's notice for a suspended or renamed channel. */
export const SUSPENDED_CHANNEL = 'suspended';
const SERVER_PREFIX = ':tmi.twitch.tv';

type Tags = Record<string, string>;

export interface TwitchServer extends ChatRoom {
  acceptSocket(socket: WebSocket): void;
}

function createUserTags(author: string): Tags {
  return {
    id: randomUUID(),
    'display-name': author,
    'user-id': String(getNumericId(author)),
    'tmi-sent-ts': String(Date.now()),
  };
}

function getLogin(author: string): string {
  return author.toLowerCase().replace(/\W/g, '_');
}

function getUserPrefix(author: string): string {
  const login = getLogin(author);
  return `:${login}!${login}@${login}.tmi.twitch.tv`;
}

/** Positions count code points, with both ends included. */
function createEmotesTag(text: string): string {
  const ranges = [...text.matchAll(PLATFORM_EMOTE.pattern)].map(({ 0: name, index }) => {
    const startIndex = [...text.slice(0, index)].length;
    return `${startIndex}-${startIndex + name.length - 1}`;
  });
  return ranges.length > 0 ? `${PLATFORM_EMOTE.id}:${ranges.join(',')}` : '';
}

/** The part of Twitch's IRC over WebSocket that an anonymous reader meets. */
export function createTwitchServer(): TwitchServer {
  const joinedChannels = new Map<WebSocket, string>();

  function broadcastLine(target: RoomTarget, tags: Tags, prefixAndCommand: string, trailing?: string): void {
    for (const [socket, channel] of joinedChannels) {
      if (target.channel !== undefined && target.channel !== channel) continue;
      const tagList = formatTags({ ...tags, 'room-id': String(getNumericId(channel)) });
      socket.send(`@${tagList} ${prefixAndCommand} #${channel}${trailing ? ` :${trailing}` : ''}\r\n`);
    }
  }

  function acceptSocket(socket: WebSocket): void {
    let nickname = '';

    function joinChannel(channel: string): string[] {
      if (!nickname || channel === MISSING_CHANNEL) return [];
      if (channel === SUSPENDED_CHANNEL) {
        return [`@msg-id=msg_channel_suspended ${SERVER_PREFIX} NOTICE #${channel} :Unavailable`];
      }
      joinedChannels.set(socket, channel);
      return [
        `:${nickname}!${nickname}@${nickname}.tmi.twitch.tv JOIN #${channel}`,
        `@room-id=${getNumericId(channel)};slow=0 ${SERVER_PREFIX} ROOMSTATE #${channel}`,
      ];
    }

    function answerLine(line: string): string[] {
      const [command, argument = ''] = line.split(/ (.*)/);
      switch (command) {
        case 'CAP':
          return [`${SERVER_PREFIX} CAP * ${argument.replace('REQ', 'ACK')}`];
        case 'NICK':
          nickname = argument;
          return ['001', '004', '376'].map((numeric) => `${SERVER_PREFIX} ${numeric} ${nickname} :-`);
        case 'JOIN':
          return joinChannel(argument.slice(1));
        case 'PING':
          return [`${SERVER_PREFIX} PONG tmi.twitch.tv ${argument}`];
        default:
          return [];
      }
    }

    socket.on('message', (data) => {
      const answers = String(data).split('\r\n').flatMap(answerLine);
      if (answers.length > 0) socket.send(`${answers.join('\r\n')}\r\n`);
    });
    socket.on('close', () => joinedChannels.delete(socket));
  }

  return {
    acceptSocket,
    postMessage: ({ author, text, color = '', badge, ...target }) => {
      const id = randomUUID();
      const singleLineText = text.replace(/[\r\n]/g, ' ');
      const badges = badge ? `${badge}/1` : '';
      const tags = { ...createUserTags(author), id, badges, color: color, emotes: createEmotesTag(text) };
      broadcastLine(target, tags, `${getUserPrefix(author)} PRIVMSG`, singleLineText);
      return id;
    },
    postSubscription: ({ author, months, ...target }) => {
      const tags = { 'msg-id': months > 1 ? 'resub' : 'sub', 'msg-param-cumulative-months': String(months) };
      broadcastLine(target, { ...createUserTags(author), ...tags }, `${SERVER_PREFIX} USERNOTICE`);
    },
    postTip: ({ author, amount, text, ...target }) =>
      broadcastLine(
        target,
        { ...createUserTags(author), bits: String(amount) },
        `${getUserPrefix(author)} PRIVMSG`,
        text,
      ),
    postRaid: ({ author, viewerCount, ...target }) => {
      const tags = { 'msg-id': 'raid', 'msg-param-viewerCount': String(viewerCount) };
      broadcastLine(target, { ...createUserTags(author), ...tags }, `${SERVER_PREFIX} USERNOTICE`);
    },
    deleteMessage: ({ id, ...target }) =>
      broadcastLine(target, { 'target-msg-id': id }, `${SERVER_PREFIX} CLEARMSG`, 'deleted'),
    banUser: ({ author, ...target }) => {
      const tags = { 'target-user-id': String(getNumericId(author)) };
      broadcastLine(target, tags, `${SERVER_PREFIX} CLEARCHAT`, getLogin(author));
    },
  };
}
