import { expect } from './support/fixtures';
import type { PhoneDriver } from './support/phone-driver';

/** Adds the channel `walks` on both platforms, and resolves once both are joined. */
export async function connectChatChannels(phone: PhoneDriver) {
  await phone.evaluate(({ chat }) => {
    chat.channels.saveChannel({ platform: 'twitch', name: 'walks' });
    chat.channels.saveChannel({ platform: 'kick', name: 'walks' });
  });
  await expect
    .poll(() => phone.evaluate(({ chat }) => Object.values(chat.channels.statuses.getState())))
    .toEqual(['connected', 'connected']);
}

/** Turns `!irl` commands on in every saved channel. */
export async function enableChatCommands(phone: PhoneDriver): Promise<void> {
  await phone.evaluate(({ chat, chatCommands }) =>
    chatCommands.update({
      ownChannelKeys: chat.channels.getState().channels.map(({ platform, name }) => `${platform}:${name}`),
    }),
  );
}
