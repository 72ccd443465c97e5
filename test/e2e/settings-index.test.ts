import { difference } from 'es-toolkit';
import { connectChatChannels } from './chat-channels';
import { listRoutes } from './routes';
import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';

const ROUTES_WITHOUT_SETTINGS = ['/', '/settings', '/health'];
/** Each adds or edits one item: a destination, a chat channel, a source or a pairing. */
const ITEM_ROUTES = [
  '/browser-source',
  '/chat-channel',
  '/destinations/edit',
  '/destinations/import',
  '/moblink/pair',
  '/moblink/scan',
  '/source-placement',
];

test('every screen with settings opens from one row of Settings', async ({ app, phone }) => {
  await phone.addLocalReceiver();
  await connectChatChannels(phone);
  await tapButtons(app, 'Settings');
  const heading = app.getByRole('heading', { name: 'Settings', exact: true });
  const getRoute = () => new URL(phone.getFrame().url()).pathname;
  await heading.waitFor();

  const openedRoutes = [];
  for (const row of await app.getByRole('group').getByRole('button').all()) {
    await row.dispatchEvent('click');
    await expect.poll(getRoute).not.toBe('/settings');
    openedRoutes.push(getRoute());
    await phone.pressBack();
    await expect.poll(getRoute).toBe('/settings');
  }

  expect(openedRoutes.sort()).toEqual(difference(listRoutes(), [...ROUTES_WITHOUT_SETTINGS, ...ITEM_ROUTES]));
});

test('with a stream key and no chat, Settings offers neither OBS nor chat filters', async ({
  app,
  phone,
}) => {
  await phone.addLocalReceiver({ kind: 'kick', name: 'Kick' });

  await tapButtons(app, 'Settings');

  await expect(app.getByRole('button', { name: 'Destinations' })).toContainText('Kick');
  await expect(app.getByRole('button', { name: /OBS|Chat filters/ })).toHaveCount(0);
});
