import type { Chat } from '../chat/chat';
import type { ReceivedPost } from '../chat/events/post-flags';
import { createPostFilter } from '../chat/filters/post-filter';
import { isRemovedBy, type SourcedPost } from '../chat/history/chat-history';
import type { SpeechQueue, UtteranceKind } from './speech-queue';
import { getSpokenText } from './spoken-text';

const MODERATOR_BADGES = ['broadcaster', 'moderator'];

/** Commands are skipped even where the overlay shows them. */
const isCommand = createPostFilter({ hidesCommands: true, hiddenUsers: [], hiddenWords: [] });

function getKind(post: ReceivedPost): UtteranceKind {
  if (post.isPaid || (post.type === 'notice' && post.kind === 'raid')) return 'paidEvent';
  const isModerator = post.badges.some((badge) => MODERATOR_BADGES.includes(badge));
  return isModerator || post.isMention ? 'priorityChat' : 'chat';
}

export function startChatSpeech(chat: Chat, queue: SpeechQueue): void {
  function getText(source: SourcedPost, channelId: string): string | undefined {
    const isChannelEnabled = chat.channels
      .getState()
      .channels.some(({ id, enabled }) => id === channelId && enabled);
    const isHidden = isCommand(source.post) || chat.filter.getState()(source.post);
    return isChannelEnabled && !isHidden ? getSpokenText(source) : undefined;
  }

  chat.events.on('received', (event, channel, origin) => {
    if (event.type !== 'message' && event.type !== 'notice') {
      queue.removeUtterances(({ source }) => source !== undefined && isRemovedBy(event, origin, source));
    } else if (!event.isDuplicate) {
      const source = { post: event, origin };
      queue.addUtterance({ kind: getKind(event), source, getText: () => getText(source, channel.id) });
    }
  });
}
