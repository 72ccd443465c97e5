import { differenceBy } from 'es-toolkit';
import { CHANNELS_DOCUMENT, type Channel, MAX_CHANNEL_COUNT } from '../../chat/channels/channel';
import type { Channels } from '../../chat/channels/channels';
import { PLATFORM_NAMES } from '../../chat/events/chat-events';
import { getChannelKey } from '../../chat-commands/command-settings';
import type { BackupPart, PlannedChange } from './backup-part';

export function createChannelsPart(channels: Channels, createUuid: () => string): BackupPart {
  function planChannel({ platform, name, enabled, kickIds }: Channel): PlannedChange {
    const id = createUuid();
    return {
      description: `Adds the ${PLATFORM_NAMES[platform]} chat of “${name}”`,
      applyChange: async () => {
        if (channels.getState().channels.length >= MAX_CHANNEL_COUNT)
          throw new RangeError(`The channel count is limited to ${MAX_CHANNEL_COUNT}`);
        channels.saveChannel({ platform, name, chatroomId: kickIds?.chatroomId }, id);
        if (!enabled) channels.setEnabled(id, false);
      },
      revertChange: () => channels.deleteChannel(id),
    };
  }

  return {
    key: 'chatChannels',
    readValue: channels.getState,
    planChanges: async (value) => {
      const imported = CHANNELS_DOCUMENT.schema.parse(value);
      return differenceBy(imported.channels, channels.getState().channels, getChannelKey).map(planChannel);
    },
  };
}
