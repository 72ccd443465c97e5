import { connectChatChannels } from './chat-channels';
import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';

function advanceClock(phone, durationMs) {
  return phone.evaluate(({ clock }, offsetMs) => {
    const { getTimeMs } = clock;
    clock.getTimeMs = () => getTimeMs() + offsetMs;
  }, durationMs);
}

test('pocket dashboard', async ({ app, phone, environment, backend }) => {
  await environment.update({ battery: { levelPct: 70, isCharging: false } });
  await advanceClock(phone, 10 * 60_000);
  await environment.update({ battery: { levelPct: 65, isCharging: false } });
  await connectChatChannels(phone);
  await phone.goLive();

  await tapButtons(app, 'Mute', 'Tools', 'Pocket mode');
  backend.chat.twitch.postMessage({ author: 'Ann', text: 'Take the next left' });
  const id = backend.chat.kick.postMessage({ author: 'Troll', text: 'Rude words' });

  for (const label of [
    'State: Live',
    /^Bitrate: (?!0\.0)/,
    /^Wi-Fi: /,
    /^Cellular: /,
    /^Battery: 65%, 2h 1\dm left/,
    'Temperature: 33 °C',
    'Mute: On',
    'Privacy: Off',
  ])
    await expect(app.getByLabel(label)).toBeVisible();
  const chatLines = app.getByRole('list', { name: 'Newest chat' }).getByRole('listitem');
  await expect(chatLines).toHaveCount(2);

  backend.chat.kick.deleteMessage({ id });
  await phone.evaluate(({ privacy }) => privacy.setEnabled(true));

  await expect(chatLines).toHaveText([/Take the next left/]);
  await expect(app.getByLabel('Privacy: On')).toBeVisible();
  await expect(app.getByRole('button')).toHaveCount(1);
});
