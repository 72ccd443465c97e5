import type { NoticeCondition, NoticeSource } from '../../stream/notices/notice';
import type { Channel } from './channels/channel';
import type { Channels } from './channels/channels';
import { PLATFORM_NAMES } from './events/chat-events';

export function createChatNotices(channels: Channels): NoticeSource {
  function getCondition({ id, platform, name }: Channel): NoticeCondition | undefined {
    const status = channels.statuses.getState()[id];
    // By platform, so that an outage with ten channels does not fill the screen.
    if (status === 'offline') return { code: 'chatOffline', name: PLATFORM_NAMES[platform] };
    if (status === 'not-found' || status === 'blocked') return { code: 'chatChannelUnavailable', name };
    return undefined;
  }

  return {
    listConditions: () => channels.getState().channels.map(getCondition),
  };
}
