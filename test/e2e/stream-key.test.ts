import { getButton, getField, openNewDestination, readSavedDestinations } from './destination-screens';
import { expect, test } from './support/fixtures';

const TWITCH_KEY = 'live_123456_madeUpKey';

test('a Twitch key that is pasted into any field picks Twitch and is masked', async ({ app, phone }) => {
  await openNewDestination(app);
  for (const label of ['SRT URL', 'Name', 'Stream ID', 'Passphrase']) {
    await app.getByRole('radio', { name: 'SRT or SRTLA' }).click();
    await getField(app, label).fill(TWITCH_KEY);
    await expect(app.getByRole('radio', { name: 'Twitch' })).toBeChecked();
    await expect(app.locator('input')).toHaveAttribute('type', 'password');
  }

  await getButton(app, 'Save').click();

  await expect(getButton(app, 'Edit Twitch')).toBeVisible();
  expect(await readSavedDestinations(phone)).toMatchObject([{ kind: 'twitch', streamId: TWITCH_KEY }]);
});

test('Settings names the limits of the active platform', async ({ app, phone }) => {
  await phone.addLocalReceiver({ kind: 'kick', name: 'Kick' });
  await phone.openRoute('/settings');
  await expect(app.getByText('Kick takes H.264 video up to 8000 kbps')).toBeVisible();
});
