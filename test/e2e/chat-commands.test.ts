import { connectChatChannels } from './chat-channels';
import { identifyCamera } from './support/bitmap';
import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';

const MODERATOR = { author: 'Moderator', badge: 'moderator' };
const showsCamera = (frame) => identifyCamera(frame.getColor(0.5, 0.05)) !== undefined;

test('chat commands: a moderator hides the camera, and only a trusted user shows it', async ({
  app,
  phone,
  backend,
  received,
}) => {
  const { twitch } = backend.chat;
  await connectChatChannels(phone);
  await tapButtons(app, 'Settings', 'Chat');
  await app.getByRole('group', { name: 'Commands in your channels' }).getByRole('switch').first().click();
  await app.getByRole('textbox', { name: 'Twitch names' }).fill('@Friend');
  await tapButtons(app, 'Back', 'Back');
  await phone.goLive();
  await received.waitForFrame(showsCamera);

  twitch.postMessage({ ...MODERATOR, text: '!irl privacy' });
  await received.waitForFrame((frame) => !showsCamera(frame));

  twitch.postMessage({ ...MODERATOR, text: '!irl privacy off' });
  twitch.postMessage({ ...MODERATOR, text: '!irl say A house number is in the picture' });
  await expect(app.getByText('Moderator says: A house number is in the picture')).toBeVisible();
  expect(await phone.evaluate(({ onAir }) => onAir.getState().video)).toBe('card');

  twitch.postMessage({ author: 'Friend', text: '!irl privacy off' });
  await received.waitForFrame(showsCamera);
});
