import type { Locator } from '@playwright/test';
import { getButton, getField, openNewDestination, readSavedDestinations } from './destination-screens';
import { expect, test } from './support/fixtures';

const PASSPHRASE = 'madeUpPass12';
const BONDED_URL = `srtla://receiver.test:5000?streamid=walk&passphrase=${PASSPHRASE}`;

test.use({ receiverPassphrase: PASSPHRASE });

async function openTestDialog(app: Locator, url: string) {
  await openNewDestination(app);
  await getField(app, 'SRT URL').fill(url);
  await getButton(app, 'Test connection').click();
  return app.getByRole('dialog');
}

test('connection test: warns first, then passes each step on both links without media or a save', async ({
  app,
  phone,
  received,
}) => {
  const dialog = await openTestDialog(app, BONDED_URL);
  await expect(dialog).toContainText('will see a short connection');

  await getButton(dialog, 'Start test').click();

  await expect(dialog).toContainText('Ready to stream');
  await expect(dialog.getByLabel(/on Wi-Fi: (passed|\d+ ms)/)).toHaveCount(6);
  await expect(dialog.getByLabel(/on Cellular: (passed|\d+ ms)/)).toHaveCount(6);
  expect(received.getBitrateKbps(60_000)).toBe(0);
  expect(await readSavedDestinations(phone)).toEqual([]);
});

test('connection test: names a wrong passphrase as the failing step', async ({ app }) => {
  const dialog = await openTestDialog(app, 'srt://receiver.test:4000?passphrase=anotherPass12');

  await getButton(dialog, 'Start test').click();

  await expect(dialog.getByRole('alert')).toContainText('Passphrase failed. The passphrase is wrong.');
  await expect(dialog.getByLabel('SRT handshake on Wi-Fi: passed')).toBeVisible();
});

test('connection test: names the one link that does not reach the server', async ({ app, environment }) => {
  await environment.update({ cellular: 'cut' });
  const dialog = await openTestDialog(app, BONDED_URL);

  await getButton(dialog, 'Start test').click();

  await expect(dialog.getByRole('alert')).toContainText('SRTLA registration failed on Cellular');
  await expect(dialog.getByLabel('Stream ID on Wi-Fi: passed')).toBeVisible();
});

test('connection test: cannot start once a stream has', async ({ app, phone }) => {
  const dialog = await openTestDialog(app, BONDED_URL);

  await phone.goLive({ passphrase: PASSPHRASE });

  await expect(getButton(dialog, 'Start test')).toBeDisabled();
  await getButton(dialog, 'Close').click();
  await expect(getButton(app, 'Test connection')).toBeDisabled();
});
