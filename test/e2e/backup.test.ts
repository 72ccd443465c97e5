import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';

const PASSWORD = 'correct horse';
const PASSPHRASE = 'receiver-passphrase';

test.use({ receiverPassphrase: PASSPHRASE });

test('backup: an encrypted file restores a destination that streams', async ({
  app,
  page,
  phone,
  received,
}) => {
  await phone.addLocalReceiver({ passphrase: PASSPHRASE });
  await tapButtons(app, 'Settings', 'Backup');
  await app.getByLabel('Password (optional)', { exact: true }).fill(PASSWORD);
  const [download] = await Promise.all([page.waitForEvent('download'), tapButtons(app, 'Export with keys')]);
  await phone.evaluate(({ destinations }) => destinations.deleteDestination(destinations.getState()[0].id));

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapButtons(app, 'Choose a backup')]);
  await chooser.setFiles(await download.path());
  await app.getByLabel('Backup’s password', { exact: true }).fill(PASSWORD);
  await tapButtons(app, 'Open');
  await expect(app.getByText('Adds the destination “Local receiver”')).toBeVisible();
  await tapButtons(app, 'Import');
  await expect(app.getByText('The backup was imported.')).toBeVisible();

  await tapButtons(app, 'Back', 'Back', 'Go Live');
  await received.waitForFrame();
  expect(received.decodeErrors).toEqual([]);
});
