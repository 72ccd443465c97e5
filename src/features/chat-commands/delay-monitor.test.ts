import { describe, expect, test, vi } from 'vitest';
import { launchChatApp } from '../../../test/stand-ins/chat-app';
import { listNoticeCodes } from '../../../test/stand-ins/notices';
import { PLATFORMS } from '../chat/events/chat-events';

const HOUR_MS = 3_600_000;

describe.each(PLATFORMS)('%s', (platform) => {
  /** The phone's clock is `clockErrorMs` ahead of the platform's. */
  async function launchPrivateApp(clockErrorMs = 0) {
    const { addChannel, network, runtime, suspend } = await launchChatApp();
    await addChannel(platform);
    await runtime.chatCommands.update({ ownChannelKeys: [`${platform}:walks`] });
    runtime.privacy.setEnabled(true);
    const platformOriginMs = Date.now() - clockErrorMs - runtime.clock.getTimeMs();

    /** Delivers a message 10 s from now, with a timestamp that is `delayMs` old by then. */
    async function deliverMessage(text, delayMs = 0) {
      await vi.advanceTimersByTimeAsync(10_000);
      const phoneTimeMs = Date.now();
      vi.setSystemTime(platformOriginMs + runtime.clock.getTimeMs() - delayMs);
      network[platform].postMessage({ author: 'Walks', badge: 'broadcaster', text });
      vi.setSystemTime(phoneTimeMs);
      await vi.advanceTimersByTimeAsync(0);
    }
    return { runtime, suspend, deliverMessage, isPrivate: () => runtime.privacy.getState().isEnabled };
  }

  test.each([0, HOUR_MS, -HOUR_MS])(
    'with a clock error of %i ms, a late reveal is refused',
    async (errorMs) => {
      const { deliverMessage, isPrivate, runtime } = await launchPrivateApp(errorMs);
      await deliverMessage('hello');
      await deliverMessage('!irl privacy off', 8000);
      expect(isPrivate()).toBe(true);
      expect(listNoticeCodes(runtime)).toContain('chatCommandLate');
    },
  );

  test.each([0, HOUR_MS, -HOUR_MS])('with a clock error of %i ms, a prompt reveal runs', async (errorMs) => {
    const { deliverMessage, isPrivate } = await launchPrivateApp(errorMs);
    await deliverMessage('hello');
    await deliverMessage('!irl privacy off', 2000);
    expect(isPrivate()).toBe(false);
  });

  test('a late reveal that is the first message is refused', async () => {
    const { deliverMessage, isPrivate } = await launchPrivateApp();
    await deliverMessage('!irl privacy off', 8000);
    expect(isPrivate()).toBe(true);
  });

  test('with a wrong clock, a reveal that is the first message runs when it is sent again', async () => {
    const { deliverMessage, isPrivate } = await launchPrivateApp(-HOUR_MS);
    await deliverMessage('!irl privacy off');
    expect(isPrivate()).toBe(true);
    await deliverMessage('!irl privacy off');
    expect(isPrivate()).toBe(false);
  });

  test('setting the clock does not make a reveal late', async () => {
    const { deliverMessage, isPrivate } = await launchPrivateApp();
    await deliverMessage('hello');
    vi.setSystemTime(Date.now() + HOUR_MS);
    await deliverMessage('!irl privacy off');
    expect(isPrivate()).toBe(false);
  });

  test('a timestamp in the future stops counting after 10 minutes', async () => {
    const { deliverMessage, isPrivate, suspend } = await launchPrivateApp();
    await deliverMessage('hello', -HOUR_MS);
    suspend(10 * 60_000);
    await deliverMessage('!irl privacy off');
    expect(isPrivate()).toBe(false);
  });

  test('a late command that hides runs', async () => {
    const { deliverMessage, runtime } = await launchPrivateApp();
    await deliverMessage('!irl mute', HOUR_MS);
    expect(runtime.privacy.getState().isMuted).toBe(true);
  });
});

test('a late message is no reference for a reveal that arrives with it', async () => {
  const { addChannel, network, runtime } = await launchChatApp();
  await addChannel('twitch');
  await runtime.chatCommands.update({ ownChannelKeys: ['twitch:walks'] });
  runtime.privacy.setEnabled(true);
  const tags = `user-id=7;badges=broadcaster/1;tmi-sent-ts=${Date.now() - 20_000}`;
  for (const [id, text] of ['hello', '!irl privacy off'].entries())
    network.sockets[0].receiveFrame(`@id=${id};${tags} :walks!walks@tmi PRIVMSG #walks :${text}\r\n`);
  expect(runtime.privacy.getState().isEnabled).toBe(true);
});
