import type { ChatEvent, ChatMessage, ChatNotice, Post } from '../events/chat-events';
import { normalizeAuthor, normalizeContent, parseColor, truncateText } from '../events/message-content';
import { parseEmoteRanges } from './emote-ranges';
import { type IrcLine, parseIrcLine } from './irc-line';

const CTCP_DELIMITER = '\u0001';
const ACTION_PREFIX = `${CTCP_DELIMITER}ACTION `;
const UNAVAILABLE_CODES = ['msg_channel_suspended', 'msg_channel_blocked', 'msg_room_not_found', 'tos_ban'];
const NOTICE_KINDS = new Map<string | undefined, ChatNotice['kind']>([
  ['sub', 'sub'],
  ['resub', 'resub'],
  ['subgift', 'gift'],
  ['submysterygift', 'gift'],
  ['raid', 'raid'],
  ['announcement', 'announcement'],
]);

/** Never throws: a line that is malformed or of no interest gives no event. */
export function decodeTwitchFrame(frame: string): ChatEvent[] {
  return frame.split('\r\n').flatMap((line) => (line && decodeLine(parseIrcLine(line))) || []);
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

function decodePost({ tags, nickname }: IrcLine, text: string): Post {
  const login = tags.get('login') ?? nickname;
  const sourceRoomId = tags.get('source-room-id');
  return {
    id: tags.get('id'),
    userId: tags.get('user-id'),
    login,
    author: normalizeAuthor(tags.get('display-name')?.trim() || login || ''),
    color: parseColor(tags.get('color')),
    sourceRoomId: sourceRoomId === tags.get('room-id') ? undefined : sourceRoomId,
    ...normalizeContent(text, parseEmoteRanges(text, tags.get('emotes'))),
  };
}

function decodeMessage(line: IrcLine): ChatMessage | undefined {
  const { tags, trailing } = line;
  const action = trailing.startsWith(ACTION_PREFIX);
  const text = action ? trailing.slice(ACTION_PREFIX.length).replace(CTCP_DELIMITER, '') : trailing;
  const post = decodePost(line, text);
  if (!post.author || !post.text) return undefined;
  return {
    type: 'message',
    ...post,
    action,
    badges: (tags.get('badges')?.split(',') ?? []).map((badge) => badge.replace(/\/.*/, '')),
    bits: parseCount(tags.get('bits')),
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

function getNoticeKind({ tags }: IrcLine): ChatNotice['kind'] | undefined {
  const noticeId = tags.get('msg-id');
  // Another channel's subs and raids would read as this channel's own.
  if (noticeId === 'sharedchatnotice' && tags.get('source-msg-id') === 'announcement') return 'announcement';
  // A batch of gifts has one notice of its own, with the count.
  if (noticeId === 'subgift' && tags.has('msg-param-community-gift-id')) return undefined;
  return NOTICE_KINDS.get(noticeId);
}

function decodeUserNotice(line: IrcLine): ChatNotice | undefined {
  const { tags, trailing } = line;
  const kind = getNoticeKind(line);
  if (!kind) return undefined;
  return {
    type: 'notice',
    kind,
    ...decodePost(line, trailing),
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
