import { getButton, getField, openNewDestination, readSavedDestinations } from './destination-screens';
import { hasMoved, identifyCamera } from './support/bitmap';
import { expect, test } from './support/fixtures';

const TWITCH_KEY = 'live_123456_madeUpKey';

test.describe('a fresh install', () => {
  test.use({
    initialEnvironment: {
      permissions: { camera: 'undetermined', microphone: 'undetermined', localNetwork: 'undetermined' },
    },
  });

  test('stream key: five taps after the permissions, an RTMP server has the picture', async ({
    app,
    phone,
    context,
    received,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await getButton(app, 'Allow access').click();
    for (const name of [/camera/, /microphone/, /local network/]) {
      await getButton(app.getByRole('alertdialog', { name }), 'Grant').click();
    }
    await phone
      .getFrame()
      .evaluate(() =>
        navigator.clipboard.writeText('Server: rtmp://receiver.test/live\nStream key: madeUpKey'),
      );

    await getButton(app, 'Go Live').click();
    await getButton(app, 'Paste').click();
    await expect(getField(app, 'Stream key')).toHaveAttribute('type', 'password');
    await getButton(app, 'Save').click();
    await expect(getButton(app, 'Edit receiver.test')).toBeVisible();
    await getButton(app, 'Back').click();
    await getButton(app, 'Go Live').click();

    await expect(app.getByLabel('State: Live')).toBeVisible();
    const firstFrame = await received.waitForFrame(
      (frame) => identifyCamera(frame.getColor(0.5, 0.3)) === 'back',
    );
    await received.waitForFrame((frame) => hasMoved(firstFrame, frame));
    expect(received.decodeErrors).toEqual([]);
  });
});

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

test('the connection test of an RTMP server shows RTMP’s steps', async ({ app }) => {
  await openNewDestination(app);
  await getField(app, 'SRT URL').fill('rtmp://receiver.test/live/madeUpKey');
  await getButton(app, 'Name and connection test').click();
  await getButton(app, 'Test connection').click();

  await getButton(app, 'Start test').click();

  await expect(app.getByText('Ready to stream')).toBeVisible();
  await expect(app.getByLabel('Stream key on Wi-Fi: passed')).toBeVisible();
});

test('Settings names the limits of the active platform', async ({ app, phone }) => {
  await phone.addLocalReceiver({ kind: 'kick', name: 'Kick' });
  await phone.openRoute('/settings/encoding');
  await expect(app.getByText('Kick takes H.264 video up to 8000 kbps')).toBeVisible();
});
