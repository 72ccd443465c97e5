import type { ChatEvent, ChatMessage, ChatNotice, Post } from '../events/chat-events';
import { normalizeAuthor, normalizeContent, parseColor, truncateText } from '../events/message-content';
import { parseEmoteRanges } from './emote-ranges';
import { type IrcLine, parseIrcLine } from './irc-line';

const CTCP_DELIMITER = '\u0001';
const ACTION_PREFIX = `${CTCP_DELIMITER}ACTION `;
const MESSAGE_LINE = /^@[^ ]* [^ ]+ PRIVMSG /;
const UNAVAILABLE_CODES = ['msg_channel_suspended', 'msg_channel_blocked', 'msg_room_not_found', 'tos_ban'];
const NOTICE_KINDS = new Map<string | undefined, ChatNotice['kind']>([
  ['sub', 'sub'],
  ['resub', 'resub'],
  ['subgift', 'gift'],
  ['submysterygift', 'gift'],
  ['raid', 'raid'],
  ['announcement', 'announcement'],
]);

export function splitTwitchFrame(frame: string): string[] {
  return frame.split('\r\n').filter(Boolean);
}

export function isUnpaidTwitchMessage(line: string): boolean {
  return MESSAGE_LINE.test(line) && !line.includes('bits=');
}

/** Never throws: a line that is malformed or of no interest gives no event. */
export function decodeTwitchFrame(frame: string): ChatEvent[] {
  return splitTwitchFrame(frame).flatMap((line) => decodeLine(parseIrcLine(line)) ?? []);
}

function decodeLine(line: IrcLine): ChatEvent | undefined {
  const { command, tags, trailing } = line;
  switch (command) {
    case 'PRIVMSG':
      return decodeMessage(line);
    case 'USERNOTICE':
      return decodeUserNotice(line);
    case 'CLEARCHAT':
      return decodeClearChat(line);
    case 'CLEARMSG': {
      const id = tags.get('target-msg-id');
      return id ? { type: 'delete', id } : undefined;
    }
    case 'NOTICE': {
      const code = tags.get('msg-id') ?? '';
      return UNAVAILABLE_CODES.includes(code)
        ? { type: 'notice', kind: 'channel-unavailable', code }
        : undefined;
    }
    case 'ROOMSTATE':
      return { type: 'joined', roomId: tags.get('room-id') ?? '' };
    case 'PING':
      return { type: 'send', data: `PONG :${trailing}` };
    case 'RECONNECT':
      return { type: 'reconnect', when: 'now' };
    default:
      return undefined;
  }
}

function parseCount(value: string | undefined): number | undefined {
  return value !== undefined && /^\d{1,9}$/.test(value) ? Number(value) : undefined;
}

function decodePost({ tags, nickname, trailing }: IrcLine): Post {
  const action = trailing.startsWith(ACTION_PREFIX);
  const text = action ? trailing.slice(ACTION_PREFIX.length).replace(CTCP_DELIMITER, '') : trailing;
  const login = tags.get('login') ?? nickname;
  const sourceRoomId = tags.get('source-room-id');
  return {
    id: tags.get('id'),
    userId: tags.get('user-id'),
    login,
    author: normalizeAuthor(tags.get('display-name')?.trim() || login || ''),
    color: parseColor(tags.get('color')),
    badges: (tags.get('badges')?.split(',') ?? []).map((badge) => badge.replace(/\/.*/, '')),
    action,
    sourceId: tags.get('source-id'),
    sourceRoomId: sourceRoomId === tags.get('room-id') ? undefined : sourceRoomId,
    ...normalizeContent(text, parseEmoteRanges(text, tags.get('emotes'))),
  };
}

function decodeMessage(line: IrcLine): ChatMessage | undefined {
  const post = decodePost(line);
  if (!post.author || !post.text) return undefined;
  return {
    type: 'message',
    ...post,
    sentAtMs: Number(line.tags.get('tmi-sent-ts')) || undefined,
    bits: parseCount(line.tags.get('bits')),
    replyTo: decodeReplyParent(line),
  };
}

function decodeReplyParent({ tags }: IrcLine): ChatMessage['replyTo'] {
  const id = tags.get('reply-parent-msg-id');
  if (!id) return undefined;
  return {
    id,
    author: normalizeAuthor(tags.get('reply-parent-display-name') ?? ''),
    text: truncateText(tags.get('reply-parent-msg-body') ?? ''),
  };
}

function getNoticeKind({ tags, trailing }: IrcLine): ChatNotice['kind'] | undefined {
  const isFromOtherRoom = tags.get('msg-id') === 'sharedchatnotice';
  const noticeId = tags.get(isFromOtherRoom ? 'source-msg-id' : 'msg-id');
  const kind = NOTICE_KINDS.get(noticeId);
  // Twitch keeps adding kinds, such as watch streaks. Their message is not sent as a PRIVMSG.
  if (!kind) return trailing ? 'other' : undefined;
  // Another channel's subs and raids would read as this channel's own.
  if (isFromOtherRoom && kind !== 'announcement') return undefined;
  // A batch of gifts has one notice of its own, with the count.
  if (noticeId === 'subgift' && tags.has('msg-param-community-gift-id')) return undefined;
  return kind;
}

function decodeUserNotice(line: IrcLine): ChatNotice | undefined {
  const { tags } = line;
  const kind = getNoticeKind(line);
  if (!kind) return undefined;
  return {
    type: 'notice',
    kind,
    ...decodePost(line),
    system: truncateText(tags.get('system-msg') ?? ''),
    months: parseCount(tags.get('msg-param-cumulative-months')),
    viewers: parseCount(tags.get('msg-param-viewerCount')),
    count: parseCount(tags.get('msg-param-mass-gift-count')),
  };
}

function decodeClearChat({ tags, trailing: login }: IrcLine): ChatEvent {
  const userId = tags.get('target-user-id');
  if (!userId && !login) return { type: 'clear' };
  return { type: 'ban', userId, login, seconds: parseCount(tags.get('ban-duration')) ?? null };
}
